from django.core.management import BaseCommand

from codetrail.operations.services.reencryption import list_encrypted_models, reencrypt_rows


class Command(BaseCommand):
    help = "Rewrite every encrypted value with the first key of FIELD_ENCRYPTION_KEYS."

    def handle(self, *args: object, **options: object) -> None:
        for model in list_encrypted_models():
            row_count = reencrypt_rows(model=model)
            self.stdout.write(f"{model._meta.label}: {row_count} re-encrypted")
        self.stdout.write("Every value uses the first key of FIELD_ENCRYPTION_KEYS.")
