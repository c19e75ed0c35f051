import base64
from datetime import date

import pytest
from django.core.exceptions import FieldError, ImproperlyConfigured
from hypothesis import given, strategies

from codetrail.core.encryption import DecryptionError, decrypt_text, encrypt_text
from codetrail.students.models import Student
from tests.database import execute_sql

NEW_KEY = base64.b64encode(bytes(32)).decode()


@given(strategies.text())
def test_decryption_restores_any_text(text):
    assert decrypt_text(encrypt_text(text)) == text


def test_equal_texts_have_different_ciphertexts():
    assert encrypt_text("completed") != encrypt_text("completed")


def test_short_texts_have_ciphertexts_of_equal_length():
    assert len(encrypt_text("completed")) == len(encrypt_text("in_progress"))


def test_modified_ciphertext_is_rejected():
    stored_value = bytearray(encrypt_text("55"))
    stored_value[-1] ^= 1

    with pytest.raises(DecryptionError, match="corrupt"):
        decrypt_text(bytes(stored_value))


def test_previous_key_still_decrypts(settings):
    stored_value = encrypt_text("Mina")
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]

    assert decrypt_text(stored_value) == "Mina"


def test_missing_key_is_reported(settings):
    stored_value = encrypt_text("Mina")
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]

    with pytest.raises(DecryptionError, match="has no key with id"):
        decrypt_text(stored_value)


@pytest.mark.parametrize("keys", [[], ["not base64"], [base64.b64encode(bytes(16)).decode()]])
def test_invalid_key_list_is_reported(settings, keys):
    settings.FIELD_ENCRYPTION_KEYS = keys

    with pytest.raises(ImproperlyConfigured, match="base64 keys of 32 bytes"):
        encrypt_text("Mina")


def test_column_holds_no_plaintext(student):
    [stored_name] = execute_sql("SELECT name FROM students_student")

    assert b"Mina" not in stored_name


def test_date_field_is_read_as_a_date(student):
    assert Student.objects.get().birth_date == date(2016, 3, 14)


def test_filter_on_encrypted_field_is_rejected():
    with pytest.raises(FieldError, match="encrypted field"):
        Student.objects.filter(name="Mina Park")
