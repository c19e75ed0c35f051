"""Joins the participants of lessons with their attendance."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, Q, QuerySet

from codetrail.attendance.models import ATTENDED_STATUSES, Attendance, AttendanceStatus
from codetrail.attendance.records import AttendanceRecord
from codetrail.attendance.selectors.records import RECORD_FIELD_NAMES
from codetrail.scheduling.models import Booking, Enrollment, Lesson
from codetrail.scheduling.selectors.participants import (
    Participant,
    ParticipantKey,
    get_lessons_by_id,
    list_participants,
    list_participants_from,
    list_selected_participants,
)


@dataclass(frozen=True, kw_only=True)
class RosterEntry:
    lesson: Lesson
    is_cancelled: bool
    # None for a walk-in: a student who has an attendance row but is not a participant.
    participant: Participant | None
    record: AttendanceRecord

    @property
    def student_id(self) -> UUID:
        return self.record.student_id

    @property
    def booking(self) -> Booking | None:
        return self.participant.booking if self.participant else None

    @property
    def move(self) -> Booking | None:
        """The booking that moved the student away, unless they attended nevertheless."""
        if self.participant is None or self.record.status in ATTENDED_STATUSES:
            return None
        return self.participant.move


def list_roster_entries(
    *, lessons: QuerySet[Lesson], student_ids: Collection[UUID] | None = None
) -> list[RosterEntry]:
    """Return the participants and walk-ins of `lessons` in time order."""
    if student_ids is None:
        # Given a subquery instead of the ids, PostgreSQL can scan the whole attendance table.
        rows = Attendance.objects.filter(lesson__in=list(lessons.values_list("id", flat=True)))
    else:
        rows = Attendance.objects.filter(student__in=student_ids, lesson__in=lessons)
    records = _list_records(rows)
    participants = list_participants(lessons=lessons, student_ids=student_ids)
    return build_roster_entries(participants, records, lessons)


def list_selected_entries(
    *, lessons: QuerySet[Lesson], keys: set[ParticipantKey]
) -> list[RosterEntry]:
    """Like `list_roster_entries`, for single lessons of many students."""
    student_ids = {student_id for student_id, _ in keys}
    lesson_ids = {lesson_id for _, lesson_id in keys}
    # This filter matches every combination of the two, so only the keys' rows are read in full.
    candidates = Attendance.objects.filter(student__in=student_ids, lesson__in=lesson_ids)
    row_ids = [
        row_id
        for row_id, student_id, lesson_id in candidates.values_list("id", "student", "lesson")
        if (student_id, lesson_id) in keys
    ]
    records = _list_records(Attendance.objects.filter(id__in=row_ids))
    participants = list_selected_participants(lessons=lessons, keys=keys)
    return build_roster_entries(participants, records, lessons)


def list_student_entries(
    *, student_ids: Collection[UUID], enrollments: list[Enrollment], date_filter: Q
) -> list[RosterEntry]:
    """Like `list_roster_entries`, given all `enrollments` of a few students.

    `date_filter` is a condition on `date`, which both a lesson and an attendance row have.
    """
    rows = Attendance.objects.filter(date_filter, student__in=student_ids)
    lessons = Lesson.objects.filter(date_filter)
    records = _list_records(rows)
    bookings = list(Booking.objects.filter(student__in=student_ids))
    participants = list_participants_from(enrollments, bookings, lessons=lessons)
    return build_roster_entries(participants, records, lessons)


def get_student_entries(
    *, student_id: UUID, lesson_ids: Collection[UUID]
) -> dict[UUID, RosterEntry]:
    """Return one student's entries by lesson id, also those of removed lessons."""
    lessons = Lesson.all_objects.filter(id__in=lesson_ids)
    entries = list_roster_entries(lessons=lessons, student_ids=[student_id])
    return {entry.lesson.id: entry for entry in entries}


def build_roster_entries(
    participants: list[Participant], records: list[AttendanceRecord], lessons: QuerySet[Lesson]
) -> list[RosterEntry]:
    """Join the `participants` and `records` of `lessons`. An unmatched record is a walk-in's."""
    unmatched_records = {(record.student_id, record.lesson_id): record for record in records}
    entries = []
    for participant in participants:
        key = (participant.student_id, participant.lesson.id)
        record = unmatched_records.pop(key, None)
        entry = RosterEntry(
            lesson=participant.lesson,
            is_cancelled=participant.is_cancelled,
            participant=participant,
            record=record or AttendanceRecord(*key),
        )
        entries.append(entry)
    if unmatched_records:
        entries += _list_walk_ins(lessons, _exclude_advance_excuses(unmatched_records.values()))
        entries.sort(key=lambda entry: (entry.lesson.starts_at, entry.lesson.id))
    return entries


def _list_records(rows: QuerySet[Attendance]) -> list[AttendanceRecord]:
    return [AttendanceRecord(*row) for row in rows.values_list(*RECORD_FIELD_NAMES)]


def _exclude_advance_excuses(records: Collection[AttendanceRecord]) -> list[AttendanceRecord]:
    """An excuse from before its lesson applies only while the student is a participant."""
    advance_excuses = Attendance.objects.filter(
        student__in={record.student_id for record in records},
        lesson__in={record.lesson_id for record in records},
        status=AttendanceStatus.EXCUSED,
        changed_at__lt=F("lesson__starts_at"),
    )
    keys = set(advance_excuses.values_list("student", "lesson"))
    return [record for record in records if (record.student_id, record.lesson_id) not in keys]


def _list_walk_ins(
    lessons: QuerySet[Lesson], records: Collection[AttendanceRecord]
) -> list[RosterEntry]:
    lessons_by_id = get_lessons_by_id(
        lessons.filter(id__in={record.lesson_id for record in records})
    )
    return [
        RosterEntry(
            lesson=lesson, is_cancelled=lesson.is_cancelled, participant=None, record=record
        )
        for record in records
        # A concurrent request can remove a lesson between the queries.
        if (lesson := lessons_by_id.get(record.lesson_id))
    ]
