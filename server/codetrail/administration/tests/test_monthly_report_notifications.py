from datetime import date

import pytest
from django.utils import timezone

from codetrail.administration.tasks import announce_monthly_reports
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.learning.tests.factories import StudySessionFactory
from codetrail.notifications.tests.pushes import (
    list_push_titles,
    register_device,
    run_delivery_tasks,
)
from codetrail.scheduling.tests.factories import LessonFactory


@pytest.fixture
def may_session(student):
    return StudySessionFactory(student=student, date=date(2026, 5, 20))


@pytest.mark.parametrize(
    ("timezone_name", "now", "expected_count"),
    [
        ("Asia/Seoul", "2026-06-01T09:59:59+09:00", 0),
        ("Asia/Seoul", "2026-06-01T10:00:00+09:00", 1),
        ("Asia/Seoul", "2026-06-02T10:00:00+09:00", 0),
        ("America/New_York", "2026-06-01T10:00:00+09:00", 0),
        ("America/New_York", "2026-06-01T10:00:00-04:00", 1),
    ],
)
def test_report_is_due_from_ten_local_time_on_the_first(
    academy, parent, may_session, time_machine, timezone_name, now, expected_count
):
    academy.timezone = timezone_name
    academy.save()
    time_machine.move_to(now, tick=False)

    announce_monthly_reports()

    assert parent.notifications.count() == expected_count


def test_notification_names_the_child_and_targets_the_month(parent, may_session):
    announce_monthly_reports()

    assert list(parent.notifications.values_list("type", "title", "target")) == [
        ("monthly_report", "Mina Park’s May report is ready", "2026-05")
    ]


def test_repeated_job_sends_one_push(parent, may_session):
    register_device(parent)

    announce_monthly_reports()
    announce_monthly_reports()
    run_delivery_tasks()

    assert list_push_titles(parent) == ["Mina Park’s May report is ready"]


def test_month_with_only_attendance_is_announced(parent, student, course_class):
    lesson = LessonFactory(course_class=course_class, date=date(2026, 5, 20))
    AttendanceFactory(student=student, lesson=lesson)

    announce_monthly_reports()

    assert parent.notifications.count() == 1


def test_month_without_records_is_not_announced(parent, student):
    StudySessionFactory(student=student, date=date(2026, 4, 30))

    announce_monthly_reports()

    assert parent.notifications.count() == 0


def test_guardian_who_withdrew_is_not_notified(parent, may_session):
    parent.consents.update(withdrawn_at=timezone.now())

    announce_monthly_reports()

    assert parent.notifications.count() == 0
