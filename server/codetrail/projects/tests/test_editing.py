import pytest
from django.utils import timezone

from codetrail.projects.tests.project_requests import fetch_gallery, put_project

pytestmark = pytest.mark.usefixtures("parent", "enrollment")


def test_parent_sees_an_edit(teacher_client, parent_client, student, project):
    put_project(teacher_client, project, title="Maze Runner 2")

    assert [item["title"] for item in fetch_gallery(parent_client, student)] == ["Maze Runner 2"]


def test_edit_by_a_colleague_keeps_the_teacher_and_date(admin_client, project, time_machine):
    time_machine.move_to("2026-06-05T15:00:00+09:00", tick=False)

    body = put_project(admin_client, project, note="Well done.").json()

    assert (body["teacher_name"], body["date"]) == ("Daniel Oh", "2026-06-01")


def test_edit_cannot_leave_a_project_empty(teacher_client, project):
    assert put_project(teacher_client, project, link="").json()["code"] == "empty_project"


def test_removing_the_code_removes_its_language(teacher_client, project):
    put_project(teacher_client, project, code="print(1)")

    body = put_project(teacher_client, project, code="").json()

    assert (body["code_language"], body["code_tokens"]) == (None, [])


def test_project_is_editable_after_the_enrollment_is_gone(teacher_client, project, enrollment):
    enrollment.delete()

    assert put_project(teacher_client, project, title="Maze Runner 2").status_code == 200


def test_edit_without_consent_is_refused(teacher_client, student, project):
    student.consents.update(withdrawn_at=timezone.now())

    assert put_project(teacher_client, project).json()["code"] == "consent_required"


def test_deleted_project_leaves_the_gallery(teacher_client, parent_client, student, project):
    teacher_client.delete(f"/projects/{project.id}")

    assert fetch_gallery(parent_client, student) == []


def test_project_is_deletable_without_consent(teacher_client, student, project):
    student.consents.update(withdrawn_at=timezone.now())

    assert teacher_client.delete(f"/projects/{project.id}").status_code == 204
