from datetime import date

import pytest

from codetrail.attendance.models import Attendance
from codetrail.attendance.tasks import run_cutoff
from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.meetings.tests.factories import MeetingSlotFactory
from codetrail.meetings.tests.meeting_requests import get_status
from codetrail.notices.tests.notice_requests import MAKEUP, post_notice
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.services.lessons import generate_lessons
from codetrail.scheduling.tests.factories import (
    BookingFactory,
    CourseClassFactory,
    EnrollmentFactory,
    LessonFactory,
)
from codetrail.students.models import InviteCode
from codetrail.timetable.tests.responses import list_effect_texts


@pytest.fixture(autouse=True)
def _generate_lessons(course_class, enrollment):
    generate_lessons(course_class=course_class)


@pytest.fixture(params=["class", "student"])
def archive_path(request, course_class, student):
    paths = {"class": f"/classes/{course_class.id}", "student": f"/students/{student.id}"}
    return f"{paths[request.param]}/archive"


@pytest.fixture
def meeting(teacher, parent, student):
    return MeetingSlotFactory(teacher=teacher, parent=parent, student=student, status="confirmed")


def test_archive_is_announced(admin_client, parent, archive_path):
    admin_client.put(archive_path)

    assert parent.notifications.get().body == (
        "Cancelled: Python Beginner A. Every Monday and Wednesday from Mon 1 June, 16:00 – 18:00."
    )


def test_archive_and_restore_keep_lessons_reports_and_excuses(
    admin_client, parent_client, parent, student, course_class, archive_path
):
    AbsenceReportFactory(
        parent=parent, student=student, lesson=Lesson.objects.get(date="2026-06-03")
    )
    AttendanceFactory(
        student=student,
        lesson=Lesson.objects.get(date="2026-06-08"),
        status="excused",
        arrived_at=None,
    )
    post_notice(admin_client, **MAKEUP, class_id=course_class.id)
    expected_agenda = parent_client.get("/coming-up").json()
    admin_client.put(archive_path)

    admin_client.delete(archive_path)

    assert parent_client.get("/coming-up").json() == expected_agenda


def test_archived_days_cause_no_absence(admin_client, parent, archive_path, time_machine):
    admin_client.put(archive_path)
    time_machine.move_to("2026-06-08T17:00+09:00", tick=False)
    admin_client.delete(archive_path)
    time_machine.move_to("2026-06-10T19:00+09:00", tick=False)

    run_cutoff()

    assert Attendance.objects.get(status="absent").lesson.date == date(2026, 6, 10)


def test_archive_cancels_a_makeup_lesson(admin_client, course_class, archive_path):
    post_notice(admin_client, **MAKEUP, class_id=course_class.id)

    response = admin_client.put(archive_path)

    assert "Cancelled: Python Beginner A. Sat 6 June, 10:00 – 12:00" in list_effect_texts(response)


def test_archived_class_cancels_a_booking_from_another_class(admin_client, course, student):
    lesson = LessonFactory(
        course_class__course=course, course_class__name="Web A", date=date(2026, 6, 2)
    )
    BookingFactory(student=student, lesson=lesson)

    response = admin_client.put(f"/classes/{lesson.course_class_id}/archive")

    assert list_effect_texts(response) == ["Cancelled: Web A. Tue 2 June, 16:00 – 18:00"]


def test_archive_cancels_a_meeting_with_a_message(admin_client, parent, meeting, archive_path):
    admin_client.put(archive_path)

    assert parent.notifications.get(type="meeting").title == "Meeting about Mina Park cancelled"


def test_cancelled_meeting_stays_cancelled(admin_client, meeting, archive_path):
    admin_client.put(archive_path)

    admin_client.delete(archive_path)

    assert get_status(meeting) == "cancelled"


def test_meeting_stays_if_its_teacher_still_teaches_the_child(
    admin_client, course, teacher, student, course_class, meeting
):
    EnrollmentFactory(
        student=student, course_class=CourseClassFactory(course=course, teacher=teacher)
    )

    admin_client.put(f"/classes/{course_class.id}/archive")

    assert get_status(meeting) == "confirmed"


@pytest.fixture
def archived_invitee(admin_client, student):
    admin_client.post(
        f"/students/{student.id}/guardian-invitations", {"email": "grace@example.com"}
    )
    admin_client.put(f"/students/{student.id}/archive")
    return student


def test_code_of_an_archived_student_is_not_redeemable(archived_invitee):
    assert (InviteCode.objects.count(), InviteCode.objects.filter_redeemable().count()) == (1, 0)


def test_restored_student_has_the_invited_address_and_its_code(admin_client, archived_invitee):
    admin_client.delete(f"/students/{archived_invitee.id}/archive")

    assert InviteCode.objects.filter_redeemable().get().invitation.email == "grace@example.com"
