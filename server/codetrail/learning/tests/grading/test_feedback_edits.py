from dataclasses import replace

import pytest

from codetrail.learning.tests.grading.publisher import FEEDBACK


@pytest.fixture
def edit_thanked_entry(publisher, admin_client, parent_client, student):
    """Returns a function that edits the entry as the admin, and returns the parent's message."""
    [entry] = publisher.post_entry(feedback=FEEDBACK).json()
    parent_client.post(f"/feedback/{entry['feedback']['id']}/thanks")

    def edit_entry(**values):
        replace(publisher, client=admin_client).post_entry(**values)
        return parent_client.get(f"/students/{student.id}/feedback").json()["results"][0]

    return edit_entry


@pytest.fixture
def rewritten_message(edit_thanked_entry):
    return edit_thanked_entry(feedback={**FEEDBACK, "comment": "Needs practice."})


def test_rewritten_feedback_is_unread(rewritten_message):
    assert (rewritten_message["is_read"], rewritten_message["is_thanked"]) == (False, False)


def test_rewritten_feedback_is_marked_as_edited(rewritten_message):
    assert rewritten_message["is_edited"] is True


def test_rewritten_feedback_has_its_writers_name(rewritten_message, admin):
    assert rewritten_message["teacher_name"] == admin.display_name


def test_edit_of_other_values_leaves_the_feedback_unchanged(edit_thanked_entry):
    message = edit_thanked_entry(minutes=30, feedback=FEEDBACK)

    expected_values = {"teacher_name": "Daniel Oh", "is_edited": False, "is_thanked": True}
    assert message.items() >= expected_values.items()
