from codetrail.notifications.tests.pushes import store_alert


def test_alert_event_goes_to_the_recipient_only(
    parent_client,
    parent,
    teacher_client,
    student,
    emitted_events,
    django_capture_on_commit_callbacks,
):
    with django_capture_on_commit_callbacks(execute=True):
        store_alert(student)

    assert [(event.name, event.user_ids) for event in emitted_events] == [
        ("notification.created", {parent.id})
    ]


def test_notification_that_notices_does_not_list_has_no_event(
    parent_client, student, emitted_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        store_alert(student, type="arrival")

    assert emitted_events == []
