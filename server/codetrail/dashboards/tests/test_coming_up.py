from datetime import date, datetime

import pytest
from django.utils import timezone

from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.notices.tests.factories import NoticeFactory
from codetrail.notices.tests.notice_requests import MAKEUP, post_notice
from codetrail.scheduling.tests.factories import ClosureFactory, EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import count_queries, create_client


@pytest.fixture
def lesson(enrollment):
    return LessonFactory(course_class=enrollment.course_class, date=date(2026, 6, 3))


def list_entries(client, group, field):
    """Return the date and `field` of each entry of `group`."""
    days = client.get("/coming-up").json()
    return [(day["date"], entry[field]) for day in days for entry in day[group]]


def list_dates(client):
    return [day["date"] for day in client.get("/coming-up").json()]


def create_june_lessons(course_class, days):
    for day in days:
        LessonFactory(course_class=course_class, date=date(2026, 6, day))


def test_range_is_today_and_the_next_13_days(parent_client, course_class, enrollment):
    create_june_lessons(course_class, [1, 14, 15])

    assert list_dates(parent_client) == ["2026-06-01", "2026-06-14"]


def test_ended_lesson_is_omitted(parent_client, lesson, time_machine):
    time_machine.move_to("2026-06-03T18:00+09:00", tick=False)

    assert list_dates(parent_client) == []


def test_lessons_outside_the_enrollment_are_omitted(parent_client, student, course_class):
    dates = {"started_at": date(2026, 6, 3), "ended_at": date(2026, 6, 8)}
    EnrollmentFactory(student=student, course_class=course_class, **dates)
    create_june_lessons(course_class, [1, 3, 8, 10])

    assert list_dates(parent_client) == ["2026-06-03", "2026-06-08"]


def test_each_child_has_an_entry(student, course_class, lesson):
    sibling = EnrollmentFactory(course_class=course_class, student__name="Jun Park").student
    client = create_client(create_consented_parent(student, sibling))

    assert sorted(list_entries(client, "lessons", "student_name")) == [
        ("2026-06-03", "Jun Park"),
        ("2026-06-03", "Mina Park"),
    ]


def test_child_without_consent_has_no_entry(parent_client, parent, lesson):
    parent.consents.update(withdrawn_at=timezone.now())

    assert list_dates(parent_client) == []


def test_cancelled_lesson_reads_closed(parent_client, academy, lesson):
    ClosureFactory(academy=academy)

    assert list_entries(parent_client, "lessons", "status") == [("2026-06-03", "closed")]


def test_excused_lesson_reads_excused(parent_client, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, status="excused")

    assert list_entries(parent_client, "lessons", "status") == [("2026-06-03", "excused")]


def test_absence_report_shows_only_to_its_guardian(parent_client, parent, student, lesson):
    AbsenceReportFactory(parent=parent, student=student, lesson=lesson)
    other_client = create_client(create_consented_parent(student))

    assert list_entries(parent_client, "lessons", "status") == [("2026-06-03", "absence_reported")]
    assert list_entries(other_client, "lessons", "status") == [("2026-06-03", "scheduled")]


def test_closure_in_progress_is_listed_today(parent_client, academy):
    dates = {"event_date": date(2026, 5, 29), "end_date": date(2026, 6, 2)}
    NoticeFactory(academy=academy, type="closure", **dates)

    assert list_entries(parent_client, "notices", "type") == [("2026-06-01", "closure")]


def test_makeup_is_listed_once_as_a_lesson(admin_client, parent_client, enrollment):
    post_notice(admin_client, **MAKEUP, class_id=enrollment.course_class_id)

    assert list_entries(parent_client, "lessons", "kind").count(("2026-06-06", "makeup")) == 1
    assert list_entries(parent_client, "notices", "type") == []


def test_meeting_is_listed_on_the_date_of_the_academy(parent_client, parent, student, teacher):
    starts_at = datetime.fromisoformat("2026-06-04T23:30Z")
    MeetingFactory(teacher=teacher, parent=parent, student=student, starts_at=starts_at)

    assert list_entries(parent_client, "meetings", "teacher_name") == [("2026-06-05", "Daniel Oh")]


def test_cancelled_meeting_is_omitted(parent_client, parent, student, teacher):
    MeetingFactory(teacher=teacher, parent=parent, student=student, status="cancelled")

    assert list_dates(parent_client) == []


def test_query_count_does_not_grow_with_entries(
    parent_client, parent, student, course_class, lesson
):
    expected_count = count_queries(lambda: parent_client.get("/coming-up"))
    create_june_lessons(course_class, [8, 10])
    MeetingFactory(teacher=course_class.teacher, parent=parent, student=student)
    NoticeFactory(academy=student.academy, course_class=course_class, event_date=date(2026, 6, 5))

    assert count_queries(lambda: parent_client.get("/coming-up")) == expected_count
