"""PostgreSQL row security: the policy constraint, the request context and the explicit bypass."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from datetime import date
from itertools import chain
from typing import Literal
from uuid import UUID

from django.db import connection, transaction
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.backends.ddl_references import Statement, Table
from django.db.models import BaseConstraint, Model

APPLICATION_ROLE = "codetrail_app"

PolicyCommand = Literal["ALL", "SELECT", "INSERT", "UPDATE", "DELETE"]

# The PostgreSQL settings that the active bypass applies when it ends, or None outside a bypass.
_exit_settings: ContextVar[dict[str, str] | None] = ContextVar("exit_settings", default=None)


class RowPolicy(BaseConstraint):
    """Allows the application role to run `command` on the rows that match the SQL `condition`.

    PostgreSQL combines a table's policies with OR, and checks `condition` on written rows too.
    """

    def __init__(self, *, name: str, command: PolicyCommand, condition: str) -> None:
        super().__init__(name=name)
        self.command = command
        self.condition = condition

    def __eq__(self, other: object) -> bool:
        return isinstance(other, RowPolicy) and self.deconstruct() == other.deconstruct()

    def deconstruct(self) -> tuple[str, tuple[()], dict[str, str]]:
        arguments = {"name": self.name, "command": self.command, "condition": self.condition}
        return "codetrail.core.row_security.RowPolicy", (), arguments

    def constraint_sql(self, model: type[Model], schema_editor: BaseDatabaseSchemaEditor) -> str:
        # A policy cannot be part of CREATE TABLE.
        schema_editor.deferred_sql.append(self.create_sql(model, schema_editor))
        return ""

    def create_sql(self, model: type[Model], schema_editor: BaseDatabaseSchemaEditor) -> Statement:
        # Privileges are granted with the policy, so a table without one is inaccessible.
        return Statement(
            "ALTER TABLE %(table)s ENABLE ROW LEVEL SECURITY; "
            "GRANT SELECT, INSERT, UPDATE, DELETE ON %(table)s TO %(role)s; "
            "CREATE POLICY %(name)s ON %(table)s FOR %(command)s TO %(role)s "
            "%(clause)s (%(condition)s)",
            table=Table(model._meta.db_table, schema_editor.quote_name),
            role=APPLICATION_ROLE,
            name=schema_editor.quote_name(self.name),
            command=self.command,
            clause="WITH CHECK" if self.command == "INSERT" else "USING",
            condition=self.condition,
        )

    def remove_sql(self, model: type[Model], schema_editor: BaseDatabaseSchemaEditor) -> Statement:
        return Statement(
            "DROP POLICY %(name)s ON %(table)s",
            table=Table(model._meta.db_table, schema_editor.quote_name),
            name=schema_editor.quote_name(self.name),
        )

    def validate(self, *args: object, **kwargs: object) -> None:
        """Skip model validation: only the database can evaluate `condition`."""


def build_row_policies(name: str, *, rows: str, writers: str) -> list[BaseConstraint]:
    """Allow any user to read the rows that match `rows`, and users who match `writers` to write."""
    return [
        RowPolicy(name=f"{name}_read", command="SELECT", condition=rows),
        RowPolicy(name=f"{name}_write", command="ALL", condition=f"{writers} AND ({rows})"),
    ]


def set_row_security_context(
    *, user_id: UUID, academy_id: UUID | None, role: str | None, local_date: date | None = None
) -> None:
    """Identify the user to the policies until the current transaction ends."""
    context = {
        "codetrail.user_id": str(user_id),
        "codetrail.academy_id": str(academy_id or ""),
        "codetrail.role": role or "",
        "codetrail.local_date": str(local_date or ""),
    }
    set_transaction_settings(context)


def set_transaction_settings(settings: dict[str, str]) -> None:
    """Apply PostgreSQL `settings` until the transaction ends. A bypass defers them to its end."""
    if exit_settings := _exit_settings.get():
        exit_settings.update(settings)
        return
    calls = ", ".join(["set_config(%s, %s, true)"] * len(settings))
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {calls}", list(chain.from_iterable(settings.items())))


@contextmanager
def bypass_row_security(*, savepoint: bool = True) -> Iterator[None]:
    """Run the block atomically as the tables' owner, to whom no policy applies.

    Querysets are lazy: evaluate them inside the block. `savepoint=False` saves two statements, but
    an exception in the block then rolls back the enclosing atomic block too.
    """
    has_outer_transaction = connection.in_atomic_block
    with transaction.atomic(savepoint=savepoint):
        if is_bypass_active():
            yield
            return
        exit_settings = {"role": _switch_to_owner_role()}
        _exit_settings.set(exit_settings)
        try:
            yield
        finally:
            _exit_settings.set(None)
        # The block's own commit restores the role. So does the rollback after an exception, and
        # Django runs no query before it.
        if has_outer_transaction:
            set_transaction_settings(exit_settings)


def is_bypass_active() -> bool:
    return _exit_settings.get() is not None


def _switch_to_owner_role() -> str:
    """Return the previous role."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT current_setting('role'), set_config('role', 'none', true)")
        return str(cursor.fetchone()[0])
