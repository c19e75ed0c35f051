import pytest

from codetrail.passkeys.tests.passkey_requests import register_authenticator, sign_in
from codetrail.realtime import events
from codetrail.realtime.rooms import get_user_room
from tests.clients import create_client


def test_session_of_another_device_ends(parent, parent_client):
    other_client = create_client(parent)

    parent_client.delete("/auth/other-sessions")

    assert other_client.get("/me").status_code == 401


def test_current_session_is_kept(parent_client):
    parent_client.delete("/auth/other-sessions")

    assert parent_client.get("/me").status_code == 200


def test_ended_session_receives_an_event(parent, monkeypatch):
    create_client(parent)
    expected_room = get_user_room(user_id=parent.id, session_id=parent.session_tokens.get().id)
    published_rooms = []
    monkeypatch.setattr(
        events, "publish_event", lambda event, payload, rooms: published_rooms.extend(rooms)
    )

    create_client(parent).delete("/auth/other-sessions")

    assert expected_room in published_rooms


@pytest.mark.parametrize(("query", "expected_status"), [("", 200), ("?deletes_passkeys=true", 401)])
def test_passkeys_are_deleted_on_request(parent, parent_client, query, expected_status):
    authenticator = register_authenticator(parent)

    parent_client.delete(f"/auth/other-sessions{query}")

    assert sign_in(authenticator).status_code == expected_status
