"""Overrides the command that Django runs after each transactional test."""

from django.core.management.commands import flush
from django.db import connection, transaction

from tests.database import execute_sql


class Command(flush.Command):
    @transaction.atomic
    def handle(self, **options):
        # TRUNCATE would create a new file for every table and index, even an empty one.
        for table_name in connection.introspection.django_table_names():
            execute_sql(f"DELETE FROM {table_name}")
