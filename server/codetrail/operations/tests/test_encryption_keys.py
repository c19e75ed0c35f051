import base64
import sys

import pytest
from django.core.management import call_command

from codetrail.learning.tests.factories import FeedbackFactory
from codetrail.operations.models import EncryptionKeyRecord
from codetrail.operations.services.encryption_keys import (
    MissingEncryptionKeyError,
    check_encryption_keys,
)
from codetrail.operations.startup import check_keys_before_migration
from codetrail.students.tests.factories import StudentFactory
from dev.processes import run_process

OTHER_KEY = base64.b64encode(bytes(32)).decode()
OTHER_KEY_ID = "66687aad"


def list_recorded_key_ids():
    return list(EncryptionKeyRecord.objects.values_list("key_id", flat=True))


@pytest.mark.real_processes
@pytest.mark.parametrize(
    "arguments",
    [
        "-m uvicorn config.asgi:application --port=0 --workers=2",
        "-m celery --app=config worker",
        "manage.py migrate",
    ],
)
def test_process_with_a_wrong_key_exits(transactional_db, student, capfd, arguments):
    command = [sys.executable, *arguments.split()]

    with run_process(command, environment={"FIELD_ENCRYPTION_KEYS": OTHER_KEY}) as process:
        process.wait(timeout=120)

    assert "FIELD_ENCRYPTION_KEYS has no key with id" in capfd.readouterr().err


@pytest.mark.django_db
def test_migration_requires_every_recorded_key():
    EncryptionKeyRecord.objects.create(key_id=OTHER_KEY_ID)

    with pytest.raises(MissingEncryptionKeyError, match=OTHER_KEY_ID):
        check_keys_before_migration()


def test_key_that_only_one_value_uses_is_required(student, settings):
    [original_key] = settings.FIELD_ENCRYPTION_KEYS
    settings.FIELD_ENCRYPTION_KEYS = [OTHER_KEY, original_key]
    check_encryption_keys()
    FeedbackFactory(student=student)

    settings.FIELD_ENCRYPTION_KEYS = [original_key]

    with pytest.raises(MissingEncryptionKeyError, match=OTHER_KEY_ID):
        check_encryption_keys()


def test_key_of_an_empty_database_can_be_replaced(db, settings):
    check_encryption_keys()
    settings.FIELD_ENCRYPTION_KEYS = [OTHER_KEY]

    check_encryption_keys()

    assert list_recorded_key_ids() == [OTHER_KEY_ID]


def test_previous_key_can_be_removed_after_reencryption(student, settings):
    check_encryption_keys()
    settings.FIELD_ENCRYPTION_KEYS = [OTHER_KEY, *settings.FIELD_ENCRYPTION_KEYS]
    call_command("reencrypt_fields")
    settings.FIELD_ENCRYPTION_KEYS = [OTHER_KEY]

    check_encryption_keys()

    assert list_recorded_key_ids() == [OTHER_KEY_ID]


def test_one_row_with_an_unrecorded_key_does_not_prevent_startup(student, settings):
    settings.FIELD_ENCRYPTION_KEYS = [OTHER_KEY]
    StudentFactory.create_batch(2, academy=student.academy)

    check_encryption_keys()

    assert list_recorded_key_ids() == [OTHER_KEY_ID]
