from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import transaction

from codetrail.notifications.push.gateway import get_push_gateway
from dev.processes import wait_until
from tests.clients import create_client
from tests.concurrency import count_blocked_queries, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def send_during_registration(user, send_request):
    """Commit a device registration of `user` while `send_request` waits for its row lock."""
    session = user.session_tokens.get()
    with ThreadPoolExecutor() as executor, transaction.atomic():
        get_push_gateway().register(session=session, token="phone", platform="ios")
        future = executor.submit(run_concurrently, [send_request])
        wait_until(lambda: count_blocked_queries() > 0)
    [response] = future.result()
    return response


def test_sign_out_succeeds_during_a_registration(parent, parent_client):
    response = send_during_registration(parent, lambda: parent_client.delete("/auth/session"))

    assert response.status_code == 204


def test_deleting_other_sessions_succeeds_during_a_registration(parent, parent_client):
    response = send_during_registration(
        parent, lambda: create_client(parent).delete("/auth/other-sessions")
    )

    assert response.status_code == 204
