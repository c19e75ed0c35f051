"""Each format is migrated once, provided that every module is in the xdist group "upgrade"."""

import shutil
from contextlib import contextmanager

import pytest
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor
from django.test import override_settings
from time_machine import travel

from dev.processes import get_database_url
from tests.database import execute_sql
from tests.production.cluster import run_postgres_program
from tests.upgrade.storage_format import list_storage_formats, read_yaml


def connect_to_database(name):
    connection.close()
    connection.settings_dict["NAME"] = name


@contextmanager
def use_empty_database():
    test_database_name = connection.settings_dict["NAME"]
    name = f"{test_database_name}_upgrade"
    execute_sql(f'DROP DATABASE IF EXISTS "{name}"')
    execute_sql(f'CREATE DATABASE "{name}"')
    connect_to_database(name)
    try:
        yield
    finally:
        connect_to_database(test_database_name)
        execute_sql(f'DROP DATABASE "{name}"')


@pytest.fixture(scope="package", params=list_storage_formats(), ids=str)
def storage_format(request):
    return request.param


@pytest.fixture(scope="package")
def manifest(storage_format):
    return read_yaml(storage_format.manifest_path)


@pytest.fixture(scope="package")
def media_directory(storage_format, tmp_path_factory):
    return shutil.copytree(
        storage_format.media_directory, tmp_path_factory.mktemp("media") / "root"
    )


@pytest.fixture(scope="package", autouse=True)
def _upgrade_database(
    storage_format, manifest, media_directory, django_db_setup, django_db_blocker
):
    """Load `storage_format` into a database of its own, and apply the later migrations."""
    with (
        django_db_blocker.unblock(),
        override_settings(MEDIA_ROOT=media_directory, **manifest["settings"]),
        use_empty_database(),
    ):
        MigrationExecutor(connection).migrate(list(manifest["migrations"].items()))
        run_postgres_program(
            "psql",
            "--set=ON_ERROR_STOP=1",
            "--single-transaction",
            f"--file={storage_format.rows_path}",
            get_database_url(),
        )
        with travel(manifest["recorded_at"], tick=False):
            call_command("migrate", verbosity=0)
        yield


@pytest.fixture(autouse=True)
def _freeze_clock(manifest, time_machine):
    time_machine.move_to(manifest["recorded_at"], tick=False)


@pytest.fixture(autouse=True)
def _use_temporary_media_root(settings, media_directory):
    settings.MEDIA_ROOT = media_directory
