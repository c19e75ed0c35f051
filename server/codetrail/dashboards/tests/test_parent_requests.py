from datetime import date

import pytest

from codetrail.accounts.tests.factories import UserFactory
from codetrail.attendance.tests.actions import post_absence_report, post_report_answer
from codetrail.attendance.tests.factories import (
    AbsenceReportFactory,
    AttendanceFactory,
    create_classmate,
)
from codetrail.meetings.tests.factories import MeetingSlotFactory
from codetrail.scheduling.tests.factories import BookingFactory, ClosureFactory, LessonFactory
from tests.clients import count_queries, create_client


@pytest.fixture(autouse=True)
def lessons(parent_client, student, course_class, enrollment):
    lessons = [LessonFactory(course_class=course_class, date=date(2026, 6, day)) for day in [1, 3]]
    post_absence_report(parent_client, student, lessons)
    return lessons


def list_report_states(client):
    reports = client.get("/parent-requests").json()["absence_reports"]
    return [[lesson["state"] for lesson in report["lessons"]] for report in reports]


def fetch_today_count(client):
    return client.get("/today").json()["absence_report_count"]


def test_lessons_with_one_reason_are_one_report(teacher_client):
    assert list_report_states(teacher_client) == [["waiting", "waiting"]]


def test_teacher_of_another_class_sees_no_report(academy):
    assert list_report_states(create_client(UserFactory(academy=academy, role="teacher"))) == []


def test_waiting_count_includes_meeting_requests(admin_client, teacher, parent, student):
    MeetingSlotFactory(teacher=teacher, parent=parent, student=student, status="requested")

    assert admin_client.get("/parent-requests").json()["waiting_count"] == 2


def test_each_lesson_has_its_own_answer(teacher_client, student, course, lessons):
    post_report_answer(teacher_client, "excuses", student, lessons[:1])
    other_lesson = LessonFactory(course_class__course=course)
    BookingFactory(student=student, lesson=other_lesson, original_lesson=lessons[1])

    assert list_report_states(teacher_client) == [["excused", "moved"]]


@pytest.mark.parametrize(("excused_count", "expected_count"), [(1, 1), (2, 0)])
def test_report_waits_until_all_its_lessons_are_answered(
    teacher_client, student, lessons, excused_count, expected_count
):
    post_report_answer(teacher_client, "excuses", student, lessons[:excused_count])

    assert fetch_today_count(teacher_client) == expected_count


def test_report_of_closed_lessons_does_not_wait(teacher_client, academy):
    ClosureFactory(academy=academy, start_date=date(2026, 6, 1), end_date=date(2026, 6, 3))

    assert fetch_today_count(teacher_client) == 0


def test_attended_lesson_leaves_the_report(teacher_client, student, lessons):
    AttendanceFactory(student=student, lesson=lessons[0])

    assert list_report_states(teacher_client) == [["waiting"]]


def test_query_count_does_not_depend_on_the_reports(teacher_client, course_class, lessons):
    expected_count = count_queries(lambda: teacher_client.get("/parent-requests"))
    classmate = create_classmate(course_class)
    guardian = classmate.guardian_links.get().parent
    AbsenceReportFactory(parent=guardian, student=classmate, lesson=lessons[0])

    assert count_queries(lambda: teacher_client.get("/parent-requests")) == expected_count
