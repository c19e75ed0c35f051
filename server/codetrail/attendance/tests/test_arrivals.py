from datetime import date, time

import pytest

from codetrail.attendance.models import Attendance
from codetrail.attendance.tests.actions import fetch_month, list_statuses, post_arrival, post_batch
from codetrail.attendance.tests.factories import AttendanceFactory, create_classmate
from codetrail.scheduling.tests.factories import (
    ClosureFactory,
    CourseClassFactory,
    EnrollmentFactory,
    LessonFactory,
)
from codetrail.students.tests.factories import PaperConsentFactory, StudentFactory
from tests.clients import count_queries

pytestmark = pytest.mark.usefixtures("parent")


@pytest.mark.parametrize(
    ("local_time", "expected_status"),
    [("16:10:00", "present"), ("16:10:01", "late"), ("16:15:00", "late")],
)
def test_status_depends_on_the_grace_period(
    teacher_client, student, lesson, set_clock, local_time, expected_status
):
    set_clock(local_time)

    record = post_arrival(teacher_client, student).json()

    assert record["status"] == expected_status
    assert record["arrived_at"] == f"2026-06-01T{local_time}+09:00"


def test_arrival_has_the_date_of_the_academy(teacher_client, student, course, time_machine):
    saturday_class = CourseClassFactory(course=course, start_time=time(9), end_time=time(11))
    EnrollmentFactory(student=student, course_class=saturday_class)
    LessonFactory(course_class=saturday_class, date=date(2026, 8, 1))
    time_machine.move_to("2026-07-31T23:55:00+00:00", tick=False)

    post_arrival(teacher_client, student)

    [day] = fetch_month(teacher_client, student, "2026-08")["days"]
    assert (day["status"], day["arrived_at"]) == ("present", "2026-08-01T08:55:00+09:00")


def test_second_arrival_is_ignored(teacher_client, student, lesson, set_clock):
    first_response = post_arrival(teacher_client, student)
    set_clock("16:30")

    assert post_arrival(teacher_client, student).json() == first_response.json()


@pytest.mark.parametrize("status", ["absent", "excused"])
def test_arrival_replaces_a_missed_day(teacher_client, student, lesson, status):
    AttendanceFactory(student=student, lesson=lesson, status=status)

    post_arrival(teacher_client, student)

    assert list_statuses(student) == ["present"]


def test_arrival_defaults_to_the_lesson_that_has_not_ended(
    teacher_client, student, lesson, evening_lesson, set_clock
):
    set_clock("18:50")

    assert post_arrival(teacher_client, student).json()["lesson_id"] == str(evening_lesson.id)


def test_arrival_without_a_lesson_today_is_refused(teacher_client, student, next_lesson):
    assert post_arrival(teacher_client, student).json()["code"] == "no_lesson_today"


def test_makeup_arrival_is_listed_for_the_parent(teacher_client, parent_client, student, course):
    other_lesson = LessonFactory(course_class__course=course, course_class__name="Python B")

    post_arrival(teacher_client, student, other_lesson)

    [day] = fetch_month(parent_client, student)["days"]
    assert (day["class_name"], day["status"]) == ("Python B", "present")


def test_arrival_at_a_lesson_of_another_day_is_refused(teacher_client, student, next_lesson):
    assert post_arrival(teacher_client, student, next_lesson).json()["code"] == "lesson_not_today"


def test_arrival_at_a_cancelled_lesson_is_refused(teacher_client, student, lesson):
    ClosureFactory(academy=lesson.academy, start_date=lesson.date)

    assert post_arrival(teacher_client, student, lesson).json()["code"] == "lesson_cancelled"


def test_arrival_of_an_archived_student_is_refused(teacher_client, lesson):
    student = StudentFactory(academy=lesson.academy, archived=True)

    assert post_arrival(teacher_client, student, lesson).json()["code"] == "student_archived"


def test_arrival_under_14_requires_consent(teacher_client, lesson):
    student = StudentFactory(academy=lesson.academy, birth_date=date(2012, 6, 2))

    assert post_arrival(teacher_client, student, lesson).json()["code"] == "consent_required"


def test_arrival_at_14_requires_no_consent(teacher_client, lesson):
    student = StudentFactory(academy=lesson.academy, birth_date=date(2012, 6, 1))

    assert post_arrival(teacher_client, student, lesson).status_code == 200


def test_paper_consent_allows_an_arrival(teacher_client, lesson):
    student = StudentFactory(academy=lesson.academy)
    PaperConsentFactory(student=student)

    assert post_arrival(teacher_client, student, lesson).status_code == 200


def test_student_of_another_academy_is_not_found(teacher_client, lesson):
    assert post_arrival(teacher_client, StudentFactory(), lesson).status_code == 404


def test_lesson_of_another_academy_is_not_found(teacher_client, student):
    assert post_arrival(teacher_client, student, LessonFactory()).status_code == 404


def test_arrival_is_emitted_to_staff_and_guardians(
    teacher, teacher_client, parent, parent_client, student, lesson, emitted_events
):
    response = post_arrival(teacher_client, student)

    [event] = [event for event in emitted_events if event.name == "attendance.changed"]
    assert (event.payload, event.user_ids) == (response.json(), {teacher.id, parent.id})


@pytest.mark.parametrize(("were_on_time", "expected_status"), [(True, "present"), (False, "late")])
def test_class_arrival_after_the_grace_period_depends_on_were_on_time(
    teacher_client, student, classmate, lesson, set_clock, were_on_time, expected_status
):
    set_clock("16:25")

    post_batch(teacher_client, "arrivals", lesson, [student, classmate], were_on_time=were_on_time)

    assert list_statuses(student) == list_statuses(classmate) == [expected_status]


def test_class_arrival_returns_only_new_arrivals(teacher_client, student, classmate, lesson):
    post_arrival(teacher_client, student)

    response = post_batch(
        teacher_client, "arrivals", lesson, [student, classmate], were_on_time=True
    )

    assert [record["student_id"] for record in response.json()] == [str(classmate.id)]


def test_class_arrival_saves_nothing_if_one_student_lacks_consent(teacher_client, student, lesson):
    students = [student, StudentFactory(academy=lesson.academy)]

    response = post_batch(teacher_client, "arrivals", lesson, students, were_on_time=True)

    assert (response.status_code, Attendance.objects.count()) == (409, 0)


def test_query_count_of_a_class_arrival_is_constant(teacher_client, student, lesson):
    classmates = [create_classmate(lesson.course_class) for _ in range(5)]

    def count_arrival_queries(students):
        return count_queries(
            lambda: post_batch(teacher_client, "arrivals", lesson, students, were_on_time=True)
        )

    assert count_arrival_queries(classmates) == count_arrival_queries([student])
