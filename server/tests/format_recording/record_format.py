"""Records the next storage format. pytest runs this file only when it is named."""

import re
import shutil
from datetime import timedelta

import pytest
import yaml
from django.core import mail
from django.core.cache import cache
from django.db import connection
from django.db.migrations.loader import MigrationLoader
from django.utils import timezone

from codetrail.operations.services.encryption_keys import check_encryption_keys
from dev.processes import get_database_url
from tests.database import execute_sql
from tests.format_recording import (
    accounts,
    attendance,
    classes,
    contacts,
    conversations,
    families,
    kiosks,
    learning,
    meetings,
    notices,
    projects,
    timetables,
)
from tests.format_recording.pending_messages import create_pending_messages, fail_cutoff
from tests.format_recording.scenario import Scenario
from tests.production.cluster import run_postgres_program
from tests.scheduled_tasks import run_scheduled_tasks
from tests.upgrade.observations import REQUEST_FUNCTIONS, deliver_pending_messages
from tests.upgrade.storage_format import FORMATS_DIRECTORY, StorageFormat, list_storage_formats

VERSION_KEYS = {"version", "shared_version", "unit_order_version"}


def run_scenario(scenario):
    scenario.move_clock("2026-05-04T09:00")
    check_encryption_keys()
    accounts.create_academies(scenario)
    accounts.create_staff(scenario)
    families.create_students(scenario)
    families.create_guardians(scenario)
    contacts.create_contacts(scenario)
    classes.create_courses(scenario)
    classes.create_classes(scenario)
    attendance.record_past_lessons(scenario)
    learning.publish_grades(scenario)

    scenario.move_clock("2026-05-17T09:00")
    timetables.create_lab(scenario)
    timetables.book_lessons(scenario)
    classes.archive_records(scenario)
    families.end_consents(scenario)
    timetables.record_lab_lessons(scenario)
    learning.publish_shared_grades(scenario)

    scenario.move_clock("2026-06-01T10:00")
    run_scheduled_tasks()
    accounts.change_staff(scenario)
    families.invite_guardians(scenario)
    families.request_deletions(scenario)
    timetables.change_timetables(scenario)
    notices.post_notices(scenario)
    projects.add_projects(scenario)
    meetings.book_meetings(scenario)
    conversations.exchange_messages(scenario)
    fail_cutoff(scenario)

    scenario.move_clock("2026-06-01T16:20")
    kiosks.use_kiosk(scenario)
    accounts.create_credentials(scenario)
    create_pending_messages(scenario)
    accounts.delete_academy(scenario)


def list_empty_tables():
    tables = connection.introspection.django_table_names()
    return [table for table in tables if not execute_sql(f"SELECT 1 FROM {table} LIMIT 1")]


def write_yaml(path, value):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(
        yaml.safe_dump(
            value, allow_unicode=True, default_flow_style=None, sort_keys=False, width=100
        )
    )


def dump_rows(path):
    run_postgres_program(
        "pg_dump",
        "--data-only",
        "--exclude-table=django_migrations*",
        f"--file={path}",
        get_database_url(),
    )
    # The dump's other statements are settings that differ between versions of PostgreSQL.
    statements = re.findall(
        r"^COPY .*?^\\\.\n|^SELECT pg_catalog\.setval.*?\n", path.read_text(), re.M | re.S
    )
    path.write_text("\n".join(statements))


def remove_versions(value):
    """A version hashes every column of its row, so a migration that adds a column changes it."""
    if isinstance(value, dict):
        return {
            key: remove_versions(item) for key, item in value.items() if key not in VERSION_KEYS
        }
    if isinstance(value, list):
        return [remove_versions(item) for item in value]
    return value


def record_cases(scenario, directory):
    # The test rolls back each case. Here a write persists, so writes follow the reads.
    for name, case in sorted(
        scenario.cases.items(), key=lambda item: "body" in item[1]["arguments"]
    ):
        client = scenario.create_client(case["user"])
        response = REQUEST_FUNCTIONS[case["function"]](client, **case["arguments"])
        write_yaml(directory / f"{name}.yaml", {**case, "response": remove_versions(response)})


@pytest.mark.django_db(transaction=True)
def test_record_format(settings, time_machine):
    storage_format = StorageFormat(FORMATS_DIRECTORY / str(len(list_storage_formats()) + 1))
    scenario = Scenario(time_machine)
    run_scenario(scenario)
    assert list_empty_tables() == []

    manifest = {
        "recorded_at": timezone.now().isoformat(),
        "migrations": dict(MigrationLoader(connection).graph.leaf_nodes()),
        "settings": {
            "SECRET_KEY": settings.SECRET_KEY,
            "FIELD_ENCRYPTION_KEYS": settings.FIELD_ENCRYPTION_KEYS,
        },
        "tokens": scenario.tokens,
    }
    write_yaml(storage_format.manifest_path, manifest)
    dump_rows(storage_format.rows_path)
    shutil.copytree(settings.MEDIA_ROOT, storage_format.media_directory)
    record_cases(scenario, storage_format.cases_directory)

    mail.outbox.clear()
    cache.clear()
    time_machine.shift(timedelta(minutes=2))
    deliveries = {"delivered_at": timezone.now().isoformat(), **deliver_pending_messages()}
    write_yaml(storage_format.deliveries_path, deliveries)
