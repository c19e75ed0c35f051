from datetime import time

from codetrail.attendance.tests.actions import fetch_month
from codetrail.attendance.tests.factories import AttendanceFactory, create_classmate
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.timetable.tests.bookings.actions import (
    close_lesson,
    delete_booking,
    end_lesson,
    post_booking,
)


def list_bookable_lessons(client, student):
    query = {"start_date": "2026-06-01"}
    return client.get(f"/students/{student.id}/bookable-lessons", query).json()


def list_upcoming_dates(client, student):
    return [day["date"] for day in client.get(f"/students/{student.id}/lessons").json()]


def test_extra_lesson_counts_separately(
    teacher_client, student, own_lesson, thursday_lesson, time_machine
):
    post_booking(teacher_client, student, "extra", thursday_lesson)
    AttendanceFactory(student=student, lesson=own_lesson)

    end_lesson(thursday_lesson, time_machine)

    assert fetch_month(teacher_client, student)["summary"]["rate"] == 50


def test_extra_lesson_has_the_own_course(teacher_client, student, course, own_lesson, july_lesson):
    post_booking(teacher_client, student, "extra", july_lesson)

    assert student.bookings.get().course == course


def test_cancelled_extra_lesson_leaves_the_timetable(
    teacher_client, student, own_lesson, thursday_lesson
):
    booking = post_booking(teacher_client, student, "extra", thursday_lesson).json()["booking"]

    delete_booking(teacher_client, booking)

    assert list_upcoming_dates(teacher_client, student) == ["2026-06-01"]


def test_preview_lists_an_overlap_first(teacher_client, student, course, own_lesson):
    lesson = LessonFactory(course_class__course=course, course_class__start_time=time(17))

    response = post_booking(teacher_client, student, "extra", lesson, query="?preview=true")

    assert response.json()["timetable_change"]["effects"][0]["kind"] == "overlap"


def test_own_lesson_cannot_be_booked(teacher_client, student, own_lesson):
    assert post_booking(teacher_client, student, "extra", own_lesson).status_code == 409


def test_ended_lesson_cannot_be_booked(teacher_client, student, thursday_lesson, time_machine):
    end_lesson(thursday_lesson, time_machine)

    assert post_booking(teacher_client, student, "extra", thursday_lesson).status_code == 409


def test_archived_student_cannot_be_booked(teacher_client, student, thursday_lesson):
    student.archived = True
    student.save()

    assert post_booking(teacher_client, student, "extra", thursday_lesson).status_code == 409


def test_move_without_an_original_lesson_is_a_field_error(teacher_client, student, july_lesson):
    response = post_booking(teacher_client, student, "moved", july_lesson)

    assert list(response.json()["fields"]) == ["original_lesson_id"]


def test_only_other_lessons_of_the_week_are_bookable(
    teacher_client, student, own_lesson, thursday_lesson, july_lesson
):
    lessons = list_bookable_lessons(teacher_client, student)

    assert [lesson["id"] for lesson in lessons] == [str(thursday_lesson.id)]


def test_closed_lesson_is_not_bookable(teacher_client, student, thursday_lesson):
    close_lesson(thursday_lesson)

    assert list_bookable_lessons(teacher_client, student) == []


def test_expected_count_omits_excused_students(teacher_client, student, lab_class, thursday_lesson):
    create_classmate(lab_class)
    AttendanceFactory(student=create_classmate(lab_class), lesson=thursday_lesson, status="excused")

    assert list_bookable_lessons(teacher_client, student)[0]["expected_count"] == 1
