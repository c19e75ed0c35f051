from datetime import date

import pytest

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.courses.tests.factories import CourseFactory
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.scheduling.tests.factories import (
    ClosureFactory,
    CourseClassFactory,
    EnrollmentFactory,
)
from codetrail.scheduling.tests.request_bodies import build_class_body
from tests.clients import count_queries


@pytest.fixture
def post_class(admin_client, course, teacher):
    return lambda **values: admin_client.post(
        "/classes", build_class_body(course, teacher, **values)
    )


def test_weekdays_are_sorted_and_distinct(post_class):
    assert post_class(weekdays=[5, 1, 5]).json()["weekdays"] == [1, 5]


def test_retry_creates_no_second_class(post_class):
    class_id = post_class().json()["id"]

    response = post_class(id=class_id)

    assert response.json()["id"] == str(CourseClass.objects.get().id)


def test_end_must_be_after_start(post_class):
    response = post_class(end_time="16:00")

    assert response.json()["fields"] == {"end_time": "Choose a time after the start."}


def test_class_needs_a_weekday(post_class):
    assert post_class(weekdays=[]).json()["fields"] == {"weekdays": "Choose at least one day."}


def test_name_of_another_class_is_refused_in_any_letter_case(post_class, course_class):
    response = post_class(name="python beginner a")

    assert response.json()["fields"] == {"name": "Another class already has this name."}


def test_parent_cannot_be_the_teacher(post_class, parent):
    assert list(post_class(teacher_id=parent.id).json()["fields"]) == ["teacher_id"]


def test_teacher_of_another_academy_is_refused(post_class):
    response = post_class(teacher_id=UserFactory(role=Role.TEACHER).id)

    assert list(response.json()["fields"]) == ["teacher_id"]


def test_course_of_another_academy_is_refused(post_class):
    assert list(post_class(course_id=CourseFactory().id).json()["fields"]) == ["course_id"]


def test_archived_course_gets_no_new_class(post_class, academy):
    response = post_class(course_id=CourseFactory(academy=academy, archived=True).id)

    assert response.json()["code"] == "course_archived"


def test_class_of_an_archived_course_cannot_be_restored(admin_client, academy):
    course_class = CourseClassFactory(course__academy=academy, course__archived=True, archived=True)

    response = admin_client.delete(f"/classes/{course_class.id}/archive")

    assert response.json()["code"] == "course_archived"


def test_archiving_ends_the_enrollments(admin_client, enrollment):
    admin_client.put(f"/classes/{enrollment.course_class_id}/archive")

    assert Enrollment.objects.get().ended_at == date(2026, 6, 1)


def test_next_lesson_skips_a_closure(admin_client, post_class, academy):
    class_id = post_class().json()["id"]
    ClosureFactory(academy=academy, start_date=date(2026, 6, 1))

    detail = admin_client.get(f"/classes/{class_id}").json()

    assert detail["next_lesson_starts_at"] == "2026-06-03T16:00:00+09:00"


def test_detail_lists_unfinished_enrollments_by_name(admin_client, course_class, enrollment):
    EnrollmentFactory(course_class=course_class, student__name="Ava Chen")
    EnrollmentFactory(course_class=course_class, ended_at=date(2026, 5, 31))

    enrollments = admin_client.get(f"/classes/{course_class.id}").json()["enrollments"]

    assert [row["student"]["name"] for row in enrollments] == ["Ava Chen", "Mina Park"]


@pytest.mark.parametrize(
    "path_template",
    ["/courses", "/classes", "/classes/{id}", "/classes/{id}/enrollable-students", "/staff"],
)
def test_query_count_is_independent_of_row_count(admin_client, course_class, path_template):
    path = path_template.format(id=course_class.id)
    EnrollmentFactory(course_class=course_class)
    EnrollmentFactory(course_class__course__academy=course_class.academy)
    expected_count = count_queries(lambda: admin_client.get(path))
    EnrollmentFactory.create_batch(2, course_class=course_class)
    EnrollmentFactory.create_batch(2, course_class__course__academy=course_class.academy)

    assert count_queries(lambda: admin_client.get(path)) == expected_count
