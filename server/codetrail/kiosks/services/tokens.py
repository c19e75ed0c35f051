from django.utils import timezone

from codetrail.accounts.services.sessions import hash_token
from codetrail.accounts.services.write_locks import acquire_write_lock
from codetrail.core.row_security import bypass_row_security
from codetrail.kiosks.models import Kiosk


@bypass_row_security(savepoint=False)
def authenticate_kiosk(*, token: str) -> Kiosk | None:
    """Return the kiosk of `token` and record the contact. Its row stays locked until the commit.

    The lock serializes one kiosk's requests, so parallel guesses cannot exceed the rate limit.
    """
    kiosks = Kiosk.objects.filter(token_hash=hash_token(token), academy__is_deleted=False)
    # The holder of the exclusive lock may be deleting the academy, so the row is read afterwards.
    acquire_write_lock(writers=kiosks, is_exclusive=False)
    kiosks.update(last_contact_at=timezone.now())
    return kiosks.select_related("academy").first()
