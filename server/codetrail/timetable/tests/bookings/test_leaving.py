"""Mina comes on Monday and Wednesday, and is booked for the lab on Thursday 4 June."""

import pytest

from codetrail.scheduling.services.lessons import generate_lessons
from codetrail.scheduling.tests.factories import BookingFactory


@pytest.fixture(autouse=True)
def _book_lesson(student, course_class, enrollment, thursday_lesson):
    generate_lessons(course_class=course_class)
    BookingFactory(student=student, lesson=thursday_lesson)


def list_message_lines(parent):
    return parent.notifications.get().body.splitlines()


def test_message_lists_a_booking_after_the_last_day(admin_client, parent, enrollment):
    admin_client.post(f"/enrollments/{enrollment.id}/end", {"last_date": "2026-06-03"})

    assert list_message_lines(parent)[1:] == ["Still booked: Lab. Thu 4 June, 16:00 – 18:00."]


def test_message_omits_a_booking_before_the_last_lesson(admin_client, parent, enrollment):
    admin_client.post(f"/enrollments/{enrollment.id}/end", {"last_date": "2026-06-08"})

    assert list_message_lines(parent)[1:] == []


def test_message_lists_a_booking_outside_the_archived_class(admin_client, parent, course_class):
    admin_client.put(f"/classes/{course_class.id}/archive")

    assert list_message_lines(parent)[1:] == ["Still booked: Lab. Thu 4 June, 16:00 – 18:00."]
