"""Fails every test in which a referenced row is deleted without `delete_rows`."""

from django.apps import apps
from django.db import connection

from codetrail.core.deletion import list_reverse_relations
from codetrail.core.row_security import APPLICATION_ROLE


def list_referenced_models():
    return [model for model in apps.get_models() if list_reverse_relations(model)]


def check_cascade_role(sender, **kwargs):
    """`pre_delete` receiver. Its query bypasses Django, so that no test counts it."""
    [role] = connection.connection.execute("SELECT current_setting('role')").fetchone()
    if role == APPLICATION_ROLE:
        raise AssertionError(
            f"Delete {sender.__name__} rows with delete_rows(): row security limits this cascade."
        )
