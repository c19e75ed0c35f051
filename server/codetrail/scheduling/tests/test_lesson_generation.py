from datetime import date

from django.db import connection
from django.test.utils import CaptureQueriesContext

from codetrail.scheduling.models import Lesson
from codetrail.scheduling.tasks import generate_upcoming_lessons
from codetrail.scheduling.tests.factories import CourseClassFactory
from codetrail.scheduling.tests.lesson_times import list_start_times
from codetrail.scheduling.tests.request_bodies import build_class_body


def test_new_class_gets_lessons_on_its_weekdays(admin_client, course, teacher):
    admin_client.post("/classes", build_class_body(course, teacher))

    assert list_start_times() == ["Mon 16:00", "Wed 16:00"]


def test_new_class_gets_todays_lesson_after_its_start(admin_client, course, teacher):
    admin_client.post("/classes", build_class_body(course, teacher, start_time="14:00"))

    assert list_start_times() == ["Mon 14:00", "Wed 14:00"]


def test_first_lesson_follows_the_academys_date(course_class, time_machine):
    time_machine.move_to("2026-06-01T23:00:00+00:00")

    generate_upcoming_lessons()

    assert Lesson.objects.earliest("date").date == date(2026, 6, 3)


def test_lessons_extend_13_weeks_ahead(course_class):
    generate_upcoming_lessons()

    assert Lesson.objects.latest("date").date == date(2026, 8, 31)


def test_second_run_creates_no_lesson(course_class):
    generate_upcoming_lessons()
    generate_upcoming_lessons()

    assert Lesson.objects.count() == 27


def test_task_creates_the_lessons_that_downtime_skipped(course_class, time_machine):
    generate_upcoming_lessons()
    time_machine.move_to("2026-10-01T15:00:00+09:00")

    generate_upcoming_lessons()

    assert list_start_times(date(2026, 9, 1), date(2026, 9, 7)) == ["Wed 16:00", "Mon 16:00"]


def test_task_without_due_lessons_runs_one_query(course_class):
    generate_upcoming_lessons()

    with CaptureQueriesContext(connection) as queries:
        generate_upcoming_lessons()

    assert sum("SAVEPOINT" not in query["sql"] for query in queries) == 1


def test_task_skips_an_archived_class(course):
    CourseClassFactory(course=course, archived=True)

    generate_upcoming_lessons()

    assert Lesson.objects.count() == 0


def test_local_time_is_kept_across_a_daylight_saving_change(db, time_machine):
    time_machine.move_to("2026-10-21T12:00:00+02:00")
    CourseClassFactory(course__academy__timezone="Europe/Berlin")

    generate_upcoming_lessons()

    assert [lesson.starts_at.isoformat() for lesson in Lesson.objects.order_by("date")[:2]] == [
        "2026-10-21T14:00:00+00:00",
        "2026-10-26T15:00:00+00:00",
    ]
