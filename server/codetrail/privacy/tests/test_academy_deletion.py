import pytest
from celery import Task
from django.core import mail

from codetrail.accounts.models import Academy, Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.accounts.tests.sign_in_requests import post_code, request_code
from codetrail.attendance.tasks import run_cutoff
from codetrail.core import deletion
from codetrail.notifications.tasks import deliver_emails
from codetrail.privacy import tasks
from codetrail.privacy.tests.deletion_helpers import delete_academy
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.students.models import Student
from codetrail.students.services.invite_codes import create_invite_codes
from codetrail.students.tests.factories import StudentFactory
from tests.clients import create_token_client

DELETION_SUBJECT = "Your academy was deleted from Codetrail"


@pytest.fixture
def _stop_worker(monkeypatch):
    monkeypatch.setattr(Task, "apply_async", lambda *args, **kwargs: None)


def test_academy_deletion_needs_its_name(admin_client):
    response = delete_academy(admin_client, confirmation="DELETE")

    assert (response.status_code, Academy.objects.count()) == (422, 1)


def test_one_of_two_admins_cannot_delete_the_academy(admin_client, academy):
    UserFactory(academy=academy, role=Role.ADMIN)

    assert delete_academy(admin_client).json()["code"] == "other_admin_exists"


def test_academy_deletion_keeps_other_academies(admin_client, student):
    other_student = StudentFactory()

    delete_academy(admin_client)

    assert Student.objects.get() == other_student


def test_academy_deletion_is_emitted_to_the_ended_sessions(
    admin_client, parent_client, admin, parent, emitted_events
):
    delete_academy(admin_client)

    assert [event.user_ids for event in emitted_events] == [{admin.id, parent.id}]


@pytest.mark.usefixtures("_stop_worker")
def test_active_members_are_emailed_even_after_the_erasure(
    admin_client, academy, admin, teacher, parent
):
    UserFactory(academy=academy, role=Role.TEACHER, is_active=False)
    delete_academy(admin_client)
    while Academy.objects.exists():
        tasks.purge_deleted_academies()

    deliver_emails()

    assert {message.to[0]: message.subject for message in mail.outbox} == dict.fromkeys(
        [admin.email, teacher.email, parent.email], DELETION_SUBJECT
    )


@pytest.mark.usefixtures("_stop_worker")
class TestBeforeTheWorkerRuns:
    def test_sessions_have_ended(self, admin_client, parent_client):
        delete_academy(admin_client)

        assert parent_client.get("/me").status_code == 401

    def test_address_signs_in_as_a_new_account(self, admin_client, anonymous_client, admin):
        delete_academy(admin_client)

        code = request_code(anonymous_client, admin.email)
        token = post_code(anonymous_client, code, admin.email).json()["token"]

        assert create_token_client(token).get("/me").json()["academy"] is None

    def test_invite_code_is_refused(self, admin_client, new_user_client, student):
        [invite_code] = create_invite_codes(students=[student])
        delete_academy(admin_client)

        body = {"code": invite_code.code, "relation": "Mother"}
        response = new_user_client.post("/invite-codes/redeem", body)

        assert response.json()["message"] == "Code invalid or expired"

    def test_staff_invitation_is_deleted(self, admin_client, new_user_client, new_user):
        invitation = {"email": new_user.email, "display_name": "Nora Bae", "role": "teacher"}
        assert admin_client.post("/staff-invitations", invitation).status_code < 300

        delete_academy(admin_client)

        assert new_user_client.get("/me/staff-invitations").json() == []

    def test_cutoff_records_no_absence(self, admin_client, parent, enrollment, time_machine):
        lesson = LessonFactory(course_class=enrollment.course_class)
        delete_academy(admin_client)
        time_machine.move_to(lesson.ends_at)

        run_cutoff()

        assert lesson.attendances.count() == 0

    def test_queued_invitation_is_not_sent(self, admin_client, student):
        admin_client.post(
            f"/students/{student.id}/guardian-invitations", {"email": "sam@example.com"}
        )
        delete_academy(admin_client)

        deliver_emails()

        assert [message.subject for message in mail.outbox] == [DELETION_SUBJECT]


@pytest.mark.usefixtures("_stop_worker")
def test_one_task_deletes_a_bounded_number_of_rows(admin_client, academy, monkeypatch):
    monkeypatch.setattr(deletion, "BATCH_SIZE", 2)
    monkeypatch.setattr(tasks, "BATCHES_PER_TASK", 2)
    StudentFactory.create_batch(5, academy=academy)
    delete_academy(admin_client)

    tasks.purge_deleted_academies()

    assert Student.objects.count() == 1
