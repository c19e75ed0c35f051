from functools import partial

import pytest

from codetrail.accounts.tests.factories import UserFactory
from codetrail.students.tests.factories import InviteCodeFactory, StudentFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def invite_code(student):
    return InviteCodeFactory(student=student, code="ABCD2345")


def redeem_code(client, code="ABCD2345"):
    return client.post("/invite-codes/redeem", {"code": code, "relation": "Father"})


def create_new_user_client():
    return create_client(UserFactory(academy=None, role=None))


def send_wrong_codes(client, attempt_count):
    for _ in range(attempt_count):
        redeem_code(client, "WXYZ9999")


def test_code_links_the_child_with_pending_consent(new_user_client, student):
    redeem_code(new_user_client)

    assert new_user_client.get("/me").json()["children"] == [
        {
            "id": str(student.id),
            "name": "Mina Park",
            "age": 10,
            "consent_status": "pending",
            "photo_consent_status": "unasked",
            "requires_consent": True,
            "has_paper_consent": False,
        }
    ]


def test_code_adds_a_second_child(parent_client, academy):
    sibling_code = InviteCodeFactory(student=StudentFactory(academy=academy, name="Jun Park"))

    redeem_code(parent_client, sibling_code.code)

    children = parent_client.get("/me").json()["children"]
    assert {child["name"] for child in children} == {"Mina Park", "Jun Park"}


@pytest.mark.parametrize("typed_code", [" abcd2345 ", "ABCD-2345", "abcd 2345"])
def test_case_spaces_and_hyphens_are_ignored(new_user_client, typed_code):
    assert redeem_code(new_user_client, typed_code).status_code == 200


def test_unknown_code_is_invalid(new_user_client):
    response = redeem_code(new_user_client, "WXYZ9999")

    assert response.json()["fields"] == {"code": "Code invalid or expired"}


def test_expired_code_is_invalid(new_user_client, time_machine):
    time_machine.move_to("2026-06-15T15:00:00+09:00", tick=False)

    assert redeem_code(new_user_client).json()["code"] == "invalid_invite_code"


def test_revoked_code_is_invalid(new_user_client, admin_client, invite_code):
    admin_client.delete(f"/invite-codes/{invite_code.id}")

    assert redeem_code(new_user_client).json()["code"] == "invalid_invite_code"


def test_code_of_an_archived_student_is_invalid(new_user_client, admin_client, student):
    admin_client.put(f"/students/{student.id}/archive")

    assert redeem_code(new_user_client).json()["code"] == "invalid_invite_code"


def test_used_code_is_invalid_for_another_account(new_user_client):
    redeem_code(create_new_user_client())

    assert redeem_code(new_user_client).json()["code"] == "invalid_invite_code"


def test_unlinked_guardian_cannot_reuse_the_code(new_user_client, admin_client, student):
    redeem_code(new_user_client)
    admin_client.delete(f"/guardian-links/{student.guardian_links.get().id}")

    assert redeem_code(new_user_client).json()["code"] == "invalid_invite_code"


def test_retry_returns_the_same_child(new_user_client):
    redeem_code(new_user_client)

    assert redeem_code(new_user_client).json()["name"] == "Mina Park"


@pytest.fixture
def foreign_parent_client(db):
    return create_client(UserFactory())


@pytest.mark.parametrize(
    ("client_name", "expected_code"),
    [
        ("teacher_client", "staff_account"),
        ("foreign_parent_client", "other_academy"),
        ("parent_client", "already_linked"),
    ],
)
def test_refusal_names_its_reason(request, client_name, expected_code):
    assert redeem_code(request.getfixturevalue(client_name)).json()["code"] == expected_code


@pytest.mark.parametrize(
    "client_name", ["teacher_client", "foreign_parent_client", "parent_client"]
)
def test_refused_code_stays_unused(request, client_name, new_user_client):
    redeem_code(request.getfixturevalue(client_name))

    assert redeem_code(new_user_client).status_code == 200


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(9, 200), (10, 429)])
def test_10_wrong_codes_block_the_account(new_user_client, attempt_count, expected_status):
    send_wrong_codes(new_user_client, attempt_count)

    assert redeem_code(new_user_client).status_code == expected_status


def test_block_ends_after_an_hour(new_user_client, time_machine):
    send_wrong_codes(new_user_client, 10)
    time_machine.move_to("2026-06-01T16:00:00+09:00", tick=False)

    assert redeem_code(new_user_client).status_code == 200


def test_one_of_two_concurrent_accounts_is_linked(transactional_db):
    clients = [create_new_user_client(), create_new_user_client()]

    responses = run_concurrently([partial(redeem_code, client) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_concurrent_codes_join_only_one_academy(transactional_db, new_user):
    codes = ["ABCD2345", InviteCodeFactory().code]

    responses = run_concurrently(
        [partial(redeem_code, create_client(new_user), code) for code in codes]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
