import pytest

from codetrail.privacy.services.deletion import delete_user
from codetrail.rosters.models import GuardianInvitation, RemovedGuardian
from codetrail.rosters.services.invitations import close_joined_invitations
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from codetrail.rosters.tests.invitation_requests import (
    invite_group,
    invite_guardian,
    list_recipients,
)
from codetrail.rosters.tests.roster_requests import list_row_values, post_import
from tests.database import select_visible_ids


def build_roster(email="paul@example.com", name="Mina Park"):
    return f"Name,DOB,Parent email\n{name},2016-03-14,{email}"


def import_address(client, email):
    """Return the addresses that are stored after the import."""
    assert post_import(client, build_roster(email), row_numbers="2").status_code == 200
    return list(GuardianInvitation.objects.values_list("email", flat=True))


@pytest.fixture
def removed_invitation(admin_client, student):
    invitation = GuardianInvitationFactory(student=student, email="paul@example.com")
    admin_client.delete(f"/guardian-invitations/{invitation.id}")


@pytest.mark.parametrize("name", ["Mina Park", "Minah Park"])
def test_removed_invitation_is_not_sent_after_an_import(admin_client, removed_invitation, name):
    post_import(
        admin_client, build_roster("paul@example.com; ann@example.com", name), row_numbers="2"
    )

    invite_group(admin_client)

    assert list_recipients() == ["ann@example.com"]


def test_preview_names_the_removed_address(admin_client, removed_invitation):
    assert list_row_values(admin_client, build_roster(), "warnings") == [
        ["paul@example.com was removed. You can invite it on the student’s page."]
    ]


def test_unlinked_guardian_without_consent_is_not_imported(admin_client, parent):
    parent.consents.all().delete()
    admin_client.delete(f"/guardian-links/{parent.guardian_links.get().id}")

    assert import_address(admin_client, parent.email) == []


def test_guardian_unlinked_in_storage_format_1_is_not_imported(admin_client, parent):
    admin_client.delete(f"/guardian-links/{parent.guardian_links.get().id}")
    RemovedGuardian.objects.all().delete()

    assert import_address(admin_client, parent.email) == []


def test_address_of_a_deleted_account_is_not_imported(admin_client, parent):
    delete_user(user=parent)

    assert import_address(admin_client, parent.email) == []


def test_former_address_of_a_guardian_is_not_imported(admin_client, parent):
    former_email = parent.email
    close_joined_invitations(parent=parent)
    parent.email = "new@example.com"
    parent.save()

    assert import_address(admin_client, former_email) == []


def test_removed_address_can_be_invited_on_the_student_page(
    admin_client, student, removed_invitation
):
    invite_guardian(admin_client, student, "paul@example.com")

    assert list_recipients() == ["paul@example.com"]


def test_address_that_was_invited_again_is_imported_for_a_sibling(
    admin_client, student, removed_invitation
):
    invite_guardian(admin_client, student, "paul@example.com")

    emails = list_row_values(admin_client, build_roster(name="Jun Park"), "added_emails")

    assert emails == [["paul@example.com"]]


@pytest.mark.parametrize("user_fixture", ["teacher", "parent"])
def test_only_admins_read_removals(request, user_fixture, removed_invitation):
    assert select_visible_ids(request.getfixturevalue(user_fixture), RemovedGuardian) == set()
