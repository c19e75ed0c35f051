from datetime import date

import pytest

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.courses.tests.factories import CourseFactory
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.scheduling.tests.factories import EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import StudentFactory


@pytest.fixture
def post_enrollments(admin_client, course_class):
    def send_request(*students, **values):
        body = {"student_ids": [student.id for student in students], **values}
        return admin_client.post(f"/classes/{course_class.id}/enrollments", body)

    return send_request


@pytest.fixture
def may_enrollment(student, course_class):
    return EnrollmentFactory(
        student=student, course_class=course_class, started_at=date(2026, 5, 1)
    )


def list_date_ranges():
    return list(Enrollment.objects.order_by("started_at").values_list("started_at", "ended_at"))


def test_several_students_are_enrolled_from_today(post_enrollments, academy):
    post_enrollments(*StudentFactory.create_batch(2, academy=academy))

    assert list_date_ranges() == [(date(2026, 6, 1), None), (date(2026, 6, 1), None)]


def test_active_enrollment_is_unchanged(post_enrollments, may_enrollment):
    post_enrollments(may_enrollment.student)

    assert list_date_ranges() == [(date(2026, 5, 1), None)]


def test_enrollment_that_ended_today_is_resumed(post_enrollments, may_enrollment):
    Enrollment.objects.update(ended_at=date(2026, 6, 1))

    post_enrollments(may_enrollment.student)

    assert list_date_ranges() == [(date(2026, 5, 1), None)]


def test_future_start_does_not_resume_an_ended_enrollment(post_enrollments, may_enrollment):
    Enrollment.objects.update(ended_at=date(2026, 6, 1))

    post_enrollments(may_enrollment.student, started_at="2026-07-01")

    assert list_date_ranges() == [(date(2026, 5, 1), date(2026, 6, 1)), (date(2026, 7, 1), None)]


def test_backdated_enrollment_extends_the_previous_one(post_enrollments, may_enrollment):
    Enrollment.objects.update(ended_at=date(2026, 5, 20))

    post_enrollments(may_enrollment.student, started_at="2026-05-10")

    assert list_date_ranges() == [(date(2026, 5, 1), None)]


def test_course_and_days_default_to_those_of_the_class(post_enrollments, student, course):
    post_enrollments(student)

    assert list(Enrollment.objects.values_list("course", "weekdays")) == [(course.id, None)]


def test_student_has_an_own_course_and_own_days(post_enrollments, student, academy):
    post_enrollments(
        student, course_id=CourseFactory(academy=academy, title="Web").id, weekdays=[3]
    )

    assert list(Enrollment.objects.values_list("course__title", "weekdays")) == [("Web", [3])]


def test_choosing_every_day_follows_the_class(post_enrollments, student):
    post_enrollments(student, weekdays=[3, 1])

    assert Enrollment.objects.get().weekdays is None


def test_day_on_which_the_class_does_not_meet_is_refused(post_enrollments, student):
    response = post_enrollments(student, weekdays=[1, 2])

    assert response.json()["fields"] == {
        "weekdays": "Choose days on which Python Beginner A meets."
    }


def test_student_takes_two_courses_on_different_days_of_a_class(post_enrollments, student, academy):
    post_enrollments(student, weekdays=[1])

    post_enrollments(student, course_id=CourseFactory(academy=academy).id, weekdays=[3])

    assert student.enrollments.count() == 2


def test_second_course_on_the_same_day_of_a_class_is_refused(post_enrollments, student, academy):
    post_enrollments(student)

    response = post_enrollments(student, course_id=CourseFactory(academy=academy).id, weekdays=[3])

    assert response.json()["message"].startswith("Mina Park is already in Python Beginner A")


def test_archived_course_is_refused(post_enrollments, student, academy):
    course = CourseFactory(academy=academy, title="Web", archived=True)

    assert post_enrollments(student, course_id=course.id).json()["message"] == "Web is archived."


def test_first_day_after_the_end_of_the_class_is_refused(post_enrollments, student):
    CourseClass.objects.update(last_date=date(2026, 6, 30))

    assert "started_at" in post_enrollments(student, started_at="2026-07-01").json()["fields"]


def test_first_day_before_the_birth_is_refused(post_enrollments, student):
    assert "started_at" in post_enrollments(student, started_at="2001-01-01").json()["fields"]


def test_student_of_another_academy_fails_the_whole_request(post_enrollments, student):
    response = post_enrollments(student, StudentFactory())

    assert (response.status_code, list_date_ranges()) == (422, [])


def test_archived_student_is_refused(post_enrollments, academy):
    assert post_enrollments(StudentFactory(academy=academy, archived=True)).status_code == 422


def test_archived_class_is_refused(post_enrollments, student):
    CourseClass.objects.update(archived=True)

    assert post_enrollments(student).json()["code"] == "class_archived"


def test_class_has_at_most_100_students(post_enrollments, academy, student):
    post_enrollments(*StudentFactory.create_batch(100, academy=academy))

    assert post_enrollments(student).json()["message"] == "A class can have at most 100 students."


def test_enrollable_students_exclude_enrolled_and_archived_ones(admin_client, academy, enrollment):
    StudentFactory(academy=academy, name="Ava Chen")
    StudentFactory(academy=academy, archived=True)

    response = admin_client.get(f"/classes/{enrollment.course_class_id}/enrollable-students")

    assert [student["name"] for student in response.json()] == ["Ava Chen"]


def test_end_date_is_today_without_a_lesson(admin_client, may_enrollment):
    CourseClass.objects.update(weekdays=[3])

    admin_client.post(f"/enrollments/{may_enrollment.id}/end")

    assert list_date_ranges() == [(date(2026, 5, 1), date(2026, 6, 1))]


def test_end_date_excludes_a_lesson_that_would_become_an_absence(admin_client, may_enrollment):
    LessonFactory(course_class=may_enrollment.course_class)

    admin_client.post(f"/enrollments/{may_enrollment.id}/end")

    assert list_date_ranges() == [(date(2026, 5, 1), date(2026, 5, 31))]


def test_end_date_includes_a_lesson_that_the_student_attends(admin_client, may_enrollment):
    lesson = LessonFactory(course_class=may_enrollment.course_class)
    AttendanceFactory(student=may_enrollment.student, lesson=lesson)

    admin_client.post(f"/enrollments/{may_enrollment.id}/end")

    assert list_date_ranges() == [(date(2026, 5, 1), date(2026, 6, 1))]


def test_excuse_after_the_last_day_is_not_listed(admin_client, may_enrollment, student):
    lesson = LessonFactory(course_class=may_enrollment.course_class, date=date(2026, 6, 3))
    AttendanceFactory(student=student, lesson=lesson, status="excused")

    admin_client.post(f"/enrollments/{may_enrollment.id}/end")

    response = admin_client.get(f"/students/{student.id}/attendance", {"month": "2026-06"})
    assert response.json()["days"] == []


def test_student_leaves_after_a_chosen_day(admin_client, may_enrollment):
    admin_client.post(f"/enrollments/{may_enrollment.id}/end", {"last_date": "2026-06-30"})

    assert list_date_ranges() == [(date(2026, 5, 1), date(2026, 6, 30))]


@pytest.mark.parametrize("last_date", ["2026-05-31", "2027-06-02"])
def test_last_day_is_within_the_next_year(admin_client, may_enrollment, last_date):
    response = admin_client.post(f"/enrollments/{may_enrollment.id}/end", {"last_date": last_date})

    assert response.json()["fields"] == {"last_date": "Choose a day from today to a year ahead."}


def test_guardian_is_notified_of_a_last_day_beyond_the_generated_lessons(
    admin_client, may_enrollment, parent
):
    admin_client.post(f"/enrollments/{may_enrollment.id}/end", {"last_date": "2026-12-18"})

    assert "Mon 21 December" in parent.notifications.get().body


def test_last_day_can_be_cleared(admin_client, may_enrollment):
    Enrollment.objects.update(ended_at=date(2026, 6, 30))

    admin_client.delete(f"/enrollments/{may_enrollment.id}/end")

    assert list_date_ranges() == [(date(2026, 5, 1), None)]


def test_last_day_that_has_passed_cannot_be_cleared(admin_client, may_enrollment):
    Enrollment.objects.update(ended_at=date(2026, 5, 20))

    response = admin_client.delete(f"/enrollments/{may_enrollment.id}/end")

    assert response.json()["code"] == "enrollment_ended"


def test_ending_a_future_enrollment_deletes_it(admin_client, course_class):
    enrollment = EnrollmentFactory(course_class=course_class, started_at=date(2026, 7, 1))

    admin_client.post(f"/enrollments/{enrollment.id}/end")

    assert list_date_ranges() == []


def test_enrollment_reaches_the_guardians_open_app(
    post_enrollments, student, parent, parent_client, emitted_events
):
    post_enrollments(student)

    assert parent.id in emitted_events[0].user_ids
