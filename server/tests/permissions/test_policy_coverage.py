import pytest
from django.apps import apps

from codetrail.core.row_security import RowPolicy
from tests.database import execute_sql, select_visible_ids

pytestmark = pytest.mark.django_db


def test_every_table_has_row_security():
    unprotected_tables = execute_sql(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"
    )

    assert unprotected_tables == ["django_migrations"]


def test_database_has_exactly_the_declared_policies():
    # PostgreSQL silently drops a policy together with a column that it references.
    declared_names = [
        constraint.name
        for model in apps.get_models()
        for constraint in model._meta.constraints
        if isinstance(constraint, RowPolicy)
    ]

    assert sorted(execute_sql("SELECT policyname FROM pg_policies")) == sorted(declared_names)


def test_connection_without_context_reads_no_table(seeded_db):
    assert [model for model in apps.get_models() if select_visible_ids(None, model)] == []


def test_admin_reads_no_row_of_another_academy(seeded_db, admin):
    visible_ids = set().union(*(select_visible_ids(admin, model) for model in apps.get_models()))

    assert visible_ids == {admin.id, admin.academy_id}
