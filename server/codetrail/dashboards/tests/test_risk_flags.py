from datetime import date

import pytest

from codetrail.accounts.tests.factories import AcademyFactory
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import AssessmentFactory
from codetrail.scheduling.tests.factories import ClosureFactory, LessonFactory
from codetrail.students.tests.factories import StudentFactory

pytestmark = pytest.mark.usefixtures("parent")


def list_rows(client):
    return client.get("/students", {"filter": "needs_attention"}).json()["results"]


def create_attendances(student, course_class, statuses):
    """Record `statuses` on consecutive days from 1 May."""
    for day, status in enumerate(statuses, start=1):
        lesson = LessonFactory(course_class=course_class, date=date(2026, 5, day))
        AttendanceFactory(student=student, lesson=lesson, status=status)


def create_scores(student, course, scores):
    """Score one new unit with each of `scores`, all on 1 June."""
    for score in scores:
        AssessmentFactory(student=student, unit=UnitFactory(course=course), score=score)


def test_student_without_consent_is_listed(teacher_client, academy):
    StudentFactory(academy=academy, name="Noah Lee")

    assert [row["name"] for row in list_rows(teacher_client)] == ["Noah Lee"]


def test_student_of_another_academy_is_not_counted(teacher_client):
    StudentFactory(academy=AcademyFactory())

    counts = teacher_client.get("/students").json()["counts"]

    assert (counts["needs_attention"], counts["consent_missing"]) == (0, 0)


@pytest.mark.parametrize(
    ("statuses", "expected_streaks"),
    [
        (["absent", "present", "absent"], []),
        (["absent", "absent", "late"], []),
        (["absent", "excused"], []),
        (["present", "absent", "absent"], [2]),
        (["absent", "excused", "absent", "absent"], [3]),
    ],
)
def test_two_absences_since_the_last_attendance_are_listed(
    teacher_client, student, course_class, statuses, expected_streaks
):
    create_attendances(student, course_class, statuses)

    assert [row["absence_streak"] for row in list_rows(teacher_client)] == expected_streaks


def test_absence_from_a_cancelled_lesson_is_ignored(teacher_client, academy, student, course_class):
    create_attendances(student, course_class, ["absent", "absent"])
    ClosureFactory(academy=academy, start_date=date(2026, 5, 2))

    assert list_rows(teacher_client) == []


@pytest.mark.parametrize(("scores", "expected_flags"), [([90, 59], [True]), ([55, 60], [])])
def test_latest_score_below_60_is_listed(teacher_client, student, unit, scores, expected_flags):
    for day, score in enumerate(scores, start=1):
        AssessmentFactory(student=student, unit=unit, score=score, taken_at=date(2026, 5, day))

    assert [row["has_low_score"] for row in list_rows(teacher_client)] == expected_flags


def test_any_low_score_of_the_latest_day_is_listed(teacher_client, student, course):
    create_scores(student, course, [90, 55, 90])

    assert [row["has_low_score"] for row in list_rows(teacher_client)] == [True]


def test_retest_on_the_same_day_replaces_a_low_score(teacher_client, student, unit, time_machine):
    AssessmentFactory(student=student, unit=unit, score=20)
    time_machine.shift(60)
    AssessmentFactory(student=student, unit=unit, score=90)

    assert list_rows(teacher_client) == []


def test_profile_shows_the_low_score_of_the_latest_day(teacher_client, student, course, unit):
    AssessmentFactory(student=student, unit=unit, score=30, taken_at=date(2026, 5, 1))
    create_scores(student, course, [55, 90])

    attention = teacher_client.get(f"/students/{student.id}").json()["attention"]

    assert attention["low_score"]["score"] == 55


def test_archived_student_is_not_listed(teacher_client, academy, unit):
    AssessmentFactory(student=StudentFactory(academy=academy, archived=True), unit=unit, score=55)

    assert list_rows(teacher_client) == []


def test_profile_names_the_unit_and_class_for_a_retest(teacher_client, student, enrollment, unit):
    AssessmentFactory(student=student, unit=unit, score=55)

    assert teacher_client.get(f"/students/{student.id}").json()["attention"]["low_score"] == {
        "score": 55,
        "unit_id": str(unit.id),
        "unit_title": "Loops",
        "retest_class_id": str(enrollment.course_class_id),
    }
