from django.db.models import Exists, OuterRef

from codetrail.accounts.models import Academy
from codetrail.rosters.guardian_emails import calculate_email_digest
from codetrail.rosters.models import RemovedGuardian
from codetrail.students.models import Consent, GuardianLink


def get_removed_email_digests(*, academy: Academy) -> set[str]:
    """Return the digests of the addresses that an import must not add to any student."""
    removals = RemovedGuardian.objects.filter(student__academy=academy)
    # A consent record has the current address of an unlinked guardian, which can have changed. It
    # is also the only trace of a removal in storage format 1.
    links = GuardianLink.objects.filter(student=OuterRef("student"), parent=OuterRef("parent"))
    consents = Consent.objects.filter(~Exists(links), parent__academy=academy, is_unlinked=True)
    return {
        *removals.values_list("email_digest", flat=True),
        *map(calculate_email_digest, consents.values_list("parent__email", flat=True)),
    }
