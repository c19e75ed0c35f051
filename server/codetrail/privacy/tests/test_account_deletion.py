from codetrail.accounts.models import Academy, Role, User
from codetrail.accounts.tests.factories import UserFactory
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory


def delete_account(client, confirmation="DELETE"):
    return client.post("/me/deletion", {"confirmation": confirmation})


def delete_academy(client, confirmation="Maple Coding Academy"):
    return client.post("/academy/deletion", {"confirmation": confirmation})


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


def test_account_deletion_is_emitted_to_the_ended_sessions(teacher_client, teacher, emitted_events):
    delete_account(teacher_client)

    assert [event.user_ids for event in emitted_events] == [{teacher.id}]


def test_academy_deletion_is_emitted_to_the_ended_sessions(
    admin_client, parent_client, admin, parent, emitted_events
):
    delete_academy(admin_client)

    assert [event.user_ids for event in emitted_events] == [{admin.id, parent.id}]
