from uuid import uuid4

import pytest
from django.db import transaction

from codetrail.core.request_limits import limit_exports
from codetrail.notices.tests.notice_requests import preview_notice
from codetrail.rosters.tests.roster_requests import post_import, post_preview
from tests.concurrency import run_concurrently

ROSTER = "Name,DOB\nAva Chen,2016-03-14"


@pytest.fixture(autouse=True)
def _allow_one_request(settings):
    settings.EXPORTS_PER_HOUR = 1
    settings.PREVIEWS_PER_HOUR = 1
    settings.EXPENSIVE_REQUEST_CONCURRENCY = 1


@pytest.fixture
def export_child_data(parent_client, student):
    return lambda: parent_client.get(f"/students/{student.id}/export")


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client: client.get("/attendance/workbook"),
        lambda client: post_preview(client, ROSTER),
        lambda client: post_import(client, ROSTER),
        preview_notice,
    ],
    ids=["attendance export", "roster preview", "roster import", "notice preview"],
)
def test_admin_request_over_the_hourly_limit_is_refused(admin_client, send_request):
    assert [send_request(admin_client).status_code == 429 for _ in range(2)] == [False, True]


def test_child_export_over_the_hourly_limit_is_refused(export_child_data):
    assert [export_child_data().status_code for _ in range(2)] == [200, 429]


def test_each_user_has_an_own_hourly_limit(admin_client, export_child_data):
    admin_client.get("/attendance/workbook")

    assert export_child_data().status_code == 200


def test_refused_roster_counts_toward_the_hourly_limit(admin_client):
    assert [post_preview(admin_client, "Hello").status_code for _ in range(2)] == [422, 429]


@pytest.mark.django_db(transaction=True)
def test_second_concurrent_export_of_one_user_is_refused(parent, export_child_data):
    with transaction.atomic(), limit_exports(user_id=parent.id):
        [response] = run_concurrently([export_child_data])

    assert response.json()["code"] == "request_in_progress"


@pytest.mark.django_db(transaction=True)
def test_export_is_refused_while_other_users_hold_every_slot(export_child_data):
    with transaction.atomic(), limit_exports(user_id=uuid4()):
        [response] = run_concurrently([export_child_data])

    assert response.json()["code"] == "server_busy"
