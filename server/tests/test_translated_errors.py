import pytest
from django.utils import translation

from codetrail.courses.errors import UnitLimitError
from codetrail.rosters.tests.roster_requests import list_row_values


@pytest.fixture
def korean_client(admin_client):
    admin_client.defaults["HTTP_ACCEPT_LANGUAGE"] = "ko"
    return admin_client


def test_catalog_overrides_a_validation_message_of_the_framework(korean_client):
    response = korean_client.post("/courses", {"title": " "})

    assert response.json()["fields"]["title"] == "내용을 입력해 주세요."


def test_error_class_message_with_a_limit_has_the_active_language():
    with translation.override("ko"):
        message = str(UnitLimitError().message)

    assert message == "한 과정에 단원은 200개까지 만들 수 있어요."


def test_roster_warning_has_the_request_language(korean_client):
    roster = "이름,생년월일,반\n박서준,2016-05-02,로봇"

    assert list_row_values(korean_client, roster, "warnings") == [["“로봇” 반을 찾을 수 없어요."]]
