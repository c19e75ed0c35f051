"""The reads that precede a write to one lesson's attendance."""

from collections.abc import Collection
from dataclasses import fields
from uuid import UUID

from django.db.models import FilteredRelation, Q, QuerySet
from django.shortcuts import get_object_or_404

from codetrail.attendance.records import AttendanceRecord
from codetrail.core.errors import NotFoundError
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import BookingKind, Lesson
from codetrail.scheduling.selectors.participants import AnnotatedLesson
from codetrail.students.models import Student

RECORD_FIELD_NAMES = [field.name for field in fields(AttendanceRecord)]
ATTENDANCE_ALIAS = "lesson_attendance"


def lock_lesson(*, lesson_id: UUID) -> AnnotatedLesson:
    """Serialize the writes to a lesson's attendance. A row that is missing cannot be locked."""
    return get_object_or_404(_select_for_write(Lesson.objects.all()), id=lesson_id)


def lock_lessons(*, lesson_ids: Collection[UUID]) -> list[AnnotatedLesson]:
    """Like `lock_lesson`. Every caller locks in time order, which prevents a deadlock."""
    lessons = Lesson.all_objects.filter(id__in=lesson_ids).order_by("starts_at", "id")
    locked_lessons = _select_for_write(lessons)
    if len(locked_lessons) != len(set(lesson_ids)):
        raise NotFoundError
    return list(locked_lessons)


def is_lesson_cancelled(*, lesson: Lesson) -> bool:
    return Lesson.objects.filter(IS_LESSON_CANCELLED, id=lesson.id).exists()


def is_lesson_moved(*, student: Student, lesson: Lesson) -> bool:
    return student.bookings.filter(kind=BookingKind.MOVED, original_lesson=lesson).exists()


def list_student_records(
    *, lesson_id: UUID, student_ids: Collection[UUID]
) -> list[tuple[Student, AttendanceRecord]]:
    """Return each student with their record, or raise NotFoundError if none is visible.

    A student who has been deleted is omitted, so that the others are saved.
    """
    attendance = FilteredRelation("attendances", condition=Q(attendances__lesson=lesson_id))
    students = (
        Student.objects.filter(id__in=student_ids)
        .annotate_active_consent()
        .alias(**{ATTENDANCE_ALIAS: attendance})
        .select_related(ATTENDANCE_ALIAS)
    )
    if student_ids and not students:
        raise NotFoundError
    return [(student, _build_record(student, lesson_id)) for student in students]


def get_student_record(*, lesson_id: UUID, student_id: UUID) -> tuple[Student, AttendanceRecord]:
    return list_student_records(lesson_id=lesson_id, student_ids=[student_id])[0]


def _select_for_write(lessons: QuerySet[Lesson]) -> QuerySet[AnnotatedLesson]:
    # A closure locks no lesson, so reading it after the lock would guarantee nothing more.
    return (
        lessons.annotate(is_cancelled=IS_LESSON_CANCELLED)
        .select_related("academy", "course_class")
        .select_for_update(of=["self"], no_key=True)
    )


def _build_record(student: Student, lesson_id: UUID) -> AttendanceRecord:
    # Django sets the attribute of a `FilteredRelation` only if the row exists.
    row = getattr(student, ATTENDANCE_ALIAS, None)
    if row is None:
        return AttendanceRecord(student.id, lesson_id)
    return AttendanceRecord(**{name: getattr(row, name) for name in RECORD_FIELD_NAMES})
