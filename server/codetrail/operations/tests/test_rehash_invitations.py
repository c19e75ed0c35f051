from django.core.management import call_command

from codetrail.privacy.services.deletion import delete_user
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from codetrail.students.tests.factories import InviteCodeFactory


def rotate_secret_key(settings):
    settings.SECRET_KEY = "rotated-secret-key"
    call_command("rehash_invitations")


def test_invite_code_stays_redeemable(new_user_client, student, settings):
    invite_code = InviteCodeFactory(student=student)
    rotate_secret_key(settings)

    body = {"code": invite_code.code, "relation": "Mother"}
    response = new_user_client.post("/invite-codes/redeem", body)

    assert response.json()["name"] == "Mina Park"


def test_invitation_is_still_deleted_with_its_parent(parent, student, settings):
    GuardianInvitationFactory(student=student, email=parent.email)
    rotate_secret_key(settings)

    delete_user(user=parent)

    assert not GuardianInvitation.objects.exists()


def test_session_stays_valid(parent_client, settings):
    rotate_secret_key(settings)

    assert parent_client.get("/me").status_code == 200
