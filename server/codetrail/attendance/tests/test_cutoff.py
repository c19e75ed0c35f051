from datetime import date, time

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.tests.actions import list_statuses, post_arrival, run_cutoff_job
from codetrail.attendance.tests.factories import AttendanceFactory, create_classmate
from codetrail.notifications.tests.pushes import list_push_titles, list_pushes, register_device
from codetrail.scheduling.tests.factories import ClosureFactory, EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import create_consented_parent


@pytest.mark.parametrize(
    ("local_time", "expected_statuses"), [("17:59:59", []), ("18:00:00", ["absent"])]
)
def test_absence_is_recorded_at_the_end_of_the_lesson(
    parent, student, lesson, set_clock, local_time, expected_statuses
):
    set_clock(local_time)

    run_cutoff_job()

    assert list_statuses(student) == expected_statuses


def test_absence_is_pushed_with_local_times(push_device, parent, lesson, set_clock):
    set_clock("18:00")

    run_cutoff_job()

    [push] = list_pushes(parent)
    assert (push["type"], push["title"]) == ("absent", "Mina Park was absent")
    assert push["body"] == "No arrival was recorded for Python Beginner A, 16:00 – 18:00."


def test_two_runs_alert_each_consented_guardian_once(student, lesson, set_clock):
    guardians = [create_consented_parent(student) for _ in range(3)]
    for guardian in guardians:
        register_device(guardian)
    guardians[2].consents.update(withdrawn_at=timezone.now())
    set_clock("18:00")

    run_cutoff_job()
    run_cutoff_job()

    assert list_statuses(student) == ["absent"]
    assert [len(list_pushes(guardian)) for guardian in guardians] == [1, 1, 0]


@pytest.mark.parametrize("status", ["present", "late", "excused"])
def test_existing_row_is_not_replaced(parent, student, lesson, set_clock, status):
    AttendanceFactory(student=student, lesson=lesson, status=status)
    set_clock("18:00")

    run_cutoff_job()

    assert list_statuses(student) == [status]


def test_two_classes_on_a_day_are_two_rows(
    teacher_client, parent, student, lesson, evening_lesson, set_clock
):
    post_arrival(teacher_client, student)
    set_clock("21:00")

    run_cutoff_job()

    assert list_statuses(student) == ["present", "absent"]


def test_run_after_downtime_alerts_only_for_today(
    push_device, parent, student, june_lessons, set_clock
):
    set_clock("18:30", "2026-06-08")

    run_cutoff_job()

    assert list_statuses(student) == ["absent", "absent", "absent"]
    assert list_push_titles(parent) == ["Mina Park was absent"]


def test_cancelled_lesson_has_no_absence(parent, student, lesson, set_clock):
    ClosureFactory(academy=lesson.academy, start_date=lesson.date)
    set_clock("18:00")

    run_cutoff_job()

    assert list_statuses(student) == []


def test_closure_deleted_after_the_lesson_causes_no_absence(parent, student, lesson, set_clock):
    closure = ClosureFactory(academy=lesson.academy, start_date=lesson.date)
    set_clock("18:00")
    run_cutoff_job()
    closure.delete()

    run_cutoff_job()

    assert list_statuses(student) == []


def test_student_under_14_without_consent_is_skipped(student, lesson, set_clock):
    set_clock("18:00")

    run_cutoff_job()

    assert list_statuses(student) == []


def test_student_of_14_without_consent_is_absent(lesson, course_class, set_clock):
    enrollment = EnrollmentFactory(course_class=course_class, student__birth_date=date(2012, 6, 1))
    set_clock("18:00")

    run_cutoff_job()

    assert list_statuses(enrollment.student) == ["absent"]


def test_consent_recorded_after_the_lesson_causes_no_absence(student, lesson, set_clock):
    set_clock("18:05")
    create_consented_parent(student)

    run_cutoff_job()

    assert list_statuses(student) == []


def test_enrollment_recorded_after_the_lesson_causes_no_absence(
    parent, student, course_class, set_clock
):
    LessonFactory(course_class=course_class)
    set_clock("18:05")
    EnrollmentFactory(student=student, course_class=course_class)

    run_cutoff_job()

    assert list_statuses(student) == []


def test_failing_lesson_does_not_block_the_others(parent, student, lesson, set_clock):
    failing_lesson = LessonFactory(course_class__end_time=time(18, 30))
    create_classmate(failing_lesson.course_class)
    Academy.objects.filter(id=failing_lesson.academy_id).update(timezone="Invalid/Zone")
    set_clock("18:30")

    run_cutoff_job()

    assert (failing_lesson.attendances.count(), list_statuses(student)) == (0, ["absent"])


def test_status_counts_only_the_academy_of_the_admin(admin_client, parent, lesson, set_clock):
    create_classmate(LessonFactory().course_class)
    set_clock("18:00")

    run_cutoff_job()

    assert admin_client.get("/admin/overview").json()["cutoff"] == {
        "last_run_at": "2026-06-01T18:00:00+09:00",
        "is_running": True,
        "absent_today_count": 1,
    }


def test_status_warns_after_two_minutes_without_a_run(admin_client, set_clock):
    run_cutoff_job()
    set_clock("15:02:01")

    assert admin_client.get("/admin/overview").json()["cutoff"]["is_running"] is False


def test_idle_run_reads_only_the_index_of_pending_lessons(june_lessons, set_clock):
    set_clock("09:00", "2026-07-01")
    run_cutoff_job()
    with CaptureQueriesContext(connection) as queries:
        run_cutoff_job()
    [statement] = [query["sql"] for query in queries if "scheduling_lesson" in query["sql"]]

    with connection.cursor() as cursor:
        # PostgreSQL would scan a table of this size whatever its indexes.
        cursor.execute("SET LOCAL enable_seqscan = off")
        cursor.execute(f"EXPLAIN {statement}")
        plan = str(cursor.fetchall())

    assert "lesson_cutoff_pending" in plan
