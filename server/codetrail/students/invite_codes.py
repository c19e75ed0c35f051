from datetime import timedelta

from codetrail.core.hashing import calculate_hmac

INVITE_CODE_LIFETIME = timedelta(days=14)


def hash_invite_code(code: str) -> str:
    return calculate_hmac(purpose="invite-code", value=code)
