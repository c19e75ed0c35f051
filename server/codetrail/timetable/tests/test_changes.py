from datetime import date, time, timedelta

import pytest
from django.db.models import F

from codetrail.meetings.tests.factories import MeetingSlotFactory
from codetrail.scheduling.services.lessons import generate_lessons
from codetrail.scheduling.tests.factories import (
    ClosureFactory,
    CourseClassFactory,
    EnrollmentFactory,
    LessonFactory,
)
from codetrail.timetable.services.changes import track_timetable_change


@pytest.fixture(autouse=True)
def _generate_lessons(course_class):
    generate_lessons(course_class=course_class)


@pytest.fixture
def evening_class(course):
    """A class that overlaps the default class on Monday."""
    evening_class = CourseClassFactory(
        course=course, name="Web A", weekdays=[1], start_time=time(17), end_time=time(19)
    )
    generate_lessons(course_class=evening_class)
    return evening_class


def list_effects(change):
    return [f"{shared.effect.title}. {shared.effect.description}" for shared in change.effects]


def delay_lessons(lessons):
    delay = timedelta(hours=1)
    lessons.update(starts_at=F("starts_at") + delay, ends_at=F("ends_at") + delay)


def test_few_lessons_are_listed_by_date(academy, enrollment):
    with track_timetable_change(academy=academy) as change:
        ClosureFactory(academy=academy, end_date=date(2026, 6, 8))

    assert list_effects(change) == [
        "Cancelled: Python Beginner A. Wed 3 June and Mon 8 June, 16:00 – 18:00"
    ]


def test_many_lessons_are_a_series_with_its_last_date(academy, enrollment):
    with track_timetable_change(academy=academy) as change:
        ClosureFactory(academy=academy, end_date=date(2026, 6, 30))

    assert change.effects[0].effect.description == (
        "Every Monday and Wednesday from Wed 3 June to Mon 29 June, 16:00 – 18:00"
    )


def test_added_series_excepts_a_closed_day(academy, course_class):
    ClosureFactory(academy=academy)

    with track_timetable_change(academy=academy) as change:
        EnrollmentFactory(course_class=course_class)

    assert list_effects(change) == [
        "Added: Python Beginner A."
        " Every Monday and Wednesday from Mon 1 June, except Wed 3 June, 16:00 – 18:00"
    ]


def test_new_time_does_not_except_a_closed_day(academy, course_class, enrollment):
    ClosureFactory(academy=academy)

    with track_timetable_change(academy=academy) as change:
        delay_lessons(course_class.lessons)

    assert list_effects(change) == [
        "New time: Python Beginner A."
        " Every Monday and Wednesday from Mon 1 June, 17:00 – 19:00 instead of 16:00 – 18:00"
    ]


def test_ended_lesson_is_not_compared(academy, enrollment, time_machine):
    time_machine.move_to("2026-06-03T18:00+09:00", tick=False)

    with track_timetable_change(academy=academy) as change:
        ClosureFactory(academy=academy)

    assert change.effects == []


def test_classmates_share_an_effect(academy, course_class):
    for name in ["Zoe", "Ava", "Leo", "Mina"]:
        EnrollmentFactory(course_class=course_class, student__name=name)

    with track_timetable_change(academy=academy) as change:
        ClosureFactory(academy=academy)

    [effect] = change.effects
    assert (effect.student_count, effect.student_names) == (4, ["Ava", "Leo", "Mina"])


def test_new_overlap_is_listed_first(academy, student, enrollment, evening_class):
    with track_timetable_change(academy=academy) as change:
        EnrollmentFactory(student=student, course_class=evening_class)

    assert (
        list_effects(change)[0] == "Python Beginner A overlaps Web A. Mon 1 June and 13 later days"
    )


def test_adjacent_lessons_do_not_overlap(academy, student, enrollment, evening_class):
    delay_lessons(evening_class.lessons)

    with track_timetable_change(academy=academy) as change:
        EnrollmentFactory(student=student, course_class=evening_class)

    assert [shared.effect.kind for shared in change.effects] == ["added"]


def test_earlier_overlap_is_not_listed(academy, student, enrollment, evening_class):
    EnrollmentFactory(student=student, course_class=evening_class)

    with track_timetable_change(academy=academy) as change:
        ClosureFactory(academy=academy)

    assert [shared.effect.kind for shared in change.effects] == ["cancelled"]


def test_meeting_during_a_new_lesson_of_its_teacher_is_listed(
    academy, teacher, parent, student, course_class, enrollment
):
    lesson = LessonFactory.build(course_class=course_class, date=date(2026, 6, 6), kind="special")
    MeetingSlotFactory(
        teacher=teacher,
        parent=parent,
        student=student,
        status="confirmed",
        starts_at=lesson.starts_at,
    )

    with track_timetable_change(academy=academy) as change:
        lesson.save()

    assert list_effects(change)[0] == (
        "Meeting with Daniel Oh overlaps Python Beginner A. Sat 6 June, 16:00"
    )
