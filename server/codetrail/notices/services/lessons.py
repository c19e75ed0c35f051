"""Keeps the `Lesson` that a make-up or special notice owns equal to the notice, until it starts."""

from datetime import datetime

from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.models import Academy
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.core.errors import InvalidInputError
from codetrail.notices.content import NoticeContent
from codetrail.notices.models import Notice
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.schedules import build_lessons
from codetrail.scheduling.services.lessons import reschedule_lessons, upsert_lessons


def save_lesson(*, notice: Notice, content: NoticeContent) -> Lesson | None:
    """Apply `content` to the timetable, and return the lesson that `notice` then owns."""
    if notice.lesson is not None:
        if not content.changes_class(notice) and not content.changes_date_or_time(notice):
            notice.lesson.kind = content.type
            notice.lesson.save(update_fields=["kind"])
            return notice.lesson
        _check_not_started(notice.lesson)
    lesson = _build_lesson(academy=notice.academy, content=content)
    if lesson is None:
        remove_unstarted_lesson(notice=notice)
        return None
    _check_lesson_possible(lesson, notice=notice)
    remove_unstarted_lesson(notice=notice)
    upsert_lessons([lesson])
    return lesson.course_class.lessons.get(date=lesson.date)


def remove_unstarted_lesson(*, notice: Notice) -> None:
    if notice.lesson is None or has_lesson_started(notice.lesson):
        return
    Lesson.objects.filter(id=notice.lesson.id).update(is_removed=True)
    Notice.objects.filter(id=notice.id).update(lesson=None)
    if not notice.lesson.course_class.archived:
        # The class can have gained this weekday since the notice was posted.
        reschedule_lessons(course_class=notice.lesson.course_class)


def has_lesson_started(lesson: Lesson) -> bool:
    # Lock the row so that a concurrent arrival commits before the check or waits until after it.
    Lesson.all_objects.select_for_update().get(id=lesson.id)
    has_arrival = lesson.attendances.filter(status__in=ATTENDED_STATUSES).exists()
    return has_arrival or lesson.starts_at <= timezone.now()


def _build_lesson(*, academy: Academy, content: NoticeContent) -> Lesson | None:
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


def _check_not_started(lesson: Lesson) -> None:
    if has_lesson_started(lesson):
        message = _("This lesson has started, so its class, date and times can’t change.")
        raise InvalidInputError(fields={"event_date": message})


def _check_lesson_possible(lesson: Lesson, *, notice: Notice) -> None:
    names = {"class_name": lesson.course_class.name}
    if lesson.course_class.archived:
        raise InvalidInputError(fields={"class_id": _("%(class_name)s is archived.") % names})
    if lesson.starts_at <= timezone.now():
        raise InvalidInputError(fields={"event_date": _("This date and time have already passed.")})
    if _is_closed(lesson, notice=notice):
        raise InvalidInputError(
            fields={"event_date": _("%(class_name)s is closed on this day.") % names}
        )
    if _has_other_lesson(lesson, notice=notice):
        message = _("%(class_name)s already has a lesson on this day.") % names
        raise InvalidInputError(fields={"event_date": message})


def _is_closed(lesson: Lesson, *, notice: Notice) -> bool:
    closures = lesson.academy.closures.filter(
        Q(course_class=None) | Q(course_class=lesson.course_class),
        start_date__lte=lesson.date,
        end_date__gte=lesson.date,
    )
    return closures.exclude(notice=notice).exists()


def _has_other_lesson(lesson: Lesson, *, notice: Notice) -> bool:
    course_class = lesson.course_class
    stored_lesson = course_class.lessons.filter(date=lesson.date).first()
    if stored_lesson is not None:
        return notice.lesson_id != stored_lesson.id
    # The date can be beyond the last generated lesson.
    scheduled_lessons = build_lessons(
        course_class=course_class, start_date=lesson.date, end_date=lesson.date
    )
    return lesson.date > lesson.academy.get_local_date() and bool(scheduled_lessons)
