from datetime import date

import pytest

from codetrail.courses.tests.factories import CourseFactory, UnitFactory
from codetrail.learning.tests.factories import (
    AssessmentFactory,
    ProblemAttemptFactory,
    UnitProgressFactory,
)
from codetrail.projects.tests.factories import ProjectFactory, ProjectPhotoFactory
from codetrail.scheduling.models import Enrollment
from tests.clients import count_queries

pytestmark = pytest.mark.usefixtures("enrollment")

MAY_4 = date(2026, 5, 4)
MAY_11 = date(2026, 5, 11)


@pytest.fixture
def get_progress(parent_client, student, course):
    return lambda: parent_client.get(f"/students/{student.id}/courses/{course.id}/progress").json()


@pytest.fixture
def units(course):
    return UnitFactory.create_batch(3, course=course)


def test_steps_are_the_unarchived_units_in_order(get_progress, course):
    UnitFactory(course=course, seq=2, title="Loops")
    UnitFactory(course=course, seq=1, title="Printing")
    UnitFactory(course=course, title="Turtle", archived=True)

    assert [step["unit"]["title"] for step in get_progress()["steps"]] == ["Printing", "Loops"]


def test_step_has_its_status_and_date(get_progress, student, units):
    UnitProgressFactory(student=student, unit=units[0], reached_on=MAY_4)
    UnitProgressFactory(student=student, unit=units[1], reached_on=MAY_11, status="in_progress")

    assert [(step["status"], step["reached_on"]) for step in get_progress()["steps"]] == [
        ("completed", "2026-05-04"),
        ("in_progress", "2026-05-11"),
        ("not_started", None),
    ]


def test_step_has_the_latest_score(get_progress, student, unit):
    AssessmentFactory(student=student, unit=unit, taken_at=MAY_11, score=70)
    AssessmentFactory(student=student, unit=unit, taken_at=MAY_4, score=55)

    assert get_progress()["steps"][0]["score"] == 70


def test_current_unit_is_the_last_one_in_progress(get_progress, student, units):
    UnitProgressFactory(student=student, unit=units[0], reached_on=MAY_4, status="in_progress")
    UnitProgressFactory(student=student, unit=units[1], reached_on=MAY_11, status="in_progress")

    assert get_progress()["current_unit_id"] == str(units[1].id)


def test_current_unit_is_the_next_one_if_none_is_in_progress(get_progress, student, units):
    UnitProgressFactory(student=student, unit=units[0])

    assert get_progress()["current_unit_id"] == str(units[1].id)


def test_projects_of_other_courses_are_omitted(get_progress, student, unit):
    ProjectFactory(student=student, unit=unit, title="Maze Runner")
    ProjectFactory(student=student, title="Photo gallery")

    assert [project["title"] for project in get_progress()["projects"]] == ["Maze Runner"]


def test_project_has_no_cover_without_photo_consent(get_progress, student, unit):
    ProjectPhotoFactory(project=ProjectFactory(student=student, unit=unit))

    assert get_progress()["projects"][0]["cover"] is None


def test_course_stays_readable_after_the_enrollment_ends(get_progress):
    Enrollment.objects.update(started_at=MAY_4, ended_at=MAY_11)

    assert get_progress()["is_enrolled"] is False


def test_figures_exclude_other_courses(get_progress, academy, student, unit):
    for graded_unit, score in [(unit, 90), (UnitFactory(course__academy=academy), 10)]:
        AssessmentFactory(student=student, unit=graded_unit, score=score)
        ProblemAttemptFactory(student=student, unit=graded_unit)

    progress = get_progress()

    assert (progress["solved_count"], progress["average_score"]) == (1, 90)


def test_course_that_the_student_never_took_is_not_found(parent_client, academy, student):
    course = CourseFactory(academy=academy)

    response = parent_client.get(f"/students/{student.id}/courses/{course.id}/progress")

    assert response.status_code == 404


def test_query_count_is_independent_of_unit_count(parent_client, student, course, unit):
    path = f"/students/{student.id}/courses/{course.id}/progress"
    expected_count = count_queries(lambda: parent_client.get(path))
    for other_unit in UnitFactory.create_batch(3, course=course):
        UnitProgressFactory(student=student, unit=other_unit)
        AssessmentFactory(student=student, unit=other_unit)
        ProjectFactory(student=student, unit=other_unit)

    assert count_queries(lambda: parent_client.get(path)) == expected_count
