"""The one rule for which students take part in which lesson."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.db.models import Q, QuerySet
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
    if student_ids is not None:
        enrollments = list(Enrollment.objects.filter(student__in=student_ids))
        bookings = list(Booking.objects.filter(student__in=student_ids))
        return list_participants_from(enrollments, bookings, lessons=lessons)
    lessons_by_id = get_lessons_by_id(lessons)
    enrollments = _list_class_enrollments(lessons_by_id.values())
    is_related = Q(lesson__in=lessons_by_id) | Q(original_lesson__in=lessons_by_id)
    return _build_participants(enrollments, list(Booking.objects.filter(is_related)), lessons_by_id)


def list_participants_from(
    enrollments: list[Enrollment], bookings: list[Booking], *, lessons: QuerySet[Lesson]
) -> list[Participant]:
    """Like `list_participants`, given all `enrollments` and `bookings` of some students."""
    lessons_by_id = get_lessons_by_id(_filter_candidate_lessons(lessons, enrollments, bookings))
    return _build_participants(enrollments, bookings, lessons_by_id)


def list_selected_participants(
    *, lessons: QuerySet[Lesson], keys: set[ParticipantKey]
) -> list[Participant]:
    """Like `list_participants`, for single lessons of many students."""
    student_ids = {student_id for student_id, _ in keys}
    lessons_by_id = get_lessons_by_id(lessons.filter(id__in={lesson_id for _, lesson_id in keys}))
    enrollments = list(Enrollment.objects.filter(student__in=student_ids))
    bookings = list(Booking.objects.filter(student__in=student_ids))
    return _build_participants(enrollments, bookings, lessons_by_id, keys=keys)


def get_lessons_by_id(lessons: QuerySet[Lesson]) -> dict[UUID, AnnotatedLesson]:
    return (
        lessons.annotate(is_cancelled=IS_LESSON_CANCELLED).select_related("course_class").in_bulk()
    )


def _build_participants(
    enrollments: list[Enrollment],
    bookings: list[Booking],
    lessons_by_id: dict[UUID, AnnotatedLesson],
    *,
    keys: set[ParticipantKey] | None = None,
) -> list[Participant]:
    enrollments_by_key = _match_enrollments(enrollments, lessons_by_id.values())
    bookings_by_key, moves_by_key = _match_bookings(bookings, lessons_by_id.keys())
    _load_booking_lessons([*bookings_by_key.values(), *moves_by_key.values()], lessons_by_id)

    participants = []
    sources: dict[ParticipantKey, Enrollment | Booking] = {**bookings_by_key, **enrollments_by_key}
    for key, source in sources.items():
        if keys is not None and key not in keys:
            continue
        student_id, lesson_id = key
        lesson = lessons_by_id[lesson_id]
        participant = Participant(
            lesson=lesson,
            student_id=student_id,
            course_id=source.course_id,
            is_cancelled=lesson.is_cancelled,
            added_at=source.created_at,
            enrollment=enrollments_by_key.get(key),
            booking=bookings_by_key.get(key),
            move=moves_by_key.get(key),
        )
        participants.append(participant)
    return sorted(participants, key=lambda item: (item.lesson.starts_at, item.lesson.id))


def _filter_candidate_lessons(
    lessons: QuerySet[Lesson], enrollments: list[Enrollment], bookings: list[Booking]
) -> QuerySet[Lesson]:
    """Keep the `lessons` of `bookings`, and those of each class until its `enrollments` end."""
    class_ids_by_end = defaultdict(set)
    for enrollment in enrollments:
        class_ids_by_end[enrollment.ended_at].add(enrollment.course_class_id)
    is_candidate = Q(course_class__in=class_ids_by_end.pop(None, []))
    for ended_at, class_ids in class_ids_by_end.items():
        is_candidate |= Q(course_class__in=class_ids, date__lte=ended_at)
    if bookings:
        is_candidate |= Q(id__in={booking.lesson_id for booking in bookings})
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
    return bookings_by_key, moves_by_key


def _load_booking_lessons(bookings: list[Booking], loaded_lessons: Mapping[UUID, Lesson]) -> None:
    """Set `lesson` and `original_lesson` of each booking, with at most one query."""
    lesson_ids = {booking.lesson_id for booking in bookings}
    lesson_ids.update(item.original_lesson_id for item in bookings if item.original_lesson_id)
    lessons = dict(loaded_lessons)
    if missing_ids := lesson_ids - lessons.keys():
        lessons.update(Lesson.all_objects.select_related("course_class").in_bulk(missing_ids))
    for booking in bookings:
        booking.lesson = lessons[booking.lesson_id]
        if booking.original_lesson_id:
            booking.original_lesson = lessons[booking.original_lesson_id]
