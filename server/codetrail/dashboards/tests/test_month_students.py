from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from codetrail.attendance.tests.factories import AttendanceFactory, create_classmate
from codetrail.scheduling.tests.factories import (
    BookingFactory,
    ClosureFactory,
    EnrollmentFactory,
    LessonFactory,
)
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    PaperConsentFactory,
    StudentFactory,
    create_consented_parent,
)


def get_totals(client, month="2026-06"):
    return client.get("/admin/month", {"month": month}).json()["totals"]


def get_counts(client, month):
    """Return the numbers of students, of those who joined, and of those who left."""
    totals = get_totals(client, month)
    return totals["student_count"], totals["joined_count"], totals["left_count"]


def list_rows(client, group, month="2026-06"):
    return client.get("/admin/month/students", {"month": month, "group": group}).json()["results"]


@pytest.fixture
def toggle_archive(admin_client, student, time_machine):
    """Archives and restores the student in turn, on each of the given days of 2026."""

    def send_requests(days):
        for index, day in enumerate(days):
            time_machine.move_to(f"2026-{day}T15:00:00+09:00", tick=False)
            send_request = admin_client.delete if index % 2 else admin_client.put
            send_request(f"/students/{student.id}/archive")

    return send_requests


@pytest.fixture
def lessons(course_class):
    return [
        LessonFactory(course_class=course_class, date=date(2026, 5, day)) for day in range(1, 8)
    ]


def create_attendances(student, lessons, statuses):
    for lesson, status in zip(lessons, statuses, strict=False):
        AttendanceFactory(student=student, lesson=lesson, status=status)


def test_empty_academy_has_no_percentages(admin_client):
    assert admin_client.get("/admin/month").json() == {
        "month": "2026-06",
        "totals": {
            "student_count": 0,
            "joined_count": 0,
            "left_count": 0,
            "attendance": {"attended_count": 0, "expected_count": 0, "rate": None},
            "connected_count": 0,
            "connected_percent": None,
        },
        "backlog": {"lesson_count": 0, "teachers": []},
    }


def test_student_joins_in_the_month_of_the_academy_time_zone(admin_client, academy):
    StudentFactory(academy=academy, created_at="2026-05-31T15:30:00Z")

    assert [get_counts(admin_client, month) for month in ["2026-05", "2026-06"]] == [
        (0, 0, 0),
        (1, 1, 0),
    ]


def test_backdated_enrollment_moves_the_join_date(admin_client, student, course_class):
    EnrollmentFactory(student=student, course_class=course_class, started_at=date(2026, 4, 6))

    [row] = list_rows(admin_client, "joined", "2026-04")

    assert (row["joined_on"], row["class_names"]) == ("2026-04-06", ["Python Beginner A"])


@pytest.mark.parametrize(
    ("days", "expected_counts"),
    [
        pytest.param(["06-20"], [(0, 1, 1), (0, 0, 0), (0, 0, 0)], id="short_stay"),
        pytest.param(["07-31"], [(1, 1, 0), (0, 0, 1), (0, 0, 0)], id="departure"),
        pytest.param(["07-01", "07-20"], [(1, 1, 0), (1, 0, 0), (1, 0, 0)], id="short_break"),
        pytest.param(["07-01", "08-01"], [(1, 1, 0), (0, 0, 1), (1, 1, 0)], id="return"),
        pytest.param(["07-01", "08-01", "08-01"], [(1, 1, 0), (0, 0, 1), (0, 0, 0)], id="undo"),
    ],
)
def test_archive_and_restore_change_the_counts_of_their_months(
    admin_client, toggle_archive, days, expected_counts
):
    toggle_archive(days)

    months = ["2026-06", "2026-07", "2026-08"]
    assert [get_counts(admin_client, month) for month in months] == expected_counts


def test_repeated_archive_keeps_the_first_date(admin_client, toggle_archive):
    toggle_archive(["06-10"])
    toggle_archive(["06-20"])

    assert [row["left_on"] for row in list_rows(admin_client, "left")] == ["2026-06-10"]


def test_student_list_omits_a_student_who_left(admin_client, academy, toggle_archive):
    StudentFactory(academy=academy, name="Noah Lee")
    toggle_archive(["06-10"])

    assert [row["name"] for row in list_rows(admin_client, "students")] == ["Noah Lee"]


def test_rate_is_that_of_all_lessons_together(admin_client, academy, student, lessons):
    create_attendances(student, lessons, ["present", "late", "present", "excused"])
    create_attendances(StudentFactory(academy=academy), lessons, ["absent"])

    attendance = get_totals(admin_client, "2026-05")["attendance"]

    assert attendance == {"attended_count": 3, "expected_count": 4, "rate": 75}


def test_rate_equals_that_of_the_attendance_screen(
    admin_client, academy, student, course_class, lessons
):
    EnrollmentFactory(student=student, course_class=course_class, started_at=date(2026, 5, 1))
    create_attendances(
        student, lessons, ["late", "absent", "absent", "absent", "excused", "present"]
    )
    ClosureFactory(academy=academy, start_date=lessons[0].date, end_date=lessons[1].date)
    BookingFactory(student=student, original_lesson=lessons[2], lesson=lessons[6])

    history = admin_client.get(f"/students/{student.id}/attendance/history?month=2026-05").json()

    assert (
        get_totals(admin_client, "2026-05")["attendance"]["rate"]
        == history["summary"]["rate"]
        == 66
    )


def test_attendance_list_starts_with_the_lowest_rate(admin_client, academy, lessons):
    for name, statuses in [("Ava", ["present"]), ("Ben", ["excused"]), ("Zoe", ["late", "absent"])]:
        create_attendances(StudentFactory(academy=academy, name=name), lessons, statuses)

    rows = list_rows(admin_client, "attendance", "2026-05")

    assert [(row["name"], row["attendance"]["rate"]) for row in rows] == [("Zoe", 50), ("Ava", 100)]


def test_student_with_two_guardians_is_connected_once(admin_client, academy, student, parent):
    create_consented_parent(student)
    StudentFactory(academy=academy)

    totals = get_totals(admin_client)

    assert (totals["connected_count"], totals["connected_percent"]) == (1, 50)


@pytest.mark.parametrize("factory", [PaperConsentFactory, GuardianLinkFactory])
def test_family_is_not_connected_without_consent_in_the_app(admin_client, student, factory):
    factory(student=student)

    assert get_totals(admin_client)["connected_count"] == 0


def test_withdrawal_leaves_earlier_months_connected(
    admin_client, parent_client, student, time_machine
):
    time_machine.move_to("2026-07-01T00:30:00+09:00", tick=False)

    parent_client.delete(f"/students/{student.id}/consent")

    months = ["2026-06", "2026-07"]
    assert [get_totals(admin_client, month)["connected_count"] for month in months] == [1, 0]


def test_family_list_starts_with_the_unconnected(admin_client, academy, parent):
    StudentFactory(academy=academy, name="Noah Lee")

    rows = list_rows(admin_client, "families")

    assert [(row["name"], row["is_connected"]) for row in rows] == [
        ("Noah Lee", False),
        ("Mina Park", True),
    ]


def test_totals_of_a_page_include_the_later_pages(admin_client, academy):
    StudentFactory.create_batch(101, academy=academy)

    page = admin_client.get("/admin/month/students").json()

    assert (len(page["results"]), page["totals"]["student_count"]) == (100, 101)


@pytest.mark.parametrize("path", ["", "/students", "/ungraded-lessons"])
def test_query_count_is_independent_of_the_academy_size(admin_client, academy, time_machine, path):
    time_machine.move_to("2026-06-01T19:00:00+09:00", tick=False)
    admin_client.get("/me")
    query_counts = []
    for _ in range(2):
        lesson = LessonFactory(course_class__course__academy=academy)
        AttendanceFactory(student=create_classmate(lesson.course_class), lesson=lesson)
        with CaptureQueriesContext(connection) as queries:
            admin_client.get(f"/admin/month{path}")
        query_counts.append(len(queries))

    assert query_counts[1] == query_counts[0]
