import pytest

from codetrail.accounts.tests.sign_in_requests import post_code, request_code
from tests.clients import RowSecurityClient


@pytest.mark.parametrize(("header", "expected_language"), [("ko-KR", "ko"), ("fr", "en")])
def test_sign_in_stores_the_requests_language(parent, header, expected_language):
    client = RowSecurityClient(headers={"Accept-Language": header})

    post_code(client, request_code(client, parent.email), parent.email)

    parent.refresh_from_db()
    assert parent.language == expected_language


def test_user_changes_the_language(parent_client):
    parent_client.put("/me/language", {"language": "ko"})

    assert parent_client.get("/me").json()["language"] == "ko"


def test_unsupported_language_is_refused(parent_client):
    response = parent_client.put("/me/language", {"language": "fr"})

    assert list(response.json()["fields"]) == ["language"]


def test_new_academy_takes_its_admins_language(new_user_client):
    new_user_client.put("/me/language", {"language": "ko"})

    response = new_user_client.post(
        "/academies", {"name": "Oak Academy", "timezone": "Asia/Seoul", "admin_name": "Helen Cho"}
    )

    assert response.json()["language"] == "ko"
