import pytest

from codetrail.students.tests.factories import GuardianLinkFactory, PaperConsentFactory
from tests.clients import create_client


@pytest.fixture
def guardian(student):
    """A linked guardian who has not consented."""
    return GuardianLinkFactory(student=student).parent


@pytest.fixture
def guardian_client(guardian):
    return create_client(guardian)


def fetch_child(client):
    return client.get("/me").json()["children"][0]


def test_guardian_sees_a_paper_consent_without_its_signer_or_date(guardian_client, student):
    PaperConsentFactory(student=student)

    assert fetch_child(guardian_client) == {
        "id": str(student.id),
        "name": "Mina Park",
        "age": 10,
        "consent_status": "pending",
        "photo_consent_status": "unasked",
        "requires_consent": True,
        "has_paper_consent": True,
    }


def test_consent_of_another_guardian_is_not_a_paper_consent(guardian_client, parent):
    assert fetch_child(guardian_client)["has_paper_consent"] is False


def test_consent_of_another_guardian_does_not_change_the_requirement(guardian_client, parent):
    assert fetch_child(guardian_client)["requires_consent"] is True


def test_guardian_ends_the_paper_consent(guardian_client, admin_client, student):
    PaperConsentFactory(student=student)

    guardian_client.delete(f"/students/{student.id}/paper-consent")

    assert admin_client.get(f"/students/{student.id}").json()["is_recording_allowed"] is False


def test_ended_paper_consent_is_emitted_to_a_guardian_without_consent(
    guardian_client, guardian, admin_client, student, emitted_events
):
    PaperConsentFactory(student=student)

    admin_client.delete(f"/students/{student.id}/paper-consent")

    assert [event.name for event in emitted_events if guardian.id in event.user_ids] == [
        "account.changed"
    ]
