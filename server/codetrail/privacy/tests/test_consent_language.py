from io import BytesIO

import pytest
from openpyxl import load_workbook

from codetrail.students.tests.consent_requests import grant_consent
from codetrail.students.tests.factories import GuardianLinkFactory
from tests.clients import create_client

KOREAN_PHOTO_CONSENT = {"answer": "agree", "text_version": 1, "text_language": "ko"}


@pytest.fixture
def guardian_client(student):
    return create_client(GuardianLinkFactory(student=student).parent)


def test_consent_stores_the_language_of_its_text(guardian_client, student):
    grant_consent(guardian_client, student, text_language="ko")

    assert student.consents.get().text_language == "ko"


def test_consent_without_a_language_is_english(guardian_client, student):
    grant_consent(guardian_client, student)

    assert student.consents.get().text_language == "en"


def test_unknown_language_is_refused(guardian_client, student):
    assert grant_consent(guardian_client, student, text_language="xx").status_code == 422


def test_repeated_consent_keeps_its_language(guardian_client, student):
    grant_consent(guardian_client, student, text_language="ko")

    grant_consent(guardian_client, student, text_language="en")

    assert student.consents.get().text_language == "ko"


def test_photo_consent_stores_its_own_language(parent_client, student):
    parent_client.put(f"/students/{student.id}/photo-consent", KOREAN_PHOTO_CONSENT)

    assert student.photo_consents.get().text_language == "ko"


def test_withdrawn_photo_consent_keeps_its_language(guardian_client, student):
    grant_consent(guardian_client, student, photo_consent=KOREAN_PHOTO_CONSENT)

    guardian_client.delete(f"/students/{student.id}/consent")

    assert student.photo_consents.get(status="withdrawn").text_language == "ko"


def test_staff_see_the_language_of_the_active_consent(admin_client, parent_client, student):
    parent_client.delete(f"/students/{student.id}/consent")
    grant_consent(parent_client, student, text_language="ko")

    [guardian] = admin_client.get(f"/students/{student.id}").json()["guardians"]

    assert guardian["consent_language"] == "ko"


@pytest.mark.parametrize("sheet_title", ["Your consent", "Your photo consent"])
def test_export_names_the_language(guardian_client, student, sheet_title):
    grant_consent(guardian_client, student, text_language="ko", photo_consent=KOREAN_PHOTO_CONSENT)

    response = guardian_client.get(f"/students/{student.id}/export")

    header, row = load_workbook(BytesIO(response.content))[sheet_title].values
    assert (header[-1], row[-1]) == ("Text language", "한국어")
