from codetrail.students.models import Consent
from codetrail.students.tests.factories import StudentFactory
from tests.clients import count_queries


def post_consents(client, students, signed_on="2026-05-20"):
    consents = [
        {"student_id": student.id, "guardian_name": f"Guardian of {student.name}"}
        for student in students
    ]
    return client.post("/paper-consents", {"signed_on": signed_on, "consents": consents})


def test_each_student_gets_a_consent_with_its_own_guardian(admin_client, academy, student):
    post_consents(admin_client, [student, StudentFactory(academy=academy, name="Leo Kim")])

    assert dict(Consent.objects.values_list("student__name", "guardian_name")) == {
        "Mina Park": "Guardian of Mina Park",
        "Leo Kim": "Guardian of Leo Kim",
    }


def test_retry_records_no_second_consent(admin_client, student):
    post_consents(admin_client, [student])
    post_consents(admin_client, [student])

    assert Consent.objects.count() == 1


def test_student_of_another_academy_prevents_the_whole_batch(admin_client, student):
    response = post_consents(admin_client, [student, StudentFactory()])

    assert (response.status_code, Consent.objects.count()) == (422, 0)


def test_future_signature_date_is_refused(admin_client, student):
    response = post_consents(admin_client, [student], signed_on="2026-06-02")

    assert list(response.json()["fields"]) == ["signed_on"]


def test_query_count_does_not_grow_with_students(admin_client, academy, student):
    expected_count = count_queries(lambda: post_consents(admin_client, [student]))
    students = StudentFactory.create_batch(10, academy=academy)

    assert count_queries(lambda: post_consents(admin_client, students)) == expected_count
