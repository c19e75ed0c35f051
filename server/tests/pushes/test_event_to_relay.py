import pytest

from codetrail.accounts.tests.factories import UserFactory
from codetrail.notifications.models import NotificationType
from codetrail.notifications.tasks import deliver_pushes
from codetrail.notifications.tests.pushes import register_device
from tests.clients import create_client
from tests.pushes.push_cases import PUSH_CASES

pytestmark = pytest.mark.usefixtures("stopped_worker")


def sign_out(tenant, client):
    client.delete("/auth/session")


def withdraw_consent(tenant, client):
    client.delete(f"/students/{tenant.student.id}/consent")


def remove_guardian(tenant, client):
    link = tenant.parent.guardian_links.get()
    create_client(tenant.admin).delete(f"/guardian-links/{link.id}")


def deactivate_admin(tenant, client):
    other_admin = UserFactory(academy=tenant.academy, role="admin")
    create_client(other_admin).patch(f"/staff/{tenant.admin.id}", {"is_active": False})


REVOCATIONS = {
    "parent": [sign_out, withdraw_consent, remove_guardian],
    "admin": [sign_out, deactivate_admin],
}


def list_pushed_types(relay):
    return [push["data"]["body"]["type"] for push in relay.list_pushes()]


def test_every_notification_type_has_a_case():
    assert set(PUSH_CASES) == set(NotificationType.values)


@pytest.mark.parametrize("push_type", PUSH_CASES)
def test_event_reaches_the_relay_once(relay, tenant, push_type):
    case = PUSH_CASES[push_type]
    register_device(getattr(tenant, case.recipient_name))

    case.cause_event(tenant)
    deliver_pushes()

    assert list_pushed_types(relay).count(push_type) == 1


@pytest.mark.parametrize(
    ("push_type", "revoke_access"),
    [
        (push_type, revoke_access)
        for push_type, case in PUSH_CASES.items()
        for revoke_access in REVOCATIONS[case.recipient_name]
    ],
)
def test_pending_push_is_not_sent_after_access_ends(relay, tenant, push_type, revoke_access):
    case = PUSH_CASES[push_type]
    client = register_device(getattr(tenant, case.recipient_name))
    case.cause_event(tenant)

    revoke_access(tenant, client)
    deliver_pushes()

    assert list_pushed_types(relay) == []
