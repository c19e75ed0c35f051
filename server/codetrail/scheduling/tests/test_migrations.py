from datetime import date
from importlib import import_module

import pytest
from django.apps import apps

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import LessonFactory

migration = import_module("codetrail.scheduling.migrations.0003_fill_own_timetables")


@pytest.fixture(autouse=True)
def _create_advance_excuse(student, course_class):
    lesson = LessonFactory(course_class=course_class, date=date(2026, 6, 3))
    AttendanceFactory(student=student, lesson=lesson, status="excused")


def test_advance_excuse_without_an_enrollment_stays_listed(parent_client, student):
    migration.book_unenrolled_excuses(apps, None)

    response = parent_client.get(f"/students/{student.id}/attendance", {"month": "2026-06"})

    assert [day["status"] for day in response.json()["days"]] == ["excused"]


def test_excuse_of_an_enrolled_student_gets_no_booking(student, enrollment):
    migration.book_unenrolled_excuses(apps, None)

    assert not student.bookings.exists()
