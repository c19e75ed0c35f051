"""No record of a student can be dated before the student's birth."""

from datetime import timedelta
from uuid import uuid4

import pytest

from codetrail.administration.tests.request_bodies import STUDENT_FIELDS
from tests.versions import add_base_version

MESSAGE = "This date is before Mina Park was born."


@pytest.fixture
def early_date(student):
    return student.birth_date - timedelta(days=1)


@pytest.mark.usefixtures("parent", "enrollment")
def test_attendance_is_refused(admin_client, student, course_class, early_date):
    body = {"class_id": course_class.id, "date": early_date, "status": "present"}

    response = admin_client.post(f"/students/{student.id}/attendance/history", body)

    assert response.json()["fields"] == {"date": MESSAGE}


@pytest.mark.usefixtures("parent", "enrollment")
def test_grade_entry_is_refused(teacher_client, student, course_class, early_date):
    entry = {"student_id": student.id, "base_revision": None, "minutes": 60}
    body = {"id": uuid4(), "date": early_date, "entries": [entry]}

    response = teacher_client.post(f"/classes/{course_class.id}/grades", body)

    assert response.json()["fields"] == {"date": MESSAGE}


def test_paper_consent_is_refused(admin_client, student, early_date):
    body = {"guardian_name": "Grace Park", "signed_on": early_date}

    response = admin_client.post(f"/students/{student.id}/paper-consent", body)

    assert response.json()["fields"] == {"signed_on": MESSAGE}


def test_paper_consent_batch_is_refused(admin_client, student, early_date):
    consent = {"student_id": student.id, "guardian_name": "Grace Park"}

    response = admin_client.post(
        "/paper-consents", {"signed_on": early_date, "consents": [consent]}
    )

    assert response.json()["fields"] == {"signed_on": MESSAGE}


def test_paper_consent_of_new_student_is_refused(admin_client):
    consent = {"guardian_name": "Grace Park", "signed_on": "2018-01-04"}

    response = admin_client.post(
        "/students", {"id": uuid4(), **STUDENT_FIELDS, "paper_consent": consent}
    )

    assert list(response.json()["fields"]) == ["paper_consent.signed_on"]


def test_date_of_birth_itself_is_accepted(admin_client, student):
    body = {"guardian_name": "Grace Park", "signed_on": student.birth_date}

    admin_client.post(f"/students/{student.id}/paper-consent", body)

    assert student.consents.count() == 1


def put_birth_date(client, student, birth_date):
    body = add_base_version({**STUDENT_FIELDS, "birth_date": birth_date}, student)
    return client.put(f"/students/{student.id}", body)


@pytest.mark.usefixtures("parent", "enrollment")
class TestBirthDateEdit:
    EXPECTED_FIELDS = {"birth_date": "Mina Park already has records from before this date."}

    def test_date_after_attendance_is_refused(self, admin_client, student, course_class):
        body = {"class_id": course_class.id, "date": "2020-03-02", "status": "present"}
        admin_client.post(f"/students/{student.id}/attendance/history", body)

        response = put_birth_date(admin_client, student, "2020-03-03")

        assert response.json()["fields"] == self.EXPECTED_FIELDS

    def test_date_after_paper_consent_is_refused(self, admin_client, student):
        body = {"guardian_name": "Grace Park", "signed_on": "2020-03-02"}
        admin_client.post(f"/students/{student.id}/paper-consent", body)

        response = put_birth_date(admin_client, student, "2020-03-03")

        assert response.json()["fields"] == self.EXPECTED_FIELDS

    def test_date_after_enrollment_is_refused(self, admin_client, student):
        student.enrollments.update(started_at="2020-03-02")

        response = put_birth_date(admin_client, student, "2020-03-03")

        assert response.json()["fields"] == self.EXPECTED_FIELDS

    def test_date_of_earliest_record_is_accepted(self, admin_client, student, enrollment):
        assert put_birth_date(admin_client, student, enrollment.started_at).status_code == 200
