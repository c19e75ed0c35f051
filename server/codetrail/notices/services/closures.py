"""Keeps the `Closure` that a closure notice owns equal to the notice."""

from django.utils import timezone

from codetrail.core.deletion import delete_rows
from codetrail.meetings.services.release import cancel_closed_meetings
from codetrail.notices.content import NoticeContent
from codetrail.notices.models import Notice, NoticeType
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Closure


def replace_closure(*, notice: Notice, content: NoticeContent) -> Closure | None:
    delete_closure(notice=notice)
    if content.type != NoticeType.CLOSURE or content.event_date is None:
        return None
    closure = Closure.objects.create(
        academy=notice.academy,
        course_class=content.course_class,
        start_date=content.event_date,
        end_date=content.end_date or content.event_date,
    )
    if closure.course_class is None:
        cancel_closed_meetings(academy=notice.academy)
    return closure


def delete_closure(*, notice: Notice) -> None:
    if notice.closure is not None:
        _exempt_started_lessons_from_cutoff(notice)
        delete_rows(Closure.objects.filter(id=notice.closure.id))


def _exempt_started_lessons_from_cutoff(notice: Notice) -> None:
    """Prevent absences for the lessons that started while `notice` announced them as cancelled."""
    lessons = notice.academy.lessons.filter(
        IS_LESSON_CANCELLED, starts_at__range=(notice.published_at, timezone.now())
    )
    lessons.update(is_cutoff_done=True)
