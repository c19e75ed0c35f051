from datetime import timedelta

import pytest
from django.core import mail

from codetrail.accounts.models import Role, StaffInvitation
from codetrail.accounts.tests.factories import UserFactory
from codetrail.notifications.tasks import deliver_emails
from tests.clients import create_client
from tests.database import select_visible_ids


def post_invitation(client, email, role="teacher"):
    body = {"email": email, "display_name": "Priya Nair", "role": role}
    return client.post("/staff-invitations", body)


def post_acceptance(client, invitation_id):
    return client.post(f"/me/staff-invitations/{invitation_id}/accept")


def list_statuses(client):
    return sorted(row["status"] for row in client.get("/staff").json()["invitations"])


@pytest.fixture
def invitation_id(admin_client, new_user):
    return post_invitation(admin_client, new_user.email).json()["id"]


def test_invitation_is_sent_to_the_normalized_address(admin_client):
    post_invitation(admin_client, " Priya@Example.com ")

    assert [(message.to, message.subject) for message in mail.outbox] == [
        (["priya@example.com"], "Join an academy on Codetrail")
    ]


def test_account_is_unchanged_until_it_accepts(new_user_client, invitation_id):
    assert new_user_client.get("/me").json()["academy"] is None


def test_invitee_sees_the_academy_and_role(new_user_client, invitation_id):
    assert new_user_client.get("/me/staff-invitations").json() == [
        {"id": invitation_id, "academy_name": "Maple Coding Academy", "role": "teacher"}
    ]


def test_another_address_sees_no_invitation(parent_client, invitation_id):
    assert parent_client.get("/me/staff-invitations").json() == []


def test_acceptance_applies_the_role_and_name(new_user_client, invitation_id):
    post_acceptance(new_user_client, invitation_id)

    account = new_user_client.get("/me").json()
    assert (account["role"], account["display_name"]) == ("teacher", "Priya Nair")


def test_declining_removes_the_invitation(admin_client, new_user_client, invitation_id):
    new_user_client.post(f"/me/staff-invitations/{invitation_id}/decline")

    assert admin_client.get("/staff").json()["invitations"] == []


def test_revoked_invitation_cannot_be_accepted(admin_client, new_user_client, invitation_id):
    admin_client.delete(f"/staff-invitations/{invitation_id}")

    assert post_acceptance(new_user_client, invitation_id).status_code == 404


def test_invitation_expires_after_14_days(new_user_client, invitation_id, time_machine):
    time_machine.move_to("2026-06-15T15:00:00+09:00")

    assert post_acceptance(new_user_client, invitation_id).status_code == 404


def test_second_invitation_replaces_the_first(admin_client, new_user, invitation_id):
    post_invitation(admin_client, new_user.email, role="admin")

    assert StaffInvitation.objects.get().role == "admin"


def test_member_of_another_academy_cannot_accept(admin_client):
    member = UserFactory(role=Role.TEACHER)
    invitation_id = post_invitation(admin_client, member.email).json()["id"]

    assert post_acceptance(create_client(member), invitation_id).json()["code"] == "already_member"


def test_address_of_own_staff_is_refused(admin_client, teacher):
    response = post_invitation(admin_client, teacher.email)

    assert response.json()["fields"] == {"email": "This address is already on your staff list."}


def test_parent_role_cannot_be_invited(admin_client):
    assert post_invitation(admin_client, "priya@example.com", role="parent").status_code == 422


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [("451 4.3.0 Try again later", "sending"), ("550 5.1.1 User unknown", "undeliverable")],
)
def test_failed_delivery_is_listed(admin_client, smtp_server, reply, expected_status):
    smtp_server.recipient_reply = reply

    post_invitation(admin_client, "priya@example.com")

    assert list_statuses(admin_client) == [expected_status]


def test_invitation_can_be_sent_again(admin_client, new_user, invitation_id):
    post_invitation(admin_client, new_user.email)

    assert len(mail.outbox) == 2


def test_revoked_invitation_counts_toward_the_daily_limit(admin_client, invitation_id, settings):
    settings.DAILY_INVITATION_LIMIT = 1
    admin_client.delete(f"/staff-invitations/{invitation_id}")

    post_invitation(admin_client, "priya@example.com")

    assert list_statuses(admin_client) == ["waiting"]


def test_validity_period_starts_when_the_email_is_sent(admin_client, settings, time_machine):
    settings.DAILY_INVITATION_LIMIT = 0
    post_invitation(admin_client, "priya@example.com")
    time_machine.shift(timedelta(days=15))
    settings.DAILY_INVITATION_LIMIT = 1

    deliver_emails()

    assert list_statuses(admin_client) == ["invited"]


def test_academy_name_forms_no_link(admin_client, academy):
    academy.name = "prize.example"
    academy.save()

    post_invitation(admin_client, "priya@example.com")

    assert mail.outbox[0].body.startswith("prize. example invites you")


def test_teacher_reads_no_invitation_row(teacher, invitation_id):
    assert select_visible_ids(teacher, StaffInvitation) == set()


def test_admin_of_another_academy_reads_no_invitation_row(invitation_id):
    assert select_visible_ids(UserFactory(role=Role.ADMIN), StaffInvitation) == set()


def test_resending_keeps_the_role_that_a_colleague_chose(admin_client, new_user, invitation_id):
    post_invitation(admin_client, new_user.email, role="admin")

    response = admin_client.post(f"/staff-invitations/{invitation_id}/resend")

    [invitation] = admin_client.get("/staff").json()["invitations"]
    assert (response.status_code, invitation["role"]) == (204, "admin")


def test_resending_does_not_restore_a_revoked_invitation(admin_client, invitation_id):
    admin_client.delete(f"/staff-invitations/{invitation_id}")

    assert admin_client.post(f"/staff-invitations/{invitation_id}/resend").status_code == 404
