from functools import partial

import pytest

from codetrail.attendance.services.cutoff import process_ended_lessons
from codetrail.attendance.tests.actions import list_statuses, post_arrival
from tests.clients import create_client
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("transactional_db", "emitted_events")


def list_alert_titles(parent):
    return sorted(notification.title for notification in parent.notifications.all())


def test_concurrent_arrivals_leave_one_row_and_one_alert(
    teacher, parent, student, lesson, set_clock
):
    set_clock("16:15")
    requests = [partial(post_arrival, create_client(teacher), student, lesson) for _ in range(4)]

    responses = run_concurrently(requests)

    assert [response.status_code for response in responses] == [200] * 4
    assert list_statuses(student) == ["late"]
    assert list_alert_titles(parent) == ["Mina Park arrived late"]


def test_arrival_concurrent_with_the_cutoff_job_is_kept(
    teacher_client, parent, student, lesson, set_clock
):
    set_clock("18:00")

    run_concurrently(
        [partial(post_arrival, teacher_client, student, lesson), process_ended_lessons]
    )

    assert list_statuses(student) == ["late"]
    assert list_alert_titles(parent) in (
        ["Mina Park arrived late"],
        ["Correction for Mina Park", "Mina Park was absent"],
    )


def test_concurrent_cutoff_runs_leave_one_row_and_one_alert(parent, student, lesson, set_clock):
    set_clock("18:00")

    run_concurrently([process_ended_lessons] * 3)

    assert list_statuses(student) == ["absent"]
    assert list_alert_titles(parent) == ["Mina Park was absent"]
