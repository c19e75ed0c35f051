import pytest

from codetrail.projects.tests.project_requests import post_project, put_project
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.clients import create_client

pytestmark = pytest.mark.usefixtures("enrollment")


def test_each_write_emits_an_event_to_the_family_and_staff(
    teacher, teacher_client, parent, parent_client, student, unit, emitted_events
):
    create_client(create_consented_parent(StudentFactory(academy=student.academy)))

    project_id = post_project(teacher_client, student, unit).json()["id"]
    put_project(teacher_client, student.projects.get(), title="Maze 2")
    teacher_client.delete(f"/projects/{project_id}")

    expected_event = ("project.changed", {teacher.id, parent.id})
    assert [(event.name, event.user_ids) for event in emitted_events] == [expected_event] * 3


def test_event_names_a_deleted_project(teacher_client, photo, emitted_events):
    teacher_client.delete(f"/projects/{photo.project_id}")

    assert emitted_events[-1].payload["deleted_id"] == str(photo.project_id)


def test_removed_photo_has_an_event(teacher_client, parent, photo, emitted_events):
    put_project(teacher_client, photo.project, photo_ids=[])

    assert [event.name for event in emitted_events] == ["photo.deleted", "project.changed"]


def test_kept_photo_has_no_event(teacher_client, parent, photo, emitted_events):
    put_project(teacher_client, photo.project, title="Maze 2")

    assert [event.name for event in emitted_events] == ["project.changed"]


def test_photo_of_a_deleted_project_has_an_event(teacher_client, photo, emitted_events):
    teacher_client.delete(f"/projects/{photo.project_id}")

    assert [event.name for event in emitted_events] == ["photo.deleted", "project.changed"]
