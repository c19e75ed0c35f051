from django.core.management import BaseCommand

from codetrail.operations.encrypted_rows import list_encrypted_models
from codetrail.operations.services.encryption_keys import (
    check_encryption_keys,
    delete_previous_key_records,
)
from codetrail.operations.services.reencryption import reencrypt_rows


class Command(BaseCommand):
    help = "Rewrite every encrypted value with the first key of FIELD_ENCRYPTION_KEYS."

    def handle(self, *args: object, **options: object) -> None:
        check_encryption_keys()
        for model in list_encrypted_models():
            row_count = reencrypt_rows(model=model)
            self.stdout.write(f"{model._meta.label}: {row_count} re-encrypted")
        delete_previous_key_records()
        self.stdout.write("Every readable value uses the first key of FIELD_ENCRYPTION_KEYS.")
