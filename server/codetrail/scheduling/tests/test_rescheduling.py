from datetime import date

import pytest
from django.utils import timezone

from codetrail.administration.tests.academy_requests import put_settings
from codetrail.attendance.models import Attendance
from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.scheduling.models import Lesson, LessonKind
from codetrail.scheduling.tasks import generate_upcoming_lessons
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.scheduling.tests.lesson_times import list_start_times
from codetrail.scheduling.tests.request_bodies import build_class_body
from tests.versions import add_base_version


@pytest.fixture(autouse=True)
def _generate_lessons(course_class):
    generate_upcoming_lessons()


@pytest.fixture
def edit_class(admin_client, course_class):
    def send_request(**values):
        body = build_class_body(course_class.course, course_class.teacher, **values)
        path = f"/classes/{course_class.id}"
        assert admin_client.put(path, add_base_version(body, course_class)).status_code == 200

    return send_request


def get_june_lesson(day):
    return Lesson.objects.get(date=date(2026, 6, day))


def test_new_time_moves_upcoming_lessons(edit_class):
    edit_class(start_time="17:00")

    assert list_start_times() == ["Mon 17:00", "Wed 17:00"]


def test_new_weekdays_replace_upcoming_lessons(edit_class):
    edit_class(weekdays=[3, 5])

    assert list_start_times() == ["Wed 16:00", "Fri 16:00"]


def test_started_lesson_is_unchanged(edit_class, time_machine):
    time_machine.move_to("2026-06-01T16:00:00+09:00")

    edit_class(start_time="17:00")

    assert list_start_times() == ["Mon 16:00", "Wed 17:00"]


def test_lesson_with_an_early_arrival_is_unchanged(edit_class, student):
    AttendanceFactory(student=student, lesson=get_june_lesson(1), arrived_at=timezone.now())

    edit_class(start_time="17:00")

    assert list_start_times() == ["Mon 16:00", "Wed 17:00"]


def test_makeup_lesson_is_unchanged(edit_class, course_class):
    LessonFactory(course_class=course_class, kind=LessonKind.MAKEUP, date=date(2026, 6, 6))

    edit_class(weekdays=[6], start_time="17:00")

    assert list_start_times() == ["Sat 16:00"]


def test_moved_lesson_keeps_an_excused_absence(edit_class, student):
    AttendanceFactory(student=student, lesson=get_june_lesson(3), status="excused", arrived_at=None)

    edit_class(start_time="17:00")

    assert Attendance.objects.get().lesson.starts_at.isoformat() == "2026-06-03T08:00:00+00:00"


def test_weekday_that_is_added_again_has_its_absence_report(edit_class, student, parent):
    AbsenceReportFactory(parent=parent, student=student, lesson=get_june_lesson(3))
    edit_class(weekdays=[1])

    edit_class(weekdays=[1, 3])

    assert get_june_lesson(3).absence_reports.count() == 1


def test_weekday_that_is_added_again_has_its_excuse(edit_class, student):
    AttendanceFactory(student=student, lesson=get_june_lesson(3), status="excused", arrived_at=None)
    edit_class(weekdays=[1])

    edit_class(weekdays=[1, 3])

    assert get_june_lesson(3).attendances.get().status == "excused"


@pytest.mark.parametrize("end_time", ["12:00", "15:05"])
def test_todays_lesson_is_not_moved_to_a_past_start(edit_class, end_time):
    edit_class(start_time="10:00", end_time=end_time)

    assert list_start_times() == ["Wed 10:00"]


def test_todays_lesson_returns_with_its_former_start(edit_class):
    edit_class(start_time="14:00")

    edit_class(start_time="16:00")

    assert list_start_times() == ["Mon 16:00", "Wed 16:00"]


def test_added_weekday_creates_no_lesson_that_has_started(edit_class, time_machine):
    time_machine.move_to("2026-06-02T17:00:00+09:00")

    edit_class(weekdays=[1, 2, 3])
    generate_upcoming_lessons()

    assert list_start_times() == ["Mon 16:00", "Wed 16:00"]


def test_archiving_removes_only_upcoming_lessons(admin_client, course_class, time_machine):
    time_machine.move_to("2026-06-02T15:00:00+09:00")

    admin_client.put(f"/classes/{course_class.id}/archive")

    assert Lesson.objects.get().date == date(2026, 6, 1)


def test_restored_class_has_no_lesson_while_archived(admin_client, course_class, time_machine):
    admin_client.put(f"/classes/{course_class.id}/archive")
    time_machine.move_to("2026-06-09T15:00:00+09:00")

    admin_client.delete(f"/classes/{course_class.id}/archive")
    generate_upcoming_lessons()

    assert Lesson.objects.earliest("date").date == date(2026, 6, 10)


def test_new_time_zone_moves_only_upcoming_lessons(admin_client, time_machine):
    time_machine.move_to("2026-06-02T15:00:00+09:00")

    put_settings(admin_client, timezone="Europe/Berlin")

    assert list_start_times() == ["Mon 09:00", "Wed 16:00"]
