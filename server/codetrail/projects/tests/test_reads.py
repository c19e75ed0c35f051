from datetime import date, timedelta

import pytest

from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import UnitProgressFactory
from codetrail.projects.tests.factories import ProjectFactory, ProjectPhotoFactory
from codetrail.projects.tests.project_requests import fetch_gallery
from tests.clients import count_queries


def count_gallery_queries(client, student):
    return count_queries(lambda: client.get(f"/students/{student.id}/projects"))


def fetch_form_options(client, student):
    return client.get(f"/students/{student.id}/projects/form-options").json()


@pytest.fixture
def later_project(project, student, unit, time_machine):
    time_machine.shift(timedelta(hours=1))
    return ProjectFactory(student=student, unit=unit, title="Rainbow Spiral")


@pytest.mark.usefixtures("later_project")
def test_gallery_is_newest_first(parent_client, student):
    titles = [item["title"] for item in fetch_gallery(parent_client, student)]

    assert titles == ["Rainbow Spiral", "Maze Runner"]


@pytest.mark.usefixtures("photo_consent", "photo")
def test_gallery_query_count_is_constant(parent_client, student, unit):
    expected_count = count_gallery_queries(parent_client, student)
    for project in ProjectFactory.create_batch(3, student=student, unit=unit):
        ProjectPhotoFactory(project=project)

    assert count_gallery_queries(parent_client, student) == expected_count


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"code": "x", "code_language": "python"}, "link"),
        ({"link": "", "code": "x", "code_language": "python"}, "code"),
        ({"link": ""}, "photo"),
    ],
)
def test_summary_has_the_kind(parent_client, student, fields, expected_kind):
    ProjectFactory(student=student, **fields)

    assert fetch_gallery(parent_client, student)[0]["kind"] == expected_kind


@pytest.mark.usefixtures("later_project")
def test_home_has_the_latest_project_and_the_count(parent_client, student):
    home = parent_client.get(f"/students/{student.id}/home").json()

    assert (home["latest_project"]["title"], home["project_count"]) == ("Rainbow Spiral", 2)


def test_home_without_projects(parent_client, student):
    home = parent_client.get(f"/students/{student.id}/home").json()

    assert (home["latest_project"], home["project_count"]) == (None, 0)


@pytest.mark.usefixtures("project")
def test_project_of_an_archived_unit_remains(admin_client, parent_client, student, unit):
    admin_client.put(f"/units/{unit.id}/archive")

    [summary] = fetch_gallery(parent_client, student)

    assert summary["unit"] == {"id": str(unit.id), "number": None, "title": "Loops"}


@pytest.mark.usefixtures("project")
def test_project_remains_after_its_course_ends(parent_client, student, enrollment):
    student.enrollments.update(started_at=date(2026, 3, 2), ended_at=date(2026, 5, 29))

    assert len(fetch_gallery(parent_client, student)) == 1


def test_project_names_a_deactivated_teacher(admin_client, parent_client, teacher, project):
    admin_client.patch(f"/staff/{teacher.id}", {"is_active": False})

    assert parent_client.get(f"/projects/{project.id}").json()["teacher_name"] == "Daniel Oh"


def test_project_of_a_deleted_teacher_has_no_name(teacher_client, parent_client, project):
    teacher_client.post("/me/deletion", {"confirmation": "DELETE"})

    assert parent_client.get(f"/projects/{project.id}").json()["teacher_name"] is None


@pytest.mark.usefixtures("enrollment")
def test_form_offers_the_unarchived_units_of_own_courses(teacher_client, student, course, unit):
    UnitFactory(course=course, archived=True)
    UnitFactory(course__academy=student.academy)

    units = fetch_form_options(teacher_client, student)["units"]

    assert [option["id"] for option in units] == [str(unit.id)]


@pytest.mark.usefixtures("enrollment")
def test_form_suggests_the_first_unfinished_unit(teacher_client, student, course, unit):
    UnitProgressFactory(student=student, unit=unit, status="completed")
    next_unit = UnitFactory(course=course)

    assert fetch_form_options(teacher_client, student)["current_unit_id"] == str(next_unit.id)
