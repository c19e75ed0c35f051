"""Runs test code under the database role and context of the web process."""

from contextlib import contextmanager

from django.db import connection, transaction

from codetrail.accounts.services.sessions import set_row_security_user
from codetrail.core.row_security import APPLICATION_ROLE


def execute_sql(statement, parameters=None):
    """Return the first column of the result, or the affected row count of a write."""
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return [row[0] for row in cursor.fetchall()] if cursor.description else cursor.rowcount


@contextmanager
def use_database_role(role):
    [previous_role] = execute_sql("SELECT current_setting('role')")
    execute_sql("SELECT set_config('role', %s, false)", [role])
    try:
        yield
    finally:
        execute_sql("SELECT set_config('role', %s, false)", [previous_role])


def clear_row_security_context():
    """Do what a commit does in production; a test's transaction never commits."""
    execute_sql("RESET codetrail.user_id; RESET codetrail.academy_id; RESET codetrail.role")


@contextmanager
def use_row_security_context(user):
    """Apply row security as for `user`, or as for a connection without context if None."""
    with use_database_role(APPLICATION_ROLE), transaction.atomic():
        if user is not None:
            # This can load the user's academy, which no policy allows yet.
            with use_database_role("none"):
                set_row_security_user(user)
        yield
        clear_row_security_context()


def select_visible_ids(user, model):
    """Return the primary keys that raw, unfiltered SQL on the table of `model` shows to `user`."""
    with use_row_security_context(user):
        return set(execute_sql(f"SELECT {model._meta.pk.column} FROM {model._meta.db_table}"))
