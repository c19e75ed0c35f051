from datetime import timedelta
from functools import partial

import pytest

from codetrail.accounts.models import EmailCode
from codetrail.accounts.tests.factories import UserFactory
from codetrail.accounts.tests.sign_in_requests import (
    EMAIL,
    post_code,
    post_code_request,
    request_code,
)
from codetrail.accounts.throttles import IP_ADDRESS_LIMIT
from tests.clients import RowSecurityClient, create_token_client
from tests.concurrency import run_concurrently

WRONG_CODE = "WRONG"


def post_wrong_codes(client, count):
    for index in range(count):
        if index % 5 == 0:
            post_code_request(client)
        post_code(client, WRONG_CODE)


def test_first_sign_in_creates_an_account_without_a_role(anonymous_client):
    token = post_code(anonymous_client, request_code(anonymous_client)).json()["token"]

    account = create_token_client(token).get("/me").json()

    assert (account["email"], account["role"]) == (EMAIL, None)


def test_address_matches_in_any_case_with_surrounding_spaces(anonymous_client):
    user = UserFactory(email=EMAIL)
    code = request_code(anonymous_client, " Grace@Example.com ")

    token = post_code(anonymous_client, code, "GRACE@example.com").json()["token"]

    assert create_token_client(token).get("/me").json()["id"] == str(user.id)


@pytest.mark.parametrize("template", [" {}{} ", "{} {}", "{}-{}"])
def test_code_is_accepted_with_separators(anonymous_client, template):
    code = request_code(anonymous_client)

    assert post_code(anonymous_client, template.format(code[:3], code[3:])).status_code == 200


def test_request_response_does_not_reveal_an_account(anonymous_client, parent):
    known_response = post_code_request(anonymous_client, parent.email)
    unknown_response = post_code_request(anonymous_client, "unknown@example.com")

    assert (known_response.status_code, unknown_response.status_code) == (204, 204)


def test_invalid_address_is_refused(anonymous_client):
    response = post_code_request(anonymous_client, "grace")

    assert response.status_code == 422
    assert response.json()["fields"] == {"email": "Enter a valid e-mail address."}


def test_code_is_stored_hashed(anonymous_client):
    code = request_code(anonymous_client)

    assert code not in EmailCode.objects.values().get().values()


def test_wrong_code_is_refused(anonymous_client):
    request_code(anonymous_client)

    response = post_code(anonymous_client, WRONG_CODE)

    assert response.status_code == 401
    assert response.json()["message"] == "That code is wrong or has expired."


def test_code_is_single_use(anonymous_client):
    code = request_code(anonymous_client)
    post_code(anonymous_client, code)

    assert post_code(anonymous_client, code).status_code == 401


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(
    anonymous_client, time_machine, elapsed_seconds, expected_status
):
    code = request_code(anonymous_client)
    time_machine.shift(elapsed_seconds)

    assert post_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_is_locked_after_five_failures(anonymous_client, failure_count, expected_status):
    code = request_code(anonymous_client)
    for _ in range(failure_count):
        post_code(anonymous_client, WRONG_CODE)

    assert post_code(anonymous_client, code).status_code == expected_status


def test_concurrent_failures_are_all_counted(transactional_db):
    request_code(RowSecurityClient())

    responses = run_concurrently(
        [partial(post_code, RowSecurityClient(), WRONG_CODE) for _ in range(8)]
    )

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 3


def test_sixth_unused_code_in_an_hour_is_refused(anonymous_client):
    status_codes = [post_code_request(anonymous_client).status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


def test_unused_code_limit_resets_after_an_hour(anonymous_client, time_machine):
    for _ in range(5):
        post_code_request(anonymous_client)
    time_machine.shift(timedelta(hours=1))

    assert post_code_request(anonymous_client).status_code == 204


def test_used_codes_do_not_count_toward_the_limit(anonymous_client):
    for _ in range(5):
        post_code(anonymous_client, request_code(anonymous_client))

    assert post_code_request(anonymous_client).status_code == 204


def test_correct_code_is_refused_after_20_wrong_ones_in_a_day(anonymous_client, time_machine):
    post_wrong_codes(anonymous_client, 20)
    time_machine.shift(timedelta(hours=23))

    response = post_code(anonymous_client, request_code(anonymous_client))

    assert response.json()["message"] == "Too many attempts. Please try again in 24 hours."


def test_wrong_code_limit_resets_after_a_day(anonymous_client, time_machine):
    post_wrong_codes(anonymous_client, 20)
    time_machine.shift(timedelta(days=1))

    assert post_code(anonymous_client, request_code(anonymous_client)).status_code == 200


def test_correct_code_does_not_count_toward_the_wrong_code_limit(anonymous_client):
    post_wrong_codes(anonymous_client, 19)
    post_code(anonymous_client, request_code(anonymous_client))

    assert post_code(anonymous_client, request_code(anonymous_client)).status_code == 200


def test_ip_address_is_limited_to_300_requests_an_hour(anonymous_client):
    for _ in range(299):
        IP_ADDRESS_LIMIT.record_attempt("127.0.0.1")

    assert [post_code_request(anonymous_client).status_code for _ in range(2)] == [204, 429]


def test_deactivated_user_cannot_sign_in(anonymous_client):
    UserFactory(email=EMAIL, is_active=False)

    response = post_code(anonymous_client, request_code(anonymous_client))

    assert response.json()["code"] == "account_deactivated"
