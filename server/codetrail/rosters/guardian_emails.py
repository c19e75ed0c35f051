from codetrail.core.hashing import calculate_hmac


def hash_guardian_email(email: str) -> str:
    """Return `GuardianInvitation.email_hash` for the lower-case `email`."""
    return calculate_hmac(purpose="guardian-email", value=email)
