from uuid import uuid4

import pytest

from codetrail.notifications.tests.pushes import list_pushes, register_device
from codetrail.projects.tests.project_requests import post_project, put_project

pytestmark = pytest.mark.usefixtures("enrollment")


@pytest.fixture(autouse=True)
def parent_client(parent):
    return register_device(parent)


def test_guardian_gets_a_push(teacher_client, parent, student, unit):
    post_project(teacher_client, student, unit)

    assert [(push["title"], push["body"]) for push in list_pushes(parent)] == [
        ("A new project by Mina Park", "“Maze Runner”, made in Python Beginner.")
    ]


def test_push_links_to_the_project(teacher_client, parent, student, unit):
    project_id = post_project(teacher_client, student, unit).json()["id"]

    assert list_pushes(parent)[0]["link"]["target"] == project_id


def test_toggle_stops_the_push(teacher_client, parent, student, unit):
    parent.notification_preferences.create(type="project", enabled=False)

    post_project(teacher_client, student, unit)

    assert list_pushes(parent) == []


def test_retry_sends_no_second_push(teacher_client, parent, student, unit):
    project_id = uuid4()
    post_project(teacher_client, student, unit, id=project_id)

    post_project(teacher_client, student, unit, id=project_id)

    assert len(list_pushes(parent)) == 1


def test_edit_sends_no_push(teacher_client, parent, project):
    put_project(teacher_client, project, title="Maze 2")

    assert list_pushes(parent) == []


def test_edit_corrects_the_stored_notification(teacher_client, parent, student, unit):
    post_project(teacher_client, student, unit)

    put_project(teacher_client, student.projects.get(), title="Maze 2")

    assert parent.notifications.get().body == "“Maze 2”, made in Python Beginner."


def test_notification_is_deleted_with_the_project(teacher_client, parent, student, unit):
    project_id = post_project(teacher_client, student, unit).json()["id"]

    teacher_client.delete(f"/projects/{project_id}")

    assert parent.notifications.count() == 0
