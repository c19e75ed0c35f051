"""Keeps the `Closure` that a closure notice owns equal to the notice."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import LessonCutoff
from codetrail.core.deletion import delete_rows
from codetrail.notices.content import NoticeContent
from codetrail.notices.models import Notice, NoticeType
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Closure
from codetrail.scheduling.schedules import build_lessons

# A class id and a date, which identify a lesson even before it is generated.
LessonKey = tuple[UUID, date]


def build_closure(*, academy: Academy, content: NoticeContent) -> Closure | None:
    if content.type != NoticeType.CLOSURE or content.event_date is None:
        return None
    return Closure(
        academy=academy,
        course_class=content.course_class,
        start_date=content.event_date,
        end_date=content.end_date or content.event_date,
    )


def replace_closure(*, notice: Notice, content: NoticeContent) -> Closure | None:
    delete_closure(notice=notice)
    closure = build_closure(academy=notice.academy, content=content)
    if closure is not None:
        closure.save()
    return closure


def delete_closure(*, notice: Notice) -> None:
    if notice.closure is not None:
        _exempt_started_lessons_from_cutoff(notice)
        delete_rows(Closure.objects.filter(id=notice.closure.id))


def get_cancelled_lesson_keys(
    *, closure: Closure | None, other_closures: Sequence[Closure]
) -> set[LessonKey]:
    """Return the lessons that `closure` cancels and none of `other_closures` does."""
    if closure is None:
        return set()
    return {
        key
        for key in _get_lesson_keys_in_range(closure)
        if _is_cancelled_by(closure, key)
        and not any(_is_cancelled_by(other_closure, key) for other_closure in other_closures)
    }


def _exempt_started_lessons_from_cutoff(notice: Notice) -> None:
    """Prevent absences for the lessons that started while `notice` announced them as cancelled."""
    lessons = notice.academy.lessons.filter(
        IS_LESSON_CANCELLED, starts_at__range=(notice.published_at, timezone.now()), cutoff=None
    )
    cutoffs = [LessonCutoff(lesson=lesson) for lesson in lessons]
    LessonCutoff.objects.bulk_create(cutoffs, ignore_conflicts=True)


def _is_cancelled_by(closure: Closure, key: LessonKey) -> bool:
    class_id, lesson_date = key
    is_in_range = closure.start_date <= lesson_date <= closure.end_date
    return is_in_range and closure.course_class_id in (None, class_id)


def _get_lesson_keys_in_range(closure: Closure) -> set[LessonKey]:
    academy = closure.academy
    lessons = academy.lessons.filter(date__range=(closure.start_date, closure.end_date))
    keys = set(lessons.values_list("course_class_id", "date"))
    for course_class in academy.classes.filter(archived=False):
        generated_until = course_class.lessons_generated_until or academy.get_local_date()
        ungenerated_lessons = build_lessons(
            course_class=course_class,
            start_date=max(closure.start_date, generated_until + timedelta(days=1)),
            end_date=closure.end_date,
        )
        keys.update((course_class.id, lesson.date) for lesson in ungenerated_lessons)
    return keys
