import pytest

from codetrail.courses.tests.factories import CourseFactory
from codetrail.rosters.tests.roster_requests import list_row_values, post_import
from codetrail.scheduling.models import Enrollment
from codetrail.scheduling.tests.factories import CourseClassFactory


@pytest.fixture(autouse=True)
def classes(academy, course):
    CourseFactory(academy=academy, title="Robotics")
    return {name: CourseClassFactory(course=course, name=name) for name in ["Early", "Late"]}


def build_roster(*cells, titles="Class,Course,Days"):
    return "\n".join([f"Name,DOB,{titles}", *(f"Ava Chen,2016-03-14,{text}" for text in cells)])


def list_enrollments():
    enrollments = Enrollment.objects.order_by("course_class__name", "weekdays")
    return list(enrollments.values_list("course_class__name", "course__title", "weekdays"))


def test_own_course_and_days_are_imported(admin_client):
    post_import(admin_client, build_roster("Early,Robotics,Wed"))

    assert list_enrollments() == [("Early", "Robotics", [3])]


def test_preview_shows_own_course_and_days(admin_client):
    assert list_row_values(
        admin_client, build_roster("Early,Robotics,Wed"), "added_enrollments"
    ) == [[{"class_name": "Early", "own_course_title": "Robotics", "own_weekdays": [3]}]]


def test_student_with_all_days_follows_the_class(admin_client):
    post_import(admin_client, build_roster("Early,,Mon/Wed"))

    assert list_enrollments() == [("Early", "Python Beginner", None)]


def test_numbered_columns_are_paired(admin_client):
    titles = "Class 1,Days 1,Class 2,Days 2,Course"

    post_import(admin_client, build_roster("Early,Mon,Late,Wed,Robotics", titles=titles))

    assert list_enrollments() == [("Early", "Robotics", [1]), ("Late", "Robotics", [3])]


def test_course_column_alone_names_the_class(admin_client):
    post_import(admin_client, build_roster("Early", titles="Course"))

    assert list_enrollments() == [("Early", "Python Beginner", None)]


def test_rows_of_one_student_can_have_different_days(admin_client):
    post_import(admin_client, build_roster("Early,,Mon", "Early,Robotics,Wed"))

    assert list_enrollments() == [("Early", "Python Beginner", [1]), ("Early", "Robotics", [3])]


@pytest.mark.parametrize("second_cells", ["Early,,Mon", "Early,Robotics,"])
def test_later_row_with_a_shared_day_adds_nothing(admin_client, second_cells):
    post_import(admin_client, build_roster("Early,,Mon", second_cells))

    assert list_enrollments() == [("Early", "Python Beginner", [1])]


@pytest.mark.parametrize(
    ("cells", "expected_warning"),
    [
        ("Early,Chess,", "There is no course named “Chess”."),
        ("Early,,often", "“often” isn’t a list of days. Write it like Mon, Wed."),
        ("Early,,Mon/Fri", "No class in this row meets on Friday."),
        (",Robotics,", "A course or days need a class."),
    ],
)
def test_unusable_cell_is_reported(admin_client, cells, expected_warning):
    assert list_row_values(admin_client, build_roster(cells), "warnings") == [[expected_warning]]


def test_stored_days_are_kept(admin_client):
    post_import(admin_client, build_roster("Early,,Mon"))

    post_import(admin_client, build_roster("Early,,Wed"), row_numbers="2")

    assert list_enrollments() == [("Early", "Python Beginner", [1])]


def test_moved_student_does_not_return_to_the_former_class(admin_client, classes):
    post_import(admin_client, build_roster("Early"))
    change = {"class_id": classes["Late"].id, "started_at": "2026-06-01"}
    admin_client.post(f"/enrollments/{Enrollment.objects.get().id}/change", change)

    post_import(admin_client, build_roster("Early"))

    assert list_enrollments() == [("Late", "Python Beginner", None)]


@pytest.mark.parametrize(
    ("stored_cells", "cells", "expected_warnings"),
    [
        ("Early,,Wed", "Early,,Mon/Wed", ["Keeps their present course and days in Early."]),
        (
            "Early,Robotics,",
            "Early,Python Beginner,",
            ["Keeps their present course and days in Early."],
        ),
        ("Early,Robotics,Wed", "Early,Robotics,Wed", []),
        ("Early,Robotics,Wed", "Early,,", []),
    ],
)
def test_course_or_days_that_differ_from_the_stored_enrollment_are_reported(
    admin_client, stored_cells, cells, expected_warnings
):
    post_import(admin_client, build_roster(stored_cells))

    assert list_row_values(admin_client, build_roster(cells), "warnings") == [expected_warnings]
