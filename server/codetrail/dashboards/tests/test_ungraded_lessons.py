from datetime import date
from uuid import uuid4

import pytest

from codetrail.attendance.tests.factories import AttendanceFactory, create_classmate
from codetrail.scheduling.tests.factories import ClosureFactory, CourseClassFactory, LessonFactory

pytestmark = pytest.mark.usefixtures("parent", "enrollment")


def create_attended_lesson(student, course_class, day):
    lesson = LessonFactory(course_class=course_class, date=date(2026, 5, day))
    AttendanceFactory(student=student, lesson=lesson)
    return lesson


@pytest.fixture
def lesson(student, course_class):
    return create_attended_lesson(student, course_class, day=27)


@pytest.fixture
def _create_other_lessons(student, course, lesson):
    priya_class = CourseClassFactory(course=course, teacher__display_name="Priya Nair")
    create_attended_lesson(student, priya_class, day=12)
    create_attended_lesson(student, priya_class, day=5)
    create_attended_lesson(student, CourseClassFactory(course=course, teacher=None), day=8)


def list_rows(client, month="2026-05", **query):
    return client.get("/admin/month/ungraded-lessons", {"month": month, **query}).json()["results"]


def publish_entry(client, lesson, **entry):
    body = {"id": uuid4(), "date": lesson.date, "entries": [entry]}
    client.post(f"/classes/{lesson.course_class_id}/grades", body)


def test_attended_lesson_without_an_entry_is_listed(admin_client, lesson):
    assert list_rows(admin_client) == [
        {
            "id": str(lesson.id),
            "class_id": str(lesson.course_class_id),
            "class_name": "Python Beginner A",
            "teacher_name": "Daniel Oh",
            "date": "2026-05-27",
            "ungraded_student_count": 1,
        }
    ]


@pytest.mark.parametrize("values", [{"minutes": 90}, {}], ids=["graded", "left_out"])
def test_published_lesson_is_not_listed(admin_client, student, lesson, values):
    publish_entry(admin_client, lesson, student_id=student.id, **values)

    assert list_rows(admin_client) == []


def test_partly_graded_lesson_counts_the_remaining_students(admin_client, student, lesson):
    for status in ["late", "present", "absent", "excused"]:
        classmate = create_classmate(lesson.course_class)
        AttendanceFactory(student=classmate, lesson=lesson, status=status)

    publish_entry(admin_client, lesson, student_id=student.id, minutes=90)

    assert [row["ungraded_student_count"] for row in list_rows(admin_client)] == [2]


def test_unfinished_lesson_is_not_listed(admin_client, student, course_class):
    AttendanceFactory(student=student, lesson__course_class=course_class)

    assert list_rows(admin_client, "2026-06") == []


def test_lesson_of_another_month_is_not_listed(admin_client, lesson):
    assert list_rows(admin_client, "2026-06") == []


def test_cancelled_lesson_is_not_listed(admin_client, academy, lesson):
    ClosureFactory(academy=academy, start_date=lesson.date)

    assert list_rows(admin_client) == []


def test_archived_student_needs_no_entry(admin_client, student, lesson):
    admin_client.put(f"/students/{student.id}/archive")

    assert list_rows(admin_client) == []


def test_student_without_consent_needs_no_entry(admin_client, parent_client, student, lesson):
    parent_client.delete(f"/students/{student.id}/consent")

    assert list_rows(admin_client) == []


def test_student_without_a_course_needs_no_entry(admin_client, enrollment, lesson):
    enrollment.delete()

    assert list_rows(admin_client) == []


@pytest.mark.usefixtures("_create_other_lessons")
def test_teacher_with_the_most_lessons_is_first(admin_client):
    backlog = admin_client.get("/admin/month", {"month": "2026-05"}).json()["backlog"]

    assert [(row["teacher_name"], row["lesson_count"]) for row in backlog["teachers"]] == [
        ("Priya Nair", 2),
        (None, 1),
        ("Daniel Oh", 1),
    ]


@pytest.mark.usefixtures("_create_other_lessons")
def test_oldest_lesson_is_first(admin_client):
    dates = [row["date"] for row in list_rows(admin_client)]

    assert dates == ["2026-05-05", "2026-05-08", "2026-05-12", "2026-05-27"]


@pytest.mark.usefixtures("_create_other_lessons")
def test_list_is_filtered_by_teacher(admin_client, teacher):
    assert [row["date"] for row in list_rows(admin_client, teacher_id=teacher.id)] == ["2026-05-27"]


@pytest.mark.usefixtures("_create_other_lessons")
def test_list_is_filtered_to_the_classes_without_a_teacher(admin_client):
    assert [row["date"] for row in list_rows(admin_client, has_no_teacher=True)] == ["2026-05-08"]
