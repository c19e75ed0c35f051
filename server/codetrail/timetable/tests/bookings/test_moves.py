from datetime import time
from functools import partial

import pytest

from codetrail.attendance.tests.actions import (
    fetch_month,
    list_statuses,
    post_absence_report,
    post_correction,
    post_excuse,
    post_report_answer,
)
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.students.tests.factories import create_consented_parent
from codetrail.timetable.tests.bookings.actions import (
    close_lesson,
    delete_booking,
    end_lesson,
    post_booking,
)
from tests.clients import create_client
from tests.concurrency import run_concurrently


@pytest.fixture
def post_move(teacher_client, student, own_lesson, thursday_lesson):
    return partial(post_booking, teacher_client, student, "moved", thursday_lesson, own_lesson)


@pytest.fixture
def move(post_move):
    return post_move().json()["booking"]


def list_today_names(client):
    lessons = client.get("/today").json()["lessons"]
    return [[student["name"] for student in lesson["students"]] for lesson in lessons]


def test_student_is_on_today_only_in_the_new_lesson(admin_client, student, course, own_lesson):
    evening_lesson = LessonFactory(
        course_class__course=course,
        course_class__start_time=time(19),
        course_class__end_time=time(20),
    )

    post_booking(admin_client, student, "moved", evening_lesson, own_lesson)

    assert list_today_names(admin_client) == [[], ["Mina Park"]]


def test_moved_student_is_found_as_unscheduled(teacher_client, move):
    response = teacher_client.get("/today/unscheduled-students", {"search": "mina"})

    assert [student["name"] for student in response.json()] == ["Mina Park"]


def test_coming_up_lists_only_the_new_lesson(parent_client, move):
    assert [day["date"] for day in parent_client.get("/coming-up").json()] == ["2026-06-04"]


def test_home_names_the_new_lesson_as_next(parent_client, student, move):
    status = parent_client.get(f"/students/{student.id}/home").json()["current_status"]

    assert status["next_lesson"]["date"] == "2026-06-04"


def test_original_lesson_has_no_absence(student, own_lesson, move, time_machine):
    end_lesson(own_lesson, time_machine)

    assert list_statuses(student) == []


def test_no_show_at_the_new_lesson_is_absent(student, thursday_lesson, move, time_machine):
    end_lesson(thursday_lesson, time_machine)

    assert student.attendances.get(status="absent").lesson == thursday_lesson


def test_moved_lesson_counts_once_in_its_new_month(
    teacher_client, student, own_lesson, july_lesson, time_machine
):
    post_booking(teacher_client, student, "moved", july_lesson, own_lesson)
    AttendanceFactory(student=student, lesson=july_lesson)
    end_lesson(own_lesson, time_machine)

    trend = fetch_month(teacher_client, student, "2026-07")["trend"]

    assert [month["rate"] for month in trend[-2:]] == [None, 100]


def test_excuse_of_a_moved_lesson_is_not_counted(teacher_client, student, own_lesson, post_move):
    post_excuse(teacher_client, student, own_lesson)

    post_move()

    assert fetch_month(teacher_client, student)["summary"]["excused_count"] == 0


def test_student_keeps_their_course(student, course, move):
    assert student.bookings.get().course == course


@pytest.mark.parametrize("status", ["present", "late", "absent"])
def test_lesson_with_an_arrival_or_absence_does_not_move(student, own_lesson, post_move, status):
    AttendanceFactory(student=student, lesson=own_lesson, status=status)

    assert post_move().status_code == 409


def test_move_to_a_closed_lesson_is_refused(thursday_lesson, post_move):
    close_lesson(thursday_lesson)

    assert post_move().status_code == 409


def test_second_move_from_an_older_screen_is_refused(
    admin_client, student, own_lesson, july_lesson, move
):
    assert post_booking(admin_client, student, "moved", july_lesson, own_lesson).status_code == 409


def test_moved_lesson_can_move_again(
    teacher_client, student, thursday_lesson, july_lesson, move, time_machine
):
    post_booking(teacher_client, student, "moved", july_lesson, thursday_lesson)

    end_lesson(july_lesson, time_machine)

    assert student.attendances.get().lesson == july_lesson


def test_original_lesson_cannot_be_marked_absent(
    teacher_client, student, own_lesson, move, time_machine
):
    end_lesson(own_lesson, time_machine)

    response = post_correction(teacher_client, student, own_lesson, status="absent")

    assert response.json()["code"] == "lesson_moved"


def test_repeated_move_returns_the_same_booking(post_move, move):
    assert post_move().json()["booking"] == move


def test_repeated_move_sends_one_message(parent, post_move, move):
    post_move()

    assert parent.notifications.count() == 1


def test_preview_saves_nothing(student, post_move):
    response = post_move(query="?preview=true")

    assert (response.status_code, student.bookings.count()) == (200, 0)


def test_reporter_gets_the_move_as_an_answer(parent_client, parent, student, own_lesson, post_move):
    post_absence_report(parent_client, student, [own_lesson])

    post_move()

    assert parent.notifications.get().title == "Mina Park’s lesson is moved to Thu 4 June"


def test_other_guardian_gets_only_the_timetable_change(
    parent_client, student, own_lesson, post_move
):
    other_guardian = create_consented_parent(student)
    post_absence_report(parent_client, student, [own_lesson])

    post_move()

    assert other_guardian.notifications.get().body.splitlines() == [
        "Cancelled: Python Beginner A. Mon 1 June, 16:00 – 18:00.",
        "Added: Lab. Thu 4 June, 16:00 – 18:00.",
    ]


def test_undone_move_restores_the_original_lesson(teacher_client, parent_client, move):
    delete_booking(teacher_client, move)

    assert [day["date"] for day in parent_client.get("/coming-up").json()] == ["2026-06-01"]


def test_undone_move_keeps_the_excuse(teacher_client, student, own_lesson, post_move):
    post_excuse(teacher_client, student, own_lesson)

    delete_booking(teacher_client, post_move().json()["booking"])

    assert fetch_month(teacher_client, student)["summary"]["excused_count"] == 1


def test_move_cannot_be_undone_after_the_original_lesson(
    teacher_client, own_lesson, move, time_machine
):
    end_lesson(own_lesson, time_machine)

    assert delete_booking(teacher_client, move).status_code == 409


def test_attended_move_cannot_be_undone(teacher_client, student, thursday_lesson, move):
    AttendanceFactory(student=student, lesson=thursday_lesson)

    assert delete_booking(teacher_client, move).status_code == 409


@pytest.fixture
def walk_in_move(teacher_client, student, own_lesson, lab_class, time_machine):
    """A move of today's lesson to one at which `student` had already arrived."""
    lab_lesson = LessonFactory(course_class=lab_class)
    AttendanceFactory(student=student, lesson=lab_lesson)
    time_machine.move_to("2026-06-01T16:05+09:00", tick=False)
    return post_booking(teacher_client, student, "moved", lab_lesson, own_lesson).json()["booking"]


def test_undone_move_of_a_walk_in_keeps_the_arrival(teacher_client, student, walk_in_move):
    delete_booking(teacher_client, walk_in_move)

    [day] = fetch_month(teacher_client, student)["days"]
    assert (day["class_name"], day["status"], day["booking"]) == ("Lab", "present", None)


def test_undone_move_of_a_walk_in_announces_no_cancellation(teacher_client, walk_in_move):
    response = delete_booking(teacher_client, walk_in_move)

    effects = response.json()["timetable_change"]["effects"]
    assert [effect["kind"] for effect in effects] == ["added"]


@pytest.mark.usefixtures("transactional_db", "emitted_events")
def test_one_of_two_concurrent_moves_succeeds(
    teacher, student, own_lesson, thursday_lesson, july_lesson
):
    requests = [
        partial(post_booking, create_client(teacher), student, "moved", lesson, own_lesson)
        for lesson in [thursday_lesson, july_lesson]
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_undone_excuse_of_a_moved_lesson_sends_no_answer(
    teacher_client, parent_client, parent, student, own_lesson, post_move
):
    post_absence_report(parent_client, student, [own_lesson])
    post_excuse(teacher_client, student, own_lesson)
    post_move()

    post_report_answer(teacher_client, "excuses/undo", student, [own_lesson])

    assert {notification.title for notification in parent.notifications.all()} == {
        "Mina Park’s absence is excused",
        "Mina Park’s lesson is moved to Thu 4 June",
    }
