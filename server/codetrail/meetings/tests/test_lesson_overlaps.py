from datetime import date, datetime, time

import pytest

from codetrail.meetings.models import MeetingSlot
from codetrail.meetings.tests.factories import MeetingSlotFactory
from codetrail.meetings.tests.meeting_requests import post_decision, post_offer, post_request
from codetrail.scheduling.tests.factories import ClosureFactory, LessonFactory
from codetrail.scheduling.tests.request_bodies import build_class_body


@pytest.fixture
def lesson(course, teacher):
    """The teacher's lesson on Friday 5 June from 18:40 to 20:00, which `student` is not in."""
    return LessonFactory(
        course_class__course=course,
        course_class__name="Robotics",
        course_class__teacher=teacher,
        course_class__weekdays=[5],
        course_class__start_time=time(18, 40),
        course_class__end_time=time(20),
        date=date(2026, 6, 5),
    )


@pytest.fixture
def slot_beyond_horizon(teacher, enrollment):
    """An open slot on Friday 4 December at 18:30, which is after `GENERATION_HORIZON`."""
    starts_at = datetime.fromisoformat("2026-12-04T18:30:00+09:00")
    return MeetingSlotFactory(teacher=teacher, starts_at=starts_at)


def fetch_open_slot_ids(client, student):
    return [slot["id"] for slot in client.get(f"/students/{student.id}/meeting-slots").json()]


def test_offer_that_overlaps_a_lesson_names_that_lesson(teacher_client, teacher, lesson):
    assert post_offer(teacher_client, teacher).json()["message"] == (
        "The teacher has a lesson from 18:40 to 20:00 on this day."
    )


def test_offer_that_overlaps_a_lesson_creates_no_slot(teacher_client, teacher, lesson):
    post_offer(teacher_client, teacher)

    assert not MeetingSlot.objects.exists()


def test_offer_beyond_the_generated_lessons_is_checked(teacher_client, teacher, lesson):
    response = post_offer(teacher_client, teacher, date="2026-12-04")

    assert response.json()["code"] == "lesson_overlap"


@pytest.mark.parametrize(("start_time", "end_time"), [("18:00", "18:40"), ("20:00", "20:40")])
def test_offer_adjacent_to_a_lesson_is_accepted(
    teacher_client, teacher, lesson, start_time, end_time
):
    response = post_offer(teacher_client, teacher, start_time=start_time, end_time=end_time)

    assert response.status_code == 201


def test_offer_during_a_colleagues_lesson_is_accepted(admin_client, admin, lesson):
    assert post_offer(admin_client, admin).status_code == 201


def test_overlapping_slot_is_hidden_from_parents(parent_client, student, slot, lesson):
    assert fetch_open_slot_ids(parent_client, student) == []


def test_overlapping_slot_is_hidden_from_staff(teacher_client, slot, lesson):
    assert teacher_client.get("/meeting-slots", {"filter": "open"}).json()["results"] == []


def test_new_class_hides_a_slot_beyond_the_horizon(
    admin_client, parent_client, course, teacher, student, slot_beyond_horizon
):
    body = build_class_body(course, teacher, weekdays=[5], start_time="18:00", end_time="19:00")

    admin_client.post("/classes", body)

    assert fetch_open_slot_ids(parent_client, student) == []


def test_restored_class_hides_a_slot_beyond_the_horizon(
    admin_client, parent_client, student, lesson, slot_beyond_horizon
):
    archive_path = f"/classes/{lesson.course_class_id}/archive"
    admin_client.put(archive_path)

    admin_client.delete(archive_path)

    assert fetch_open_slot_ids(parent_client, student) == []


def test_slot_is_listed_if_the_lesson_is_closed(parent_client, student, slot, lesson):
    ClosureFactory(academy=lesson.academy, course_class=lesson.course_class, start_date=lesson.date)

    assert fetch_open_slot_ids(parent_client, student) == [str(slot.id)]


def test_slot_is_listed_if_the_lesson_is_removed(parent_client, student, slot, lesson):
    lesson.is_removed = True
    lesson.save()

    assert fetch_open_slot_ids(parent_client, student) == [str(slot.id)]


def test_overlapping_slot_cannot_be_requested(parent_client, student, slot, lesson):
    assert post_request(parent_client, slot, student).json()["code"] == "lesson_overlap"


def test_overlapping_request_cannot_be_confirmed(teacher_client, meeting, lesson):
    assert post_decision(teacher_client, meeting, "confirm").json()["code"] == "lesson_overlap"


def test_overlapping_request_can_be_declined(teacher_client, meeting, lesson):
    assert post_decision(teacher_client, meeting, "cancel").json()["is_declined"] is True
