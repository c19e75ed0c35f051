from datetime import timedelta

import pytest
from django.test import TestCase
from kombu.exceptions import OperationalError

from codetrail.notifications.models import Notification
from codetrail.notifications.tasks import deliver_pushes
from codetrail.notifications.tests.pushes import (
    list_push_titles,
    register_device,
    run_delivery_tasks,
    store_alert,
)


@pytest.fixture
def failed_alert(relay, parent, student):
    """An absent alert whose first push failed. The relay has since recovered."""
    register_device(parent)
    relay.status_code = 500
    store_alert(student, type="absent", title="Absent")
    run_delivery_tasks()
    relay.status_code = 200
    relay.requests.clear()


def test_failed_push_is_retried(failed_alert, relay, time_machine):
    time_machine.shift(5)

    run_delivery_tasks()

    assert [push["title"] for push in relay.list_pushes()] == ["Absent"]


def test_failed_push_is_not_retried_before_its_delay(failed_alert, relay, time_machine):
    time_machine.shift(2)

    run_delivery_tasks()

    assert relay.list_pushes() == []


def test_correction_is_not_sent_before_its_alert(failed_alert, relay, student, time_machine):
    time_machine.shift(1)
    store_alert(student, type="absent", title="Correction")

    run_delivery_tasks()

    assert [push["title"] for push in relay.list_pushes()] == ["Absent", "Correction"]


def test_retries_end_after_24_hours(relay, parent, student, time_machine):
    register_device(parent)
    relay.status_code = 500
    store_alert(student, type="feedback")
    time_machine.shift(timedelta(hours=24))

    run_delivery_tasks()

    assert Notification.objects.get().delivery_status == "failed"


def test_periodic_run_delivers_an_alert_stored_during_a_broker_outage(parent, student, monkeypatch):
    def raise_broker_error(*args, **kwargs):
        raise OperationalError

    register_device(parent)
    with monkeypatch.context() as patch, TestCase.captureOnCommitCallbacks(execute=True):
        patch.setattr(deliver_pushes, "apply_async", raise_broker_error)
        store_alert(student)

    run_delivery_tasks()

    assert list_push_titles(parent) == ["Mina Park arrived late"]
