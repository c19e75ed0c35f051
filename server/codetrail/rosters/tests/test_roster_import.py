from datetime import date
from uuid import uuid4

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

    assert (result["student_count"], result["enrollment_count"]) == (0, 0)


def test_retry_returns_the_counts_of_the_first_request(admin_client):
    import_id = uuid4()
    post_import(admin_client, ROSTER, id=import_id, row_numbers="2")

    result = post_import(admin_client, ROSTER, id=import_id, row_numbers="2").json()

    assert (result["student_count"], result["enrollment_count"]) == (1, 1)


def test_result_names_the_recipients(admin_client):
    [invitation] = post_import(admin_client, ROSTER).json()["unsent_invitations"]

    assert (invitation["email"], invitation["student_name"]) == ("wei@example.com", "Ava Chen")


def test_concurrent_imports_duplicate_no_student(transactional_db, admin):
    clients = [create_client(admin), create_client(admin)]

    run_concurrently([lambda client=client: post_import(client, ROSTER) for client in clients])

    assert Student.objects.count() == 1


def list_names():
    return sorted(Student.objects.values_list("name", flat=True))


def test_only_selected_rows_are_imported(admin_client):
    post_import(admin_client, f"{ROSTER}\nLeo Kim,2015-01-20", row_numbers="3")

    assert list_names() == ["Leo Kim"]


def test_second_row_of_a_student_is_imported_without_the_first(admin_client):
    post_import(admin_client, f"{ROSTER}\nAva Chen,2016-03-14,,,wei@example.com", row_numbers="3")

    assert Student.objects.get().invitations.get().email == "wei@example.com"


def test_twins_who_differ_by_a_tone_mark_are_two_students(admin_client):
    post_import(admin_client, f"{HEADER}Lê Minh Anh,2016-03-14\nLê Minh Ánh,2016-03-14")

    assert list_names() == ["Lê Minh Anh", "Lê Minh Ánh"]


def test_twin_of_a_listed_student_is_new(admin_client, academy):
    StudentFactory(academy=academy, name="Lê Minh Anh")
    roster = f"{HEADER}Lê Minh Ánh,2016-03-14\nLê Minh Anh,2016-03-14"

    assert list_row_values(admin_client, roster, "status") == ["new", "existing"]


@pytest.mark.parametrize("corrected_name", ["Eva Chen", "첸에바"])
def test_row_with_a_former_name_is_a_likely_duplicate(admin_client, corrected_name):
    post_import(admin_client, ROSTER)
    Student.objects.update(name=corrected_name)

    assert list_row_values(admin_client, ROSTER, "warnings") == [
        [f"{corrected_name}, born 14 March 2016, is already a student."]
    ]


@pytest.mark.parametrize(
    ("birth_date", "expected_warning"),
    [
        ("1985-03-14", "A student born on 14 March 1985 is 41 years old."),
        ("2026-05-22", "A student born on 22 May 2026 is under 4 years old."),
    ],
)
def test_unusual_birth_date_is_reported(admin_client, birth_date, expected_warning):
    assert list_row_values(admin_client, f"{HEADER}Ava,{birth_date}", "warnings") == [
        [expected_warning]
    ]


@pytest.mark.parametrize(("options", "expected_names"), [({}, []), ({"row_numbers": "2"}, ["Ava"])])
def test_doubtful_row_is_imported_only_if_selected(admin_client, options, expected_names):
    post_import(admin_client, f"{HEADER}Ava,1985-03-14", **options)

    assert list_names() == expected_names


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
        ("ZOË  O’NEIL,2016-03-14", "existing"),
        ('"O’Neil, Zoë",2016-03-14', "existing"),
        ("Zoe O'Neil,2016-03-14", "doubtful"),
        ("O'Neil Zoë,2016-03-14", "doubtful"),
        ("Zoë O'Neil,2016-03-15", "doubtful"),
        ("Zoë O'Neil,2015-07-02", "new"),
        ("Ava O'Neil,2016-03-14", "new"),
    ],
)
def test_student_is_identified_by_name_and_birth_date(admin_client, academy, line, expected_status):
    StudentFactory(academy=academy, name="Zoë O'Neil")

    assert list_row_values(admin_client, HEADER + line, "status") == [expected_status]


def test_student_of_another_academy_is_not_matched(admin_client):
    StudentFactory(name="Ava Chen")

    assert list_row_values(admin_client, ROSTER, "status") == ["new"]


def test_selected_existing_student_gains_the_class(admin_client, academy, course_class):
    student = StudentFactory(academy=academy, name="Ava Chen")

    post_import(admin_client, ROSTER, row_numbers="2")

    assert student.enrollments.get().course_class == course_class


def test_changed_students_are_counted_apart_from_new_ones(admin_client, academy):
    StudentFactory(academy=academy, name="Ava Chen")

    result = post_import(admin_client, ROSTER, row_numbers="2").json()

    assert (result["student_count"], result["changed_student_count"]) == (0, 1)


def test_archived_student_is_unchanged(admin_client, academy):
    student = StudentFactory(academy=academy, name="Ava Chen", archived=True)

    result = post_import(admin_client, ROSTER, row_numbers="2").json()

    assert (result["student_count"], result["enrollment_count"], student.invitations.count()) == (
        0,
        0,
        0,
    )


def test_address_of_a_linked_guardian_is_not_stored(admin_client, parent):
    post_import(admin_client, f"{HEADER}Mina Park,2016-03-14,,,{parent.email}", row_numbers="2")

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
    ],
)
def test_invalid_row_names_its_cause(admin_client, line, expected_message):
    roster = f"{HEADER}{line},Middle"

    assert list_row_values(admin_client, roster, "error_message") == [expected_message]


@pytest.mark.parametrize(
    ("cells", "expected_warning"),
    [
        ("High", "“High” isn’t a school level, so the age decides."),
        (",Robotics", "There is no class named “Robotics”."),
        (",,wei@example", "“wei@example” isn’t an e-mail address."),
    ],
)
def test_unusable_optional_cell_keeps_its_row(admin_client, cells, expected_warning):
    [row] = post_preview(admin_client, f"{HEADER}Ava,2016-03-14,{cells}").json()["rows"]

    assert (row["status"], row["warnings"]) == ("new", [expected_warning])


def test_rows_beyond_the_class_size_limit_are_not_enrolled(admin_client, enrollment):
    lines = [f"Student {index},2016-03-14,,Python Beginner A" for index in range(100)]

    result = post_import(admin_client, HEADER + "\n".join(lines)).json()

    assert (result["student_count"], result["enrollment_count"]) == (100, 99)


@pytest.fixture
def rate_limit_counter(admin_client):
    """The first request of an hour runs additional queries to create it."""
    post_preview(admin_client, ROSTER)


def test_query_count_does_not_grow_with_rows(admin_client, student, rate_limit_counter):
    small_count = count_queries(lambda: post_import(admin_client, build_numbered_roster(range(2))))
    large_count = count_queries(lambda: post_import(admin_client, build_numbered_roster(range(50))))

    assert large_count == small_count


def test_query_count_does_not_grow_with_classes(admin_client, course, student, rate_limit_counter):
    for name in ["A", "B", "C"]:
        CourseClassFactory(course=course, name=name)
    one_class = "Name,Birth date,Class\nAva Chen,2016-03-14,A"
    three_classes = "Name,Birth date,Class\nLeo Kim,2016-03-14,A; B; C"

    expected_count = count_queries(lambda: post_import(admin_client, one_class))

    assert count_queries(lambda: post_import(admin_client, three_classes)) == expected_count


@pytest.mark.parametrize("stored_name", ["Ava Chen", "Ava Cheng"])
def test_row_that_is_no_longer_new_needs_another_preview(admin_client, academy, stored_name):
    StudentFactory(academy=academy, name=stored_name, birth_date=date(2016, 3, 14))

    response = post_import(admin_client, ROSTER, row_numbers="2", new_row_numbers="2")

    assert response.json()["code"] == "outdated_preview"


@pytest.mark.parametrize("new_row_numbers", ["2", ""])
def test_retry_does_not_need_another_preview(admin_client, new_row_numbers):
    options = {"id": uuid4(), "row_numbers": "2", "new_row_numbers": new_row_numbers}
    post_import(admin_client, ROSTER, **options)

    assert post_import(admin_client, ROSTER, **options).json()["student_count"] == 1
