"""Mina is in a class on Monday and Wednesday at 16:00. The lab meets on Monday and Thursday."""

from datetime import date, time

import pytest

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.courses.tests.factories import CourseFactory
from codetrail.scheduling.models import Enrollment
from codetrail.scheduling.services.lessons import generate_lessons
from codetrail.scheduling.tests.factories import CourseClassFactory


@pytest.fixture(autouse=True)
def lab(course, course_class):
    lab = CourseClassFactory(
        course=course, name="Lab", weekdays=[1, 4], start_time=time(19), end_time=time(20)
    )
    generate_lessons(course_class=course_class)
    generate_lessons(course_class=lab)
    return lab


@pytest.fixture
def post_change(admin_client, enrollment, lab):
    def send_request(enrollment=enrollment, query="", **values):
        body = {"class_id": lab.id, "started_at": "2026-06-08", **values}
        return admin_client.post(f"/enrollments/{enrollment.id}/change{query}", body)

    return send_request


def list_rows(*field_names):
    return list(Enrollment.objects.order_by("started_at").values_list(*field_names))


def list_upcoming_lessons(parent_client):
    days = parent_client.get("/coming-up").json()
    return [(day["date"], lesson["status"]) for day in days for lesson in day["lessons"]]


def test_student_is_expected_in_the_new_class_from_the_first_day(post_change, parent_client):
    post_change(weekdays=[4])

    dates = [lesson_date for lesson_date, _ in list_upcoming_lessons(parent_client)]
    assert dates == ["2026-06-01", "2026-06-03", "2026-06-11"]


def test_course_changes_from_the_first_day(post_change, academy, course_class):
    post_change(class_id=course_class.id, course_id=CourseFactory(academy=academy, title="Web").id)

    assert list_rows("course__title", "ended_at") == [
        ("Python Beginner", date(2026, 6, 7)),
        ("Web", None),
    ]


class TestWhileTheLabRuns:
    @pytest.fixture(autouse=True)
    def _start_lab(self, lab, time_machine):
        time_machine.move_to("2026-06-01T19:30:00+09:00", tick=False)

    def test_change_into_it_from_today_is_refused(self, post_change):
        assert post_change(started_at="2026-06-01").json()["fields"] == {
            "started_at": "Today’s lesson of Lab has already started. Choose a later day."
        }

    def test_change_to_its_other_days_starts_today(self, post_change):
        assert post_change(started_at="2026-06-01", weekdays=[4]).status_code == 200

    def test_student_who_has_arrived_there_changes_today(self, post_change, student, lab):
        AttendanceFactory(student=student, lesson=lab.lessons.get(date="2026-06-01"))

        assert post_change(started_at="2026-06-01").status_code == 200


def test_guardian_gets_one_message(post_change, parent):
    post_change()

    assert parent.notifications.count() == 1


def test_preview_saves_nothing(post_change):
    post_change(query="?preview=true")

    assert list_rows("ended_at") == [(None,)]


def test_retry_succeeds_and_adds_nothing(post_change):
    post_change()

    assert (post_change().status_code, Enrollment.objects.count()) == (200, 2)


def test_older_form_does_not_replace_the_change_of_a_colleague(post_change):
    post_change(weekdays=[4])

    response = post_change(weekdays=[1])

    assert response.json()["message"].startswith("This enrolment ends on Sun 7 June.")


def test_last_day_carries_over(post_change):
    Enrollment.objects.update(ended_at=date(2026, 6, 30))

    post_change()

    assert list_rows("ended_at") == [(date(2026, 6, 7),), (date(2026, 6, 30),)]


def test_changing_back_leaves_the_original_enrollment(post_change, enrollment, course_class, lab):
    post_change()

    post_change(lab.enrollments.get(), class_id=course_class.id)

    assert list_rows("id", "ended_at") == [(enrollment.id, None)]


def test_changing_back_restores_an_excuse(post_change, parent_client, student, course_class, lab):
    lesson = course_class.lessons.get(date=date(2026, 6, 10))
    AttendanceFactory(student=student, lesson=lesson, status="excused")
    post_change()

    post_change(lab.enrollments.get(), class_id=course_class.id)

    assert ("2026-06-10", "excused") in list_upcoming_lessons(parent_client)


def test_first_day_cannot_be_a_day_that_the_student_attended(post_change, student, course_class):
    AttendanceFactory(student=student, lesson=course_class.lessons.get(date=date(2026, 6, 1)))

    assert post_change(started_at="2026-06-01").json()["fields"] == {
        "started_at": "Today’s lesson is already recorded for Mina Park. Choose a later day."
    }


def test_first_day_cannot_be_in_the_past(post_change):
    assert "started_at" in post_change(started_at="2026-05-31").json()["fields"]


def test_refused_change_keeps_the_enrollment(post_change, lab):
    lab.archived = True
    lab.save()

    assert (post_change().status_code, list_rows("ended_at")) == (409, [(None,)])
