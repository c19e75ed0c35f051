import json
from unittest.mock import ANY

import pytest
import yaml

from codetrail.notifications.models import Notification, PushDevice
from codetrail.notifications.push.relay import MAX_PUSHES_PER_REQUEST
from codetrail.notifications.tests.pushes import register_device, run_delivery_tasks, store_alert


def deliver_alert(student, **overrides):
    store_alert(student, **overrides)
    run_delivery_tasks()


def get_delivery_status():
    return Notification.objects.get().delivery_status


def test_ios_push_has_the_relay_fields(relay, parent, student):
    register_device(parent, token="iphone")

    deliver_alert(student)

    assert relay.list_pushes() == [
        {
            "notif_id": f"{Notification.objects.get().id}:{PushDevice.objects.get().id}",
            "tokens": ["iphone"],
            "platform": 1,
            "topic": "app.codetrail.mobile",
            "collapse_id": str(Notification.objects.get().id),
            "expiration": 1780336800,
            "title": "Mina Park arrived late",
            "message": "Arrived 16:15 for the 16:00 class.",
            "priority": "high",
            "sound": "default",
            "data": {
                "body": {
                    "recipient_id": str(parent.id),
                    "type": "late",
                    "student_id": str(student.id),
                    "target": "2026-06-01",
                }
            },
        }
    ]


def test_android_push_has_the_relay_fields(relay, parent, student):
    register_device(parent, token="pixel", platform="android")

    deliver_alert(student)

    tag = str(Notification.objects.get().id)
    # On Android, `topic` would broadcast the push to every subscriber of that topic.
    assert relay.list_pushes() == [
        {
            "notif_id": ANY,
            "tokens": ["pixel"],
            "platform": 2,
            "title": "Mina Park arrived late",
            "message": "Arrived 16:15 for the 16:00 class.",
            "priority": "high",
            "sound": "default",
            "android": {
                "priority": "high",
                "ttl": "43200s",
                "notification": {"channel_id": "alerts", "tag": tag},
            },
            "data": {"body": ANY, "channelId": "alerts", "tag": tag},
        }
    ]


def test_retry_has_the_collapse_id_of_the_first_attempt(relay, parent, student, time_machine):
    register_device(parent)
    relay.status_code = 504
    deliver_alert(student)

    time_machine.shift(5)
    run_delivery_tasks()

    first_attempt, retry = relay.list_pushes()
    assert retry["collapse_id"] == first_attempt["collapse_id"]


def test_push_of_another_type_does_not_expire(relay, parent, student):
    register_device(parent)

    deliver_alert(student, type="feedback")

    assert "expiration" not in relay.list_pushes()[0]


def test_invalid_token_is_kept_but_not_retried(relay, parent, student):
    register_device(parent, token="phone")
    relay.errors_by_token = {"phone": "BadDeviceToken"}

    deliver_alert(student, type="feedback")

    assert (PushDevice.objects.count(), get_delivery_status()) == (1, "skipped")


def test_accepted_push_is_not_repeated(relay, parent, student, time_machine):
    register_device(parent)
    deliver_alert(student)

    time_machine.shift(60)
    run_delivery_tasks()

    assert len(relay.list_pushes()) == 1


@pytest.mark.parametrize(
    "error", ["Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."]
)
def test_unregistered_token_is_deleted(relay, parent, student, error):
    register_device(parent, token="old-phone")
    register_device(parent, token="new-phone")
    relay.errors_by_token = {"old-phone": error}

    deliver_alert(student)

    assert [device.token for device in PushDevice.objects.all()] == ["new-phone"]


def test_other_error_keeps_the_token_for_a_retry(relay, parent, student):
    register_device(parent, token="phone")
    relay.errors_by_token = {"phone": "ServiceUnavailable"}

    deliver_alert(student)

    assert (PushDevice.objects.count(), get_delivery_status()) == (1, "push_pending")


def test_one_accepting_device_completes_the_delivery(relay, parent, student):
    register_device(parent, token="phone")
    register_device(parent, token="tablet")
    relay.errors_by_token = {"tablet": "ServiceUnavailable"}

    deliver_alert(student)

    assert get_delivery_status() == "pushed"


def test_timeout_leaves_the_push_pending(relay, parent, student, monkeypatch):
    monkeypatch.setattr("codetrail.notifications.push.relay.TIMEOUT_SECONDS", 0.1)
    register_device(parent)
    relay.can_respond.clear()

    deliver_alert(student)

    assert get_delivery_status() == "push_pending"


def test_status_500_leaves_the_push_pending(relay, parent, student):
    register_device(parent)
    relay.status_code = 500

    deliver_alert(student)

    assert get_delivery_status() == "push_pending"


def test_platform_that_the_relay_ignores_leaves_the_push_pending(relay, parent, student):
    register_device(parent, platform="android")
    relay.enabled_platforms = {1}

    deliver_alert(student)

    assert get_delivery_status() == "push_pending"


def test_long_body_fits_the_payload_limit(relay, parent, student):
    register_device(parent)

    deliver_alert(student, title="한" * 100, body="한" * 10_000)

    assert len(json.dumps(relay.list_pushes()[0])) < 4096


def test_request_has_at_most_100_pushes(relay, parent, student):
    register_device(parent)
    register_device(parent)
    for _ in range(51):
        store_alert(student)

    run_delivery_tasks()

    assert [len(pushes) for pushes in relay.requests] == [100, 2]


@pytest.mark.parametrize(
    ("section", "key", "expected_value"),
    [
        ("core", "address", "127.0.0.1"),
        ("core", "sync", True),
        ("core", "max_notification", MAX_PUSHES_PER_REQUEST),
        ("queue", "engine", "local"),
        ("ios", "production", True),
        ("log", "hide_messages", True),
    ],
)
def test_sample_relay_configuration_has_the_required_value(settings, section, key, expected_value):
    configuration = yaml.safe_load((settings.BASE_DIR / "deploy" / "gorush.yml").read_text())

    assert configuration[section][key] == expected_value
