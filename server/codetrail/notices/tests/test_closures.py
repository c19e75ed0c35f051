from datetime import date

import pytest

from codetrail.attendance.models import Attendance
from codetrail.attendance.tasks import run_cutoff
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.notices.models import Notice
from codetrail.notices.tests.notice_requests import (
    CLOSURE,
    delete_notice,
    edit_notice,
    post_notice,
    preview_notice,
    preview_notice_edit,
)
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.services.lessons import generate_lessons
from codetrail.timetable.tests.responses import list_effect_texts


@pytest.fixture(autouse=True)
def _generate_lessons(course_class):
    generate_lessons(course_class=course_class)


def list_cancelled_days():
    return [
        lesson.date.day for lesson in Lesson.objects.filter(IS_LESSON_CANCELLED).order_by("date")
    ]


def record_attendance(student, *, day, status="present"):
    lesson = Lesson.objects.get(date=date(2026, 6, day))
    AttendanceFactory(student=student, lesson=lesson, status=status)


def get_june_rate(client, student):
    response = client.get(f"/students/{student.id}/attendance", {"month": "2026-06"})
    return response.json()["summary"]["rate"]


@pytest.fixture
def _end_closed_lesson(admin_client, parent, student, enrollment, time_machine):
    record_attendance(student, day=1)
    post_notice(admin_client, **CLOSURE)
    time_machine.move_to("2026-06-03T18:00:10+09:00", tick=False)
    run_cutoff()


@pytest.mark.usefixtures("_end_closed_lesson")
def test_closed_day_has_no_absence():
    assert not Attendance.objects.filter(status="absent").exists()


@pytest.mark.usefixtures("_end_closed_lesson")
def test_closed_day_has_no_alert(parent_client):
    assert parent_client.get("/inbox", {"type": "alert"}).json()["results"] == []


@pytest.mark.usefixtures("_end_closed_lesson")
def test_closed_day_does_not_lower_the_rate(parent_client, student):
    assert get_june_rate(parent_client, student) == 100


def test_closure_posted_after_an_absence_restores_the_rate(
    admin_client, parent_client, student, enrollment, time_machine
):
    record_attendance(student, day=1)
    record_attendance(student, day=3, status="absent")
    time_machine.move_to("2026-06-04T09:00+09:00", tick=False)

    post_notice(admin_client, **CLOSURE)

    assert get_june_rate(parent_client, student) == 100


@pytest.mark.parametrize(
    ("deleted_at", "expected_count"), [("15:00", 1), ("17:50", 0), ("19:00", 0)]
)
def test_restored_lesson_makes_an_absence_only_if_it_had_not_started(
    admin_client, parent, student, enrollment, time_machine, deleted_at, expected_count
):
    record_attendance(student, day=1)
    notice = post_notice(admin_client, **CLOSURE).json()
    time_machine.move_to(f"2026-06-03T{deleted_at}+09:00", tick=False)

    delete_notice(admin_client, notice)
    time_machine.move_to("2026-06-03T19:00+09:00", tick=False)
    run_cutoff()

    assert Attendance.objects.filter(status="absent").count() == expected_count


def test_range_includes_its_first_and_last_day(admin_client):
    post_notice(admin_client, **CLOSURE, end_date="2026-06-10")

    assert list_cancelled_days() == [3, 8, 10]


def test_closure_of_one_class_cancels_no_other(admin_client, other_class):
    post_notice(admin_client, **CLOSURE, class_id=other_class.id)

    assert Lesson.objects.get(IS_LESSON_CANCELLED).course_class == other_class


def test_teacher_moves_a_closure_by_editing_its_date(teacher_client, course_class):
    notice = post_notice(teacher_client, **CLOSURE, class_id=course_class.id).json()

    edit_notice(teacher_client, notice, event_date="2026-06-08")

    assert list_cancelled_days() == [8]


def test_changing_the_type_restores_the_lessons(admin_client):
    edit_notice(admin_client, post_notice(admin_client, **CLOSURE).json(), type="general")

    assert list_cancelled_days() == []


def test_deleting_the_notice_restores_the_lessons(admin_client):
    delete_notice(admin_client, post_notice(admin_client, **CLOSURE).json())

    assert list_cancelled_days() == []


def test_preview_saves_nothing(admin_client):
    preview_notice(admin_client, **CLOSURE)

    assert (Notice.objects.count(), list_cancelled_days()) == (0, [])


def test_preview_sends_nothing(admin_client, parent_client, parent, enrollment, emitted_events):
    preview_notice(admin_client, **CLOSURE)

    assert (parent.notifications.count(), emitted_events) == (0, [])


def test_preview_omits_lessons_that_are_already_cancelled(admin_client, enrollment):
    post_notice(admin_client, **CLOSURE)

    response = preview_notice(admin_client, **CLOSURE, end_date="2026-06-08")

    assert list_effect_texts(response) == [
        "Cancelled: Python Beginner A. Mon 8 June, 16:00 – 18:00"
    ]


def test_preview_lists_lessons_that_are_not_generated_yet(teacher_client, enrollment):
    dates = {"event_date": "2026-12-21", "end_date": "2026-12-31"}

    response = preview_notice(
        teacher_client, type="closure", class_id=enrollment.course_class_id, **dates
    )

    assert list_effect_texts(response) == [
        "Cancelled: Python Beginner A."
        " Every Monday and Wednesday from Mon 21 December to Wed 30 December, 16:00 – 18:00"
    ]


def test_closure_in_a_distant_year_generates_lessons_only_to_the_limit(admin_client):
    post_notice(admin_client, type="closure", event_date="2126-06-03")

    assert Lesson.objects.latest("date").date == date(2027, 8, 30)


def test_preview_of_an_edit_lists_the_difference(admin_client, enrollment):
    notice = post_notice(admin_client, **CLOSURE, end_date="2026-06-08").json()

    response = preview_notice_edit(
        admin_client, notice, event_date="2026-06-08", end_date="2026-06-10"
    )

    assert list_effect_texts(response) == [
        "Cancelled: Python Beginner A. Wed 10 June, 16:00 – 18:00",
        "Added: Python Beginner A. Wed 3 June, 16:00 – 18:00",
    ]
