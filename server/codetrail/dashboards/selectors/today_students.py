"""The student rows of Today."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.alert_rules import get_missing_alert_key
from codetrail.attendance.coverage import CheckIn, find_covering_check_in
from codetrail.attendance.models import AbsenceReport, AttendanceStatus
from codetrail.attendance.selectors.alerts import get_alert_deliveries, get_alertable_student_ids
from codetrail.attendance.selectors.check_ins import get_check_ins
from codetrail.attendance.selectors.rosters import RosterEntry, list_roster_entries
from codetrail.scheduling.models import Booking, Lesson
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Student
from codetrail.students.name_search import build_sort_key
from codetrail.students.selectors.care_notes import get_care_note_texts
from codetrail.students.selectors.consents import get_consent_missing_ids
from codetrail.students.selectors.contacts import ContactEntry, get_contact_entries
from codetrail.students.selectors.namesakes import find_namesake_labels, get_student_names

# A student id and a lesson id.
RowKey = tuple[UUID, UUID]


@dataclass(frozen=True)
class TodayStudent:
    id: UUID
    name: str
    status: str | None
    arrived_at: datetime | None
    left_at: datetime | None
    is_kiosk_arrival: bool
    is_kiosk_departure: bool
    is_covered: bool
    is_staying: bool
    is_makeup: bool
    booking: Booking | None
    is_consent_missing: bool
    is_recording_allowed: bool
    is_missing: bool
    can_send_missing_alert: bool
    is_missing_alert_sent: bool
    is_missing_alert_undelivered: bool
    reported_reason: str | None
    care_note: str
    # None unless the student is missing or absent.
    contacts: list[ContactEntry] | None


def get_today_students(
    *, academy: Academy, today: date, overdue_lesson_ids: set[UUID]
) -> defaultdict[UUID, list[TodayStudent]]:
    """Return the roster of each lesson of `today` by lesson id, ordered by name.

    A student without a row is missing from a lesson in `overdue_lesson_ids`.
    """
    lessons = academy.lessons.filter(date=today)
    entries = {
        (entry.student_id, entry.lesson.id): entry
        for entry in list_roster_entries(lessons=lessons)
        if entry.move is None
    }
    student_ids = {student_id for student_id, _ in entries}
    names = get_student_names()
    labels = find_namesake_labels(
        names, labelled_names=[names[student_id] for student_id in student_ids & names.keys()]
    )
    consent_missing_ids = get_consent_missing_ids(academy=academy)
    blocked_ids = _get_blocked_ids(consent_missing_ids & student_ids, today)
    reasons = _get_reported_reasons(lessons)
    covering_check_ins = _get_covering_check_ins(entries, today)
    staying_keys = _get_staying_keys(entries, covering_check_ins)
    missing_keys = {
        key
        for key, entry in entries.items()
        if entry.record.status is None
        and entry.lesson.id in overdue_lesson_ids
        and entry.student_id not in blocked_ids
        and key not in reasons
        and key not in covering_check_ins
    }
    alert_deliveries = _get_alert_deliveries(missing_keys)
    alertable_keys = _filter_alertable_keys(missing_keys - alert_deliveries.keys())
    care_notes = get_care_note_texts(student_ids=student_ids)
    contacts = _get_contacts(entries, missing_keys)

    students: defaultdict[UUID, list[TodayStudent]] = defaultdict(list)
    for key in _sort_by_name(list(entries), names):
        entry = entries[key]
        record = entry.record
        check_in = covering_check_ins.get(key, record)
        student = TodayStudent(
            id=record.student_id,
            name=labels.get(record.student_id) or names[record.student_id],
            status=record.status,
            arrived_at=check_in.arrived_at,
            left_at=check_in.left_at,
            is_kiosk_arrival=check_in.is_kiosk_arrival,
            is_kiosk_departure=check_in.is_kiosk_departure,
            is_covered=key in covering_check_ins,
            is_staying=key in staying_keys,
            is_makeup=entry.participant is None,
            booking=entry.booking,
            is_consent_missing=record.student_id in consent_missing_ids,
            is_recording_allowed=record.student_id not in blocked_ids,
            is_missing=key in missing_keys,
            can_send_missing_alert=key in alertable_keys,
            is_missing_alert_sent=key in alert_deliveries,
            is_missing_alert_undelivered=alert_deliveries.get(key) is False,
            reported_reason=reasons.get(key),
            care_note=care_notes.get(record.student_id, ""),
            contacts=contacts.get(key),
        )
        students[record.lesson_id].append(student)
    return students


def _get_blocked_ids(student_ids: set[UUID], today: date) -> set[UUID]:
    students = Student.objects.filter(id__in=student_ids).annotate_active_consent()
    return {
        student.id for student in students if not is_recording_allowed(student=student, today=today)
    }


def _get_reported_reasons(lessons: QuerySet[Lesson]) -> dict[RowKey, str]:
    reports = AbsenceReport.objects.filter(lesson__in=lessons).order_by("created_at")
    return {(report.student_id, report.lesson_id): report.reason for report in reports}


def _get_covering_check_ins(
    entries: dict[RowKey, RosterEntry], today: date
) -> dict[RowKey, CheckIn]:
    lesson_counts = Counter(student_id for student_id, _ in entries)
    student_ids = [student_id for student_id, count in lesson_counts.items() if count > 1]
    check_ins = get_check_ins(student_ids=student_ids, lesson_date=today)
    covering_check_ins = {}
    for key, entry in entries.items():
        check_in = find_covering_check_in(
            check_ins[entry.student_id], lesson=entry.lesson, record=entry.record
        )
        if check_in and not entry.is_cancelled:
            covering_check_ins[key] = check_in
    return covering_check_ins


def _get_staying_keys(
    entries: dict[RowKey, RosterEntry], covering_check_ins: dict[RowKey, CheckIn]
) -> set[RowKey]:
    """Return the rows whose check-in covers a lesson that ends later."""
    return {
        (entries[key].student_id, check_in.lesson.id)
        for key, check_in in covering_check_ins.items()
        if entries[key].lesson.ends_at > max(check_in.lesson.ends_at, timezone.now())
    }


def _get_alert_deliveries(keys: set[RowKey]) -> dict[RowKey, bool]:
    keys_by_alert = {
        get_missing_alert_key(lesson_id=lesson_id, student_id=student_id): (student_id, lesson_id)
        for student_id, lesson_id in keys
    }
    return {
        keys_by_alert[alert_key]: is_deliverable
        for alert_key, is_deliverable in get_alert_deliveries(keys_by_alert).items()
    }


def _filter_alertable_keys(keys: set[RowKey]) -> set[RowKey]:
    student_ids = get_alertable_student_ids(student_ids={student_id for student_id, _ in keys})
    return {(student_id, lesson_id) for student_id, lesson_id in keys if student_id in student_ids}


def _get_contacts(
    entries: dict[RowKey, RosterEntry], missing_keys: set[RowKey]
) -> dict[RowKey, list[ContactEntry]]:
    keys = missing_keys | {
        key for key, entry in entries.items() if entry.record.status == AttendanceStatus.ABSENT
    }
    contacts = get_contact_entries(student_ids={student_id for student_id, _ in keys})
    return {(student_id, lesson_id): contacts[student_id] for student_id, lesson_id in keys}


def _sort_by_name(keys: list[RowKey], names: dict[UUID, str]) -> list[RowKey]:
    named_keys = sorted(
        (build_sort_key(names[student_id]), student_id, lesson_id)
        for student_id, lesson_id in keys
        # A concurrent request can delete a student between the queries.
        if student_id in names
    )
    return [(student_id, lesson_id) for _, student_id, lesson_id in named_keys]
