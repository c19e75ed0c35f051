from datetime import date

import pytest

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import (
    AssessmentFactory,
    FeedbackFactory,
    ProblemAttemptFactory,
    StudySessionFactory,
    UnitStatusChangeFactory,
)
from codetrail.projects.tests.factories import ProjectFactory
from codetrail.scheduling.tests.factories import LessonFactory
from tests.clients import count_queries

APRIL_30 = date(2026, 4, 30)
MAY_1 = date(2026, 5, 1)
MAY_31 = date(2026, 5, 31)
JUNE_1 = date(2026, 6, 1)


@pytest.fixture
def get_report(parent_client, student):
    path = f"/students/{student.id}/monthly-report"
    return lambda month="2026-05": parent_client.get(path, {"month": month})


def test_study_time_includes_both_ends_of_the_month(get_report, student):
    for session_date, minutes in [(APRIL_30, 1), (MAY_1, 20), (MAY_31, 300), (JUNE_1, 4)]:
        StudySessionFactory(student=student, date=session_date, minutes=minutes)

    assert get_report().json()["current"]["minutes"] == 320


def test_previous_month_of_january_is_december(get_report, student):
    StudySessionFactory(student=student, date=date(2025, 12, 31), xp=70)

    previous = get_report("2026-01").json()["previous"]

    assert (previous["month"], previous["xp"]) == ("2025-12", 70)


def test_only_units_completed_in_the_month_are_listed(get_report, student, course, unit):
    UnitStatusChangeFactory(student=student, unit=unit, date=MAY_31)
    UnitStatusChangeFactory(student=student, unit=UnitFactory(course=course), date=JUNE_1)
    UnitStatusChangeFactory(
        student=student, unit=UnitFactory(course=course), date=MAY_1, status="in_progress"
    )

    assert [unit["title"] for unit in get_report().json()["completed_units"]] == ["Loops"]


def test_only_projects_of_the_month_are_listed(get_report, student):
    for project_date in [APRIL_30, MAY_31, JUNE_1]:
        ProjectFactory(student=student, date=project_date)

    assert [project["date"] for project in get_report().json()["projects"]] == ["2026-05-31"]


def test_unit_reopened_later_stays_in_the_report(get_report, student, unit):
    UnitStatusChangeFactory(student=student, unit=unit, date=MAY_31)
    UnitStatusChangeFactory(student=student, unit=unit, date=JUNE_1, status="in_progress")

    assert [unit["title"] for unit in get_report().json()["completed_units"]] == ["Loops"]


def test_later_retest_does_not_change_the_score_of_the_month(get_report, student, unit):
    for taken_at, score in [(MAY_1, 40), (MAY_31, 55), (JUNE_1, 90)]:
        AssessmentFactory(student=student, unit=unit, taken_at=taken_at, score=score)

    [unit_score] = get_report().json()["unit_scores"]

    assert unit_score["record"] == {"score": 55, "date": "2026-05-31", "is_passing": False}


def test_problem_attempts_are_summed_within_the_month(get_report, student, unit):
    for attempt_date, correct in [(MAY_1, 0), (MAY_31, 1), (JUNE_1, 2)]:
        ProblemAttemptFactory(student=student, unit=unit, date=attempt_date, correct=correct)

    current = get_report().json()["current"]

    assert (current["solved_count"], current["accuracy"]) == (1, 25)


def test_attendance_rate_is_included(get_report, student, course_class):
    for lesson_date, status in [(MAY_1, "late"), (MAY_31, "absent")]:
        lesson = LessonFactory(course_class=course_class, date=lesson_date)
        AttendanceFactory(student=student, lesson=lesson, status=status)

    assert get_report().json()["current"]["attendance"]["rate"] == 50


def test_highlights_are_the_three_entries_with_the_best_attitude(get_report, student):
    for day, attitude in [(4, 5), (6, None), (11, 4), (13, 2), (18, 4)]:
        FeedbackFactory(student=student, class_date=date(2026, 5, day), attitude=attitude)

    class_dates = [entry["class_date"] for entry in get_report().json()["highlights"]]

    assert class_dates == ["2026-05-04", "2026-05-18", "2026-05-11"]


@pytest.mark.parametrize("attitude", [None, 1, 3])
def test_comment_without_a_good_attitude_is_no_highlight(get_report, student, attitude):
    FeedbackFactory(student=student, class_date=MAY_1, attitude=attitude)

    assert get_report().json()["highlights"] == []


@pytest.mark.parametrize(
    ("now", "is_over"), [("2026-05-31T23:59:00+09:00", False), ("2026-06-01T00:00:00+09:00", True)]
)
def test_month_is_over_after_its_last_day(get_report, time_machine, now, is_over):
    time_machine.move_to(now, tick=False)

    assert get_report().json()["is_month_over"] is is_over


def test_xp_accumulates_over_the_dates_of_the_month(get_report, student):
    for session_date, xp in [(MAY_31, 5), (APRIL_30, 900), (MAY_1, 20), (MAY_1, 30)]:
        StudySessionFactory(student=student, date=session_date, xp=xp)

    assert get_report().json()["xp_totals"] == [
        {"date": "2026-05-01", "xp": 50},
        {"date": "2026-05-31", "xp": 55},
    ]


def test_month_defaults_to_the_current_one(parent_client, student):
    response = parent_client.get(f"/students/{student.id}/monthly-report")

    assert response.json()["current"]["month"] == "2026-06"


@pytest.mark.parametrize("month", ["2026-13", "0001-01", "May", ""])
def test_invalid_month_is_refused(get_report, month):
    assert get_report(month).status_code == 422


def test_query_count_is_independent_of_row_count(get_report, student, course, unit):
    AssessmentFactory(student=student, unit=unit, taken_at=MAY_1)
    expected_count = count_queries(get_report)
    for other_unit in UnitFactory.create_batch(3, course=course):
        AssessmentFactory(student=student, unit=other_unit, taken_at=MAY_1)
        FeedbackFactory(student=student, class_date=MAY_1)

    assert count_queries(get_report) == expected_count
