import pytest

from codetrail.notifications.models import PushDevice
from codetrail.notifications.tests.pushes import (
    list_pushes,
    register_device,
    run_delivery_tasks,
    store_alert,
)
from tests.database import select_visible_ids


def list_alerted_tokens(parent, student):
    store_alert(student)
    run_delivery_tasks()
    return sorted(token for push in list_pushes(parent) for token in push["tokens"])


def test_alert_goes_to_every_device_of_the_guardian(parent, student):
    register_device(parent, token="phone")
    register_device(parent, token="tablet")

    assert list_alerted_tokens(parent, student) == ["phone", "tablet"]


def test_signed_out_device_gets_no_push(parent, student):
    register_device(parent, token="phone")
    tablet_client = register_device(parent, token="tablet")

    tablet_client.delete("/auth/session")

    assert list_alerted_tokens(parent, student) == ["phone"]


def test_refreshed_token_replaces_the_previous_one(parent, student):
    client = register_device(parent, token="old")

    client.put("/me/push-device", {"token": "new", "platform": "ios"})

    assert list_alerted_tokens(parent, student) == ["new"]


def test_token_belongs_to_the_last_account_that_registered_it(parent, teacher):
    register_device(parent, token="shared-phone")

    register_device(teacher, token="shared-phone")

    assert PushDevice.objects.get().session.user == teacher


@pytest.mark.parametrize("token", ["", "with space", "한", "x" * 1025])
def test_invalid_token_is_refused(parent_client, token):
    response = parent_client.put("/me/push-device", {"token": token, "platform": "ios"})

    assert response.status_code == 422


def test_admin_reads_no_device_of_a_parent(parent, admin):
    register_device(parent)

    assert select_visible_ids(admin, PushDevice) == set()
