"""The lessons to make up: those that were excused, or moved to a lesson that is now cancelled."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.db import models
from django.db.models import QuerySet

from codetrail.accounts.models import Academy
from codetrail.attendance.models import (
    ATTENDED_STATUSES,
    Attendance,
    AttendanceStatus,
    MakeupWaiver,
)
from codetrail.attendance.selectors.rosters import RosterEntry, list_selected_entries
from codetrail.scheduling.models import Booking, BookingKind, Lesson
from codetrail.scheduling.selectors.participants import ParticipantKey
from codetrail.students.models import Student

MAKEUP_LOOKBACK = timedelta(days=60)


class MakeupCause(models.TextChoices):
    EXCUSED = "excused"
    CLOSED = "closed"


class MakeupState(models.TextChoices):
    DUE = "due"
    BOOKED = "booked"
    WAIVED = "waived"


@dataclass(frozen=True)
class Makeup:
    student: Student
    lesson: Lesson
    cause: MakeupCause
    # The entry of the lesson that makes up `lesson`.
    booked_entry: RosterEntry | None
    is_waived: bool

    @property
    def id(self) -> str:
        return f"{self.student.id}:{self.lesson.id}"

    @property
    def state(self) -> MakeupState:
        if self.booked_entry:
            return MakeupState.BOOKED
        return MakeupState.WAIVED if self.is_waived else MakeupState.DUE


def list_academy_makeups(*, academy: Academy) -> list[Makeup]:
    return _list_makeups(academy.students.all(), academy)


def list_due_makeups(*, student: Student) -> list[Makeup]:
    makeups = _list_makeups(Student.objects.filter(id=student.id), student.academy)
    return [makeup for makeup in makeups if makeup.state == MakeupState.DUE]


def _list_makeups(students: QuerySet[Student], academy: Academy) -> list[Makeup]:
    """Return the make-ups of the unarchived `students`, oldest lesson first."""
    students = students.filter(archived=False)
    start_date = academy.get_local_date() - MAKEUP_LOOKBACK
    entries = _list_candidate_entries(students, start_date)
    missed_entries = [(entry, cause) for entry in entries if (cause := _get_cause(entry))]
    students_by_id = students.in_bulk({entry.student_id for entry, _ in missed_entries})
    booked_entries = _get_booked_entries(entries)
    waivers = MakeupWaiver.objects.filter(student__in=students, lesson__date__gte=start_date)
    waived_keys = set(waivers.values_list("student", "lesson"))
    return [
        Makeup(
            student=students_by_id[entry.student_id],
            lesson=entry.lesson,
            cause=cause,
            booked_entry=booked_entries.get((entry.student_id, entry.lesson.id)),
            is_waived=(entry.student_id, entry.lesson.id) in waived_keys,
        )
        for entry, cause in missed_entries
        # A concurrent request can archive or delete a student between the queries.
        if entry.student_id in students_by_id
    ]


def _list_candidate_entries(students: QuerySet[Student], start_date: date) -> list[RosterEntry]:
    """Return the entries from `start_date` on that have an excuse or a booking."""
    excuses = Attendance.objects.filter(
        student__in=students, date__gte=start_date, status=AttendanceStatus.EXCUSED
    )
    bookings = Booking.objects.filter(student__in=students, lesson__date__gte=start_date)
    keys = {*excuses.values_list("student", "lesson"), *bookings.values_list("student", "lesson")}
    return list_selected_entries(lessons=Lesson.all_objects.all(), keys=keys)


def _get_booked_entries(entries: list[RosterEntry]) -> dict[ParticipantKey, RosterEntry]:
    """Return the make-up lessons that still apply, by student id and original lesson id."""
    booked_entries = {}
    for entry in entries:
        booking = entry.booking
        if booking and booking.original_lesson_id and not _is_missed_by_cancellation(entry):
            booked_entries[entry.student_id, booking.original_lesson_id] = entry
    return booked_entries


def _get_cause(entry: RosterEntry) -> MakeupCause | None:
    if _is_missed_by_cancellation(entry):
        is_moved_here = entry.booking is not None and entry.booking.kind == BookingKind.MOVED
        return MakeupCause.CLOSED if is_moved_here else None
    if entry.record.status == AttendanceStatus.EXCUSED and entry.move is None:
        return MakeupCause.EXCUSED
    return None


def _is_missed_by_cancellation(entry: RosterEntry) -> bool:
    is_attended = entry.record.status in ATTENDED_STATUSES
    return entry.is_cancelled and entry.move is None and not is_attended
