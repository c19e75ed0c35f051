from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from codetrail.notifications.services.creation import create_notifications
from codetrail.notifications.services.push_delivery import deliver_push_batch
from codetrail.notifications.tests.pushes import (
    build_notice,
    list_push_titles,
    list_pushes,
    register_device,
    run_delivery_tasks,
    store_alert,
)
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.concurrency import run_concurrently


def count_delivery_queries():
    with CaptureQueriesContext(connection) as queries:
        run_delivery_tasks()
    return len(queries)


def test_repeated_cause_is_pushed_once(parent, student):
    register_device(parent)

    for _ in range(2):
        store_alert(student, idempotency_key="late")
        run_delivery_tasks()

    assert list_push_titles(parent) == ["Mina Park arrived late"]


def test_withdrawal_before_sending_stops_the_push_for_that_child_only(student, academy):
    sibling = StudentFactory(academy=academy)
    parent = create_consented_parent(student, sibling)
    register_device(parent)
    store_alert(student, title="Mina")
    store_alert(sibling, title="Jun")

    student.consents.update(withdrawn_at=timezone.now())
    run_delivery_tasks()

    assert list_push_titles(parent) == ["Jun"]


def test_unlinking_before_sending_stops_the_push(parent, student):
    create_consented_parent(student)
    register_device(parent)
    store_alert(student)

    parent.guardian_links.all().delete()
    run_delivery_tasks()

    assert list_pushes(parent) == []


def test_notification_without_a_student_requires_consent_for_any_child(parent):
    register_device(parent)
    create_notifications([build_notice(parent)])

    parent.consents.update(withdrawn_at=timezone.now())
    run_delivery_tasks()

    assert list_pushes(parent) == []


def test_deactivated_teacher_gets_no_push(teacher):
    register_device(teacher)
    create_notifications([build_notice(teacher)])

    teacher.is_active = False
    teacher.save()
    run_delivery_tasks()

    assert list_pushes(teacher) == []


def test_expired_session_gets_no_push(parent, student, time_machine):
    register_device(parent)
    time_machine.shift(timedelta(days=90))

    store_alert(student)
    run_delivery_tasks()

    assert list_pushes(parent) == []


def test_late_alert_precedes_an_earlier_broadcast(parent, student, time_machine):
    register_device(parent)
    create_notifications([build_notice(parent)])
    time_machine.shift(1)
    store_alert(student)

    deliver_push_batch(batch_size=1)

    assert list_push_titles(parent) == ["Mina Park arrived late"]


def test_broadcast_larger_than_a_batch_is_delivered_completely(parent):
    register_device(parent)
    create_notifications([build_notice(parent, idempotency_key=index) for index in range(250)])

    run_delivery_tasks()

    assert len(list_pushes(parent)) == 250


def test_query_count_does_not_grow_with_recipients(parent, student):
    register_device(parent)
    store_alert(student)
    expected_count = count_delivery_queries()
    for _ in range(5):
        register_device(create_consented_parent(student))

    store_alert(student)

    assert count_delivery_queries() == expected_count


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_push_each_notification_once(stopped_worker, parent):
    register_device(parent)
    create_notifications([build_notice(parent, idempotency_key=index) for index in range(20)])

    results = run_concurrently([lambda: deliver_push_batch(batch_size=20)] * 4)

    assert sum(len(statuses) for statuses in results) == 20
