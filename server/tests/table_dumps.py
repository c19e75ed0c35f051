"""Reads and writes the rows of every model's table in the text format that pg_dump uses."""

from django.db import connection

from tests.database import execute_sql


def dump_tables():
    """Return the rows by table name."""
    return {name: _dump_table(name) for name in connection.introspection.django_table_names()}


def restore_tables(table_dumps):
    for table_name, dump in table_dumps.items():
        with connection.cursor() as cursor, cursor.copy(f"COPY {table_name} FROM STDIN") as copy:
            copy.write(dump)
    # Autovacuum sees no uncommitted row, so the planner would assume that the tables are empty.
    execute_sql(f"ANALYZE {', '.join(table_dumps)}")
    # Otherwise each rollback to a savepoint would leave the foreign keys to be checked again.
    connection.check_constraints()


def _dump_table(table_name):
    with connection.cursor() as cursor, cursor.copy(f"COPY {table_name} TO STDOUT") as blocks:
        return b"".join(bytes(block) for block in blocks).decode()
