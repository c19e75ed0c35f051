"""`lesson` is from 16:00 to 18:00, and the student is checked in to it at 16:00."""

from datetime import time

import pytest

from codetrail.attendance.tests.actions import (
    list_statuses,
    post_arrival,
    post_batch,
    post_correction,
    post_departure,
    post_missing_alert,
    run_cutoff_job,
)
from codetrail.scheduling.tests.factories import (
    CourseClassFactory,
    EnrollmentFactory,
    LessonFactory,
)


@pytest.fixture(autouse=True)
def _check_in(teacher_client, parent, student, lesson, set_clock):
    set_clock("16:00")
    post_arrival(teacher_client, student, lesson)


@pytest.fixture
def create_lesson(student, course):
    def create_enrolled_lesson(start_time, end_time):
        course_class = CourseClassFactory(course=course, start_time=start_time, end_time=end_time)
        EnrollmentFactory(student=student, course_class=course_class)
        return LessonFactory(course_class=course_class)

    return create_enrolled_lesson


@pytest.fixture
def adjacent_lesson(create_lesson):
    return create_lesson(time(18), time(19))


def fetch_today_row(client, lesson):
    lessons = client.get("/today").json()["lessons"]
    return next(item for item in lessons if item["id"] == str(lesson.id))["students"][0]


@pytest.mark.parametrize(
    ("start_time", "expected_status"),
    [(time(17), "present"), (time(18, 30), "present"), (time(18, 31), "absent")],
)
def test_check_in_covers_a_lesson_that_starts_within_30_minutes_of_its_end(
    student, create_lesson, set_clock, start_time, expected_status
):
    create_lesson(start_time, time(20))
    set_clock("20:00")

    run_cutoff_job()

    assert list_statuses(student) == ["present", expected_status]


def test_covered_lesson_covers_no_further_lesson(
    student, adjacent_lesson, create_lesson, set_clock
):
    create_lesson(time(19), time(20))
    set_clock("19:00")
    run_cutoff_job()
    set_clock("20:00")

    run_cutoff_job()

    assert list_statuses(student) == ["present", "present", "absent"]


@pytest.mark.parametrize(
    ("left_at", "expected_status"), [("18:10", "absent"), ("18:11", "present")]
)
def test_departure_ends_the_coverage_only_until_the_end_of_the_grace_period(
    teacher_client, student, adjacent_lesson, set_clock, left_at, expected_status
):
    set_clock(left_at)
    post_departure(teacher_client, student)
    set_clock("19:00")

    run_cutoff_job()

    assert list_statuses(student) == ["present", expected_status]


def test_departure_from_a_later_check_in_ends_the_coverage(
    teacher_client, student, create_lesson, set_clock
):
    overlapping_lesson = create_lesson(time(17), time(17, 45))
    create_lesson(time(18, 30), time(20))
    set_clock("17:00")
    post_arrival(teacher_client, student, overlapping_lesson)
    post_departure(teacher_client, student, overlapping_lesson)
    set_clock("20:00")

    run_cutoff_job()

    assert list_statuses(student) == ["present", "present", "absent"]


def test_covered_lesson_has_no_alert(parent, adjacent_lesson, set_clock):
    set_clock("19:00")

    run_cutoff_job()

    assert parent.notifications.get().title == "Mina Park arrived"


def test_home_shows_the_check_in_during_a_covered_lesson(
    parent_client, student, adjacent_lesson, set_clock
):
    set_clock("18:20")

    day = parent_client.get(f"/students/{student.id}/home").json()["current_status"]["today"]

    assert (day["phase"], day["arrived_at"]) == ("running", "2026-06-01T16:00:00+09:00")


def test_covered_student_is_not_missing(teacher_client, adjacent_lesson, set_clock):
    set_clock("18:20")

    row = fetch_today_row(teacher_client, adjacent_lesson)

    assert (row["is_covered"], row["is_missing"]) == (True, False)


def test_student_with_a_covered_lesson_is_staying(teacher_client, lesson, adjacent_lesson):
    assert fetch_today_row(teacher_client, lesson)["is_staying"] is True


def test_missing_alert_for_a_covered_lesson_is_refused(
    teacher_client, student, adjacent_lesson, set_clock
):
    set_clock("18:20")

    response = post_missing_alert(teacher_client, student, adjacent_lesson)

    assert response.json()["code"] == "student_not_missing"


def test_departure_from_a_covered_lesson_ends_the_check_in(
    teacher_client, student, lesson, adjacent_lesson, set_clock
):
    set_clock("19:00")

    post_departure(teacher_client, student, adjacent_lesson)

    assert fetch_today_row(teacher_client, lesson)["left_at"] == "2026-06-01T19:00:00+09:00"


def test_class_departure_from_a_covered_lesson_can_be_undone(
    teacher_client, student, lesson, adjacent_lesson, set_clock
):
    set_clock("18:05")
    post_batch(teacher_client, "departures", adjacent_lesson, [student])

    response = post_batch(teacher_client, "departures/undo", adjacent_lesson, [student])

    assert [record["left_at"] for record in response.json()] == [None]


def test_undone_check_in_makes_the_covered_lesson_an_absence(
    teacher_client, student, lesson, adjacent_lesson, set_clock
):
    set_clock("19:00")
    run_cutoff_job()

    post_batch(teacher_client, "arrivals/undo", lesson, [student])

    assert list_statuses(student) == ["absent", "absent"]


def test_corrected_departure_revises_the_absence_of_the_covered_lesson(
    teacher_client, student, lesson, adjacent_lesson, set_clock
):
    post_departure(teacher_client, student)
    set_clock("19:00")
    run_cutoff_job()
    times = {"arrival_time": "16:00", "departure_time": "19:00"}

    post_correction(teacher_client, student, lesson, status="present", **times)

    assert list_statuses(student) == ["present", "present"]
