from codetrail.courses.models import Course
from codetrail.courses.tests.factories import CourseFactory, UnitFactory
from codetrail.courses.tests.request_bodies import build_course_body
from codetrail.scheduling.tests.factories import CourseClassFactory


def test_created_course_is_listed(admin_client):
    admin_client.post("/courses", build_course_body(title="  Web   Basics "))

    assert [course["title"] for course in admin_client.get("/courses").json()] == ["Web Basics"]


def test_retry_creates_no_second_course(admin_client):
    body = build_course_body()
    admin_client.post("/courses", body)

    response = admin_client.post("/courses", body)

    assert (response.status_code, Course.objects.count()) == (201, 1)


def test_id_of_another_academys_course_is_a_conflict(admin_client):
    response = admin_client.post("/courses", build_course_body(id=CourseFactory().id))

    assert response.status_code == 409


def test_list_counts_only_unarchived_units_and_classes(admin_client, course):
    UnitFactory.create_batch(3, course=course)
    UnitFactory(course=course, archived=True)
    CourseClassFactory.create_batch(2, course=course)
    CourseClassFactory(course=course, archived=True)

    [summary] = admin_client.get("/courses").json()

    assert (summary["unit_count"], summary["class_count"]) == (3, 2)


def test_course_with_an_unarchived_class_cannot_be_archived(admin_client, course_class):
    response = admin_client.put(f"/courses/{course_class.course_id}/archive")

    assert response.json()["code"] == "course_in_use"


def test_archiving_keeps_the_course(admin_client, course):
    admin_client.put(f"/courses/{course.id}/archive")

    assert admin_client.get(f"/courses/{course.id}").json()["archived"] is True


def test_archived_course_can_be_restored(admin_client, academy):
    course = CourseFactory(academy=academy, archived=True)

    admin_client.delete(f"/courses/{course.id}/archive")

    assert admin_client.get(f"/courses/{course.id}").json()["archived"] is False


def test_course_that_a_student_takes_cannot_be_archived(admin_client, academy, enrollment):
    enrollment.course = CourseFactory(academy=academy)
    enrollment.save()

    response = admin_client.put(f"/courses/{enrollment.course_id}/archive")

    assert response.json()["code"] == "course_in_use"
