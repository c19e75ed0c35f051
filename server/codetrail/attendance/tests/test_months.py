from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.rates import summarize_statuses
from codetrail.attendance.tests.actions import fetch_month, run_cutoff_job
from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.scheduling.tests.factories import ClosureFactory, LessonFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import count_queries


def create_rows(student, lessons, statuses):
    for lesson, status in zip(lessons, statuses, strict=True):
        AttendanceFactory(student=student, lesson=lesson, status=status)


def fetch_reported_dates(client, student):
    return [day["date"] for day in fetch_month(client, student)["reported_days"]]


def test_rate_is_100_with_one_late_and_one_excused_day(parent_client, student, june_lessons):
    create_rows(student, june_lessons[:8], ["present"] * 6 + ["late", "excused"])

    assert fetch_month(parent_client, student)["summary"] == {
        "present_count": 6,
        "late_count": 1,
        "absent_count": 0,
        "excused_count": 1,
        "attended_count": 7,
        "expected_count": 7,
        "rate": 100,
    }


def test_rate_is_rounded_down():
    assert summarize_statuses(["present", "present", "absent"]).rate == 66


@given(st.lists(st.sampled_from(AttendanceStatus.values)))
def test_excused_and_unrecorded_days_never_change_the_rate(statuses):
    extended_statuses = [*statuses, "excused", None]

    assert summarize_statuses(extended_statuses).rate == summarize_statuses(statuses).rate


def test_month_without_rows_has_no_rate(parent_client, student, june_lessons):
    assert fetch_month(parent_client, student)["summary"]["rate"] is None


def test_month_without_rows_has_no_days(parent_client, student, june_lessons):
    assert fetch_month(parent_client, student)["days"] == []


def test_closure_does_not_lower_the_rate(parent_client, student, june_lessons, set_clock):
    ClosureFactory(academy=student.academy, start_date=date(2026, 6, 3))
    create_rows(student, [june_lessons[0], *june_lessons[2:]], ["present"] * 8)
    set_clock("09:00", "2026-07-01")
    run_cutoff_job()

    summary = fetch_month(parent_client, student)["summary"]

    assert (summary["rate"], summary["absent_count"]) == (100, 0)


def test_closure_posted_later_removes_an_absence_from_the_rate(
    parent_client, student, june_lessons
):
    create_rows(student, june_lessons[:2], ["present", "absent"])
    ClosureFactory(academy=student.academy, start_date=date(2026, 6, 3))

    assert fetch_month(parent_client, student)["summary"]["rate"] == 100


def test_cancelled_days_are_listed_with_any_recorded_times(parent_client, student, june_lessons):
    AttendanceFactory(student=student, lesson=june_lessons[0])
    ClosureFactory(academy=student.academy, start_date=date(2026, 6, 1), end_date=date(2026, 6, 3))

    days = fetch_month(parent_client, student)["days"]

    assert [(day["date"], day["is_cancelled"], day["arrived_at"]) for day in days] == [
        ("2026-06-03", True, None),
        ("2026-06-01", True, "2026-06-01T16:00:00+09:00"),
    ]


def test_lessons_before_the_enrollment_do_not_count(
    parent_client, student, enrollment, june_lessons, set_clock
):
    enrollment.started_at = date(2026, 6, 17)
    enrollment.save()
    create_rows(student, june_lessons[5:8], ["present"] * 3)
    set_clock("09:00", "2026-07-01")
    run_cutoff_job()

    month = fetch_month(parent_client, student)

    assert (month["summary"]["rate"], month["days"][-1]["date"]) == (75, "2026-06-17")


def test_trend_has_six_months_with_gaps(parent_client, student, course_class):
    dates = [date(2025, 9, 30), date(2025, 10, 1), date(2026, 3, 31)]
    lessons = [LessonFactory(course_class=course_class, date=lesson_date) for lesson_date in dates]
    create_rows(student, lessons, ["present", "absent", "present"])

    assert fetch_month(parent_client, student, "2026-03")["trend"] == [
        {"month": "2025-10", "rate": 0},
        {"month": "2025-11", "rate": None},
        {"month": "2025-12", "rate": None},
        {"month": "2026-01", "rate": None},
        {"month": "2026-02", "rate": None},
        {"month": "2026-03", "rate": 100},
    ]


def test_trend_omits_an_absence_from_a_closed_lesson(parent_client, student, academy, june_lessons):
    create_rows(student, june_lessons[:2], ["absent", "present"])
    ClosureFactory(academy=academy, start_date=june_lessons[0].date)

    trend = fetch_month(parent_client, student, "2026-07")["trend"]

    assert trend[-2] == {"month": "2026-06", "rate": 100}


def test_month_defaults_to_that_of_the_academy(parent_client, student, set_clock):
    set_clock("00:30", "2026-07-01")

    assert parent_client.get(f"/students/{student.id}/attendance").json()["month"] == "2026-07"


@pytest.mark.parametrize("month", ["2026-13", "June", "0001-01", "2026-06-01"])
def test_invalid_month_is_a_field_error(parent_client, student, month):
    assert list(fetch_month(parent_client, student, month)["fields"]) == ["month"]


def test_query_count_is_constant(parent_client, student, june_lessons):
    path = f"/students/{student.id}/attendance"
    create_rows(student, june_lessons[:1], ["absent"])
    expected_count = count_queries(lambda: parent_client.get(path))
    create_rows(student, june_lessons[1:], ["absent", "present"] * 4)

    assert count_queries(lambda: parent_client.get(path)) == expected_count


def test_attended_lesson_counts_after_a_closure(parent_client, student, lesson):
    AttendanceFactory(student=student, lesson=lesson)

    ClosureFactory(academy=student.academy, start_date=lesson.date)

    assert fetch_month(parent_client, student)["summary"]["attended_count"] == 1


def test_pending_report_is_a_reported_day(parent_client, parent, student, lesson, next_lesson):
    AbsenceReportFactory(parent=parent, student=student, lesson=next_lesson)

    assert fetch_reported_dates(parent_client, student) == ["2026-06-03"]


def test_report_of_another_guardian_is_no_reported_day(parent_client, student, next_lesson):
    other_parent = create_consented_parent(student)
    AbsenceReportFactory(parent=other_parent, student=student, lesson=next_lesson)

    assert fetch_reported_dates(parent_client, student) == []


def test_excused_lesson_is_no_reported_day(parent_client, parent, student, next_lesson):
    AbsenceReportFactory(parent=parent, student=student, lesson=next_lesson)
    AttendanceFactory(student=student, lesson=next_lesson, status="excused")

    assert fetch_reported_dates(parent_client, student) == []


def test_closed_lesson_is_no_reported_day(parent_client, parent, student, next_lesson):
    AbsenceReportFactory(parent=parent, student=student, lesson=next_lesson)
    ClosureFactory(academy=student.academy, start_date=next_lesson.date)

    assert fetch_reported_dates(parent_client, student) == []
