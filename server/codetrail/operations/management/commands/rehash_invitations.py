from django.core.management import BaseCommand

from codetrail.operations.services.encryption_keys import check_encryption_keys
from codetrail.operations.services.rehashing import recalculate_keyed_hashes


class Command(BaseCommand):
    help = "Keep invite codes, invitations and student numbers valid after a change of SECRET_KEY."

    def handle(self, *args: object, **options: object) -> None:
        check_encryption_keys()
        recalculate_keyed_hashes()
        self.stdout.write(
            "Invite codes, invitations and student numbers use the current SECRET_KEY."
        )
