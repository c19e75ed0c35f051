from functools import partial

import pytest

from codetrail.accounts.services.sessions import create_session
from codetrail.kiosks.tests.actions import post_number
from codetrail.notifications.models import PushDevice
from tests.clients import create_client, create_token_client
from tests.concurrency import run_concurrently


def post_kiosk(client):
    return client.post("/kiosks", {"name": "Side door"})


def rename_kiosk(client, kiosk, name):
    return client.put(f"/kiosks/{kiosk.id}", {"name": name, "base_version": kiosk.version})


def test_new_token_opens_the_keypad(admin_client, academy):
    client = create_token_client(post_kiosk(admin_client).json()["token"])

    assert client.get("/kiosk/keypad").json() == {
        "academy_name": academy.name,
        "language": "en",
        "kiosk_name": "Side door",
        "paused_until": None,
        "min_digit_count": 4,
        "max_digit_count": 4,
    }


def test_setup_ends_the_session_of_the_device(admin_client):
    post_kiosk(admin_client)

    assert admin_client.get("/me").status_code == 401


def test_setup_removes_the_push_registration_of_the_device(admin_client, admin):
    PushDevice.objects.create(session=admin.session_tokens.get(), token="token", platform="ios")

    post_kiosk(admin_client)

    assert not PushDevice.objects.exists()


def test_setup_keeps_the_other_sessions_of_the_admin(admin_client, admin):
    post_kiosk(create_client(admin))

    assert admin_client.get("/me").status_code == 200


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_setups_of_one_device_create_one_kiosk(admin, academy):
    token = create_session(user=admin)

    run_concurrently([partial(post_kiosk, create_token_client(token)) for _ in range(2)])

    assert academy.kiosks.count() == 1


def test_refused_number_counts_as_contact(admin_client, kiosk_client, set_clock):
    set_clock("15:30")

    post_number(kiosk_client, "lookup")

    assert admin_client.get("/kiosks").json()[0]["last_contact_at"] == "2026-06-01T15:30:00+09:00"


@pytest.mark.parametrize(("local_time", "is_online"), [("15:32:59", True), ("15:33:00", False)])
def test_kiosk_is_offline_after_3_minutes_without_contact(
    admin_client, kiosk_client, set_clock, local_time, is_online
):
    set_clock("15:30")
    kiosk_client.get("/kiosk/keypad")
    set_clock(local_time)

    assert admin_client.get("/kiosks").json()[0]["is_online"] is is_online


def test_contact_does_not_conflict_with_a_rename(admin_client, kiosk_client, kiosk, set_clock):
    set_clock("15:01")
    kiosk_client.get("/kiosk/keypad")

    assert rename_kiosk(admin_client, kiosk, "Hall").json()["name"] == "Hall"


def test_outdated_rename_is_refused(admin_client, kiosk):
    rename_kiosk(admin_client, kiosk, "Hall")

    assert rename_kiosk(admin_client, kiosk, "Lobby").json()["code"] == "edit_conflict"


def test_revoked_token_is_refused(admin_client, kiosk_client, kiosk, lesson):
    admin_client.delete(f"/kiosks/{kiosk.id}")

    response = post_number(kiosk_client, "lookup")

    assert (response.status_code, response.json()["code"]) == (401, "kiosk_revoked")


def test_revocation_keeps_the_records(admin_client, kiosk_client, kiosk, lesson):
    post_number(kiosk_client, "arrive")

    admin_client.delete(f"/kiosks/{kiosk.id}")

    assert lesson.attendances.get().is_kiosk_arrival


def test_token_is_refused_before_a_deleted_academy_is_purged(kiosk_client, academy):
    academy.is_deleted = True
    academy.save()

    assert kiosk_client.get("/kiosk/keypad").status_code == 401
