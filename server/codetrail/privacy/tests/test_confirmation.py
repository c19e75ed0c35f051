import unicodedata

import pytest


def request_deletion_in_korean(client, confirmation):
    body = {"student_id": None, "confirmation": confirmation}
    return client.post("/me/deletion-requests", body, headers={"Accept-Language": "ko"})


@pytest.mark.parametrize("form", ["NFC", "NFD"])
def test_korean_word_is_accepted_composed_or_decomposed(parent_client, form):
    response = request_deletion_in_korean(parent_client, unicodedata.normalize(form, "삭제"))

    assert response.status_code == 201


@pytest.mark.parametrize("confirmation", ["삭", "삭재", "사제"])
def test_similar_korean_word_is_refused(parent_client, confirmation):
    response = request_deletion_in_korean(parent_client, confirmation)

    assert "삭제" in response.json()["fields"]["confirmation"]


def test_english_word_is_accepted_in_a_korean_request(parent_client):
    response = request_deletion_in_korean(parent_client, "DELETE")

    assert response.status_code == 201
