from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.crypto import salted_hmac

# The thresholds below which `check --deploy` only warns.
MIN_SECRET_KEY_LENGTH = 50
MIN_DISTINCT_CHARACTER_COUNT = 5


def check_secret_key() -> None:
    key = settings.SECRET_KEY
    if len(key) < MIN_SECRET_KEY_LENGTH or len(set(key)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ImproperlyConfigured(
            f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} random characters."
        )


def calculate_hmac(*, purpose: str, value: str) -> str:
    """Hash a guessable `value` with SECRET_KEY, so that a database dump cannot be brute-forced."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
