import pytest

from codetrail.administration.tests.academy_requests import put_settings
from codetrail.conversations.tasks import notify_staff_of_pending_messages
from codetrail.conversations.tests.actions import send_parent_message
from codetrail.notifications.tests.pushes import (
    list_push_titles,
    register_device,
    run_delivery_tasks,
)
from codetrail.scheduling.models import CourseClass
from codetrail.students.tests.factories import StudentFactory, create_consented_parent

TITLE = "New message about Mina Park"


@pytest.fixture(autouse=True)
def _register_devices_at_night(parent, teacher, admin, other_teacher, time_machine):
    time_machine.move_to("2026-06-01T22:00:00+09:00", tick=False)
    for user in (parent, teacher, admin, other_teacher):
        register_device(user)


@pytest.fixture
def run_jobs_at(time_machine):
    def run_jobs(local_time):
        time_machine.move_to(f"{local_time}:00+09:00", tick=False)
        notify_staff_of_pending_messages()
        run_delivery_tasks()

    return run_jobs


def test_default_hours_are_from_9_to_21(parent_client):
    academy = parent_client.get("/me").json()["academy"]

    assert (academy["message_hours_start"], academy["message_hours_end"]) == ("09:00", "21:00")


def test_settings_without_hours_keep_the_saved_ones(admin_client):
    put_settings(admin_client, message_hours_start="00:00")

    assert put_settings(admin_client).json()["message_hours_start"] == "00:00"


@pytest.mark.parametrize(
    ("start", "end", "local_time", "expected_opening"),
    [
        ("09:00", "21:00", "08:59", "2026-06-02T09:00:00+09:00"),
        ("09:00", "21:00", "09:00", None),
        ("09:00", "21:00", "20:59", None),
        ("09:00", "21:00", "21:00", "2026-06-03T09:00:00+09:00"),
        ("14:00", "01:00", "23:30", None),
        ("14:00", "01:00", "00:59", None),
        ("14:00", "01:00", "01:00", "2026-06-02T14:00:00+09:00"),
        ("09:00", "09:00", "08:59", None),
    ],
)
def test_parent_sees_when_the_staff_are_notified(
    admin_client, parent_chat, time_machine, start, end, local_time, expected_opening
):
    put_settings(admin_client, message_hours_start=start, message_hours_end=end)

    time_machine.move_to(f"2026-06-02T{local_time}:00+09:00", tick=False)

    assert parent_chat.get_page()["next_opening_at"] == expected_opening


def test_opening_keeps_its_clock_time_when_summer_time_ends(
    admin_client, parent_chat, time_machine
):
    put_settings(admin_client, timezone="Australia/Sydney")

    time_machine.move_to("2026-04-04T22:00:00+11:00", tick=False)

    assert parent_chat.get_page()["next_opening_at"] == "2026-04-05T09:00:00+10:00"


def test_staff_get_no_push_before_the_hours_start(parent_chat, teacher, run_jobs_at):
    parent_chat.send_message()

    run_jobs_at("2026-06-02T08:59")

    assert list_push_titles(teacher) == []


def test_parent_gets_a_push_outside_the_hours(teacher_chat, parent):
    teacher_chat.send_message()

    assert list_push_titles(parent) == [TITLE]


def test_pending_messages_become_one_push(parent_chat, teacher, run_jobs_at):
    parent_chat.send_message()
    parent_chat.send_message()

    run_jobs_at("2026-06-02T09:00")
    run_jobs_at("2026-06-02T09:01")

    assert list_push_titles(teacher) == [TITLE]


def test_each_push_covers_the_conversations_of_its_recipient(
    parent_chat, academy, teacher, admin, run_jobs_at
):
    other_student = StudentFactory(academy=academy)
    parent_chat.send_message()
    send_parent_message(create_consented_parent(other_student), other_student)

    run_jobs_at("2026-06-02T09:00")

    assert list_push_titles(admin) == ["New messages from parents"]
    assert list_push_titles(teacher) == [TITLE]


def test_removed_message_is_not_pushed(parent_chat, teacher, run_jobs_at):
    parent_chat.send_message()
    parent_chat.remove_latest_message()

    run_jobs_at("2026-06-02T09:00")

    assert list_push_titles(teacher) == []


def test_answered_message_is_not_pushed(parent_chat, admin_chat, teacher, run_jobs_at):
    parent_chat.send_message()
    admin_chat.send_message()

    run_jobs_at("2026-06-02T09:00")

    assert list_push_titles(teacher) == []


def test_pending_push_follows_a_change_of_teacher(parent_chat, teacher, other_teacher, run_jobs_at):
    parent_chat.send_message()
    CourseClass.objects.update(teacher=other_teacher)

    run_jobs_at("2026-06-02T09:00")

    assert (list_push_titles(teacher), list_push_titles(other_teacher)) == ([], [TITLE])


@pytest.mark.parametrize(
    ("values", "seoul_time", "expected_titles"),
    [
        ({"message_hours_end": "23:00"}, "2026-06-01T22:01", [TITLE]),
        ({"message_hours_start": "10:00"}, "2026-06-02T09:00", []),
        ({"timezone": "Europe/London"}, "2026-06-01T22:01", [TITLE]),
        ({"timezone": "Asia/Singapore"}, "2026-06-02T09:00", []),
    ],
)
def test_pending_push_follows_changed_settings(
    admin_client, parent_chat, teacher, run_jobs_at, values, seoul_time, expected_titles
):
    parent_chat.send_message()
    put_settings(admin_client, **values)

    run_jobs_at(seoul_time)

    assert list_push_titles(teacher) == expected_titles
