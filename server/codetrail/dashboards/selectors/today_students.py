"""The student rows of Today."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db.models import QuerySet

from codetrail.accounts.models import Academy
from codetrail.attendance.alert_rules import get_missing_alert_key
from codetrail.attendance.models import AbsenceReport
from codetrail.attendance.selectors.alerts import filter_sent_keys
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.scheduling.models import Lesson
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Student
from codetrail.students.name_search import normalize_name
from codetrail.students.selectors.consents import get_consent_missing_ids

# A student id and a lesson id.
RowKey = tuple[UUID, UUID]


@dataclass(frozen=True)
class TodayStudent:
    id: UUID
    name: str
    status: str | None
    arrived_at: datetime | None
    left_at: datetime | None
    is_makeup: bool
    is_consent_missing: bool
    is_recording_allowed: bool
    is_missing: bool
    is_missing_alert_sent: bool
    reported_reason: str | None


def get_today_students(
    *, academy: Academy, today: date, overdue_lesson_ids: set[UUID]
) -> defaultdict[UUID, list[TodayStudent]]:
    """Return the roster of each lesson of `today` by lesson id, ordered by name.

    A student without a row is missing from a lesson in `overdue_lesson_ids`.
    """
    lessons = academy.lessons.filter(date=today)
    entries = {
        (entry.student_id, entry.lesson.id): entry for entry in list_roster_entries(lessons=lessons)
    }
    names = _get_names({student_id for student_id, _ in entries})
    consent_missing_ids = get_consent_missing_ids(academy=academy)
    blocked_ids = _get_blocked_ids(consent_missing_ids & names.keys(), today)
    reasons = _get_reported_reasons(lessons)
    missing_keys = {
        key
        for key, entry in entries.items()
        if entry.record.status is None
        and entry.lesson.id in overdue_lesson_ids
        and entry.student_id not in blocked_ids
        and key not in reasons
    }
    alerted_keys = _filter_alerted_keys(missing_keys)

    students: defaultdict[UUID, list[TodayStudent]] = defaultdict(list)
    for key in _sort_by_name(list(entries), names):
        record = entries[key].record
        student = TodayStudent(
            id=record.student_id,
            name=names[record.student_id],
            status=record.status,
            arrived_at=record.arrived_at,
            left_at=record.left_at,
            is_makeup=entries[key].participant is None,
            is_consent_missing=record.student_id in consent_missing_ids,
            is_recording_allowed=record.student_id not in blocked_ids,
            is_missing=key in missing_keys,
            is_missing_alert_sent=key in alerted_keys,
            reported_reason=reasons.get(key),
        )
        students[record.lesson_id].append(student)
    return students


def _get_names(student_ids: set[UUID]) -> dict[UUID, str]:
    return dict(Student.objects.filter(id__in=student_ids).values_list("id", "name"))


def _get_blocked_ids(student_ids: set[UUID], today: date) -> set[UUID]:
    students = Student.objects.filter(id__in=student_ids).prefetch_related("consents")
    return {
        student.id for student in students if not is_recording_allowed(student=student, today=today)
    }


def _get_reported_reasons(lessons: QuerySet[Lesson]) -> dict[RowKey, str]:
    reports = AbsenceReport.objects.filter(lesson__in=lessons).order_by("created_at")
    return {(report.student_id, report.lesson_id): report.reason for report in reports}


def _filter_alerted_keys(keys: set[RowKey]) -> set[RowKey]:
    keys_by_alert = {
        get_missing_alert_key(lesson_id=lesson_id, student_id=student_id): (student_id, lesson_id)
        for student_id, lesson_id in keys
    }
    return {keys_by_alert[alert_key] for alert_key in filter_sent_keys(list(keys_by_alert))}


def _sort_by_name(keys: list[RowKey], names: dict[UUID, str]) -> list[RowKey]:
    named_keys = sorted(
        (normalize_name(names[student_id]), student_id, lesson_id)
        for student_id, lesson_id in keys
        # A concurrent request can delete a student between the queries.
        if student_id in names
    )
    return [(student_id, lesson_id) for _, student_id, lesson_id in named_keys]
