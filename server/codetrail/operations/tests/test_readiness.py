from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

from codetrail.accounts.tests.factories import AcademyFactory
from codetrail.attendance.selectors.cutoff import get_cutoff_status
from codetrail.attendance.tasks import run_cutoff
from codetrail.notifications.tests.pushes import run_delivery_tasks, store_alert
from codetrail.scheduling.tests.factories import LessonFactory
from dev.processes import get_free_port


@pytest.fixture(autouse=True)
def _run_cutoff_job(db):
    run_cutoff()


def fail_query(*args):
    raise OperationalError


def list_failed_checks(client):
    return [name for name, is_ready in client.get("/health/ready").json().items() if not is_ready]


def test_working_dependencies_are_ready(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 200


def test_failed_check_is_status_503(anonymous_client, time_machine):
    time_machine.shift(timedelta(hours=1))

    assert anonymous_client.get("/health/ready").status_code == 503


def test_stalled_cutoff_job_is_reported(anonymous_client, time_machine):
    time_machine.shift(timedelta(minutes=2, seconds=1))

    assert list_failed_checks(anonymous_client) == ["cutoff_job"]


@pytest.fixture
def failed_cutoff(enrollment, time_machine):
    lesson = LessonFactory(course_class=enrollment.course_class)
    time_machine.move_to(lesson.ends_at.timestamp(), tick=False)
    with patch("codetrail.attendance.services.cutoff.lock_lesson", side_effect=RuntimeError):
        run_cutoff()


def test_failing_cutoff_job_is_reported(anonymous_client, failed_cutoff):
    assert list_failed_checks(anonymous_client) == ["cutoff_job"]


def test_failing_cutoff_job_is_shown_to_its_academy_only(academy, failed_cutoff):
    academies = [academy, AcademyFactory()]

    assert [get_cutoff_status(academy=academy).is_running for academy in academies] == [False, True]


@pytest.mark.parametrize(("age_seconds", "expected_checks"), [(120, []), (121, ["push_delivery"])])
def test_old_pending_push_is_reported(
    anonymous_client, parent, student, time_machine, age_seconds, expected_checks
):
    store_alert(student)
    time_machine.shift(age_seconds)
    run_cutoff()

    assert list_failed_checks(anonymous_client) == expected_checks


def test_failing_email_is_reported(anonymous_client, parent, student, smtp_server, time_machine):
    smtp_server.data_reply = "554 5.7.1 Relay access denied"
    store_alert(student)
    run_delivery_tasks()
    time_machine.shift(timedelta(minutes=16))
    run_delivery_tasks()
    run_cutoff()

    assert list_failed_checks(anonymous_client) == ["email_delivery"]


def test_unreachable_redis_is_reported(anonymous_client, settings):
    settings.REDIS_URL = f"redis://127.0.0.1:{get_free_port()}"

    assert list_failed_checks(anonymous_client) == ["redis"]


def test_failing_database_is_reported(client):
    with connection.execute_wrapper(fail_query):
        failed_checks = list_failed_checks(client)

    assert failed_checks == ["database", "cutoff_job", "push_delivery", "email_delivery"]
