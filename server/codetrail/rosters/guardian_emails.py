import hashlib

from codetrail.core.hashing import calculate_hmac


def hash_guardian_email(email: str) -> str:
    """Return `GuardianInvitation.email_hash` for the lower-case `email`."""
    return calculate_hmac(purpose="guardian-email", value=email)


def calculate_email_digest(email: str) -> str:
    """Return `RemovedGuardian.email_digest` for the lower-case `email`.

    It has no key, because the address is not kept to rehash it after SECRET_KEY changes.
    """
    return hashlib.sha256(email.encode()).hexdigest()
