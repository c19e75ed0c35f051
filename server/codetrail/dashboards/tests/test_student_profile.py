from datetime import date

from django.utils import timezone

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import FeedbackFactory, UnitProgressFactory
from codetrail.scheduling.tests.factories import EnrollmentFactory
from codetrail.students.tests.factories import (
    ContactFactory,
    GuardianLinkFactory,
    InviteCodeFactory,
    create_consented_parent,
)
from tests.clients import count_queries


def get_profile(client, student):
    return client.get(f"/students/{student.id}")


def test_guardian_is_listed_with_relation_and_consent(admin_client, student):
    link = GuardianLinkFactory(
        student=student, parent__display_name="Grace Park", parent__email="grace@example.com"
    )

    assert get_profile(admin_client, student).json()["guardians"] == [
        {
            "guardian_link_id": str(link.id),
            "parent_id": str(link.parent_id),
            "name": "Grace Park",
            "email": "grace@example.com",
            "relation": "Mother",
            "consent_status": "pending",
            "consent_language": None,
            "photo_consent_status": "unasked",
        }
    ]


def test_only_redeemable_codes_are_listed(admin_client, student, parent):
    InviteCodeFactory(student=student, code="ABCD2345")
    InviteCodeFactory(student=student, used_by=parent)
    InviteCodeFactory(student=student, expires_at=timezone.now())

    invite_codes = get_profile(admin_client, student).json()["invite_codes"]

    assert [invite_code["code"] for invite_code in invite_codes] == ["ABCD2345"]


def test_teacher_reads_no_invite_code(teacher_client, student):
    InviteCodeFactory(student=student)

    assert get_profile(teacher_client, student).json()["invite_codes"] == []


def test_course_has_its_progress(teacher_client, student, enrollment, unit):
    UnitFactory(course=unit.course)
    UnitProgressFactory(student=student, unit=unit, status="completed")

    [course] = get_profile(teacher_client, student).json()["courses"]

    assert course["progress"]["percent"] == 50


def test_attendance_rate_covers_the_last_30_days(teacher_client, student, course_class):
    EnrollmentFactory(student=student, course_class=course_class, started_at=date(2026, 4, 1))
    statuses = {date(2026, 4, 29): "absent", date(2026, 5, 4): "absent", date(2026, 5, 6): "late"}
    for lesson_date, status in statuses.items():
        AttendanceFactory(
            student=student,
            lesson__course_class=course_class,
            lesson__date=lesson_date,
            status=status,
        )

    assert get_profile(teacher_client, student).json()["recent_attendance_rate"] == 50


def test_last_feedback_date_is_that_of_the_latest_lesson(teacher_client, student):
    FeedbackFactory(student=student, class_date=date(2026, 5, 27))
    FeedbackFactory(student=student, class_date=date(2026, 5, 25))

    assert get_profile(teacher_client, student).json()["last_feedback_date"] == "2026-05-27"


def test_query_count_does_not_grow_with_rows(admin_client, student, parent, enrollment, course):
    expected_count = count_queries(lambda: get_profile(admin_client, student))
    create_consented_parent(student)
    ContactFactory.create_batch(2, student=student)
    EnrollmentFactory(student=student, course_class__course=course)

    assert count_queries(lambda: get_profile(admin_client, student)) == expected_count
