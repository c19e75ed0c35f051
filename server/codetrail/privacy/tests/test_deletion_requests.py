from datetime import timedelta

import pytest
from django.core import mail
from django.db import ProgrammingError

from codetrail.notifications.tests.pushes import list_push_titles, register_device
from codetrail.privacy.models import DeletionRequest
from codetrail.privacy.tasks import send_deletion_reminders
from codetrail.privacy.tests.deletion_helpers import reject_request, request_deletion
from codetrail.privacy.tests.factories import DeletionRequestFactory
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.clients import count_queries, create_client
from tests.database import execute_sql, select_visible_ids, use_row_security_context


@pytest.fixture
def deletion_request(parent, student):
    return DeletionRequestFactory(parent=parent, student=student)


def test_request_is_due_in_30_days(parent_client, student):
    assert request_deletion(parent_client, student).json()["due_on"] == "2026-07-01"


def test_wrong_confirmation_is_refused(parent_client, student):
    response = request_deletion(parent_client, student, confirmation="yes")

    assert response.json()["fields"] == {"confirmation": "Type “DELETE” to confirm."}


def test_parent_without_consent_can_request_deletion(student):
    client = create_client(GuardianLinkFactory(student=student).parent)

    request_deletion(client, student)

    assert [row["status"] for row in client.get("/me/deletion-requests").json()] == ["pending"]


def test_retry_creates_one_request_per_subject(parent_client, student):
    for subject in [student, None, student, None]:
        request_deletion(parent_client, subject)

    assert DeletionRequest.objects.count() == 2


def test_admin_is_notified_at_once(parent_client, admin, student):
    register_device(admin)

    request_deletion(parent_client, student)

    assert list_push_titles(admin) == ["New deletion request"]


def test_admin_without_a_device_is_notified_by_email(parent_client, admin, student):
    request_deletion(parent_client, student)

    assert [message.to[0] for message in mail.outbox] == [admin.email]


def test_admin_is_reminded_on_days_7_and_25(admin, deletion_request, time_machine):
    for _ in range(35):
        time_machine.shift(timedelta(days=1))
        send_deletion_reminders()

    reminders = admin.notifications.order_by("created_at")
    assert [(row.created_at - deletion_request.created_at).days for row in reminders] == [7, 25]


def test_closed_request_causes_no_reminder(admin, admin_client, deletion_request, time_machine):
    reject_request(admin_client, deletion_request.id)
    time_machine.shift(timedelta(days=7))

    send_deletion_reminders()

    assert not admin.notifications.exists()


def test_cancelled_request_leaves_the_queue(parent_client, admin_client, deletion_request):
    parent_client.delete(f"/me/deletion-requests/{deletion_request.id}")

    assert admin_client.get("/deletion-requests").json() == []


def test_rejected_request_cannot_be_cancelled(parent_client, admin_client, deletion_request):
    reject_request(admin_client, deletion_request.id)

    assert parent_client.delete(f"/me/deletion-requests/{deletion_request.id}").status_code == 409


@pytest.mark.parametrize(
    ("now", "expected_days_left"),
    [("2026-06-07T00:00+09:00", 24), ("2026-07-01T23:59+09:00", 0), ("2026-07-02T00:00+09:00", -1)],
)
def test_days_left_follow_the_academy_date(
    admin_client, deletion_request, time_machine, now, expected_days_left
):
    time_machine.move_to(now, tick=False)

    assert admin_client.get("/deletion-requests").json()[0]["days_left"] == expected_days_left


def test_admin_overview_has_the_nearest_deadline(
    admin_client, parent_client, deletion_request, time_machine
):
    time_machine.shift(timedelta(days=6))
    request_deletion(parent_client)

    summary = admin_client.get("/admin/overview").json()["deletion_requests"]

    assert summary == {"pending_count": 2, "days_left": 24}


def test_admin_sees_every_linked_guardian(admin_client, parent, student, deletion_request):
    second_parent = GuardianLinkFactory(student=student).parent

    links = admin_client.get("/deletion-requests").json()[0]["guardian_links"]

    assert {link["guardian_email"] for link in links} == {parent.email, second_parent.email}


def test_queue_query_count_does_not_grow_with_rows(admin_client, academy, deletion_request):
    expected_count = count_queries(lambda: admin_client.get("/deletion-requests"))
    for student in StudentFactory.create_batch(3, academy=academy):
        parent = create_consented_parent(student)
        DeletionRequestFactory(parent=parent, student=student)
        DeletionRequestFactory(parent=parent)

    assert count_queries(lambda: admin_client.get("/deletion-requests")) == expected_count


def test_other_guardian_reads_no_request_row(student, deletion_request):
    assert select_visible_ids(create_consented_parent(student), DeletionRequest) == set()


def test_teacher_reads_no_request_row(teacher, deletion_request):
    assert select_visible_ids(teacher, DeletionRequest) == set()


def test_parent_cannot_update_a_request_row(parent, deletion_request):
    with use_row_security_context(parent):
        assert execute_sql("UPDATE privacy_deletionrequest SET status = 'done'") == 0


def test_parent_cannot_insert_a_request_row_for_an_unlinked_student(parent, academy):
    other_student = StudentFactory(academy=academy)

    with pytest.raises(ProgrammingError, match="row-level"), use_row_security_context(parent):
        DeletionRequestFactory(parent=parent, student=other_student)
