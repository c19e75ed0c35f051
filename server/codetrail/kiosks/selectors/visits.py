"""Decides whether a kiosk may name a student, and what the student can do there."""

from datetime import datetime, timedelta

from codetrail.accounts.models import Academy
from codetrail.attendance.coverage import CheckIn, find_covering_check_in
from codetrail.attendance.selectors.check_ins import get_check_ins
from codetrail.attendance.selectors.rosters import RosterEntry, list_roster_entries
from codetrail.core.request_time import get_request_time
from codetrail.kiosks.selectors.student_numbers import find_student
from codetrail.kiosks.visits import Visit, VisitState
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Student

CHECK_IN_LEAD_TIME = timedelta(minutes=60)
REPEAT_PERIOD = timedelta(minutes=5)


def find_visit(*, academy: Academy, number: str) -> Visit | None:
    today = academy.get_local_date()
    now = get_request_time()
    student = find_student(academy=academy, number=number)
    if student is None or not is_recording_allowed(student=student, today=today):
        return None

    lessons = academy.lessons.filter(date=today)
    entries = list_roster_entries(lessons=lessons, student_ids=[student.id])
    current_entries = [entry for entry in entries if _is_current(entry, now)]
    check_ins = get_check_ins(student_ids=[student.id], lesson_date=today)[student.id]
    for entry in current_entries:
        if _needs_arrival(entry, check_ins, now):
            return Visit(student, entry.lesson, VisitState.EXPECTED, entry.lesson.starts_at)
    if check_ins and (current_entries or check_ins[-1].left_at is None):
        return _build_recorded_visit(student, check_ins[-1], now)
    return None


def get_recorded_visit(*, visit: Visit) -> Visit:
    """Return `visit` as it is after a check-in or check-out."""
    student = visit.student
    check_ins = get_check_ins(student_ids=[student.id], lesson_date=visit.lesson.date)[student.id]
    return _build_recorded_visit(student, check_ins[-1], get_request_time())


def _is_current(entry: RosterEntry, now: datetime) -> bool:
    if entry.is_cancelled or entry.move:
        return False
    return entry.lesson.starts_at - CHECK_IN_LEAD_TIME <= now < entry.lesson.ends_at


def _needs_arrival(entry: RosterEntry, check_ins: list[CheckIn], now: datetime) -> bool:
    lesson, record = entry.lesson, entry.record
    if record.arrived_at or find_covering_check_in(check_ins, lesson=lesson, record=record):
        return False
    if not check_ins or check_ins[-1].left_at:
        return True
    # The student is either leaving an earlier lesson or forgot to check out of it.
    return lesson.starts_at - now < now - check_ins[-1].lesson.ends_at


def _build_recorded_visit(student: Student, check_in: CheckIn, now: datetime) -> Visit:
    if check_in.left_at:
        return Visit(student, check_in.lesson, VisitState.LEFT, check_in.left_at)
    is_repeat = now - check_in.arrived_at <= REPEAT_PERIOD
    state = VisitState.JUST_ARRIVED if is_repeat else VisitState.CHECKED_IN
    return Visit(student, check_in.lesson, state, check_in.arrived_at)
