from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from codetrail.attendance.tests.factories import AttendanceFactory, create_classmate
from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import FeedbackFactory, UnitProgressFactory
from codetrail.scheduling.tests.factories import (
    CourseClassFactory,
    EnrollmentFactory,
    LessonFactory,
)

pytestmark = pytest.mark.usefixtures("parent", "enrollment")


@pytest.fixture
def enrollment(student, course_class):
    return EnrollmentFactory(
        student=student, course_class=course_class, started_at=date(2026, 5, 1)
    )


@pytest.fixture
def lessons(course_class):
    """One lesson on each day from 1 to 8 May."""
    return [
        LessonFactory(course_class=course_class, date=date(2026, 5, day)) for day in range(1, 9)
    ]


def create_attendances(student, lessons, status="present"):
    for lesson in lessons:
        AttendanceFactory(student=student, lesson=lesson, status=status)


def create_attitudes(student, attitudes):
    for day, attitude in enumerate(attitudes, start=1):
        FeedbackFactory(student=student, class_date=date(2026, 5, day), attitude=attitude)


def start_unit(student, unit, day=1):
    UnitProgressFactory(
        student=student, unit=unit, status="in_progress", reached_on=date(2026, 5, day)
    )


def get_flags(client, student):
    return client.get(f"/students/{student.id}").json()["attention"]


def list_rows(client):
    return client.get("/students", {"filter": "needs_attention"}).json()["results"]


@pytest.mark.parametrize(("lesson_count", "expected_flags"), [(3, []), (4, [True])])
def test_four_attended_lessons_without_feedback_are_listed(
    teacher_client, student, lessons, lesson_count, expected_flags
):
    create_attendances(student, lessons[:lesson_count])

    assert [row["has_feedback_gap"] for row in list_rows(teacher_client)] == expected_flags


def test_feedback_gap_starts_after_the_latest_feedback(teacher_client, student, lessons):
    create_attendances(student, lessons[:7], status="late")
    FeedbackFactory(student=student, class_date=date(2026, 5, 2))

    assert get_flags(teacher_client, student)["feedback_gap"] == {
        "lesson_count": 5,
        "class_id": str(lessons[6].course_class_id),
        "date": "2026-05-07",
    }


@pytest.mark.parametrize("status", ["absent", "excused"])
def test_missed_lesson_needs_no_feedback(teacher_client, student, lessons, status):
    create_attendances(student, lessons[:3])
    create_attendances(student, lessons[3:4], status=status)

    assert list_rows(teacher_client) == []


def test_unfinished_lesson_needs_no_feedback(teacher_client, student, course_class, lessons):
    create_attendances(student, [*lessons[:3], LessonFactory(course_class=course_class)])

    assert list_rows(teacher_client) == []


def test_student_who_has_left_every_class_is_not_listed(teacher_client, student, lessons):
    create_attendances(student, lessons)
    student.enrollments.update(ended_at=date(2026, 5, 8))

    assert list_rows(teacher_client) == []


@pytest.mark.parametrize(("start_day", "expected_flags"), [(3, [True]), (4, [])])
def test_six_attended_lessons_on_one_unit_are_listed(
    teacher_client, student, unit, lessons, start_day, expected_flags
):
    create_attendances(student, lessons)
    FeedbackFactory(student=student)
    start_unit(student, unit, start_day)

    assert [row["has_stalled_unit"] for row in list_rows(teacher_client)] == expected_flags


def test_profile_names_the_stalled_unit(teacher_client, student, unit, lessons):
    create_attendances(student, lessons)
    start_unit(student, unit)

    assert get_flags(teacher_client, student)["stalled_unit"] == {
        "unit_id": str(unit.id),
        "unit_title": "Loops",
        "lesson_count": 8,
    }


def test_completed_unit_is_not_stalled(teacher_client, student, unit, lessons):
    create_attendances(student, lessons)
    UnitProgressFactory(student=student, unit=unit, reached_on=date(2026, 5, 1))

    assert get_flags(teacher_client, student)["stalled_unit"] is None


def test_unit_is_not_stalled_after_the_next_one_starts(teacher_client, student, unit, lessons):
    create_attendances(student, lessons)
    start_unit(student, unit)
    start_unit(student, UnitFactory(course=unit.course), day=7)

    assert get_flags(teacher_client, student)["stalled_unit"] is None


def test_unit_of_a_former_course_is_not_stalled(teacher_client, academy, student, lessons):
    create_attendances(student, lessons)
    start_unit(student, UnitFactory(course__academy=academy))

    assert get_flags(teacher_client, student)["stalled_unit"] is None


def test_lesson_of_another_course_is_not_spent_on_the_unit(
    teacher_client, academy, student, unit, lessons
):
    web_class = CourseClassFactory(course__academy=academy)
    EnrollmentFactory(student=student, course_class=web_class, started_at=date(2026, 5, 1))
    web_lesson = LessonFactory(course_class=web_class, date=date(2026, 5, 9))
    create_attendances(student, [*lessons[:5], web_lesson])
    start_unit(student, unit)

    assert get_flags(teacher_client, student)["stalled_unit"] is None


@pytest.mark.parametrize(
    ("attitudes", "expected_streak"),
    [
        ([2, 2], None),
        ([2, 2, 2, 3], None),
        ([1, 3, 2, 2], None),
        ([5, 2, 1, 2], 3),
        ([2, None, 2, 1, 1, None], 4),
    ],
)
def test_low_attitude_streak_counts_the_latest_given_attitudes(
    teacher_client, student, attitudes, expected_streak
):
    create_attitudes(student, attitudes)

    assert get_flags(teacher_client, student)["low_attitude_streak"] == expected_streak


def test_three_low_attitudes_in_a_row_are_listed(teacher_client, student):
    create_attitudes(student, [2, 1, 2])

    assert [row["has_low_attitude"] for row in list_rows(teacher_client)] == [True]


def test_query_count_is_independent_of_the_flagged_students(
    teacher_client, course_class, unit, lessons
):
    query_counts = []
    for _ in range(2):
        classmate = create_classmate(course_class)
        create_attendances(classmate, lessons)
        create_attitudes(classmate, [1, 1, 1])
        start_unit(classmate, unit)
        with CaptureQueriesContext(connection) as queries:
            list_rows(teacher_client)
        query_counts.append(len(queries))

    assert query_counts[1] == query_counts[0]
