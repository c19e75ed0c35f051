from datetime import timedelta

from django.utils.crypto import get_random_string

from codetrail.core.hashing import calculate_hmac

INVITE_CODE_LIFETIME = timedelta(days=14)
INVITE_CODE_LENGTH = 8
# Excludes 0, O, 1 and I, which are easy to confuse.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return get_random_string(INVITE_CODE_LENGTH, INVITE_CODE_ALPHABET)


def hash_invite_code(code: str) -> str:
    return calculate_hmac(purpose="invite-code", value=code)
