from django.utils import timezone

from codetrail.students.tests.factories import GuardianLinkFactory, StudentFactory
from tests.clients import count_queries, create_client


def test_parent_without_consent_sees_only_name_and_age(student):
    client = create_client(GuardianLinkFactory(student=student).parent)

    assert client.get("/me").json()["children"] == [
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


def test_consent_status_is_active_after_agreement(parent_client):
    assert parent_client.get("/me").json()["children"][0]["consent_status"] == "active"


def test_consent_status_is_withdrawn_after_withdrawal(parent, parent_client):
    parent.consents.update(withdrawn_at=timezone.now())

    assert parent_client.get("/me").json()["children"][0]["consent_status"] == "withdrawn"


def test_server_time_has_the_academy_offset(teacher_client):
    assert teacher_client.get("/me").json()["server_time"] == "2026-06-01T15:00:00+09:00"


def test_query_count_is_independent_of_child_count(parent, parent_client, academy):
    expected_count = count_queries(lambda: parent_client.get("/me"))
    GuardianLinkFactory(parent=parent, student=StudentFactory(academy=academy))

    assert count_queries(lambda: parent_client.get("/me")) == expected_count
