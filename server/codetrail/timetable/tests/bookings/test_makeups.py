import pytest

from codetrail.attendance.tests.actions import fetch_month
from codetrail.attendance.tests.factories import AttendanceFactory, create_classmate
from codetrail.timetable.tests.bookings.actions import close_lesson, delete_booking, post_booking
from tests.clients import count_queries, create_client


@pytest.fixture
def excused_lesson(student, own_lesson):
    return AttendanceFactory(student=student, lesson=own_lesson, status="excused").lesson


@pytest.fixture
def makeup_booking(teacher_client, student, excused_lesson, thursday_lesson):
    response = post_booking(teacher_client, student, "makeup", thursday_lesson, excused_lesson)
    return response.json()["booking"]


def list_makeups(client, field_name="state"):
    return [makeup[field_name] for makeup in client.get("/makeups").json()]


def get_waiver_path(student, lesson):
    return f"/lessons/{lesson.id}/students/{student.id}/makeup-waiver"


def test_excused_lesson_is_due(teacher_client, excused_lesson):
    assert list_makeups(teacher_client) == ["due"]


@pytest.mark.parametrize(
    ("today", "expected_states"), [("2026-07-31", ["due"]), ("2026-08-01", [])]
)
def test_excused_lesson_is_listed_for_60_days(
    teacher, excused_lesson, time_machine, today, expected_states
):
    time_machine.move_to(f"{today}T12:00+09:00", tick=False)

    assert list_makeups(create_client(teacher)) == expected_states


def test_profile_lists_the_due_lesson(teacher_client, student, excused_lesson):
    makeups = teacher_client.get(f"/students/{student.id}").json()["due_makeups"]

    assert [makeup["date"] for makeup in makeups] == ["2026-06-01"]


def test_excuse_of_a_closed_lesson_needs_no_makeup(teacher_client, excused_lesson):
    close_lesson(excused_lesson)

    assert list_makeups(teacher_client) == []


def test_archived_student_is_not_listed(teacher_client, student, excused_lesson):
    student.archived = True
    student.save()

    assert list_makeups(teacher_client) == []


def test_moved_excused_lesson_needs_no_makeup(teacher_client, student, excused_lesson, july_lesson):
    post_booking(teacher_client, student, "moved", july_lesson, excused_lesson)

    assert list_makeups(teacher_client) == []


def test_lesson_moved_to_a_day_since_closed_is_listed(
    teacher_client, student, own_lesson, thursday_lesson
):
    post_booking(teacher_client, student, "moved", thursday_lesson, own_lesson)

    close_lesson(thursday_lesson)

    assert list_makeups(teacher_client, "cause") == ["closed"]


def test_lesson_moved_to_a_removed_lesson_can_be_made_up(
    teacher_client, student, own_lesson, thursday_lesson, july_lesson
):
    post_booking(teacher_client, student, "moved", thursday_lesson, own_lesson)
    thursday_lesson.is_removed = True
    thursday_lesson.save()

    post_booking(teacher_client, student, "makeup", july_lesson, thursday_lesson)

    assert list_makeups(teacher_client) == ["booked"]


def test_makeup_leaves_the_status_of_the_original(
    teacher_client, student, thursday_lesson, makeup_booking
):
    AttendanceFactory(student=student, lesson=thursday_lesson)

    summary = fetch_month(teacher_client, student)["summary"]

    assert (summary["excused_count"], summary["present_count"]) == (1, 1)


def test_cancelled_booking_makes_the_lesson_due_again(teacher_client, makeup_booking):
    delete_booking(teacher_client, makeup_booking)

    assert list_makeups(teacher_client) == ["due"]


def test_closed_makeup_makes_the_lesson_due_again(teacher_client, thursday_lesson, makeup_booking):
    close_lesson(thursday_lesson)

    assert list_makeups(teacher_client) == ["due"]


def test_closed_makeup_can_be_booked_again(
    teacher_client, student, excused_lesson, thursday_lesson, july_lesson, makeup_booking
):
    close_lesson(thursday_lesson)

    post_booking(teacher_client, student, "makeup", july_lesson, excused_lesson)

    assert student.bookings.get().lesson == july_lesson


@pytest.mark.parametrize("kind", ["makeup", "moved"])
def test_lesson_with_a_makeup_is_not_replaced_twice(
    teacher_client, student, excused_lesson, july_lesson, makeup_booking, kind
):
    assert (
        post_booking(teacher_client, student, kind, july_lesson, excused_lesson).status_code == 409
    )


def test_repeated_waiver_waives_the_lesson(teacher_client, student, excused_lesson):
    teacher_client.put(get_waiver_path(student, excused_lesson))

    response = teacher_client.put(get_waiver_path(student, excused_lesson))

    assert (response.status_code, list_makeups(teacher_client)) == (204, ["waived"])


def test_undone_waiver_makes_the_lesson_due_again(teacher_client, student, excused_lesson):
    teacher_client.put(get_waiver_path(student, excused_lesson))

    teacher_client.delete(get_waiver_path(student, excused_lesson))

    assert list_makeups(teacher_client) == ["due"]


def test_booked_lesson_cannot_be_waived(teacher_client, student, excused_lesson, makeup_booking):
    assert teacher_client.put(get_waiver_path(student, excused_lesson)).status_code == 409


def test_query_count_does_not_depend_on_the_students(teacher_client, course_class, excused_lesson):
    expected_count = count_queries(lambda: teacher_client.get("/makeups"))
    classmate = create_classmate(course_class)
    AttendanceFactory(student=classmate, lesson=excused_lesson, status="excused")

    assert count_queries(lambda: teacher_client.get("/makeups")) == expected_count


def test_message_names_the_lesson_that_is_made_up(parent, makeup_booking):
    notification = parent.notifications.get()

    assert (notification.title, notification.body) == (
        "Make-up lesson for Mina Park",
        "It makes up for Mon 1 June.\n\nAdded: Lab. Thu 4 June, 16:00 – 18:00.",
    )
