from django.apps import AppConfig

from codetrail.core.encryption import get_ciphers


class CoreConfig(AppConfig):
    name = "codetrail.core"

    def ready(self) -> None:
        # Raises at startup, not at the first write, if FIELD_ENCRYPTION_KEYS is invalid.
        get_ciphers()
