import pytest

from codetrail.passkeys.models import PasskeyChallenge
from codetrail.passkeys.tasks import delete_expired_challenges
from codetrail.passkeys.tests.fake_authenticator import USER_PRESENT_FLAG, FakeAuthenticator
from codetrail.passkeys.tests.passkey_requests import (
    build_assertion,
    post_assertion,
    register_authenticator,
    sign_in,
)
from tests.clients import create_token_client
from tests.concurrency import run_concurrently


@pytest.fixture
def authenticator(parent):
    return register_authenticator(parent)


def test_passkey_starts_a_session_of_its_owner(authenticator, parent):
    token = sign_in(authenticator).json()["token"]

    assert create_token_client(token).get("/me").json()["id"] == str(parent.id)


def test_sign_in_records_the_last_use(authenticator, parent_client):
    sign_in(authenticator)

    [passkey] = parent_client.get("/me/passkeys").json()
    assert passkey["last_used_at"] == "2026-06-01T15:00:00+09:00"


def test_synced_passkey_with_zero_sign_count_works_repeatedly(authenticator):
    sign_in(authenticator)

    assert sign_in(authenticator).status_code == 200


def test_repeated_nonzero_sign_count_is_refused(authenticator):
    authenticator.sign_count = 5

    assert [sign_in(authenticator).status_code for _ in range(2)] == [200, 401]


def test_replayed_challenge_is_refused(authenticator):
    assertion = build_assertion(authenticator)

    assert [post_assertion(assertion).status_code for _ in range(2)] == [200, 401]


def test_concurrent_replay_starts_one_session(transactional_db, authenticator):
    assertion = build_assertion(authenticator)

    responses = run_concurrently([lambda: post_assertion(assertion)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_expired_challenge_is_refused(authenticator, time_machine):
    assertion = build_assertion(authenticator)
    time_machine.move_to("2026-06-01T15:05:00+09:00")

    assert post_assertion(assertion).status_code == 401


def test_wrong_origin_is_refused(authenticator):
    authenticator.origin = "https://other.example"

    assert sign_in(authenticator).json()["code"] == "invalid_passkey"


def test_android_origin_of_a_listed_certificate_is_accepted(authenticator, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [bytes.fromhex("FBFF00")]
    authenticator.origin = "android:apk-key-hash:-_8A"

    assert sign_in(authenticator).status_code == 200


def test_missing_user_verification_is_refused(authenticator):
    authenticator.flags = USER_PRESENT_FLAG

    assert sign_in(authenticator).status_code == 401


def test_user_handle_of_another_account_is_refused(authenticator, teacher):
    authenticator.user_handle = register_authenticator(teacher).user_handle

    assert sign_in(authenticator).status_code == 401


def test_signature_of_another_key_is_refused(authenticator):
    authenticator.private_key = FakeAuthenticator().private_key

    assert sign_in(authenticator).status_code == 401


@pytest.mark.parametrize("field_name", ["clientDataJSON", "authenticatorData", "signature"])
def test_malformed_response_is_refused(authenticator, field_name):
    assertion = build_assertion(authenticator)
    assertion["response"][field_name] = "gICA"

    assert post_assertion(assertion).status_code == 401


def test_removed_passkey_is_refused(authenticator, parent, parent_client):
    parent_client.delete(f"/me/passkeys/{parent.passkeys.get().id}")

    assert sign_in(authenticator).status_code == 401


def test_passkey_of_a_deactivated_account_is_refused(teacher, admin_client):
    authenticator = register_authenticator(teacher)
    admin_client.patch(f"/staff/{teacher.id}", {"is_active": False})

    assert sign_in(authenticator).json()["code"] == "account_deactivated"


def test_cleanup_deletes_only_expired_challenges(anonymous_client, time_machine):
    anonymous_client.post("/auth/passkey/options")
    time_machine.move_to("2026-06-01T15:05:00+09:00")
    anonymous_client.post("/auth/passkey/options")

    delete_expired_challenges()

    assert PasskeyChallenge.objects.count() == 1
