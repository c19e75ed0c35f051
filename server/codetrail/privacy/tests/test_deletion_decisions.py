from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend

from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.notifications.tasks import deliver_emails
from codetrail.privacy.models import DeletionRequest
from codetrail.privacy.tests.deletion_helpers import (
    complete_request,
    list_email_bodies,
    reject_request,
)
from codetrail.privacy.tests.factories import DeletionRequestFactory
from codetrail.students.models import GuardianPhone, Student
from codetrail.students.tests.factories import GuardianLinkFactory, create_consented_parent
from tests.clients import create_client


@pytest.fixture
def request_id(parent, student):
    return DeletionRequestFactory(parent=parent, student=student).id


def test_done_removes_the_child_from_the_account(admin_client, parent_client, request_id):
    complete_request(admin_client, request_id)

    assert parent_client.get("/me").json()["children"] == []


def test_done_increments_the_deleted_student_count(admin_client, teacher_client, request_id):
    complete_request(admin_client, request_id)

    assert teacher_client.get("/me").json()["deleted_student_count"] == 1


def test_deleted_student_count_is_hidden_from_parents(admin_client, parent_client, request_id):
    complete_request(admin_client, request_id)

    assert parent_client.get("/me").json()["deleted_student_count"] == 0


def test_wrong_name_deletes_nothing(admin_client, request_id):
    response = complete_request(admin_client, request_id, confirmation="Jun Park")

    assert (response.status_code, Student.objects.count()) == (422, 1)


def test_name_is_accepted_in_any_letter_case(admin_client, request_id):
    assert complete_request(admin_client, request_id, confirmation=" mina PARK").status_code == 204


def test_retry_of_done_succeeds(admin_client, request_id):
    complete_request(admin_client, request_id)

    assert complete_request(admin_client, request_id).status_code == 204


def test_done_keeps_only_the_dates_and_status(admin_client, request_id):
    complete_request(admin_client, request_id)

    values = DeletionRequest.objects.values().get()

    filled_fields = {name for name, value in values.items() if value}
    assert filled_fields == {"id", "academy_id", "status", "created_at", "due_on", "closed_at"}


def test_done_closes_the_request_of_another_guardian(admin_client, student, request_id):
    DeletionRequestFactory(parent=create_consented_parent(student), student=student)

    complete_request(admin_client, request_id)

    assert list(DeletionRequest.objects.values_list("status", flat=True)) == ["done", "done"]


def test_done_erases_the_reason_of_an_earlier_rejection(admin_client, parent, student, request_id):
    reject_request(admin_client, request_id, reason="Mina still attends.")

    complete_request(admin_client, DeletionRequestFactory(parent=parent, student=student).id)

    assert DeletionRequest.objects.get(id=request_id).rejection_reason == ""


def test_done_reopens_a_future_meeting(admin_client, teacher, parent, student, request_id):
    slot = MeetingFactory(teacher=teacher, parent=parent, student=student)

    complete_request(admin_client, request_id)

    slot.refresh_from_db()
    assert (slot.status, slot.note) == ("open", "")


def test_done_is_emitted_to_a_guardian_without_consent(
    admin_client, student, request_id, emitted_events
):
    second_parent = GuardianLinkFactory(student=student).parent
    create_client(second_parent)

    complete_request(admin_client, request_id)

    assert [event.name for event in emitted_events if second_parent.id in event.user_ids] == [
        "account.changed"
    ]


def test_outcome_is_emailed_once_after_an_smtp_outage(
    admin_client, parent, request_id, time_machine
):
    with patch.object(EmailBackend, "send_messages", side_effect=ConnectionRefusedError):
        complete_request(admin_client, request_id)
    time_machine.shift(30)

    deliver_emails()
    deliver_emails()

    assert len(list_email_bodies(parent)) == 1


def test_rejection_needs_a_reason(admin_client, request_id):
    response = reject_request(admin_client, request_id, reason=" ")

    assert response.json()["fields"] == {"reason": "Give the parent a reason."}


def test_requester_is_emailed_the_reason(admin_client, parent, request_id):
    reject_request(admin_client, request_id, reason="We don't know you & need ID.")

    assert "We don't know you & need ID." in list_email_bodies(parent)[0]


def test_rejected_request_cannot_be_completed(admin_client, request_id):
    reject_request(admin_client, request_id)

    assert complete_request(admin_client, request_id).json()["code"] == "deletion_request_closed"


def test_account_request_ends_the_sessions(admin_client, parent, parent_client):
    complete_request(admin_client, DeletionRequestFactory(parent=parent).id, parent.display_name)

    assert parent_client.get("/me").status_code == 401


def test_account_request_deletes_the_guardians_number(admin_client, parent):
    GuardianPhone.objects.create(parent=parent, phone_number="+821012345678")

    complete_request(admin_client, DeletionRequestFactory(parent=parent).id, parent.display_name)

    assert not GuardianPhone.objects.exists()


def test_account_request_keeps_the_child(admin_client, parent):
    complete_request(admin_client, DeletionRequestFactory(parent=parent).id, parent.display_name)

    assert Student.objects.get().name == "Mina Park"


def test_account_request_waits_for_a_pending_child_request(admin_client, parent, request_id):
    account_request = DeletionRequestFactory(parent=parent)

    response = complete_request(admin_client, account_request.id, parent.display_name)

    assert response.json()["code"] == "pending_child_request"
