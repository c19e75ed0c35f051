"""The reads that precede a write to one lesson's attendance."""

from collections.abc import Collection
from dataclasses import fields
from uuid import UUID

from django.shortcuts import get_object_or_404

from codetrail.attendance.models import Attendance
from codetrail.attendance.records import AttendanceRecord
from codetrail.core.errors import NotFoundError
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import BookingKind, Lesson
from codetrail.students.models import Student

RECORD_FIELD_NAMES = [field.name for field in fields(AttendanceRecord)]


def lock_lesson(*, lesson_id: UUID) -> Lesson:
    """Serialize the writes to a lesson's attendance. A row that is missing cannot be locked."""
    lessons = Lesson.objects.select_related("academy", "course_class")
    return get_object_or_404(lessons.select_for_update(of=["self"], no_key=True), id=lesson_id)


def lock_lessons(*, lesson_ids: Collection[UUID]) -> list[Lesson]:
    """Like `lock_lesson`. Every caller locks in time order, which prevents a deadlock."""
    lessons = Lesson.all_objects.filter(id__in=lesson_ids).select_related("academy", "course_class")
    locked_lessons = lessons.order_by("starts_at", "id").select_for_update(of=["self"], no_key=True)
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
    students = Student.objects.filter(id__in=student_ids).prefetch_related("consents")
    if student_ids and not students:
        raise NotFoundError
    rows = Attendance.objects.filter(lesson=lesson_id, student__in=student_ids)
    records = {
        row["student_id"]: AttendanceRecord(**row) for row in rows.values(*RECORD_FIELD_NAMES)
    }
    return [
        (student, records.get(student.id, AttendanceRecord(student.id, lesson_id)))
        for student in students
    ]


def get_student_record(*, lesson_id: UUID, student_id: UUID) -> tuple[Student, AttendanceRecord]:
    return list_student_records(lesson_id=lesson_id, student_ids=[student_id])[0]
