"""The one rule for which students take part in which lesson."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.db.models import Q, QuerySet, prefetch_related_objects
from django_stubs_ext import WithAnnotations

from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Booking, BookingKind, Enrollment, Lesson


class LessonAnnotations(TypedDict):
    is_cancelled: bool


AnnotatedLesson = WithAnnotations[Lesson, LessonAnnotations]
# A student id and a lesson id.
ParticipantKey = tuple[UUID, UUID]


@dataclass(frozen=True, kw_only=True)
class Participant:
    """A student who has an `enrollment` that includes `lesson`, a `booking` for it, or both."""

    lesson: Lesson
    student_id: UUID
    course_id: UUID
    is_cancelled: bool
    added_at: datetime
    enrollment: Enrollment | None
    booking: Booking | None
    # The booking that moved the student from `lesson` to another.
    move: Booking | None

    @property
    def is_expected(self) -> bool:
        """Only an expected participant can be missing or absent."""
        return not self.is_cancelled and self.move is None and self.added_at < self.lesson.ends_at


def list_participants(
    *, lessons: QuerySet[Lesson], student_ids: Collection[UUID] | None = None
) -> list[Participant]:
    """Return the participants of `lessons` in time order, optionally only `student_ids`."""
    if student_ids is None:
        lessons_by_id = get_lessons_by_id(lessons)
        enrollments = _list_class_enrollments(lessons_by_id.values())
        is_related = Q(lesson__in=lessons_by_id) | Q(original_lesson__in=lessons_by_id)
        bookings = list(Booking.objects.filter(is_related))
    else:
        enrollments = list(Enrollment.objects.filter(student__in=student_ids))
        bookings = list(Booking.objects.filter(student__in=student_ids))
        lessons_by_id = get_lessons_by_id(_filter_candidate_lessons(lessons, enrollments, bookings))
    enrollments_by_key = _match_enrollments(enrollments, lessons_by_id.values())
    bookings_by_key, moves_by_key = _match_bookings(bookings, lessons_by_id.keys())

    participants = []
    sources: dict[ParticipantKey, Enrollment | Booking] = {**bookings_by_key, **enrollments_by_key}
    for key, source in sources.items():
        student_id, lesson_id = key
        participant = Participant(
            lesson=lessons_by_id[lesson_id],
            student_id=student_id,
            course_id=source.course_id,
            is_cancelled=lessons_by_id[lesson_id].is_cancelled,
            added_at=source.created_at,
            enrollment=enrollments_by_key.get(key),
            booking=bookings_by_key.get(key),
            move=moves_by_key.get(key),
        )
        participants.append(participant)
    return sorted(participants, key=lambda item: (item.lesson.starts_at, item.lesson.id))


def get_lessons_by_id(lessons: QuerySet[Lesson]) -> dict[UUID, AnnotatedLesson]:
    return (
        lessons.annotate(is_cancelled=IS_LESSON_CANCELLED).select_related("course_class").in_bulk()
    )


def _filter_candidate_lessons(
    lessons: QuerySet[Lesson], enrollments: list[Enrollment], bookings: list[Booking]
) -> QuerySet[Lesson]:
    """Keep the `lessons` of `bookings`, and those of each class until its `enrollments` end."""
    last_dates_by_class_id = {
        enrollment.course_class_id: enrollment.last_date
        for enrollment in sorted(enrollments, key=lambda enrollment: enrollment.last_date)
    }
    is_candidate = Q(id__in=[booking.lesson_id for booking in bookings])
    for class_id, last_date in last_dates_by_class_id.items():
        is_candidate |= Q(course_class=class_id, date__lte=last_date)
    return lessons.filter(is_candidate)


def _list_class_enrollments(lessons: Collection[Lesson]) -> list[Enrollment]:
    if not lessons:
        return []
    dates = [lesson.date for lesson in lessons]
    class_ids = {lesson.course_class_id for lesson in lessons}
    enrollments = Enrollment.objects.filter(course_class__in=class_ids)
    return list(enrollments.filter_in_range(min(dates), max(dates)))


def _match_enrollments(
    enrollments: list[Enrollment], lessons: Collection[Lesson]
) -> dict[ParticipantKey, Enrollment]:
    lessons_by_class_id = defaultdict(list)
    for lesson in lessons:
        lessons_by_class_id[lesson.course_class_id].append(lesson)
    return {
        (enrollment.student_id, lesson.id): enrollment
        for enrollment in enrollments
        for lesson in lessons_by_class_id[enrollment.course_class_id]
        if enrollment.includes_lesson(lesson)
    }


def _match_bookings(
    bookings: list[Booking], lesson_ids: Collection[UUID]
) -> tuple[dict[ParticipantKey, Booking], dict[ParticipantKey, Booking]]:
    """Return the bookings for `lesson_ids`, and the moves away from them."""
    bookings_by_key = {}
    moves_by_key = {}
    for booking in bookings:
        if booking.lesson_id in lesson_ids and not booking.is_suspended:
            bookings_by_key[booking.student_id, booking.lesson_id] = booking
        original_id = booking.original_lesson_id
        if original_id and original_id in lesson_ids and booking.kind == BookingKind.MOVED:
            moves_by_key[booking.student_id, original_id] = booking
    matched_bookings = [*bookings_by_key.values(), *moves_by_key.values()]
    prefetch_related_objects(matched_bookings, "lesson__course_class", "original_lesson")
    return bookings_by_key, moves_by_key
