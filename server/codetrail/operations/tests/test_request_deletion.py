import pytest
from django.core.management import CommandError, call_command

from codetrail.accounts.models import Academy, User
from codetrail.privacy.models import DeletionRequest
from codetrail.students.tests.factories import StudentFactory


def list_requests():
    return list(DeletionRequest.objects.values_list("parent", "student", "status"))


def test_parent_account_becomes_a_pending_request(parent):
    call_command("request_deletion", parent.email, "--account")

    assert list_requests() == [(parent.id, None, "pending")]


def test_child_becomes_a_pending_request(parent, student):
    call_command("request_deletion", parent.email.upper(), "--child", "mina park")

    assert list_requests() == [(parent.id, student.id, "pending")]


def test_unlinked_child_is_refused(parent, academy):
    StudentFactory(academy=academy, name="Ava Chen")

    with pytest.raises(CommandError, match=r"exactly one of \['Mina Park'\]"):
        call_command("request_deletion", parent.email, "--child", "Ava Chen")


def test_teacher_account_is_deleted_at_once(teacher):
    call_command("request_deletion", teacher.email, "--account")

    assert not User.objects.exists()


def test_account_without_an_academy_is_deleted_at_once(new_user):
    call_command("request_deletion", new_user.email, "--account")

    assert not User.objects.exists()


def test_last_admin_account_is_refused(admin):
    with pytest.raises(CommandError, match="last_admin"):
        call_command("request_deletion", admin.email, "--account")


def test_academy_is_deleted_for_its_last_admin(admin, academy):
    call_command("request_deletion", admin.email, "--academy", academy.name)

    assert Academy.objects.get().is_deleted


def test_wrong_academy_name_is_refused(admin):
    with pytest.raises(CommandError, match="confirmation"):
        call_command("request_deletion", admin.email, "--academy", "Another Academy")


def test_academy_is_refused_for_a_teacher(teacher, academy):
    with pytest.raises(CommandError, match="requires an admin"):
        call_command("request_deletion", teacher.email, "--academy", academy.name)


def test_unknown_address_is_refused(db):
    with pytest.raises(CommandError, match="No account has email"):
        call_command("request_deletion", "nobody@example.com", "--account")
