"""AES-256-GCM encryption of file contents. Format: nonce, then ciphertext with its tag."""

import os
import secrets

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from codetrail.core.encryption import KEY_SIZE, NONCE_SIZE, DecryptionError


def generate_encryption_key() -> str:
    return secrets.token_hex(KEY_SIZE)


def encrypt_content(content: bytes, *, encryption_key: str) -> bytes:
    nonce = os.urandom(NONCE_SIZE)
    return nonce + AESGCM(bytes.fromhex(encryption_key)).encrypt(nonce, content, None)


def decrypt_content(stored_content: bytes, *, encryption_key: str) -> bytes:
    nonce = stored_content[:NONCE_SIZE]
    # A slice of the bytes would copy up to 20 MB.
    ciphertext = memoryview(stored_content)[NONCE_SIZE:]
    try:
        return AESGCM(bytes.fromhex(encryption_key)).decrypt(nonce, ciphertext, None)
    except (InvalidTag, ValueError) as error:
        raise DecryptionError("stored_content or encryption_key is corrupt.") from error
