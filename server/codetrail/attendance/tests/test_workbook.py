from datetime import date, time
from io import BytesIO

import pytest
from openpyxl import load_workbook

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import ClosureFactory, LessonFactory
from tests.clients import count_queries

PATH = "/attendance/workbook?month=2026-06"


def fetch_sheet(client, title):
    return load_workbook(BytesIO(client.get(PATH).content))[title]


def fetch_rows(client, title):
    return list(fetch_sheet(client, title).iter_rows(min_row=2, values_only=True))


def test_summary_has_the_totals_of_each_student(admin_client, student, classmate, june_lessons):
    AttendanceFactory(student=student, lesson=june_lessons[0], status="late")
    AttendanceFactory(student=student, lesson=june_lessons[1], status="absent")
    AttendanceFactory(student=classmate, lesson=june_lessons[0], status="excused")

    assert fetch_rows(admin_client, "Summary") == [
        ("Leo Kim", "Python Beginner A", 0, 0, 0, 1, None),
        ("Mina Park", "Python Beginner A", 0, 1, 1, 0, 50),
    ]


def test_days_have_local_times(admin_client, teacher, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, left_at=lesson.ends_at, changed_by=teacher)

    [row] = fetch_rows(admin_client, "Days")

    assert row[0].date() == date(2026, 6, 1)
    assert row[1:] == (
        "Python Beginner A",
        "Mina Park",
        "Present",
        time(16),
        time(18),
        None,
        "Daniel Oh",
        None,
    )


@pytest.fixture
def cancelled_absence(student, lesson):
    AttendanceFactory(student=student, lesson=lesson, status="absent")
    ClosureFactory(academy=lesson.academy, start_date=lesson.date)


def test_cancelled_day_reads_closed(admin_client, cancelled_absence):
    assert fetch_sheet(admin_client, "Days")["D2"].value == "Closed"


def test_cancelled_day_is_not_counted(admin_client, cancelled_absence):
    assert fetch_rows(admin_client, "Summary") == []


def test_other_months_and_academies_are_omitted(admin_client, student, course_class):
    july_lesson = LessonFactory(course_class=course_class, date=date(2026, 7, 1))
    AttendanceFactory(student=student, lesson=july_lesson)
    AttendanceFactory()

    assert fetch_rows(admin_client, "Days") == []


def test_note_that_looks_like_a_formula_stays_text(admin_client, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, note="=1+1")

    cell = fetch_sheet(admin_client, "Days")["G2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_query_count_is_constant(admin_client, teacher, student, classmate, june_lessons):
    AttendanceFactory(student=student, lesson=june_lessons[0], changed_by=teacher)
    # The first export also creates the rate limit's row.
    admin_client.get(PATH)
    expected_count = count_queries(lambda: admin_client.get(PATH))
    for lesson in june_lessons:
        AttendanceFactory(student=classmate, lesson=lesson, changed_by=teacher)

    assert count_queries(lambda: admin_client.get(PATH)) == expected_count
