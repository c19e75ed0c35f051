import pytest

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.learning.tests.factories import FeedbackFactory
from codetrail.meetings.tests.factories import MeetingFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently


def patch_member(client, member, **values):
    return client.patch(f"/staff/{member.id}", values)


def test_deactivation_ends_access_at_once(admin_client, teacher, teacher_client):
    patch_member(admin_client, teacher, is_active=False)

    assert teacher_client.get("/me").status_code == 401


def test_deactivation_is_emitted_to_the_ended_sessions(
    admin_client, teacher, teacher_client, emitted_events
):
    patch_member(admin_client, teacher, is_active=False)

    assert {teacher.id} in [event.user_ids for event in emitted_events]


def test_deactivation_keeps_the_teachers_feedback(admin_client, parent_client, teacher, student):
    FeedbackFactory(student=student, teacher=teacher)

    patch_member(admin_client, teacher, is_active=False)

    [feedback] = parent_client.get(f"/students/{student.id}/feedback").json()["results"]
    assert feedback["teacher_name"] == "Daniel Oh"


def test_deactivation_cancels_future_meetings(admin_client, teacher, parent, student):
    meeting = MeetingFactory(teacher=teacher, parent=parent, student=student)

    patch_member(admin_client, teacher, is_active=False)

    meeting.refresh_from_db()
    assert meeting.status == "cancelled"


def test_reactivation_allows_a_new_session(admin_client, teacher):
    patch_member(admin_client, teacher, is_active=False)

    patch_member(admin_client, teacher, is_active=True)

    assert create_client(teacher).get("/me").status_code == 200


def test_reactivation_does_not_restore_old_sessions(admin_client, teacher, teacher_client):
    patch_member(admin_client, teacher, is_active=False)

    patch_member(admin_client, teacher, is_active=True)

    assert teacher_client.get("/me").status_code == 401


def test_new_role_applies_to_an_open_session(admin_client, teacher, teacher_client):
    patch_member(admin_client, teacher, role="admin")

    assert teacher_client.get("/staff").status_code == 200


def test_parent_cannot_be_given_a_staff_role(admin_client, parent):
    assert patch_member(admin_client, parent, role="teacher").status_code == 404


@pytest.mark.parametrize("values", [{"is_active": False}, {"role": "teacher"}])
def test_last_active_admin_cannot_be_removed(admin_client, admin, values):
    UserFactory(academy=admin.academy, role=Role.ADMIN, is_active=False)

    assert patch_member(admin_client, admin, **values).json()["code"] == "last_admin"


def test_concurrent_demotions_leave_one_admin(transactional_db, admin):
    other_admin = UserFactory(academy=admin.academy, role=Role.ADMIN)

    responses = run_concurrently(
        [
            lambda: patch_member(create_client(admin), admin, role="teacher"),
            lambda: patch_member(create_client(other_admin), other_admin, role="teacher"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
