"""Starts one request while another is inside its transaction, in both orders."""

from functools import partial

import pytest
from django.db import transaction

from codetrail.accounts.services import write_locks
from codetrail.attendance.tests.actions import post_absence_report, post_arrival, post_batch
from codetrail.attendance.tests.factories import create_classmate
from codetrail.learning.tests.grading.publisher import FEEDBACK, GradePublisher
from codetrail.meetings.tests.factories import MeetingSlotFactory
from codetrail.meetings.tests.meeting_requests import get_status, post_request
from codetrail.notices.tests.factories import NoticeFactory
from codetrail.notices.tests.notice_requests import post_notice
from codetrail.privacy.tests.deletion_helpers import complete_request, delete_academy
from codetrail.privacy.tests.factories import DeletionRequestFactory
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.concurrency import run_concurrently, run_interleaved

pytestmark = pytest.mark.django_db(transaction=True)

DELETION_NAMES = ["student", "parent", "academy"]
WRITE_NAMES = ["arrival", "class_check_in", "publish", "notice"]


@pytest.fixture(autouse=True)
def _disable_lock_timeout(monkeypatch):
    monkeypatch.setattr(write_locks, "EXCLUSIVE_LOCK_TIMEOUT", "0")


@pytest.fixture
def classmate(course_class):
    return create_classmate(course_class)


@pytest.fixture
def publisher(teacher_client, course_class, student, enrollment, parent):
    return GradePublisher(teacher_client, course_class, student)


@pytest.fixture
def deletion(request, admin_client, parent, student):
    """The request that deletes the subject named by the parameter."""
    match request.param:
        case "student":
            request_id = DeletionRequestFactory(parent=parent, student=student).id
            return partial(complete_request, admin_client, request_id, student.name)
        case "parent":
            # Without another guardian's consent, staff could no longer record for the student.
            create_consented_parent(student)
            request_id = DeletionRequestFactory(parent=parent).id
            return partial(complete_request, admin_client, request_id, parent.display_name)
        case "academy":
            return partial(delete_academy, admin_client)


@pytest.fixture
def writes(teacher_client, publisher, course_class, student, classmate):
    lesson = LessonFactory(course_class=course_class)
    students = [student, classmate]
    entries = [{"student_id": student.id, "feedback": FEEDBACK} for student in students]
    return {
        "arrival": partial(post_arrival, teacher_client, student, lesson),
        "class_check_in": partial(
            post_batch, teacher_client, "arrivals", lesson, students, were_on_time=False
        ),
        "publish": partial(publisher.post_entries, entries),
        "notice": partial(post_notice, teacher_client, class_id=course_class.id),
    }


@pytest.mark.parametrize("write_name", WRITE_NAMES)
@pytest.mark.parametrize("deletion", DELETION_NAMES, indirect=True)
def test_deletion_waits_for_a_running_write(deletion, writes, write_name):
    write_response, deletion_response = run_interleaved(writes[write_name], deletion)

    assert (write_response.status_code < 300, deletion_response.status_code) == (True, 204)


@pytest.mark.parametrize(
    ("deletion", "write_name", "expected_status"),
    [
        ("student", "arrival", 404),
        ("student", "notice", 201),
        ("parent", "arrival", 200),
        ("parent", "class_check_in", 200),
        ("parent", "publish", 200),
        ("parent", "notice", 201),
        *[("academy", write_name, 401) for write_name in WRITE_NAMES],
    ],
    indirect=["deletion"],
)
def test_write_waits_for_a_running_deletion(deletion, writes, write_name, expected_status):
    deletion_response, write_response = run_interleaved(deletion, writes[write_name])

    assert (deletion_response.status_code, write_response.status_code) == (204, expected_status)


@pytest.mark.parametrize("deletion", ["student"], indirect=True)
def test_classmate_is_checked_in_during_a_deletion(deletion, writes, classmate):
    run_interleaved(deletion, writes["class_check_in"])

    assert classmate.attendances.get().status == "present"


@pytest.mark.parametrize("deletion", ["student"], indirect=True)
def test_classmate_is_graded_during_a_deletion(deletion, writes, classmate):
    run_interleaved(deletion, writes["publish"])

    assert classmate.feedback.get().comment == "Good."


@pytest.mark.parametrize("deletion", ["student"], indirect=True)
def test_deletion_is_refused_after_the_lock_timeout(deletion, monkeypatch, teacher):
    monkeypatch.setattr(write_locks, "EXCLUSIVE_LOCK_TIMEOUT", "1ms")

    with transaction.atomic():
        write_locks.acquire_write_lock(writers=teacher.academy.users.all(), is_exclusive=False)
        [response] = run_concurrently([deletion])

    assert response.json()["code"] == "concurrent_write"


def test_reading_feedback_during_its_deletion_is_a_conflict(publisher, parent_client, student):
    publisher.post_entry(feedback=FEEDBACK)
    read_feedback = partial(parent_client.post, f"/students/{student.id}/feedback/read")

    response, _ = run_interleaved(read_feedback, publisher.post_entry)

    assert response.json()["code"] == "concurrent_write"


def test_reading_a_notice_during_its_deletion_is_not_found(admin_client, parent_client, academy):
    notice = NoticeFactory(academy=academy)
    read_notice = partial(parent_client.post, f"/inbox/notices/{notice.id}/read")

    response, _ = run_interleaved(
        read_notice, partial(admin_client.delete, f"/notices/{notice.id}")
    )

    assert response.status_code == 404


def test_absence_report_during_a_withdrawal_is_not_found(parent_client, student, enrollment):
    lesson = LessonFactory(course_class=enrollment.course_class)

    response, _ = run_interleaved(
        partial(post_absence_report, parent_client, student, [lesson]),
        partial(parent_client.delete, f"/students/{student.id}/consent"),
    )

    assert response.status_code == 404


def test_meeting_request_during_a_withdrawal_is_cancelled(
    parent_client, teacher, student, enrollment
):
    slot = MeetingSlotFactory(teacher=teacher)

    response, _ = run_interleaved(
        partial(post_request, parent_client, slot, student),
        partial(parent_client.delete, f"/students/{student.id}/consent"),
    )

    assert (response.status_code, get_status(slot)) == (200, "open")


@pytest.mark.parametrize("deletion", ["student"], indirect=True)
def test_read_during_a_deletion_omits_the_student(deletion, teacher_client, academy):
    notice = NoticeFactory(academy=academy)
    read_readership = partial(teacher_client.get, f"/notices/{notice.id}/readership")

    # The names are selected after the recipients, which still include the student.
    response, _ = run_interleaved(read_readership, deletion, sql_pattern='student"."name"')

    assert response.json()["unread_guardians"] == []
