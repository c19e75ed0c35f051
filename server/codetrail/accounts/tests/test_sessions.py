from datetime import timedelta

from codetrail.accounts.models import SessionToken
from codetrail.accounts.services.sessions import create_session
from codetrail.accounts.tasks import delete_expired_credentials
from tests.clients import create_client, create_token_client


def test_unknown_token_is_refused(db):
    assert create_token_client("unknown").get("/me").status_code == 401


def test_token_is_stored_hashed(parent):
    token = create_session(user=parent)

    assert token not in SessionToken.objects.values().get().values()


def test_sign_out_ends_the_session(parent_client):
    parent_client.delete("/auth/session")

    assert parent_client.get("/me").status_code == 401


def test_sign_out_keeps_sessions_of_other_devices(parent, parent_client):
    create_client(parent).delete("/auth/session")

    assert parent_client.get("/me").status_code == 200


def test_session_expires_after_90_days_without_use(parent_client, time_machine):
    time_machine.shift(timedelta(days=90))

    assert parent_client.get("/me").status_code == 401


def test_request_extends_the_session(parent_client, time_machine):
    time_machine.shift(timedelta(days=89))
    parent_client.get("/me")
    time_machine.shift(timedelta(days=89))

    assert parent_client.get("/me").status_code == 200


def test_cleanup_deletes_only_expired_sessions(parent, teacher, time_machine):
    create_session(user=parent)
    time_machine.shift(timedelta(days=90))
    create_session(user=teacher)

    delete_expired_credentials()

    assert [session.user for session in SessionToken.objects.all()] == [teacher]
