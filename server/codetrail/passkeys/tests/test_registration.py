import pytest

from codetrail.passkeys.models import Passkey, PasskeyChallenge, PasskeyOffer
from codetrail.passkeys.tests.fake_authenticator import USER_PRESENT_FLAG, FakeAuthenticator
from codetrail.passkeys.tests.passkey_requests import (
    build_registration,
    post_registration,
    register_authenticator,
)
from tests.database import select_visible_ids


def claim_offer(client):
    return client.post("/me/passkeys/offer").json()["should_offer"]


def test_passkey_is_offered_once(parent_client):
    assert [claim_offer(parent_client), claim_offer(parent_client)] == [True, False]


def test_account_with_a_passkey_gets_no_offer(parent, parent_client):
    register_authenticator(parent)

    assert claim_offer(parent_client) is False


def test_registered_passkey_is_listed(parent, parent_client):
    register_authenticator(parent)

    assert [passkey["name"] for passkey in parent_client.get("/me/passkeys").json()] == ["iPhone"]


def test_options_require_a_resident_key_and_user_verification(parent_client):
    assert parent_client.post("/me/passkeys/options").json()["authenticatorSelection"] == {
        "residentKey": "required",
        "requireResidentKey": True,
        "userVerification": "required",
    }


def test_options_exclude_registered_credentials(parent_client):
    registration = build_registration(parent_client, FakeAuthenticator())
    parent_client.post("/me/passkeys", registration)

    [descriptor] = parent_client.post("/me/passkeys/options").json()["excludeCredentials"]

    assert descriptor["id"] == registration["credential"]["id"]


def test_challenge_registers_only_one_passkey(parent_client):
    options = parent_client.post("/me/passkeys/options").json()
    credentials = [FakeAuthenticator().create_credential(options) for _ in range(2)]

    responses = [
        parent_client.post("/me/passkeys", {"name": "iPhone", "credential": credential})
        for credential in credentials
    ]

    assert [response.status_code for response in responses] == [201, 422]


def test_wrong_origin_is_refused(parent_client):
    authenticator = FakeAuthenticator()
    authenticator.origin = "https://other.example"

    assert post_registration(parent_client, authenticator).status_code == 422


def test_missing_user_verification_is_refused(parent_client):
    authenticator = FakeAuthenticator()
    authenticator.flags = USER_PRESENT_FLAG

    assert post_registration(parent_client, authenticator).status_code == 422


def test_credential_id_of_another_account_is_refused(parent_client, teacher):
    assert post_registration(parent_client, register_authenticator(teacher)).status_code == 422


@pytest.mark.parametrize("field_name", ["clientDataJSON", "attestationObject"])
def test_malformed_response_is_refused(parent_client, field_name):
    registration = build_registration(parent_client, FakeAuthenticator())
    registration["credential"]["response"][field_name] = "gICA"

    assert parent_client.post("/me/passkeys", registration).status_code == 422


def test_account_has_at_most_twenty_passkeys(parent, parent_client):
    for _ in range(20):
        register_authenticator(parent)

    response = parent_client.post("/me/passkeys/options")

    assert response.json()["message"] == "You can have 20 passkeys. Remove one first."


@pytest.mark.parametrize("model", [Passkey, PasskeyChallenge, PasskeyOffer])
def test_admin_reads_no_passkey_row_of_a_parent(model, admin, parent, parent_client):
    register_authenticator(parent)
    claim_offer(parent_client)
    parent_client.post("/me/passkeys/options")

    assert select_visible_ids(admin, model) == set()
