from django.apps import AppConfig

from codetrail.core.encryption import get_ciphers
from codetrail.core.hashing import check_secret_key


class CoreConfig(AppConfig):
    name = "codetrail.core"

    def ready(self) -> None:
        check_secret_key()
        # Raises at startup, not at the first write, if FIELD_ENCRYPTION_KEYS is invalid.
        get_ciphers()
