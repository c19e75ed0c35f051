import unicodedata
from datetime import date, time

import pytest

from codetrail.accounts.tests.factories import UserFactory
from codetrail.attendance.tests.actions import post_missing_alert
from codetrail.attendance.tests.factories import (
    AbsenceReportFactory,
    AttendanceFactory,
    create_classmate,
)
from codetrail.notifications.models import NotificationPreference
from codetrail.scheduling.tests.factories import ClosureFactory, LessonFactory
from codetrail.students.tests.factories import StudentFactory
from tests.clients import count_queries, create_client


@pytest.fixture
def lesson(course_class, enrollment, time_machine):
    """The lesson of `student`, 20 minutes after its start."""
    time_machine.move_to("2026-06-01T16:20:00+09:00", tick=False)
    return LessonFactory(course_class=course_class)


def fetch_rows(client):
    [lesson] = client.get("/today").json()["lessons"]
    return lesson["students"]


def search_names(client, search_text):
    response = client.get("/today/unscheduled-students", {"search": search_text})
    return [student["name"] for student in response.json()]


def list_class_names(client):
    return [lesson["class_name"] for lesson in client.get("/today").json()["lessons"]]


def create_evening_lesson(course, teacher):
    LessonFactory(
        course_class__course=course,
        course_class__name="Evening",
        course_class__teacher=teacher,
        course_class__start_time=time(19),
        course_class__end_time=time(21),
    )


def test_own_lessons_of_a_teacher_are_first(lesson, course):
    teacher = UserFactory(academy=course.academy, role="teacher")
    create_evening_lesson(course, teacher)

    assert list_class_names(create_client(teacher)) == ["Evening", "Python Beginner A"]


def test_own_lessons_of_an_admin_keep_the_time_order(admin, admin_client, lesson, course):
    create_evening_lesson(course, admin)

    assert list_class_names(admin_client) == ["Python Beginner A", "Evening"]


def test_missing_alert_can_be_sent_to_a_consented_guardian(teacher_client, parent, lesson):
    assert fetch_rows(teacher_client)[0]["can_send_missing_alert"] is True


def test_missing_alert_cannot_be_sent_without_a_guardian(teacher_client, student, lesson):
    student.birth_date = date(2011, 1, 1)
    student.save()

    [row] = fetch_rows(teacher_client)

    assert (row["is_missing"], row["can_send_missing_alert"]) == (True, False)


def test_missing_alert_cannot_be_sent_if_its_toggle_is_off(teacher_client, parent, lesson):
    NotificationPreference.objects.create(user=parent, type="late", enabled=False)

    assert fetch_rows(teacher_client)[0]["can_send_missing_alert"] is False


def test_missing_alert_cannot_be_sent_twice(teacher_client, parent, student, lesson):
    post_missing_alert(teacher_client, student, lesson)

    assert fetch_rows(teacher_client)[0]["can_send_missing_alert"] is False


def test_missing_alert_that_reached_nobody_is_undelivered(teacher_client, parent, student, lesson):
    post_missing_alert(teacher_client, student, lesson)

    parent.notifications.update(delivery_status="failed")

    assert fetch_rows(teacher_client)[0]["is_missing_alert_undelivered"] is True


def test_running_lesson_is_first(admin_client, lesson, course):
    for name, start_time, end_time in [
        ("Ended", time(10), time(12)),
        ("Just ended", time(14), time(16, 15)),
        ("Upcoming", time(19), time(21)),
    ]:
        LessonFactory(
            course_class__course=course,
            course_class__name=name,
            course_class__start_time=start_time,
            course_class__end_time=end_time,
        )

    expected_names = ["Python Beginner A", "Just ended", "Upcoming", "Ended"]
    assert list_class_names(admin_client) == expected_names


def test_rows_are_ordered_by_name(teacher_client, lesson):
    create_classmate(lesson.course_class, name="Émile Roux")

    assert [row["name"] for row in fetch_rows(teacher_client)] == ["Émile Roux", "Mina Park"]


def test_attending_student_without_an_enrollment_is_a_makeup(teacher_client, lesson):
    AttendanceFactory(lesson=lesson, student__name="Leo Kim")

    assert [row["name"] for row in fetch_rows(teacher_client) if row["is_makeup"]] == ["Leo Kim"]


def test_counts_cover_here_late_and_missing(teacher_client, parent, lesson):
    AttendanceFactory(lesson=lesson, status="late")
    AttendanceFactory(lesson=lesson, left_at=lesson.starts_at)
    AttendanceFactory(lesson=lesson, status="excused")

    counts = teacher_client.get("/today").json()["counts"]

    assert counts == {"arrived": 2, "here": 1, "late": 1, "missing": 1}


def test_student_is_not_missing_within_the_grace_period(
    teacher_client, parent, lesson, time_machine
):
    time_machine.move_to("2026-06-01T16:10:00+09:00", tick=False)

    assert fetch_rows(teacher_client)[0]["is_missing"] is False


def test_row_shows_that_the_missing_alert_was_sent(teacher_client, parent, student, lesson):
    post_missing_alert(teacher_client, student, lesson)

    assert fetch_rows(teacher_client)[0]["is_missing_alert_sent"] is True


def test_reported_student_is_not_missing(teacher_client, parent, student, lesson):
    AbsenceReportFactory(parent=parent, student=student, lesson=lesson)

    [row] = fetch_rows(teacher_client)

    assert (row["reported_reason"], row["is_missing"]) == ("Family trip", False)


def test_student_without_consent_is_flagged(teacher_client, lesson):
    [row] = fetch_rows(teacher_client)

    assert (row["is_consent_missing"], row["is_recording_allowed"]) == (True, False)


def test_cancelled_lesson_lists_only_those_who_arrived(teacher_client, parent, lesson):
    AttendanceFactory(lesson=lesson, student__name="Leo Kim")
    ClosureFactory(academy=lesson.academy, start_date=lesson.date)

    assert [row["name"] for row in fetch_rows(teacher_client)] == ["Leo Kim"]


def test_query_count_is_constant(lesson, teacher_client, parent, course):
    expected_count = count_queries(lambda: teacher_client.get("/today"))
    for other_lesson in LessonFactory.create_batch(3, course_class__course=course):
        create_classmate(other_lesson.course_class)
        AttendanceFactory(lesson=other_lesson, student=create_classmate(other_lesson.course_class))

    assert count_queries(lambda: teacher_client.get("/today")) == expected_count


@pytest.mark.parametrize(
    ("search_text", "expected_name"),
    [(unicodedata.normalize("NFD", "길동"), "홍길동"), ("zoe", "Zoë Müller")],
)
def test_search_ignores_composition_and_accents(
    teacher_client, academy, search_text, expected_name
):
    StudentFactory(academy=academy, name="홍길동")
    StudentFactory(academy=academy, name="Zoë Müller")

    assert search_names(teacher_client, search_text) == [expected_name]


def test_search_omits_scheduled_and_archived_students(teacher_client, academy, lesson):
    StudentFactory(academy=academy, name="Jun Park")
    StudentFactory(academy=academy, name="Archived Park", archived=True)
    AttendanceFactory(lesson=lesson, student__name="Makeup Park")

    assert search_names(teacher_client, "park") == ["Jun Park"]
