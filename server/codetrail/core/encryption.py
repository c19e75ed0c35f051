"""AES-256-GCM encryption of stored values. Format: key id, nonce, then ciphertext with its tag."""

import base64
import hashlib
import os
from functools import cache

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.signals import setting_changed
from django.dispatch import receiver

KEY_SIZE = 32
KEY_ID_SIZE = 4
NONCE_SIZE = 12
HEADER_SIZE = KEY_ID_SIZE + NONCE_SIZE
# Without padding, a ciphertext's length would reveal a unit status or a score's digit count.
PADDING_BLOCK_SIZE = 16


class DecryptionError(Exception):
    pass


def encrypt_text(text: str) -> bytes:
    key_id, cipher = next(iter(get_ciphers().items()))
    nonce = os.urandom(NONCE_SIZE)
    return key_id + nonce + cipher.encrypt(nonce, _add_padding(text.encode()), None)


def decrypt_text(stored_value: bytes) -> str:
    key_id = stored_value[:KEY_ID_SIZE]
    cipher = get_ciphers().get(key_id)
    if cipher is None:
        raise DecryptionError(f"FIELD_ENCRYPTION_KEYS has no key with id {key_id.hex()}.")
    nonce = stored_value[KEY_ID_SIZE:HEADER_SIZE]
    try:
        return _remove_padding(cipher.decrypt(nonce, stored_value[HEADER_SIZE:], None)).decode()
    except (InvalidTag, ValueError) as error:
        raise DecryptionError("stored_value is corrupt.") from error


@cache
def get_ciphers() -> dict[bytes, AESGCM]:
    """Return the ciphers by key id, in the order of FIELD_ENCRYPTION_KEYS."""
    encoded_keys = settings.FIELD_ENCRYPTION_KEYS
    message = f"FIELD_ENCRYPTION_KEYS must list one or more base64 keys of {KEY_SIZE} bytes."
    try:
        keys = [base64.b64decode(encoded_key, validate=True) for encoded_key in encoded_keys]
    except ValueError as error:
        raise ImproperlyConfigured(message) from error
    if not keys or any(len(key) != KEY_SIZE for key in keys):
        raise ImproperlyConfigured(message)
    return {hashlib.sha256(key).digest()[:KEY_ID_SIZE]: AESGCM(key) for key in keys}


@receiver(setting_changed)
def _clear_ciphers(**kwargs: object) -> None:
    get_ciphers.cache_clear()


def _add_padding(data: bytes) -> bytes:
    """Apply PKCS #7 padding."""
    padding_size = PADDING_BLOCK_SIZE - len(data) % PADDING_BLOCK_SIZE
    return data + bytes([padding_size]) * padding_size


def _remove_padding(data: bytes) -> bytes:
    padding_size = data[-1]
    return data[:-padding_size]
