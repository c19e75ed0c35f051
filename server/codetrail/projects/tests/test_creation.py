import socket
from uuid import uuid4

import pytest
from django.utils import timezone

from codetrail.courses.tests.factories import UnitFactory
from codetrail.projects.tests.project_requests import post_project

pytestmark = pytest.mark.usefixtures("parent", "enrollment")


def test_parent_reads_a_new_project(teacher_client, parent_client, student, unit):
    project_id = post_project(teacher_client, student, unit, note="Ask Mina.").json()["id"]

    body = parent_client.get(f"/projects/{project_id}").json()

    assert body == body | {
        "title": "Maze Runner",
        "unit": {"id": str(unit.id), "number": 1, "title": "Loops"},
        "date": "2026-06-01",
        "teacher_name": "Daniel Oh",
        "note": "Ask Mina.",
        "link": "https://example.com/maze",
    }


def test_date_is_that_of_the_academy(teacher_client, student, unit, time_machine):
    time_machine.move_to("2026-06-01T15:30:00Z", tick=False)

    assert post_project(teacher_client, student, unit).json()["date"] == "2026-06-02"


def test_retry_creates_no_second_project(teacher_client, student, unit):
    project_id = uuid4()
    post_project(teacher_client, student, unit, id=project_id)

    response = post_project(teacher_client, student, unit, id=project_id)

    assert (response.status_code, student.projects.count()) == (201, 1)


def test_retry_with_other_values_is_refused(teacher_client, student, unit):
    project_id = post_project(teacher_client, student, unit).json()["id"]

    response = post_project(teacher_client, student, unit, id=project_id, title="Maze 2")

    assert response.json()["code"] == "already_created"


def test_project_needs_a_photo_link_or_code(teacher_client, student, unit):
    response = post_project(teacher_client, student, unit, link="", code=" \n")

    assert (response.json()["code"], student.projects.count()) == ("empty_project", 0)


def test_empty_project_error_names_a_photo_with_photo_consent(
    teacher_client, student, unit, photo_consent
):
    response = post_project(teacher_client, student, unit, link="", code="")

    assert response.json()["message"] == "Add a photo, a link or some code."


def test_empty_project_error_names_no_photo_without_photo_consent(teacher_client, student, unit):
    response = post_project(teacher_client, student, unit, link="", code="")

    assert response.json()["message"] == "Add a link or some code."


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", " "),
        ("title", "x" * 101),
        ("note", "x" * 501),
        ("link", "javascript:alert(1)"),
        ("link", "ftp://example.com/maze"),
        ("code", "x\n" * 201),
        ("code", "x" * 20_001),
        ("photo_ids", [uuid4() for _ in range(5)]),
    ],
    ids=lambda value: value[:20] if isinstance(value, str) else "",
)
def test_invalid_value_is_refused(teacher_client, student, unit, field_name, value):
    response = post_project(teacher_client, student, unit, **{field_name: value})

    assert list(response.json()["fields"]) == [field_name]


def test_code_of_200_lines_is_accepted(teacher_client, student, unit):
    assert post_project(teacher_client, student, unit, code="x\r\n" * 200).status_code == 201


def test_code_keeps_the_indentation_of_its_first_line(teacher_client, student, unit):
    response = post_project(teacher_client, student, unit, code="\n    x = 1\r\n    y = 2\n")

    assert response.json()["code"] == "    x = 1\n    y = 2"


def test_server_does_not_connect_to_the_link(teacher_client, parent_client, student, unit):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setblocking(False)
        link = f"http://127.0.0.1:{listener.getsockname()[1]}/maze"

        project_id = post_project(teacher_client, student, unit, link=link).json()["id"]
        parent_client.get(f"/projects/{project_id}")

        with pytest.raises(BlockingIOError):
            listener.accept()


def test_unit_of_another_course_is_refused(teacher_client, academy, student):
    response = post_project(teacher_client, student, UnitFactory(course__academy=academy))

    assert response.json()["fields"] == {"unit_id": "Choose a unit of this student’s course."}


def test_project_without_consent_is_refused(teacher_client, student, unit):
    student.consents.update(withdrawn_at=timezone.now())

    response = post_project(teacher_client, student, unit)

    assert (response.json()["code"], student.projects.count()) == ("consent_required", 0)


def test_project_of_an_archived_student_is_refused(teacher_client, student, unit):
    student.archived = True
    student.save()

    assert post_project(teacher_client, student, unit).json()["code"] == "student_archived"
