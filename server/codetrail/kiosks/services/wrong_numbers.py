"""The rate limit against enumerating student names at a kiosk."""

from datetime import timedelta

from django.utils import timezone

from codetrail.accounts.events import emit_academy_changed
from codetrail.core.row_security import bypass_row_security
from codetrail.kiosks.models import Kiosk
from codetrail.kiosks.numbers import has_valid_check_digit, hash_number

WINDOW_DURATION = timedelta(hours=1)


@bypass_row_security(savepoint=False)
def record_wrong_number(*, kiosk: Kiosk, number: str) -> None:
    """Count a refused `number`. A repeat or an invalid check digit is not counted."""
    if not has_valid_check_digit(number):
        return
    now = timezone.now()
    if kiosk.wrong_numbers_expire_at <= now:
        kiosk.wrong_number_hashes = []
        kiosk.wrong_numbers_expire_at = now + WINDOW_DURATION
    number_hash = hash_number(academy_id=kiosk.academy_id, number=number)
    if number_hash in kiosk.wrong_number_hashes:
        return
    kiosk.wrong_number_hashes.append(number_hash)
    kiosk.save(update_fields=["wrong_number_hashes", "wrong_numbers_expire_at"])
    if kiosk.paused_until:
        emit_academy_changed(academy_id=kiosk.academy_id)
