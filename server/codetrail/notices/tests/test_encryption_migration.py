"""tests/upgrade migrates the released files. These tests cover restarts and missing files."""

from importlib import import_module
from pathlib import Path
from unittest.mock import patch

import pytest
from django.apps import apps
from django.core.exceptions import ImproperlyConfigured

from codetrail.files.storage import read_file
from codetrail.notices.tests.factories import AttachmentFactory

migration = import_module("codetrail.notices.migrations.0006_encrypt_attachment_files")


@pytest.fixture
def attachment(academy):
    return AttachmentFactory(notice=None, academy=academy)


@pytest.fixture(autouse=True)
def plain_file(attachment, settings):
    path = settings.MEDIA_ROOT / attachment.storage_key
    path.write_bytes(b"%PDF-plain")
    return path


def encrypt_files():
    migration.encrypt_files(apps, schema_editor=None)


def test_repeated_run_encrypts_a_file_once(attachment):
    encrypt_files()
    encrypt_files()

    assert read_file(attachment, attachment.storage_key) == b"%PDF-plain"


class TestRestartAfterInterruption:
    @pytest.fixture(autouse=True)
    def _interrupt_and_restart(self, plain_file):
        with patch.object(Path, "replace", side_effect=SystemExit), pytest.raises(SystemExit):
            encrypt_files()
        encrypt_files()

    def test_file_is_encrypted(self, attachment):
        assert read_file(attachment, attachment.storage_key) == b"%PDF-plain"

    def test_no_temporary_file_remains(self, plain_file):
        assert list(plain_file.parent.iterdir()) == [plain_file]


def test_missing_file_does_not_stop_the_others(academy, attachment, settings):
    missing_attachment = AttachmentFactory(notice=None, academy=academy)
    (settings.MEDIA_ROOT / missing_attachment.storage_key).unlink()

    encrypt_files()

    assert read_file(attachment, attachment.storage_key) == b"%PDF-plain"


def test_media_root_without_any_file_stops_the_migration(plain_file):
    plain_file.unlink()

    with pytest.raises(ImproperlyConfigured, match="MEDIA_ROOT has none"):
        encrypt_files()


def test_reversal_restores_the_plain_file(plain_file):
    encrypt_files()

    migration.decrypt_files(apps, schema_editor=None)

    assert plain_file.read_bytes() == b"%PDF-plain"
