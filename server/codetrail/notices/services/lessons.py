"""Keeps the `Lesson` that a make-up or special notice owns equal to the notice, until it starts."""

from datetime import datetime

from django.db import IntegrityError, transaction
from django.db.models import Q
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.core.row_security import bypass_row_security
from codetrail.notices.content import LessonChange, NoticeContent
from codetrail.notices.models import Notice
from codetrail.scheduling.models import Lesson


def build_lesson(*, academy: Academy, content: NoticeContent) -> Lesson | None:
    if not (
        content.course_class and content.event_date and content.start_time and content.end_time
    ):
        return None
    return Lesson(
        academy=academy,
        course_class=content.course_class,
        kind=content.type,
        date=content.event_date,
        starts_at=datetime.combine(content.event_date, content.start_time, academy.get_zone()),
        ends_at=datetime.combine(content.event_date, content.end_time, academy.get_zone()),
    )


def validate_lesson_change(
    *, academy: Academy, notice: Notice | None, content: NoticeContent
) -> LessonChange | None:
    """Return what saving `content` does to the timetable. `notice` is None for a new notice."""
    lesson = build_lesson(academy=academy, content=content)
    if notice is None or notice.lesson is None:
        change = LessonChange.ADDED if lesson else None
    elif content.changes_class(notice) or content.changes_date_or_time(notice):
        _check_not_started(notice.lesson)
        change = LessonChange.MOVED if lesson else LessonChange.REMOVED
    else:
        return None
    if lesson is not None:
        _check_lesson_possible(lesson, notice=notice)
    return change


def save_lesson(*, notice: Notice, content: NoticeContent) -> Lesson | None:
    """Apply `content` to the timetable, and return the lesson that `notice` then owns."""
    change = validate_lesson_change(academy=notice.academy, notice=notice, content=content)
    lesson = build_lesson(academy=notice.academy, content=content)
    stored_lesson = notice.lesson
    if lesson and stored_lesson and _is_same_occurrence(lesson, stored_lesson):
        # Updating in place keeps the absence reports and excuses for that date.
        stored_lesson.kind = lesson.kind
        if change == LessonChange.MOVED:
            stored_lesson.starts_at = lesson.starts_at
            stored_lesson.ends_at = lesson.ends_at
        stored_lesson.save()
        return stored_lesson
    delete_unstarted_lesson(notice=notice)
    if lesson is not None:
        _insert_lesson(lesson)
    return lesson


def delete_unstarted_lesson(*, notice: Notice) -> None:
    if notice.lesson is not None and not has_lesson_started(notice.lesson):
        # The cascade includes absence reports, which only their guardian may delete.
        with bypass_row_security():
            notice.lesson.delete()


def _is_same_occurrence(first: Lesson, second: Lesson) -> bool:
    return first.course_class_id == second.course_class_id and first.date == second.date


def _insert_lesson(lesson: Lesson) -> None:
    try:
        with transaction.atomic():
            lesson.save()
    except IntegrityError as error:
        # A concurrent request has added a lesson on that date.
        raise ConflictError from error


def has_lesson_started(lesson: Lesson) -> bool:
    # Lock the row so that a concurrent arrival commits before the check or waits until after it.
    Lesson.objects.select_for_update().get(id=lesson.id)
    has_arrival = lesson.attendances.filter(status__in=ATTENDED_STATUSES).exists()
    return has_arrival or lesson.starts_at <= timezone.now()


def _check_not_started(lesson: Lesson) -> None:
    if has_lesson_started(lesson):
        message = "This lesson has started, so its class, date and times can’t change."
        raise InvalidInputError(fields={"event_date": message})


def _check_lesson_possible(lesson: Lesson, *, notice: Notice | None) -> None:
    class_name = lesson.course_class.name
    if lesson.course_class.archived:
        raise InvalidInputError(fields={"class_id": f"{class_name} is archived."})
    if lesson.ends_at <= timezone.now():
        raise InvalidInputError(fields={"event_date": "This date and time have already passed."})
    if _is_closed(lesson, notice=notice):
        raise InvalidInputError(fields={"event_date": f"{class_name} is closed on this day."})
    if _has_other_lesson(lesson, notice=notice):
        message = f"{class_name} already has a lesson on this day."
        raise InvalidInputError(fields={"event_date": message})


def _is_closed(lesson: Lesson, *, notice: Notice | None) -> bool:
    closures = lesson.academy.closures.filter(
        Q(course_class=None) | Q(course_class=lesson.course_class),
        start_date__lte=lesson.date,
        end_date__gte=lesson.date,
    )
    if notice is not None:
        closures = closures.exclude(notice=notice)
    return closures.exists()


def _has_other_lesson(lesson: Lesson, *, notice: Notice | None) -> bool:
    course_class = lesson.course_class
    stored_lesson = course_class.lessons.filter(date=lesson.date).first()
    if stored_lesson is not None:
        return notice is None or notice.lesson_id != stored_lesson.id
    # The date can be beyond the last generated lesson.
    is_future = lesson.date > lesson.academy.get_local_date()
    return is_future and lesson.date.isoweekday() in course_class.weekdays
