from unittest.mock import ANY
from uuid import uuid4

import pytest

from codetrail.administration.tests.request_bodies import STUDENT_FIELDS
from codetrail.scheduling.tests.factories import CourseClassFactory, EnrollmentFactory
from codetrail.students.models import Student
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    PaperConsentFactory,
    StudentFactory,
)
from tests.clients import create_client
from tests.versions import add_base_version

STUDENT_ID = uuid4()
PAPER_CONSENT = {"guardian_name": "Grace Park", "signed_on": "2026-05-30"}


def post_student(client, **fields):
    return client.post("/students", {"id": STUDENT_ID, **STUDENT_FIELDS, **fields})


def get_profile(client, student_id=STUDENT_ID):
    return client.get(f"/students/{student_id}").json()


def test_new_student_is_enrolled_from_today(admin_client, course_class):
    post_student(admin_client, class_id=course_class.id)

    [enrollment] = get_profile(admin_client)["enrollments"]
    assert enrollment["started_at"] == "2026-06-01"


def test_new_student_has_the_paper_consent(admin_client):
    post_student(admin_client, paper_consent=PAPER_CONSENT)

    assert get_profile(admin_client)["paper_consent"] == PAPER_CONSENT


def test_retry_creates_no_second_student(admin_client, course_class):
    fields = {"class_id": course_class.id, "paper_consent": PAPER_CONSENT}
    post_student(admin_client, **fields)

    response = post_student(admin_client, **fields)

    assert (response.status_code, Student.objects.count()) == (201, 1)


def test_retry_does_not_restore_a_removed_paper_consent(admin_client):
    student_id = post_student(admin_client, paper_consent=PAPER_CONSENT).json()["id"]
    admin_client.delete(f"/students/{student_id}/paper-consent")

    response = post_student(admin_client, paper_consent=PAPER_CONSENT)

    assert response.json()["code"] == "already_created"


def test_retry_with_another_class_is_refused(admin_client, course_class):
    post_student(admin_client)

    response = post_student(admin_client, class_id=course_class.id)

    assert response.json()["code"] == "already_created"


def test_id_of_another_academy_is_a_conflict(admin_client):
    assert post_student(admin_client, id=StudentFactory().id).status_code == 409


def test_class_of_another_academy_is_refused(admin_client):
    response = post_student(admin_client, class_id=CourseClassFactory().id)

    assert list(response.json()["fields"]) == ["class_id"]


def test_full_class_creates_no_student(admin_client, course_class):
    EnrollmentFactory.create_batch(100, course_class=course_class)

    post_student(admin_client, class_id=course_class.id)

    assert not Student.objects.filter(id=STUDENT_ID).exists()


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"name": " "}, "name"),
        ({"name": "a" * 101}, "name"),
        ({"birth_date": "2026-06-02"}, "birth_date"),
        (
            {"paper_consent": {**PAPER_CONSENT, "signed_on": "2026-06-02"}},
            "paper_consent.signed_on",
        ),
    ],
)
def test_invalid_field_is_named(admin_client, fields, expected_path):
    assert list(post_student(admin_client, **fields).json()["fields"]) == [expected_path]


def test_signature_date_uses_the_academy_time_zone(admin_client, time_machine):
    time_machine.move_to("2026-06-01T23:00:00Z", tick=False)

    response = post_student(
        admin_client, paper_consent={**PAPER_CONSENT, "signed_on": "2026-06-02"}
    )

    assert response.status_code == 201


def test_edit_changes_the_student(admin_client, student):
    admin_client.put(f"/students/{student.id}", add_base_version(STUDENT_FIELDS, student))

    assert get_profile(admin_client, student.id)["student"] == {
        "id": str(student.id),
        "archived": False,
        "version": ANY,
        **STUDENT_FIELDS,
    }


def test_edit_sends_no_data_to_a_guardian_without_consent(admin_client, student, emitted_events):
    parent = GuardianLinkFactory(student=student).parent
    create_client(parent)

    admin_client.put(f"/students/{student.id}", add_base_version(STUDENT_FIELDS, student))

    [event] = [event for event in emitted_events if parent.id in event.user_ids]
    assert (event.name, event.payload) == ("account.changed", {})


def test_archiving_ends_the_enrollments(admin_client, student, enrollment):
    admin_client.put(f"/students/{student.id}/archive")

    assert get_profile(admin_client, student.id)["enrollments"][0]["ended_at"] == "2026-06-01"


def test_restored_student_is_not_archived(admin_client, academy):
    student = StudentFactory(academy=academy, archived=True)

    admin_client.delete(f"/students/{student.id}/archive")

    assert get_profile(admin_client, student.id)["student"]["archived"] is False


def test_paper_consent_allows_recording(admin_client, student):
    admin_client.post(f"/students/{student.id}/paper-consent", PAPER_CONSENT)

    assert get_profile(admin_client, student.id)["is_recording_allowed"] is True


def test_removed_paper_consent_no_longer_allows_recording(admin_client, student):
    PaperConsentFactory(student=student)

    admin_client.delete(f"/students/{student.id}/paper-consent")

    assert get_profile(admin_client, student.id)["is_recording_allowed"] is False
