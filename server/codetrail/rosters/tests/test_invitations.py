from datetime import timedelta

import pytest

from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.services.invitations import SINGLE_INVITATION_LIMIT
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from codetrail.rosters.tests.invitation_requests import (
    get_latest_codes,
    invite_group,
    invite_guardian,
    list_recipients,
    list_statuses,
    redeem_code,
)
from codetrail.students.tests.factories import StudentFactory
from tests.clients import count_queries
from tests.database import select_visible_ids


@pytest.fixture
def invitation(student):
    return GuardianInvitationFactory(student=student)


def test_guardian_gets_one_email_with_each_own_child(admin_client, academy, invitation):
    GuardianInvitationFactory(student=StudentFactory(academy=academy, name="Jun O'Park"))

    invite_group(admin_client)

    assert list_recipients() == ["grace@example.com"]
    assert list(get_latest_codes()) == ["Jun O'Park", "Mina Park"]


def test_two_guardians_of_a_student_get_different_codes(admin_client, student, invitation):
    GuardianInvitationFactory(student=student, email="david@example.com")

    invite_group(admin_client)

    assert student.invite_codes.count() == 2


def test_address_added_after_the_list_was_shown_is_not_invited(admin_client, student, invitation):
    GuardianInvitationFactory(student=student, email="david@example.com")
    body = {"group": "not_invited", "invitation_ids": [invitation.id]}

    admin_client.post("/guardian-invitations", body)

    assert list_recipients() == ["grace@example.com"]


def test_repeated_action_sends_nothing_twice(admin_client, invitation):
    invite_group(admin_client)
    invite_group(admin_client)

    assert list_recipients() == ["grace@example.com"]


def test_listed_invitation_is_sent_to_its_address(admin_client, invitation):
    admin_client.post(f"/guardian-invitations/{invitation.id}/send")

    assert list_recipients() == ["grace@example.com"]


def test_removed_invitation_cannot_be_sent(admin_client, invitation):
    admin_client.delete(f"/guardian-invitations/{invitation.id}")

    response = admin_client.post(f"/guardian-invitations/{invitation.id}/send")

    assert (response.status_code, list_recipients()) == (404, [])


def test_guardian_of_an_archived_student_is_not_invited(admin_client, academy):
    GuardianInvitationFactory(student=StudentFactory(academy=academy, archived=True))

    assert invite_group(admin_client).json()["guardian_count"] == 0


def test_sent_invitation_is_invited(admin_client, student):
    invite_guardian(admin_client, student)

    assert list_statuses(admin_client) == ["invited"]


def test_invitation_expires_after_14_days(admin_client, student, time_machine):
    invite_guardian(admin_client, student)
    time_machine.shift(timedelta(days=14))

    assert list_statuses(admin_client) == ["expired"]


def test_redeemed_invitation_is_joined(admin_client, new_user_client, student):
    invite_guardian(admin_client, student)

    redeem_code(new_user_client, get_latest_codes()["Mina Park"])

    assert list_statuses(admin_client) == ["joined"]


def test_address_of_a_consented_guardian_is_consented(admin_client, student, parent):
    GuardianInvitationFactory(student=student, email=parent.email)

    assert list_statuses(admin_client) == ["consented"]


def test_resend_repeats_an_unexpired_code(admin_client, student):
    invite_guardian(admin_client, student)
    invite_guardian(admin_client, student)

    assert (len(list_recipients()), student.invite_codes.count()) == (2, 1)


def test_resend_replaces_an_expired_code(admin_client, new_user_client, student, time_machine):
    invite_guardian(admin_client, student)
    time_machine.shift(timedelta(days=15))

    invite_group(admin_client, "invited")

    assert (
        redeem_code(new_user_client, get_latest_codes()["Mina Park"]).json()["name"] == "Mina Park"
    )


def test_resend_skips_a_guardian_who_joined(admin_client, new_user_client, student):
    invite_guardian(admin_client, student)
    redeem_code(new_user_client, get_latest_codes()["Mina Park"])

    assert invite_group(admin_client, "invited").json()["guardian_count"] == 0


def test_address_is_invited_at_most_10_times_an_hour(admin_client, student):
    status_codes = [invite_guardian(admin_client, student).status_code for _ in range(11)]

    assert status_codes == [204] * 10 + [429]


def test_group_is_invited_at_most_10_times_an_hour(admin_client):
    assert [invite_group(admin_client).status_code for _ in range(11)] == [200] * 10 + [429]


def test_academy_sends_at_most_200_single_invitations_an_hour(admin_client, student):
    for _ in range(199):
        SINGLE_INVITATION_LIMIT.record_attempt(str(student.academy_id))

    assert [invite_guardian(admin_client, student).status_code for _ in range(2)] == [204, 429]


def test_linked_guardian_cannot_be_invited(admin_client, student, parent):
    assert invite_guardian(admin_client, student, parent.email).json()["code"] == "guardian_joined"


def test_removed_invitation_has_no_valid_code(admin_client, student, invitation):
    invite_group(admin_client)

    admin_client.delete(f"/guardian-invitations/{invitation.id}")

    assert not student.invite_codes.exists()


def test_unlinking_a_guardian_removes_the_invitation(admin_client, student, parent):
    GuardianInvitationFactory(student=student, email=parent.email)

    admin_client.delete(f"/guardian-links/{parent.guardian_links.get().id}")

    assert list_statuses(admin_client) == []


def test_student_page_lists_the_invitation(admin_client, student, invitation):
    [row] = admin_client.get(f"/students/{student.id}").json()["invitations"]

    assert (row["email"], row["status"]) == ("grace@example.com", "not_invited")


@pytest.mark.parametrize("user_fixture", ["teacher", "parent"])
def test_only_admins_read_invitation_rows(request, user_fixture, invitation):
    assert select_visible_ids(request.getfixturevalue(user_fixture), GuardianInvitation) == set()


def test_list_query_count_does_not_grow_with_rows(admin_client, academy, invitation):
    expected_count = count_queries(lambda: admin_client.get("/guardian-invitations"))
    for student in StudentFactory.create_batch(5, academy=academy):
        GuardianInvitationFactory(student=student)

    assert count_queries(lambda: admin_client.get("/guardian-invitations")) == expected_count
