from dataclasses import dataclass

from django.db.models import Max, Min

from codetrail.core.row_security import bypass_row_security
from codetrail.kiosks.models import Kiosk, StudentNumber
from codetrail.kiosks.numbers import MIN_DIGIT_COUNT


@dataclass(frozen=True)
class Keypad:
    kiosk: Kiosk
    min_digit_count: int
    max_digit_count: int


@bypass_row_security(savepoint=False)
def get_keypad(*, kiosk: Kiosk) -> Keypad:
    numbers = StudentNumber.objects.filter(student__academy=kiosk.academy, student__archived=False)
    digit_counts = numbers.aggregate(
        min_digit_count=Min("digit_count", default=MIN_DIGIT_COUNT),
        max_digit_count=Max("digit_count", default=MIN_DIGIT_COUNT),
    )
    return Keypad(kiosk=kiosk, **digit_counts)
