from codetrail.accounts.models import Role, User
from codetrail.accounts.tests.factories import UserFactory
from codetrail.meetings.tests.factories import MeetingFactory


def delete_account(client, confirmation="DELETE"):
    return client.post("/me/deletion", {"confirmation": confirmation})


def test_account_without_an_academy_is_deleted_at_once(new_user_client):
    delete_account(new_user_client)

    assert not User.objects.exists()


def test_wrong_confirmation_keeps_the_account(new_user_client):
    delete_account(new_user_client, confirmation="no")

    assert new_user_client.get("/me").status_code == 200


def test_class_of_a_deleted_teacher_is_kept(teacher_client, course_class):
    delete_account(teacher_client)

    course_class.refresh_from_db()
    assert course_class.teacher is None


def test_parent_is_notified_of_a_deleted_teachers_meeting(teacher_client, teacher, parent, student):
    MeetingFactory(teacher=teacher, parent=parent, student=student)

    delete_account(teacher_client)

    assert parent.notifications.get().type == "meeting"


def test_last_active_admin_cannot_delete_the_account(admin_client, academy):
    UserFactory(academy=academy, role=Role.ADMIN, is_active=False)

    assert delete_account(admin_client).json()["code"] == "last_admin"


def test_admin_can_delete_the_account_after_appointing_another(admin_client, academy):
    successor = UserFactory(academy=academy, role=Role.ADMIN)

    delete_account(admin_client)

    assert academy.users.get() == successor


def test_account_deletion_is_emitted_to_the_ended_sessions(teacher_client, teacher, emitted_events):
    delete_account(teacher_client)

    assert [event.user_ids for event in emitted_events] == [{teacher.id}]
