from django.utils.crypto import salted_hmac


def calculate_hmac(*, purpose: str, value: str) -> str:
    """Hash a guessable `value` with SECRET_KEY, so that a database dump cannot be brute-forced."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
