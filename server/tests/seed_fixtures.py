"""Runs the `seed` command once, and gives each test its own copy of the rows and files."""

import shutil

import pytest
from django.core.management import call_command
from django.db import transaction
from django.test import override_settings
from time_machine import travel

from tests.clock import FROZEN_TIME
from tests.table_dumps import dump_tables, restore_tables


@pytest.fixture(scope="session")
def seed_media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("seed_media")


@pytest.fixture(scope="session")
def seed_table_dumps(seed_media_directory, django_db_setup, django_db_blocker):
    with (
        django_db_blocker.unblock(),
        override_settings(MEDIA_ROOT=seed_media_directory),
        travel(FROZEN_TIME, tick=False),
        transaction.atomic(),
    ):
        call_command("seed")
        table_dumps = dump_tables()
        transaction.set_rollback(True)
    return table_dumps


@pytest.fixture
def seeded_db(db, seed_table_dumps, seed_media_directory, settings):
    restore_tables(seed_table_dumps)
    shutil.copytree(seed_media_directory, settings.MEDIA_ROOT)
