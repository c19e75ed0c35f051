import pytest

from codetrail.notifications.models import Notification


def list_payloads(emitted_events, name, user):
    return [
        event.payload
        for event in emitted_events
        if event.name == name and user.id in event.user_ids
    ]


def test_guardian_receives_the_published_entry(publisher, parent, parent_client, emitted_events):
    response = publisher.post_entry(minutes=30)

    assert list_payloads(emitted_events, "progress.updated", parent) == response.json()


def test_guardian_receives_new_feedback(publisher, parent, parent_client, emitted_events):
    [entry] = publisher.post_entry(feedback={"comment": "Good."}).json()

    assert list_payloads(emitted_events, "feedback.created", parent) == [entry["feedback"]]


def test_guardian_receives_edited_feedback(publisher, parent, parent_client, emitted_events):
    publisher.post_entry(feedback={"comment": "Good."})

    [entry] = publisher.post_entry(feedback={"comment": "Very good."}).json()

    assert list_payloads(emitted_events, "feedback.changed", parent) == [entry["feedback"]]


def test_deleted_entry_is_emitted_without_its_results(
    publisher, parent, parent_client, emitted_events
):
    publisher.post_entry(minutes=30, feedback={"comment": "Good."})

    publisher.post_entry()

    payload = list_payloads(emitted_events, "progress.updated", parent)[-1]
    assert (payload["minutes"], payload["feedback"]) == (None, None)


@pytest.mark.parametrize("remaining_values", [{}, {"minutes": 30}])
def test_event_names_deleted_feedback(
    publisher, parent, parent_client, emitted_events, remaining_values
):
    [entry] = publisher.post_entry(minutes=30, feedback={"comment": "Good."}).json()

    publisher.post_entry(**remaining_values)

    payload = list_payloads(emitted_events, "progress.updated", parent)[-1]
    assert payload["deleted_id"] == entry["feedback"]["id"]


def test_unchanged_entry_emits_no_event(publisher, emitted_events):
    publisher.post_entry(minutes=30)
    emitted_events.clear()

    publisher.post_entry(minutes=30)

    assert emitted_events == []


def test_feedback_notification_names_the_child_without_the_comment(publisher, parent):
    publisher.post_entry(feedback={"comment": "Good."})

    assert list(parent.notifications.values_list("type", "title", "body")) == [
        (
            "feedback",
            "New feedback for Mina Park",
            "Daniel Oh wrote to you about Python Beginner A.",
        )
    ]


def test_edited_feedback_does_not_notify_again(publisher):
    publisher.post_entry(feedback={"comment": "Good."})

    publisher.post_entry(feedback={"comment": "Very good."})

    assert Notification.objects.count() == 1


def test_removing_feedback_deletes_its_notification(publisher):
    publisher.post_entry(minutes=30, feedback={"comment": "Good."})

    publisher.post_entry(minutes=30)

    assert Notification.objects.count() == 0
