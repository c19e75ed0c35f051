from datetime import date

import pytest
from django.core import mail

from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.tests.roster_requests import (
    build_numbered_roster,
    list_row_values,
    post_import,
    post_preview,
)
from codetrail.scheduling.tests.factories import CourseClassFactory
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory
from tests.clients import count_queries, create_client
from tests.concurrency import run_concurrently
from tests.database import execute_sql

HEADER = "Name,Birth date,Level,Class,Guardian e-mail\n"
ROSTER = f"{HEADER}Ava Chen,2016-03-14,,Python Beginner A,wei@example.com"

pytestmark = pytest.mark.usefixtures("course_class")


def test_import_creates_the_student(admin_client):
    post_import(admin_client, ROSTER)

    assert Student.objects.values_list("name", "birth_date").get() == (
        "Ava Chen",
        date(2016, 3, 14),
    )


def test_import_enrolls_from_today(admin_client, course_class):
    post_import(admin_client, ROSTER)

    assert course_class.enrollments.get().started_at == date(2026, 6, 1)


def test_import_sends_no_email(admin_client):
    post_import(admin_client, ROSTER)

    assert mail.outbox == []


def test_guardian_email_is_stored_encrypted(admin_client):
    post_import(admin_client, ROSTER)

    [stored_value] = execute_sql("SELECT email FROM rosters_guardianinvitation")

    assert b"wei@example.com" not in stored_value


def test_preview_saves_nothing(admin_client):
    post_preview(admin_client, ROSTER)

    assert not Student.objects.exists()


def test_second_import_adds_nothing(admin_client):
    post_import(admin_client, ROSTER)

    result = post_import(admin_client, ROSTER).json()

    assert result == {"student_count": 0, "enrollment_count": 0, "uninvited_guardian_count": 1}


def test_concurrent_imports_duplicate_no_student(transactional_db, admin):
    clients = [create_client(admin), create_client(admin)]

    run_concurrently([lambda client=client: post_import(client, ROSTER) for client in clients])

    assert Student.objects.count() == 1


def test_one_invalid_row_prevents_the_whole_import(admin_client):
    response = post_import(admin_client, f"{ROSTER}\nLeo Kim,")

    assert response.json()["message"] == "Row 3: The birth date is missing. Nothing was imported."
    assert not Student.objects.exists()


@pytest.mark.parametrize(
    ("birth_date", "expected_level"), [("2013-06-02", "elementary"), ("2013-06-01", "middle")]
)
def test_missing_school_level_follows_the_age(admin_client, birth_date, expected_level):
    assert list_row_values(admin_client, f"{HEADER}Ava,{birth_date}", "school_level") == [
        expected_level
    ]


@pytest.mark.parametrize(
    ("line", "expected_status"),
    [
        ("ZOE  O’NEIL,2016-03-14", "existing"),
        ("Zoë O'Neil,2016-03-15", "new"),
        ("Ava O'Neil,2016-03-14", "new"),
    ],
)
def test_student_is_identified_by_name_and_birth_date(admin_client, academy, line, expected_status):
    StudentFactory(academy=academy, name="Zoë O'Neil")

    assert list_row_values(admin_client, HEADER + line, "status") == [expected_status]


def test_student_of_another_academy_is_not_matched(admin_client):
    StudentFactory(name="Ava Chen")

    assert list_row_values(admin_client, ROSTER, "status") == ["new"]


def test_existing_student_gains_the_class(admin_client, academy, course_class):
    student = StudentFactory(academy=academy, name="Ava Chen")

    post_import(admin_client, ROSTER)

    assert student.enrollments.get().course_class == course_class


def test_archived_student_is_unchanged(admin_client, academy):
    StudentFactory(academy=academy, name="Ava Chen", archived=True)

    assert set(post_import(admin_client, ROSTER).json().values()) == {0}


def test_address_of_a_linked_guardian_is_not_stored(admin_client, parent):
    post_import(admin_client, f"{HEADER}Mina Park,2016-03-14,,,{parent.email}")

    assert not GuardianInvitation.objects.exists()


@pytest.mark.parametrize(
    "roster",
    [
        f"{ROSTER}\nAva Chen,2016-03-14,,Kids IT",
        f"{HEADER}Ava Chen,2016-03-14,,Python Beginner A; Kids IT",
    ],
)
def test_student_with_two_classes_is_created_once(admin_client, course, roster):
    CourseClassFactory(course=course, name="Kids IT")

    post_import(admin_client, roster)

    assert Student.objects.get().enrollments.count() == 2


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        (",2016-03-14", "The name is missing."),
        ("#REF!,2016-03-14", "“#REF!” isn’t a name."),
        (f"{'a' * 101},2016-03-14", "The name is longer than 100 characters."),
        ("Ava,2016-02-30", "“2016-02-30” isn’t a date. Write it like 14 March 2016."),
        ("Ava,2026-06-02", "The birth date “2026-06-02” is in the future."),
        ("Ava,1016-03-14", "The birth date “1016-03-14” is too long ago."),
        ("Ava,2016-03-14,High", "“High” isn’t a school level. Use Elementary or Middle."),
        ("Ava,2016-03-14,,Robotics", "There is no class named “Robotics”."),
        ("Ava,2016-03-14,,,wei@example", "“wei@example” isn’t an e-mail address."),
    ],
)
def test_invalid_row_names_its_cause(admin_client, line, expected_message):
    assert list_row_values(admin_client, HEADER + line, "error_message") == [expected_message]


def test_rows_beyond_the_class_size_limit_are_invalid(admin_client, enrollment):
    lines = [f"Student {index},2016-03-14,,Python Beginner A" for index in range(100)]

    statuses = list_row_values(admin_client, HEADER + "\n".join(lines), "status")

    assert statuses == ["new"] * 99 + ["invalid"]


def test_query_count_does_not_grow_with_rows(admin_client, student):
    small_count = count_queries(lambda: post_import(admin_client, build_numbered_roster(range(2))))
    large_count = count_queries(lambda: post_import(admin_client, build_numbered_roster(range(50))))

    assert large_count == small_count


def test_query_count_does_not_grow_with_classes(admin_client, course, student):
    for name in ["A", "B", "C"]:
        CourseClassFactory(course=course, name=name)
    one_class = "Name,Birth date,Class\nAva Chen,2016-03-14,A"
    three_classes = "Name,Birth date,Class\nLeo Kim,2016-03-14,A; B; C"

    expected_count = count_queries(lambda: post_import(admin_client, one_class))

    assert count_queries(lambda: post_import(admin_client, three_classes)) == expected_count
