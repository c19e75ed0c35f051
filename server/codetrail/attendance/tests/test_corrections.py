from datetime import date

import pytest

from codetrail.attendance.tests.actions import (
    delete_record,
    list_statuses,
    post_correction,
    post_excuse,
    run_cutoff_job,
)
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import LessonFactory
from tests.clients import count_queries


def get_history(client, student):
    return client.get(f"/students/{student.id}/attendance/history")


def test_times_are_read_in_the_zone_of_the_academy(teacher_client, parent, student, lesson):
    fields = {"status": "late", "arrival_time": "16:15", "departure_time": "18:02"}

    record = post_correction(teacher_client, student, lesson, date="2026-05-27", **fields).json()

    assert record["arrived_at"] == "2026-05-27T16:15:00+09:00"
    assert record["left_at"] == "2026-05-27T18:02:00+09:00"


def test_history_names_the_author_and_time_of_a_change(teacher_client, parent, student, lesson):
    post_correction(teacher_client, student, lesson, status="excused")

    [entry] = get_history(teacher_client, student).json()["entries"]

    assert entry["changed_by_name"] == "Daniel Oh"
    assert entry["changed_at"] == "2026-06-01T15:00:00+09:00"


def test_history_lists_lessons_without_a_record(teacher_client, student, lesson, next_lesson):
    AttendanceFactory(student=student, lesson=lesson)

    entries = get_history(teacher_client, student).json()["entries"]

    assert [entry["day"]["status"] for entry in entries] == ["present", None]


def test_query_count_of_the_history_is_constant(teacher, teacher_client, student, june_lessons):
    expected_count = count_queries(lambda: get_history(teacher_client, student))
    for lesson in june_lessons:
        AttendanceFactory(student=student, lesson=lesson, changed_by=teacher)

    assert count_queries(lambda: get_history(teacher_client, student)) == expected_count


def test_future_lesson_can_be_excused(teacher_client, parent, student, next_lesson):
    post_correction(teacher_client, student, next_lesson, status="excused")

    assert list_statuses(student) == ["excused"]


def test_entering_a_day_without_a_lesson_marks_no_classmate_absent(
    teacher_client, parent, student, classmate, course_class, set_clock
):
    unsaved_lesson = LessonFactory.build(course_class=course_class, date=date(2026, 6, 2))
    set_clock("10:00", "2026-06-03")

    post_correction(teacher_client, student, unsaved_lesson, status="present")
    run_cutoff_job()

    assert (list_statuses(student), list_statuses(classmate)) == (["present"], [])


@pytest.mark.parametrize(
    ("fields", "expected_field_name"),
    [
        ({"status": "present"}, "arrival_time"),
        ({"status": "present", "departure_time": "16:30"}, "arrival_time"),
        ({"status": "present", "arrival_time": "17:01"}, "arrival_time"),
        ({"status": "late", "arrival_time": "16:30", "departure_time": "16:29"}, "departure_time"),
        ({"status": "late", "arrival_time": "16:30", "departure_time": "18:00"}, "departure_time"),
        ({"status": "absent", "arrival_time": "16:00"}, "status"),
        ({"status": "absent", "date": "2026-06-03"}, "status"),
        ({"status": "present", "date": "2026-06-03"}, "status"),
        ({"status": "excused", "date": "2026-06-04"}, "date"),
        ({"status": "excused", "note": "x" * 501}, "note"),
    ],
)
def test_field_error_is_reported_before_missing_consent(
    teacher_client, student, lesson, next_lesson, set_clock, fields, expected_field_name
):
    set_clock("17:00")

    response = post_correction(teacher_client, student, lesson, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field_name])


def test_correction_requires_consent(teacher_client, student, lesson):
    response = post_correction(teacher_client, student, lesson, status="excused")

    assert response.json()["code"] == "consent_required"


def test_class_of_another_academy_is_refused(teacher_client, parent, student):
    response = post_correction(teacher_client, student, LessonFactory(), status="excused")

    assert list(response.json()["fields"]) == ["class_id"]


def test_adding_a_day_does_not_overwrite_its_record(teacher_client, parent, student, lesson):
    AttendanceFactory(student=student, lesson=lesson)
    body = {"class_id": lesson.course_class_id, "date": lesson.date, "status": "excused"}

    response = teacher_client.post(f"/students/{student.id}/attendance/history", body)

    assert (response.json()["code"], list_statuses(student)) == ("already_recorded", ["present"])


def test_excuse_does_not_overwrite_an_arrival(teacher_client, parent, student, lesson):
    AttendanceFactory(student=student, lesson=lesson)

    response = post_excuse(teacher_client, student, lesson)

    assert (response.json()["code"], list_statuses(student)) == ("already_arrived", ["present"])


def test_removed_absence_is_not_recreated(teacher_client, parent, student, lesson, set_clock):
    set_clock("18:00")
    run_cutoff_job()

    delete_record(teacher_client, student, lesson.id)
    run_cutoff_job()

    assert list_statuses(student) == []


@pytest.mark.parametrize(
    ("arrival_time", "expected_status"),
    [("15:56", "present"), ("16:10", "present"), ("16:11", "late")],
)
def test_status_follows_the_arrival_time_unless_it_is_given(
    teacher_client, parent, student, lesson, set_clock, arrival_time, expected_status
):
    set_clock("16:30")

    post_correction(teacher_client, student, lesson, status=None, arrival_time=arrival_time)

    assert list_statuses(student) == [expected_status]


def test_day_without_status_or_arrival_time_is_a_field_error(
    teacher_client, parent, student, lesson
):
    response = post_correction(teacher_client, student, lesson, status=None)

    assert list(response.json()["fields"]) == ["arrival_time"]


def add_unscheduled_day(client, student, lesson):
    return post_correction(client, student, lesson, date="2026-05-29", status="present")


def test_added_day_is_not_a_lesson_of_the_classmates(
    teacher_client, parent, student, classmate, lesson
):
    classmate.enrollments.update(started_at="2026-05-01")

    add_unscheduled_day(teacher_client, student, lesson)

    history = teacher_client.get(f"/students/{classmate.id}/attendance/history?month=2026-05")
    assert history.json()["entries"] == []


def test_removing_an_added_day_leaves_no_lesson(teacher_client, parent, student, lesson):
    record = add_unscheduled_day(teacher_client, student, lesson).json()

    delete_record(teacher_client, student, record["lesson_id"])

    assert list(lesson.course_class.lessons.all()) == [lesson]


def test_removed_day_can_be_added_again(teacher_client, parent, student, lesson):
    record = add_unscheduled_day(teacher_client, student, lesson).json()
    delete_record(teacher_client, student, record["lesson_id"])

    assert add_unscheduled_day(teacher_client, student, lesson).status_code == 200
