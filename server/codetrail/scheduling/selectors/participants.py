"""The one rule for which students take part in which lesson."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Booking, BookingKind, Enrollment, EnrollmentQuerySet, Lesson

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
    enrollments = Enrollment.objects.all()
    bookings = Booking.objects.all()
    if student_ids is not None:
        enrollments = enrollments.filter(student__in=student_ids)
        bookings = bookings.filter(student__in=student_ids)
        lessons = _filter_candidate_lessons(lessons, enrollments, bookings)
    lessons_by_id = (
        lessons.annotate(is_cancelled=IS_LESSON_CANCELLED).select_related("course_class").in_bulk()
    )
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


def _filter_candidate_lessons(
    lessons: QuerySet[Lesson], enrollments: EnrollmentQuerySet, bookings: QuerySet[Booking]
) -> QuerySet[Lesson]:
    """Keep the `lessons` within the dates of one of `enrollments`, or with one of `bookings`."""
    class_enrollments = enrollments.filter(course_class=OuterRef("course_class"))
    is_enrolled = Exists(class_enrollments.filter_in_range(OuterRef("date"), OuterRef("date")))
    enrolled_ids = lessons.filter(is_enrolled).values("id")
    booked_ids = bookings.filter(lesson__in=lessons).values("lesson")
    # Each side of a union uses its index. With OR, PostgreSQL would read all of `lessons`.
    return lessons.filter(id__in=enrolled_ids.union(booked_ids))


def _match_enrollments(
    enrollments: EnrollmentQuerySet, lessons: Collection[Lesson]
) -> dict[ParticipantKey, Enrollment]:
    if not lessons:
        return {}
    lessons_by_class_id = defaultdict(list)
    for lesson in lessons:
        lessons_by_class_id[lesson.course_class_id].append(lesson)
    dates = [lesson.date for lesson in lessons]
    class_enrollments = enrollments.filter(course_class__in=lessons_by_class_id)
    return {
        (enrollment.student_id, lesson.id): enrollment
        for enrollment in class_enrollments.filter_in_range(min(dates), max(dates))
        for lesson in lessons_by_class_id[enrollment.course_class_id]
        if enrollment.includes_lesson(lesson)
    }


def _match_bookings(
    bookings: QuerySet[Booking], lesson_ids: Collection[UUID]
) -> tuple[dict[ParticipantKey, Booking], dict[ParticipantKey, Booking]]:
    """Return the bookings for `lesson_ids`, and the moves away from them."""
    bookings_by_key = {}
    moves_by_key = {}
    related_bookings = bookings.filter(Q(lesson__in=lesson_ids) | Q(original_lesson__in=lesson_ids))
    for booking in related_bookings.select_related("lesson__course_class", "original_lesson"):
        if booking.lesson_id in lesson_ids and not booking.is_suspended:
            bookings_by_key[booking.student_id, booking.lesson_id] = booking
        if booking.original_lesson_id and booking.kind == BookingKind.MOVED:
            moves_by_key[booking.student_id, booking.original_lesson_id] = booking
    return bookings_by_key, moves_by_key
