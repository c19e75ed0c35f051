from uuid import UUID

from codetrail.accounts.models import Academy


def lock_academy(*, academy_id: UUID) -> Academy:
    """Load the academy under a row lock that does not block inserts of rows that reference it."""
    return Academy.objects.select_for_update(no_key=True).get(id=academy_id)
