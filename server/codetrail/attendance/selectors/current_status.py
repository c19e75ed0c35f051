from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import partial
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from codetrail.attendance.coverage import CheckIn, find_covering_check_in
from codetrail.attendance.days import AttendanceDay, LessonPhase
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.selectors.check_ins import get_check_ins
from codetrail.attendance.selectors.days import build_attendance_day
from codetrail.attendance.selectors.rosters import RosterEntry, list_student_entries
from codetrail.scheduling.models import Enrollment

# Lessons that are further from today are read only if this period has no suitable one.
SEARCH_PERIOD = timedelta(weeks=1)


@dataclass(frozen=True)
class CurrentStatus:
    # The lesson that determines today's status; None without a lesson, or until one is due.
    today: AttendanceDay | None
    next_lesson: AttendanceDay | None


def list_surrounding_entries(
    *, student_id: UUID, enrollments: list[Enrollment], min_date: date, today: date
) -> list[RosterEntry]:
    """Return the entries from the student's previous lesson through the next unrecorded one.

    The result can have further entries, but none before `min_date`.
    """
    list_entries = partial(list_student_entries, student_ids=[student_id], enrollments=enrollments)
    first_date = max(min_date, today - SEARCH_PERIOD)
    last_date = today + SEARCH_PERIOD
    entries = list_entries(date_filter=Q(date__range=(first_date, last_date)))
    expected = [entry for entry in entries if entry.participant and entry.participant.is_expected]
    if min_date < first_date and not any(entry.lesson.date < today for entry in expected):
        entries = list_entries(date_filter=Q(date__gte=min_date, date__lt=first_date)) + entries
    if not any(entry.lesson.date > today and entry.record.status is None for entry in expected):
        entries += list_entries(date_filter=Q(date__gt=last_date))
    return entries


def get_current_status(
    *, student_id: UUID, entries: list[RosterEntry], today: date
) -> CurrentStatus:
    """`entries` are those of `list_surrounding_entries`."""
    check_ins = []
    # A check-in covers only the other lessons of its day.
    if sum(entry.lesson.date == today for entry in entries) > 1:
        check_ins = get_check_ins(student_ids=[student_id], lesson_date=today)[student_id]
    days = [
        _build_day(entry, check_ins)
        for entry in entries
        if entry.lesson.date >= today and entry.move is None
    ]
    return CurrentStatus(
        today=_find_current_day([day for day in days if day.date == today]),
        next_lesson=next((day for day in days if _is_pending(day)), None),
    )


def _build_day(entry: RosterEntry, check_ins: list[CheckIn]) -> AttendanceDay:
    """Return the day of `entry`, with the values of the check-in that covers it."""
    day = build_attendance_day(entry, timezone.now())
    check_in = find_covering_check_in(check_ins, lesson=entry.lesson, record=entry.record)
    if check_in is None:
        return day
    return replace(
        day,
        status=check_in.status,
        arrived_at=check_in.arrived_at,
        left_at=check_in.left_at,
        is_kiosk_arrival=check_in.is_kiosk_arrival,
        is_kiosk_departure=check_in.is_kiosk_departure,
    )


def _find_current_day(days: list[AttendanceDay]) -> AttendanceDay | None:
    active_days = [day for day in days if day.arrived_at or _is_due(day)]
    if active_days:
        return active_days[-1]
    if any(_is_pending(day) for day in days):
        return None
    # Every lesson of the day is cancelled or excused.
    return days[-1] if days else None


def _is_due(day: AttendanceDay) -> bool:
    return _is_expected(day) and day.phase != LessonPhase.UPCOMING


def _is_pending(day: AttendanceDay) -> bool:
    return _is_expected(day) and day.phase == LessonPhase.UPCOMING and day.arrived_at is None


def _is_expected(day: AttendanceDay) -> bool:
    return not day.is_cancelled and day.status != AttendanceStatus.EXCUSED
