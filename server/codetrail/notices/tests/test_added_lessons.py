from datetime import time

import pytest

from codetrail.attendance.models import AbsenceReport
from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.notices.models import Notice
from codetrail.notices.tests.notice_requests import (
    MAKEUP,
    delete_notice,
    edit_notice,
    post_notice,
    preview_notice,
    preview_notice_edit,
)
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.tests.factories import (
    CourseClassFactory,
    EnrollmentFactory,
    LessonFactory,
)
from codetrail.timetable.tests.responses import list_effect_texts


@pytest.fixture
def makeup_values(course_class):
    return {**MAKEUP, "class_id": course_class.id}


@pytest.fixture
def notice(teacher_client, makeup_values):
    return post_notice(teacher_client, **makeup_values).json()


def list_lessons():
    return [
        f"{lesson.kind} {lesson.starts_at.astimezone(lesson.academy.get_zone()):%d %b %H:%M}"
        for lesson in Lesson.objects.exclude(kind="regular")
    ]


def test_makeup_notice_adds_a_lesson(notice):
    assert list_lessons() == ["makeup 06 Jun 10:00"]


@pytest.mark.parametrize(
    ("changes", "expected_lessons"),
    [
        ({"start_time": "09:00"}, ["makeup 06 Jun 09:00"]),
        ({"event_date": "2026-06-07"}, ["makeup 07 Jun 10:00"]),
        ({"type": "special"}, ["special 06 Jun 10:00"]),
        ({"start_time": None, "end_time": None}, []),
    ],
)
def test_edit_changes_the_lesson(teacher_client, notice, changes, expected_lessons):
    edit_notice(teacher_client, notice, **changes)

    assert list_lessons() == expected_lessons


@pytest.mark.parametrize(
    ("changes", "expected_kinds"),
    [
        ({"title": "Corrected"}, []),
        ({"start_time": "09:00"}, ["retimed"]),
        ({"event_date": "2026-06-07"}, ["cancelled", "added"]),
        ({"start_time": None, "end_time": None}, ["cancelled"]),
    ],
)
def test_preview_names_the_change(teacher_client, enrollment, notice, changes, expected_kinds):
    change = preview_notice_edit(teacher_client, notice, **changes).json()["timetable_change"]

    assert [effect["kind"] for effect in change["effects"]] == expected_kinds


def test_preview_shows_an_overlap_first(teacher_client, enrollment, makeup_values):
    other_class = CourseClassFactory(
        course=enrollment.course, name="Web A", weekdays=[6], start_time=time(11)
    )
    EnrollmentFactory(student=enrollment.student, course_class=other_class)

    response = preview_notice(teacher_client, **makeup_values)

    assert list_effect_texts(response)[0] == "Python Beginner A overlaps Web A. Sat 6 June"


def test_new_time_keeps_absence_reports(teacher_client, notice, parent, student):
    AbsenceReportFactory(parent=parent, student=student, lesson=Lesson.objects.get(kind="makeup"))

    edit_notice(teacher_client, notice, start_time="09:00")

    assert AbsenceReport.objects.count() == 1


def test_deletion_removes_the_lesson(teacher_client, notice):
    delete_notice(teacher_client, notice)

    assert list_lessons() == []


def test_lesson_that_moves_back_has_its_absence_report(teacher_client, notice, parent, student):
    AbsenceReportFactory(parent=parent, student=student, lesson=Lesson.objects.get(kind="makeup"))
    edit_notice(teacher_client, notice, event_date="2026-06-07")

    edit_notice(teacher_client, notice)

    assert Lesson.objects.get(kind="makeup").absence_reports.count() == 1


def test_deletion_gives_the_day_to_a_weekday_added_since(teacher_client, course_class, notice):
    course_class.weekdays = [6]
    course_class.save(update_fields=["weekdays"])

    delete_notice(teacher_client, notice)

    assert Lesson.objects.get(date="2026-06-06").kind == "regular"


def test_deletion_keeps_a_started_lesson(teacher_client, notice, time_machine):
    time_machine.move_to("2026-06-06T10:00+09:00", tick=False)

    delete_notice(teacher_client, notice)

    assert (Notice.objects.count(), list_lessons()) == (0, ["makeup 06 Jun 10:00"])


def test_deletion_keeps_a_lesson_with_an_early_arrival(teacher_client, notice, student):
    AttendanceFactory(student=student, lesson=Lesson.objects.get(kind="makeup"))

    delete_notice(teacher_client, notice)

    assert list_lessons() == ["makeup 06 Jun 10:00"]


def test_started_lesson_cannot_move(teacher_client, notice, time_machine):
    time_machine.move_to("2026-06-06T10:00+09:00", tick=False)

    response = edit_notice(teacher_client, notice, event_date="2026-06-07")

    assert response.json()["fields"] == {
        "event_date": "This lesson has started, so its class, date and times can’t change."
    }


def test_text_can_change_after_the_lesson(teacher_client, notice, time_machine):
    time_machine.move_to("2026-06-07T10:00+09:00", tick=False)

    assert edit_notice(teacher_client, notice, title="Thanks").json()["title"] == "Thanks"


def test_date_with_a_lesson_is_refused(teacher_client, course_class, makeup_values):
    LessonFactory(course_class=course_class)
    today_values = {"event_date": "2026-06-01", "start_time": "19:00", "end_time": "20:00"}

    response = post_notice(teacher_client, **makeup_values | today_values)

    assert response.json()["fields"] == {
        "event_date": "Python Beginner A already has a lesson on this day."
    }


def test_class_weekday_is_refused_before_its_lesson_is_generated(teacher_client, makeup_values):
    response = post_notice(teacher_client, **makeup_values | {"event_date": "2026-12-21"})

    assert (response.status_code, Notice.objects.count()) == (422, 0)


def test_closed_date_is_refused(admin_client, makeup_values):
    post_notice(admin_client, type="closure", event_date="2026-06-06")

    response = post_notice(admin_client, **makeup_values)

    assert response.json()["fields"] == {"event_date": "Python Beginner A is closed on this day."}


def test_lesson_whose_start_has_passed_is_refused(teacher_client, makeup_values, time_machine):
    time_machine.move_to("2026-06-06T10:00+09:00", tick=False)

    response = post_notice(teacher_client, **makeup_values)

    assert response.json()["fields"] == {"event_date": "This date and time have already passed."}
