"""What a student does at a kiosk. Each function returns the visit as it is afterwards.

A kiosk has no row security context, so each step bypasses the policies for the one student whose
number was typed.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from codetrail.attendance.services.check_ins import record_arrivals, record_departures
from codetrail.core.errors import ConflictError
from codetrail.core.row_security import bypass_row_security
from codetrail.kiosks.errors import KioskPausedError, RefusedNumberError
from codetrail.kiosks.models import Kiosk
from codetrail.kiosks.selectors.visits import find_visit, get_recorded_visit
from codetrail.kiosks.services.wrong_numbers import record_wrong_number
from codetrail.kiosks.visits import Visit, VisitState


def look_up_number(*, kiosk: Kiosk, number: str) -> Visit:
    if kiosk.paused_until:
        raise KioskPausedError
    with bypass_row_security(savepoint=False):
        visit = find_visit(academy=kiosk.academy, number=number)
    if visit is None:
        record_wrong_number(kiosk=kiosk, number=number)
        raise RefusedNumberError
    return visit


def record_kiosk_arrival(*, kiosk: Kiosk, number: str) -> Visit:
    visit = look_up_number(kiosk=kiosk, number=number)
    if visit.state != VisitState.EXPECTED:
        return visit
    with _mask_conflicts(), bypass_row_security():
        record_arrivals(lesson_id=visit.lesson.id, student_ids=[visit.student.id], user=None)
        return get_recorded_visit(visit=visit)


def record_kiosk_departure(*, kiosk: Kiosk, number: str) -> Visit:
    visit = look_up_number(kiosk=kiosk, number=number)
    if visit.state != VisitState.CHECKED_IN:
        return visit
    with _mask_conflicts(), bypass_row_security():
        record_departures(lesson_id=visit.lesson.id, student_ids=[visit.student.id], user=None)
        return get_recorded_visit(visit=visit)


@contextmanager
def _mask_conflicts() -> Iterator[None]:
    """A concurrent change, such as a withdrawal of consent, has a message that is for staff."""
    try:
        yield
    except ConflictError as error:
        raise RefusedNumberError from error
