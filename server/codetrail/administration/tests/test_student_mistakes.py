from uuid import uuid4

import pytest

from codetrail.administration.tests.request_bodies import STUDENT_FIELDS
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.learning.tests.factories import FeedbackFactory
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from codetrail.students.models import Student
from codetrail.students.tests.factories import GuardianLinkFactory, StudentFactory
from tests.versions import add_base_version

CHECKED_FIELDS = {**STUDENT_FIELDS, "checks_plausibility": True}
DUPLICATE_FIELDS = {**CHECKED_FIELDS, "name": "Mina Park", "birth_date": "2016-03-14"}


def test_duplicate_needs_confirmation(admin_client, student):
    response = admin_client.post("/students", {"id": uuid4(), **DUPLICATE_FIELDS})

    assert response.json()["message"] == "Mina Park, born 14 March 2016, is already a student."


def test_confirmed_duplicate_is_created(admin_client, student):
    body = {"id": uuid4(), **DUPLICATE_FIELDS, "checks_plausibility": False}

    assert admin_client.post("/students", body).status_code == 201


def test_retried_creation_is_not_its_own_duplicate(admin_client):
    body = {"id": uuid4(), **CHECKED_FIELDS}

    assert [admin_client.post("/students", body).status_code for _ in range(2)] == [201, 201]


@pytest.mark.parametrize("birth_date", ["1985-03-14", "2026-05-22"])
def test_unusual_birth_date_needs_confirmation(admin_client, birth_date):
    body = {"id": uuid4(), **CHECKED_FIELDS, "birth_date": birth_date}

    assert admin_client.post("/students", body).json()["code"] == "doubtful_student"


def test_edit_to_an_unusual_birth_date_needs_confirmation(admin_client, student):
    body = add_base_version({**CHECKED_FIELDS, "birth_date": "1985-03-14"}, student)

    assert admin_client.put(f"/students/{student.id}", body).json()["code"] == "doubtful_student"


def test_edit_of_another_field_needs_no_confirmation(admin_client, student):
    StudentFactory(academy=student.academy, name="Mina Park")
    body = add_base_version(DUPLICATE_FIELDS, student)

    assert admin_client.put(f"/students/{student.id}", body).status_code == 200


def test_student_with_only_a_class_and_an_invitation_is_deleted(admin_client, student, enrollment):
    GuardianInvitationFactory(student=student)

    admin_client.post(f"/students/{student.id}/deletion")

    assert not Student.objects.exists()


@pytest.mark.parametrize("factory", [AttendanceFactory, FeedbackFactory, GuardianLinkFactory])
def test_student_with_a_record_is_not_deleted(admin_client, student, factory):
    factory(student=student)

    response = admin_client.post(f"/students/{student.id}/deletion")

    assert response.json()["code"] == "student_has_records"


def test_profile_of_a_student_with_a_guardian_has_records(admin_client, student, parent):
    assert admin_client.get(f"/students/{student.id}").json()["has_records"] is True
