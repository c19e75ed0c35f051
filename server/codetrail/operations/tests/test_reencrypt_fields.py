import base64
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command
from django.db import connection, transaction

from codetrail.operations.encrypted_rows import list_encrypted_models
from codetrail.operations.services.reencryption import reencrypt_rows
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory
from dev.processes import wait_until
from tests.corruption import corrupt_row
from tests.database import execute_sql

NEW_KEY = base64.b64encode(bytes(range(32))).decode()


def add_new_key(settings):
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]


def read_all_rows():
    return {model: list(model.objects.order_by("pk").values()) for model in list_encrypted_models()}


def read_stored_name(student):
    return execute_sql("SELECT name FROM students_student WHERE id = %s", [student.id])


def reencrypt_students_and_disconnect():
    try:
        return reencrypt_rows(model=Student)
    finally:
        connection.close()


def test_new_key_alone_reads_every_value_unchanged(seeded_db, settings):
    expected_rows = read_all_rows()
    add_new_key(settings)

    call_command("reencrypt_fields")

    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]
    assert read_all_rows() == expected_rows


def test_row_with_one_outdated_column_is_rewritten(student, settings):
    add_new_key(settings)
    student.save(update_fields=["name"])

    assert reencrypt_rows(model=Student) == 1


def test_row_that_uses_the_new_key_is_not_rewritten(student, settings):
    add_new_key(settings)
    student.save()

    assert reencrypt_rows(model=Student) == 0


def test_missing_previous_key_is_reported(student, settings):
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]

    with pytest.raises(ImproperlyConfigured, match="has no key with id"):
        call_command("reencrypt_fields")


def test_concurrent_edit_is_kept(transactional_db, student, settings):
    other_student = StudentFactory(academy=student.academy)
    previous_ciphertext = read_stored_name(other_student)
    add_new_key(settings)

    with ThreadPoolExecutor() as executor, transaction.atomic():
        Student.objects.filter(id=student.id).update(name="Mina Kim")
        executor.submit(reencrypt_students_and_disconnect)
        wait_until(lambda: read_stored_name(other_student) != previous_ciphertext)

    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]
    assert Student.objects.get(id=student.id).name == "Mina Kim"


def test_corrupt_value_is_left_unchanged(student, settings):
    corrupt_row(student, "name")
    expected_ciphertext = read_stored_name(student)
    add_new_key(settings)

    call_command("reencrypt_fields")

    assert read_stored_name(student) == expected_ciphertext
