from datetime import date

import pytest
from django.utils import timezone

from codetrail.notifications.drafts import MessageText
from codetrail.notifications.models import Notification
from codetrail.notifications.tests.pushes import (
    list_push_titles,
    register_device,
    run_delivery_tasks,
)
from codetrail.privacy.services.deletion import delete_student
from codetrail.scheduling.tests.factories import ClosureFactory, EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import (
    ConsentFactory,
    GuardianLinkFactory,
    create_consented_parent,
)
from codetrail.timetable.changes import Opening
from codetrail.timetable.services.changes import track_timetable_change

CANCELLATION = "Cancelled: Python Beginner A. Wed 3 June, 16:00 – 18:00."


@pytest.fixture(autouse=True)
def _create_lesson(enrollment):
    LessonFactory(course_class=enrollment.course_class, date=date(2026, 6, 3))


@pytest.fixture
def sibling(parent, course_class):
    sibling = EnrollmentFactory(course_class=course_class, student__name="Yuna Park").student
    GuardianLinkFactory(student=sibling, parent=parent)
    ConsentFactory(student=sibling, parent=parent)
    return sibling


def cancel_lesson(academy):
    with track_timetable_change(academy=academy) as change:
        ClosureFactory(academy=academy)
    return change


def list_inbox_messages(client):
    items = client.get("/inbox", {"type": "timetable"}).json()["results"]
    return [
        (item["timetable_message"]["title"], item["timetable_message"]["body"]) for item in items
    ]


def test_guardian_reads_the_change_in_the_inbox(academy, parent_client):
    cancel_lesson(academy)

    assert list_inbox_messages(parent_client) == [("Timetable change for Mina Park", CANCELLATION)]


def test_message_counts_as_unread(academy, parent_client):
    cancel_lesson(academy)

    assert parent_client.get("/me").json()["unread_notice_count"] == 1


def test_guardian_of_siblings_gets_one_message(academy, parent_client, sibling):
    cancel_lesson(academy)

    assert list_inbox_messages(parent_client) == [
        (
            "Timetable change for Mina Park and Yuna Park",
            f"Mina Park\n{CANCELLATION}\n\nYuna Park\n{CANCELLATION}",
        )
    ]


def test_guardian_of_one_sibling_reads_nothing_of_the_other(academy, sibling):
    other_parent = create_consented_parent(sibling)

    cancel_lesson(academy)

    assert other_parent.notifications.get().title == "Timetable change for Yuna Park"


def test_guardian_without_consent_is_not_counted(academy, student, parent):
    GuardianLinkFactory(student=student)

    assert cancel_lesson(academy).notified_guardian_count == Notification.objects.count() == 1


def test_withdrawal_for_a_sibling_hides_the_message(academy, parent_client, sibling):
    cancel_lesson(academy)

    sibling.consents.update(withdrawn_at=timezone.now())

    assert list_inbox_messages(parent_client) == []


def test_message_about_siblings_is_pushed(academy, parent, sibling):
    register_device(parent)

    cancel_lesson(academy)
    run_delivery_tasks()

    assert list_push_titles(parent) == ["Timetable change for Mina Park and Yuna Park"]


def test_withdrawal_for_a_sibling_stops_the_push(academy, parent, sibling):
    register_device(parent)
    cancel_lesson(academy)

    sibling.consents.update(withdrawn_at=timezone.now())
    run_delivery_tasks()

    assert list_push_titles(parent) == []


def test_toggle_stops_the_push(academy, parent):
    register_device(parent)
    parent.notification_preferences.create(type="timetable", enabled=False)

    cancel_lesson(academy)
    run_delivery_tasks()

    assert list_push_titles(parent) == []


def test_deleting_a_sibling_deletes_the_message(academy, sibling):
    cancel_lesson(academy)

    delete_student(student=sibling)

    assert not Notification.objects.filter(type="timetable").exists()


def test_opening_leads_the_message(academy, student, parent, parent_client):
    with track_timetable_change(academy=academy) as change:
        ClosureFactory(academy=academy)
        change.openings[parent.id] = Opening(
            student_id=student.id,
            type="closure",
            build_text=lambda: MessageText("Closed", "Power is off."),
        )

    assert list_inbox_messages(parent_client) == [("Closed", f"Power is off.\n\n{CANCELLATION}")]
