"""Moves one lesson of a student, or books an extra or a make-up lesson."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.models import Academy
from codetrail.attendance.selectors.days import build_attendance_day
from codetrail.attendance.selectors.records import is_lesson_cancelled, lock_lessons
from codetrail.attendance.selectors.rosters import RosterEntry, get_student_entries
from codetrail.attendance.services.report_messages import get_reported_lessons
from codetrail.core.date_formats import format_day
from codetrail.core.errors import ConflictError
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.models import NotificationType
from codetrail.notifications.selectors import get_disabled_types
from codetrail.scheduling.models import Booking, BookingKind, Lesson
from codetrail.students.errors import ArchivedStudentError
from codetrail.students.models import Student
from codetrail.students.selectors.guardians import get_consented_guardian_ids
from codetrail.timetable.changes import Opening, TimetableChange
from codetrail.timetable.services.changes import track_timetable_change
from codetrail.timetable.services.makeups import check_makeup_due


def book_lesson(
    *,
    academy: Academy,
    student_id: UUID,
    kind: str,
    lesson_id: UUID,
    original_lesson_id: UUID | None,
) -> tuple[Booking, TimetableChange]:
    """`original_lesson_id` is the lesson that is moved or made up, and None for an extra lesson."""
    with track_timetable_change(academy=academy, student_ids=[student_id]) as change:
        student = get_object_or_404(academy.students, id=student_id)
        fields = {"kind": kind, "lesson_id": lesson_id, "original_lesson_id": original_lesson_id}
        booking = student.bookings.filter(**fields).first()
        if booking is None:
            booking = Booking(student=student, **fields)
            _save_booking(booking)
            change.openings = _build_openings(booking)
    return booking, change


def cancel_booking(*, academy: Academy, booking_id: UUID) -> TimetableChange:
    """Delete the booking, so that a moved lesson returns and a make-up is due again."""
    booking = get_object_or_404(Booking, id=booking_id)
    is_walk_in = _is_walk_in(booking)
    with track_timetable_change(
        academy=academy,
        student_ids=[booking.student_id],
        # A walk-in stays at the lesson, so the message must not list it as cancelled.
        excluded_lesson_ids=[booking.lesson_id] if is_walk_in else [],
    ) as change:
        entry, original_entry = _lock_entries(booking)
        if booking.student.bookings.filter(original_lesson=booking.lesson_id).exists():
            raise ConflictError(_("This lesson has itself been moved or made up. Undo that first."))
        if entry and not _is_movable(entry) and not is_walk_in:
            raise ConflictError(_("This lesson already has an arrival or an absence."))
        if booking.kind == BookingKind.MOVED and original_entry and _has_expired(original_entry):
            raise ConflictError(
                _("The original lesson is over. Move this one again, or excuse it.")
            )
        booking.delete()
    return change


def _save_booking(booking: Booking) -> None:
    if booking.student.archived:
        raise ArchivedStudentError
    entry, original_entry = _lock_entries(booking)
    lesson = booking.lesson
    if lesson.is_removed or lesson.ends_at <= timezone.now() or is_lesson_cancelled(lesson=lesson):
        raise ConflictError(_("That lesson has ended or is cancelled. Please choose another."))
    if entry and entry.participant:
        raise ConflictError(_("That lesson is already on this student’s timetable."))
    if booking.kind == BookingKind.MOVED and not (original_entry and _is_movable(original_entry)):
        raise ConflictError(_("This lesson has an arrival or an absence, or is already moved."))
    if booking.original_lesson_id:
        _release_original_lesson(booking, booking.original_lesson_id)
    booking.course_id = _choose_course_id(booking, original_entry)
    booking.save()


def _lock_entries(booking: Booking) -> tuple[RosterEntry | None, RosterEntry | None]:
    """Return the student's entries of the booked and the original lesson, both locked."""
    original_id = booking.original_lesson_id
    lesson_ids = [booking.lesson_id, original_id] if original_id else [booking.lesson_id]
    lock_lessons(lesson_ids=lesson_ids)
    entries = get_student_entries(student_id=booking.student_id, lesson_ids=lesson_ids)
    return entries.get(booking.lesson_id), entries.get(original_id) if original_id else None


def _is_movable(entry: RosterEntry) -> bool:
    return entry.participant is not None and build_attendance_day(entry, timezone.now()).is_movable


def _is_walk_in(booking: Booking) -> bool:
    """Return whether the student had already arrived at the lesson when it was booked."""
    attendances = booking.student.attendances.filter(lesson=booking.lesson_id)
    return attendances.filter(arrived_at__lt=booking.created_at).exists()


def _has_expired(entry: RosterEntry) -> bool:
    """Return whether the student would be expected at a lesson that they can no longer attend."""
    has_ended = entry.lesson.ends_at <= timezone.now()
    return has_ended and entry.record.status is None and not entry.is_cancelled


def _release_original_lesson(booking: Booking, original_lesson_id: UUID) -> None:
    """Delete an earlier make-up of the original lesson, provided that it was cancelled."""
    earlier_bookings = booking.student.bookings.filter(original_lesson=original_lesson_id)
    if booking.kind == BookingKind.MAKEUP or earlier_bookings.exists():
        check_makeup_due(student=booking.student, lesson_id=original_lesson_id)
    earlier_bookings.delete()


def _choose_course_id(booking: Booking, original_entry: RosterEntry | None) -> UUID:
    """A student continues their own course, whichever course the booked class teaches."""
    if original_entry and original_entry.participant:
        return original_entry.participant.course_id
    today = booking.student.academy.get_local_date()
    enrollments = booking.student.enrollments.filter_unfinished(today).order_by("started_at", "id")
    own_course_ids = [enrollment.course_id for enrollment in enrollments]
    class_course_id = booking.lesson.course_class.course_id
    if own_course_ids and class_course_id not in own_course_ids:
        return own_course_ids[0]
    return class_course_id


def _build_openings(booking: Booking) -> dict[UUID, Opening]:
    if booking.original_lesson is None:
        return {}
    if booking.kind == BookingKind.MAKEUP:
        return _build_makeup_openings(booking.student, booking.original_lesson)
    return _build_report_answers(booking, booking.original_lesson)


def _build_makeup_openings(student: Student, original_lesson: Lesson) -> dict[UUID, Opening]:
    def build_text() -> MessageText:
        return MessageText(
            _("Make-up lesson for %(student)s") % {"student": student.name},
            _("It makes up for %(day)s.") % {"day": format_day(original_lesson.date)},
        )

    opening = Opening(student_id=student.id, type=NotificationType.TIMETABLE, build_text=build_text)
    guardian_ids = get_consented_guardian_ids(student_ids=[student.id])[student.id]
    return dict.fromkeys(guardian_ids, opening)


def _build_report_answers(booking: Booking, original_lesson: Lesson) -> dict[UUID, Opening]:
    """Return the opening for each guardian who reported the lesson that `booking` moves."""
    student = booking.student
    reporter_ids = list(get_reported_lessons(student=student, lesson_ids=[original_lesson.id]))
    disabled_types = get_disabled_types(user_ids=reporter_ids)

    def build_text() -> MessageText:
        values = {
            "student": student.name,
            "day": format_day(booking.lesson.date),
            "original_day": format_day(original_lesson.date),
        }
        return MessageText(
            _("%(student)s’s lesson is moved to %(day)s") % values,
            _("Thank you for your report. %(original_day)s is not an absence.") % values,
        )

    answer = Opening(
        student_id=student.id,
        type=NotificationType.ABSENCE_REPORT,
        build_text=build_text,
        target=original_lesson.date.isoformat(),
    )
    # A reporter who turned answers off gets the same timetable change as the other guardians.
    return {
        reporter_id: answer
        for reporter_id in reporter_ids
        if answer.type not in disabled_types[reporter_id]
    }
