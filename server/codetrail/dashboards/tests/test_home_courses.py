from datetime import date, time

import pytest

from codetrail.courses.tests.factories import CourseFactory
from codetrail.learning.tests.factories import UnitProgressFactory
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.scheduling.tests.factories import (
    CourseClassFactory,
    EnrollmentFactory,
    FormerScheduleFactory,
)

pytestmark = pytest.mark.usefixtures("enrollment")


@pytest.fixture
def get_home(parent_client, student):
    return lambda: parent_client.get(f"/students/{student.id}/home").json()


@pytest.fixture
def list_slots(get_home):
    def read_slots(*field_names):
        [course] = get_home()["courses"]
        return [tuple(slot[name] for name in field_names) for slot in course["slots"]]

    return read_slots


def list_titles(courses):
    return [course["title"] for course in courses]


def test_two_classes_of_one_course_give_one_card_with_both_times(list_slots, student, course):
    Enrollment.objects.update(weekdays=[1])
    late_class = CourseClassFactory(course=course, weekdays=[2, 4], start_time=time(17))
    EnrollmentFactory(student=student, course_class=late_class, weekdays=[4])

    assert list_slots("weekdays", "start_time") == [([1], "16:00"), ([4], "17:00")]


def test_card_shows_the_course_of_the_enrollment(get_home, academy):
    Enrollment.objects.update(course=CourseFactory(academy=academy, title="Web"))

    assert list_titles(get_home()["courses"]) == ["Web"]


def test_dated_class_edit_gives_a_slot_before_and_after_it(list_slots, course_class):
    FormerScheduleFactory(course_class=course_class, last_date=date(2026, 6, 7), weekdays=[2])

    assert list_slots("weekdays", "starts_on", "ends_on") == [
        ([2], None, "2026-06-07"),
        ([1, 3], "2026-06-08", None),
    ]


def test_slot_omits_a_weekday_after_the_last_day(list_slots):
    Enrollment.objects.update(ended_at=date(2026, 6, 2))

    assert list_slots("weekdays", "ends_on") == [([1], "2026-06-02")]


def test_current_course_has_no_start_date(get_home):
    assert get_home()["courses"][0]["starts_on"] is None


def test_future_enrollment_has_its_start_date(get_home):
    Enrollment.objects.update(started_at=date(2026, 7, 1))

    assert get_home()["courses"][0]["starts_on"] == "2026-07-01"


def test_course_of_a_future_class_starts_with_the_class(get_home):
    CourseClass.objects.update(first_date=date(2026, 9, 1))

    assert get_home()["courses"][0]["starts_on"] == "2026-09-01"


def test_course_is_current_on_its_last_day(get_home):
    Enrollment.objects.update(ended_at=date(2026, 6, 1))

    assert list_titles(get_home()["courses"]) == ["Python Beginner"]


def test_finished_course_keeps_its_progress(get_home, student, unit):
    Enrollment.objects.update(started_at=date(2026, 3, 2), ended_at=date(2026, 5, 29))
    UnitProgressFactory(student=student, unit=unit)

    [course] = get_home()["finished_courses"]

    assert (course["ended_on"], course["progress"]["percent"]) == ("2026-05-29", 100)


def test_finished_course_has_its_certificate(get_home, student, unit):
    Enrollment.objects.update(started_at=date(2026, 3, 2), ended_at=date(2026, 5, 29))
    UnitProgressFactory(student=student, unit=unit, reached_on=date(2026, 5, 27))

    [course] = get_home()["finished_courses"]

    assert course["certificate"] == {"unit_count": 1, "completed_on": "2026-05-27"}


def test_course_is_finished_after_the_last_date_of_its_class(get_home):
    Enrollment.objects.update(started_at=date(2026, 3, 2))
    CourseClass.objects.update(last_date=date(2026, 5, 31))

    home = get_home()

    assert (home["courses"], list_titles(home["finished_courses"])) == ([], ["Python Beginner"])


def test_course_that_continues_in_another_class_is_not_finished(get_home, student, course):
    dates = {"started_at": date(2026, 3, 2), "ended_at": date(2026, 5, 29)}
    EnrollmentFactory(student=student, course_class__course=course, **dates)

    assert get_home()["finished_courses"] == []
