from dataclasses import replace
from uuid import uuid4

import pytest

from codetrail.learning.models import GradeExclusion, SharedGrades, SharedProblem
from codetrail.privacy.services.deletion import delete_student
from tests.database import select_visible_ids


def test_shared_values_are_stored_with_the_sheet(publisher, unit):
    shared = {
        "unit_id": str(unit.id),
        "status": "completed",
        "minutes": 90,
        "comment": "We wrote loops.",
        "attitude": 4,
        "homework": "Finish the maze.",
        "problems": [{"unit_id": str(unit.id), "title": "Countdown"}],
    }

    publisher.post_entries([], shared=shared)

    assert publisher.get_sheet()["shared"].items() >= shared.items()


def test_equal_own_comments_do_not_become_shared(publisher, create_classmate):
    feedback = {"comment": "Argued in class."}

    publisher.post_entries(
        [{"student_id": create_classmate().id, "feedback": feedback} for _ in range(2)]
    )

    assert publisher.get_sheet()["shared"] is None


def test_entry_records_which_values_are_shared(publisher):
    publisher.post_entry(minutes=90, feedback={"comment": "Good."}, shared_fields=["minutes"])

    assert publisher.get_row()["entry"]["shared_fields"] == ["minutes"]


@pytest.mark.parametrize(("is_retry", "expected_status"), [(False, 409), (True, 200)])
def test_outdated_shared_values_are_refused_except_in_a_retry(publisher, is_retry, expected_status):
    publish_id = uuid4()
    shared = {"base_version": publisher.get_sheet()["shared_version"]}
    publisher.post_entries([], publish_id=publish_id, shared={**shared, "minutes": 45})

    response = publisher.post_entries(
        [], publish_id=publish_id if is_retry else uuid4(), shared={**shared, "minutes": 90}
    )

    assert response.status_code == expected_status


def test_student_who_was_left_out_stays_out(publisher):
    publisher.post_entry()

    assert publisher.get_row()["is_included"] is False


def test_student_whose_entry_was_deleted_stays_out(publisher):
    publisher.post_entry(minutes=90)

    publisher.post_entry()

    assert publisher.get_row()["is_included"] is False


def test_older_sheet_does_not_undo_a_colleagues_deletion(publisher, admin_client):
    colleague = replace(publisher, client=admin_client)
    colleague.post_entry(minutes=90)
    colleague.post_entry()

    assert publisher.post_entry(base_revision=None, minutes=90).status_code == 409


def test_student_who_was_left_out_can_be_added_again(publisher):
    publisher.post_entry()

    publisher.post_entry(base_revision=publisher.get_row()["revision"], minutes=90)

    assert publisher.get_row()["is_left_out"] is False


@pytest.mark.parametrize("model", [SharedGrades, SharedProblem, GradeExclusion])
def test_parent_reads_nothing_of_the_sheet(publisher, parent, student, unit, model):
    shared = {"problems": [{"unit_id": unit.id, "title": "Countdown"}]}
    publisher.post_entries([{"student_id": student.id}], shared=shared)

    assert (model.objects.count(), select_visible_ids(parent, model)) == (1, set())


@pytest.mark.parametrize("classmate_count", [0, 1])
def test_shared_values_are_deleted_with_their_last_student(
    publisher, student, create_classmate, classmate_count
):
    students = [student, *(create_classmate() for _ in range(classmate_count))]
    entries = [{"student_id": item.id, "homework": "Read."} for item in students]
    publisher.post_entries(entries, shared={"homework": "Read."})

    delete_student(student=student)

    assert SharedGrades.objects.count() == classmate_count
