"""Searches the seeded database, in the format that pg_dump writes, for children's data."""

import pytest

from codetrail.conversations.models import Message
from codetrail.learning.models import Feedback, Homework, ProblemAttempt, UnitStatus
from codetrail.projects.models import Project
from codetrail.students.models import CareNote, Contact, GuardianPhone, Student
from tests.database import execute_sql
from tests.table_dumps import dump_tables

pytestmark = pytest.mark.django_db


def find_plain_values(dump, values):
    # A bytea column is dumped as hex.
    return {value for value in values if value in dump or value.encode().hex() in dump}


def list_values(model, *field_names):
    return {str(value) for row in model.objects.values_list(*field_names) for value in row if value}


def test_dump_holds_no_name_birth_date_or_learning_text(seeded_db):
    values = {
        *list_values(Student, "name", "birth_date"),
        *list_values(Feedback, "comment", "strengths", "improvements"),
        *list_values(Contact, "phone_number"),
        *list_values(GuardianPhone, "phone_number"),
        *list_values(CareNote, "text"),
        *list_values(Homework, "text"),
        *list_values(Message, "text"),
        *list_values(ProblemAttempt, "problem_title"),
        *list_values(Project, "title", "note", "link", "code"),
        *UnitStatus.values,
    }

    dump = "".join(dump_tables().values())

    # The academy's name is plain, and shows that the search works.
    academy_name = "Maple Coding Academy"
    assert find_plain_values(dump, {academy_name, *values}) == {academy_name}


def test_learning_tables_have_no_plain_number_or_text():
    plain_columns = execute_sql(
        "SELECT table_name || '.' || column_name FROM information_schema.columns"
        " WHERE starts_with(table_name, 'learning_')"
        " AND udt_name NOT IN ('bytea', 'uuid', 'date', 'timestamptz', 'bool')"
    )

    assert sorted(plain_columns) == [
        "learning_coursecompletion.unit_ids",
        "learning_gradeentry.shared_fields",
        "learning_problemattempt.index",
        "learning_sharedproblem.index",
    ]
