from datetime import time

import pytest

from codetrail.attendance.tests.actions import post_arrival
from codetrail.scheduling.tests.factories import ClosureFactory, LessonFactory

pytestmark = pytest.mark.usefixtures("parent", "lesson")


def create_other_lesson(course, start_time, end_time):
    return LessonFactory(
        course_class__course=course,
        course_class__start_time=start_time,
        course_class__end_time=end_time,
    )


@pytest.mark.parametrize(("arrival_time", "expected_status"), [("15:29", 409), ("15:30", 200)])
def test_early_arrival_during_another_lesson_requires_a_choice(
    teacher_client, student, course, set_clock, arrival_time, expected_status
):
    create_other_lesson(course, time(15), time(16))
    set_clock(arrival_time)

    assert post_arrival(teacher_client, student).status_code == expected_status


def test_arrival_after_the_own_lesson_during_another_requires_a_choice(
    teacher_client, student, course, set_clock
):
    create_other_lesson(course, time(18), time(19))
    set_clock("18:05")

    assert post_arrival(teacher_client, student).json()["code"] == "lesson_choice_required"


def test_closed_lesson_is_no_alternative(teacher_client, student, course):
    other_lesson = create_other_lesson(course, time(15), time(16))
    ClosureFactory(
        academy=course.academy, course_class=other_lesson.course_class, start_date=other_lesson.date
    )

    assert post_arrival(teacher_client, student).status_code == 200


def test_today_marks_the_lesson_that_requires_a_choice(admin_client, course):
    create_other_lesson(course, time(15), time(16))

    lessons = admin_client.get("/today").json()["lessons"]

    assert [lesson["requires_lesson_choice"] for lesson in lessons] == [False, True]
