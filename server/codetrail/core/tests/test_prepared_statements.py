from datetime import UTC, datetime

import pytest
from django.utils import timezone

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.core.row_security import bypass_row_security
from codetrail.courses.models import Unit
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.database import execute_sql, select_visible_ids, use_row_security_context

EXECUTION_COUNT = 3


@pytest.fixture
def _reuse_plans(db):
    execute_sql("SET LOCAL plan_cache_mode = force_generic_plan")


def repeat_statement(statement):
    """Return every value that any execution of `statement` returned."""
    return {value for _ in range(EXECUTION_COUNT) for value in execute_sql(statement)}


def list_prepared_statements():
    return execute_sql("SELECT statement FROM pg_prepared_statements")


def test_repeated_statement_is_prepared(db):
    repeat_statement("SELECT 'repeated'")

    assert "SELECT 'repeated'" in list_prepared_statements()


def test_statement_inside_a_bypass_is_not_prepared(db):
    with bypass_row_security():
        repeat_statement("SELECT 'bypassed'")

    assert "SELECT 'bypassed'" not in list_prepared_statements()


@pytest.mark.usefixtures("_reuse_plans")
def test_prepared_statement_applies_the_policies_to_each_user(academy, parent):
    other_student = StudentFactory(academy=academy)
    other_parent = create_consented_parent(other_student)
    for _ in range(EXECUTION_COUNT):
        select_visible_ids(parent, Student)

    assert select_visible_ids(other_parent, Student) == {other_student.id}


@pytest.mark.usefixtures("_reuse_plans")
def test_one_connection_returns_the_rows_of_each_role(student, parent):
    other_student = StudentFactory()
    other_admin = UserFactory(academy=other_student.academy, role=Role.ADMIN)
    statement = "SELECT id FROM (SELECT id FROM students_student) AS students"

    with bypass_row_security():
        owner_ids = repeat_statement(statement)
    with use_row_security_context(parent):
        parent_ids = repeat_statement(statement)
    with use_row_security_context(other_admin):
        other_admin_ids = repeat_statement(statement)

    assert owner_ids == {student.id, other_student.id}
    assert parent_ids == {student.id}
    assert other_admin_ids == {other_student.id}


@pytest.mark.parametrize(
    ("path", "expected_mode"), [("/me", "auto"), ("/inbox", "force_custom_plan")]
)
def test_view_decides_whether_plans_are_reused(parent_client, path, expected_mode):
    parent_client.get(path)

    # A test's transaction outlasts the request.
    assert execute_sql("SHOW plan_cache_mode") == [expected_mode]


def test_statement_takes_more_values_than_postgresql_can_bind(unit):
    assert Unit.objects.filter(seq__in=range(66_000)).count() == 1


def test_text_in_a_long_list_stays_text(unit):
    title = "100%s'); --\\"
    Unit.objects.update(title=title)
    other_titles = [f"Unit {index}" for index in range(100)]

    assert Unit.objects.get(title__in=[title, *other_titles]) == unit


def test_timestamp_is_loaded_in_utc_while_another_time_zone_is_active(db):
    with timezone.override("Asia/Seoul"):
        [timestamp] = execute_sql("SELECT '2026-06-01T15:00+09:00'::timestamptz")

    assert (timestamp, timestamp.tzinfo) == (datetime(2026, 6, 1, 6, tzinfo=UTC), UTC)
