import re
from uuid import uuid4

from codetrail.students.models import InviteCode
from codetrail.students.services.invite_codes import create_invite_codes
from codetrail.students.tests.factories import InviteCodeFactory, StudentFactory
from tests.database import select_visible_ids


def post_invite_code(client, student, invite_code_id=None):
    return client.post(f"/students/{student.id}/invite-codes", {"id": invite_code_id or uuid4()})


def test_codes_have_8_unambiguous_characters(student):
    invite_codes = create_invite_codes(students=[student] * 100)

    assert all(re.fullmatch("[2-9A-HJ-NP-Z]{8}", invite_code.code) for invite_code in invite_codes)


def test_code_expires_after_14_days(admin_client, student):
    response = post_invite_code(admin_client, student)

    assert response.json()["expires_at"] == "2026-06-15T15:00:00+09:00"


def test_retry_returns_the_same_code(admin_client, student):
    invite_code = post_invite_code(admin_client, student).json()

    assert post_invite_code(admin_client, student, invite_code["id"]).json() == invite_code


def test_id_of_another_academy_is_a_conflict(admin_client, student):
    assert post_invite_code(admin_client, student, InviteCodeFactory().id).status_code == 409


def test_archived_student_gets_no_code(admin_client, academy):
    response = post_invite_code(admin_client, StudentFactory(academy=academy, archived=True))

    assert response.json()["code"] == "student_archived"


def test_used_code_cannot_be_revoked(admin_client, student, parent):
    invite_code = InviteCodeFactory(student=student, used_by=parent)

    assert admin_client.delete(f"/invite-codes/{invite_code.id}").status_code == 404


def test_parent_reads_no_code(student, parent):
    InviteCodeFactory(student=student)

    assert select_visible_ids(parent, InviteCode) == set()
