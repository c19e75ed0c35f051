from datetime import date

import pytest

from codetrail.administration.tests.academy_requests import put_settings
from codetrail.courses.tests.factories import CourseFactory
from codetrail.scheduling.services.lessons import generate_lessons
from codetrail.scheduling.tests.lesson_times import list_start_times
from codetrail.scheduling.tests.request_bodies import build_class_body
from codetrail.timetable.tests.responses import get_notified_count, list_effect_texts
from tests.versions import add_base_version

TWO_WEEKS = (date(2026, 6, 1), date(2026, 6, 14))


@pytest.fixture(autouse=True)
def _generate_lessons(course_class, enrollment):
    generate_lessons(course_class=course_class)


@pytest.fixture
def edit_class(admin_client, course, teacher, course_class):
    def send_request(query="", **values):
        body = build_class_body(course, teacher, name=course_class.name) | values
        return admin_client.put(
            f"/classes/{course_class.id}{query}", add_base_version(body, course_class)
        )

    return send_request


@pytest.fixture
def duplicate_class(admin_client, course, teacher, course_class):
    def send_request(**values):
        body = build_class_body(course, teacher, source_class_id=course_class.id, **values)
        return admin_client.post("/classes", body)

    return send_request


def test_new_days_and_times_are_one_message(edit_class, parent):
    edit_class(weekdays=[1, 5], start_time="17:00")

    assert parent.notifications.get().body.splitlines() == [
        "New time: Python Beginner A. Every Monday from Mon 1 June,"
        " 17:00 – 18:00 instead of 16:00 – 18:00.",
        "Cancelled: Python Beginner A. Every Wednesday from Wed 3 June, 16:00 – 18:00.",
        "Added: Python Beginner A. Every Friday from Fri 5 June, 17:00 – 18:00.",
    ]


def test_new_name_notifies_nobody(edit_class, parent, time_machine):
    time_machine.move_to("2026-06-03T00:10+09:00", tick=False)

    assert get_notified_count(edit_class(name="Lab 16:00")) == 0


def test_preview_equals_the_saved_change(edit_class, parent):
    preview = edit_class("?preview=true", weekdays=[1])

    assert preview.json()["timetable_change"] == edit_class(weekdays=[1]).json()["timetable_change"]


def test_repeated_edit_notifies_once(edit_class, parent):
    edit_class(weekdays=[1])
    edit_class(weekdays=[1])

    assert parent.notifications.count() == 1


def test_dated_edit_keeps_earlier_lessons(edit_class):
    edit_class(start_time="17:00", effective_date="2026-06-08")

    assert list_start_times(*TWO_WEEKS) == ["Mon 16:00", "Wed 16:00", "Mon 17:00", "Wed 17:00"]


def test_dated_edit_returns_the_schedule_that_it_ends(edit_class):
    response = edit_class(start_time="17:00", effective_date="2026-06-08")

    assert response.json()["ending_schedule"] == {
        "last_date": "2026-06-07",
        "weekdays": [1, 3],
        "start_time": "16:00",
        "end_time": "18:00",
    }


def test_dated_edit_can_be_postponed(edit_class):
    edit_class(start_time="17:00", effective_date="2026-06-03")

    edit_class(start_time="17:00", effective_date="2026-06-10")

    assert list_start_times(*TWO_WEEKS) == ["Mon 16:00", "Wed 16:00", "Mon 16:00", "Wed 17:00"]


def test_dated_edit_can_be_reversed(edit_class):
    edit_class(start_time="17:00", effective_date="2026-06-08")

    assert edit_class(effective_date="2026-06-08").json()["ending_schedule"] is None


def test_new_date_of_an_edit_outdates_an_open_form(edit_class):
    version = edit_class(start_time="17:00", effective_date="2026-06-03").json()["version"]
    edit_class(start_time="17:00", effective_date="2026-06-10")

    assert edit_class(base_version=version).json()["code"] == "edit_conflict"


def test_edit_beyond_the_generated_lessons_is_stated(edit_class):
    response = edit_class(weekdays=[1], effective_date="2026-11-01")

    assert list_effect_texts(response) == [
        "Cancelled: Python Beginner A. Every Wednesday from Wed 4 November, 16:00 – 18:00"
    ]


def test_edit_from_a_past_date_is_refused(edit_class):
    response = edit_class(effective_date="2026-05-31")

    assert response.json()["fields"] == {"effective_date": "Choose today or a later date."}


def test_first_and_last_date_limit_the_lessons(edit_class):
    edit_class(first_date="2026-06-03", last_date="2026-06-08")

    assert list_start_times(*TWO_WEEKS) == ["Wed 16:00", "Mon 16:00"]


def test_last_date_before_the_first_is_refused(edit_class):
    response = edit_class(first_date="2026-06-08", last_date="2026-06-07")

    assert response.json()["fields"] == {"last_date": "The last day can’t be before the first."}


def test_duplicate_for_a_new_term_announces_its_lessons(edit_class, duplicate_class):
    edit_class(last_date="2026-07-31")

    response = duplicate_class(first_date="2026-10-01", last_date="2026-12-20")

    assert list_effect_texts(response) == [
        "Added: Python Beginner B."
        " Every Monday and Wednesday from Mon 5 October to Wed 16 December, 16:00 – 18:00"
    ]


def test_duplicate_of_a_class_without_an_end_shows_the_overlap(duplicate_class):
    response = duplicate_class(first_date="2026-10-01", last_date="2026-10-06")

    assert (
        list_effect_texts(response)[0]
        == "Python Beginner A overlaps Python Beginner B. Mon 5 October"
    )


def test_duplicate_has_no_lesson_that_already_started(duplicate_class):
    response = duplicate_class(start_time="14:00", end_time="15:30", last_date="2026-06-03")

    assert list_effect_texts(response) == ["Added: Python Beginner B. Wed 3 June, 14:00 – 15:30"]


def test_duplicate_omits_a_student_who_leaves_at_the_end_of_the_term(
    admin_client, edit_class, duplicate_class, enrollment
):
    edit_class(last_date="2026-07-31")
    admin_client.post(f"/enrollments/{enrollment.id}/end", {"last_date": "2026-07-31"})

    response = duplicate_class(first_date="2026-08-01")

    assert response.json()["student_count"] == 0


def test_students_of_a_duplicate_take_its_new_course(duplicate_class, academy, student):
    next_course = CourseFactory(academy=academy, title="Python Advanced")

    class_id = duplicate_class(course_id=next_course.id).json()["id"]

    assert student.enrollments.get(course_class=class_id).course == next_course


def test_new_time_zone_is_announced(admin_client, parent):
    put_settings(admin_client, timezone="Europe/Berlin")

    assert parent.notifications.get().body == (
        "New time: Python Beginner A. Every Monday and Wednesday from Mon 1 June,"
        " 16:00 – 18:00 in the academy’s new time zone."
    )
