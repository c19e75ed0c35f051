import pytest
from django.utils import timezone

from codetrail.scheduling.tests.factories import EnrollmentFactory
from codetrail.students.tests.factories import (
    InviteCodeFactory,
    PaperConsentFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.clients import count_queries


def list_rows(client, **query):
    return client.get("/students", query).json()["results"]


def list_names(client, **query):
    return [row["name"] for row in list_rows(client, **query)]


@pytest.fixture
def roster(academy):
    create_consented_parent(StudentFactory(academy=academy, name="Zoë Müller"))
    PaperConsentFactory(student=StudentFactory(academy=academy, name="Émile Roy"))
    withdrawn_parent = create_consented_parent(StudentFactory(academy=academy, name="ava Chen"))
    withdrawn_parent.consents.update(withdrawn_at=timezone.now())
    StudentFactory(academy=academy, name="Leo Kim", archived=True)


def test_order_ignores_case_and_accents(teacher_client, roster):
    assert list_names(teacher_client) == ["ava Chen", "Émile Roy", "Zoë Müller"]


def test_search_ignores_accents(teacher_client, roster):
    assert list_names(teacher_client, search="zoe") == ["Zoë Müller"]


@pytest.mark.parametrize(
    ("student_filter", "expected_name"),
    [("consent_missing", "ava Chen"), ("no_guardian", "Émile Roy"), ("archived", "Leo Kim")],
)
def test_filter_selects_its_students(teacher_client, roster, student_filter, expected_name):
    assert list_names(teacher_client, filter=student_filter) == [expected_name]


def test_count_ignores_the_search_text(teacher_client, roster):
    assert teacher_client.get("/students", {"search": "zoe"}).json()["counts"]["all"] == 3


def test_rows_have_the_consent_badge(teacher_client, roster):
    assert [row["is_consent_missing"] for row in list_rows(teacher_client)] == [True, False, False]


def test_row_names_only_unfinished_classes(teacher_client, enrollment, student, course):
    EnrollmentFactory(student=student, course_class__course=course, ended_at="2026-05-31")

    assert list_rows(teacher_client)[0]["class_names"] == ["Python Beginner A"]


def test_student_with_an_unused_code_is_invited(admin_client, student):
    InviteCodeFactory(student=student)

    assert list_rows(admin_client)[0]["is_invited"] is True


def test_second_page_starts_after_100_rows(teacher_client, academy):
    for number in range(1, 102):
        StudentFactory(academy=academy, name=f"Student {number:03}")
    cursor = teacher_client.get("/students").json()["next_cursor"]

    assert list_names(teacher_client, cursor=cursor) == ["Student 101"]


def test_query_count_does_not_grow_with_students(admin_client, parent, enrollment, course_class):
    expected_count = count_queries(lambda: admin_client.get("/students"))
    for other_enrollment in EnrollmentFactory.create_batch(5, course_class=course_class):
        create_consented_parent(other_enrollment.student)

    assert count_queries(lambda: admin_client.get("/students")) == expected_count
