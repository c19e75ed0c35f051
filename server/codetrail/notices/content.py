from dataclasses import dataclass, fields
from datetime import date, time, timedelta
from uuid import UUID

from codetrail.notices.models import Notice, NoticeType
from codetrail.scheduling.models import CourseClass


@dataclass(frozen=True, kw_only=True)
class NoticeContent:
    """The fields of a `Notice` that its author enters."""

    type: str
    title: str
    body: str
    course_class: CourseClass | None = None
    event_date: date | None = None
    end_date: date | None = None
    start_time: time | None = None
    end_time: time | None = None

    @property
    def class_id(self) -> UUID | None:
        return self.course_class.id if self.course_class else None

    def list_timetable_dates(self) -> list[date]:
        """Return the dates on which the notice cancels or adds lessons."""
        if self.event_date is None or (self.type != NoticeType.CLOSURE and self.start_time is None):
            return []
        day_count = ((self.end_date or self.event_date) - self.event_date).days + 1
        return [self.event_date + timedelta(days=offset) for offset in range(day_count)]

    def changes_event(self, notice: Notice) -> bool:
        changes_closure = (self.type == NoticeType.CLOSURE) != (notice.type == NoticeType.CLOSURE)
        return changes_closure or self.changes_date_or_time(notice)

    def is_called_off(self, notice: Notice) -> bool:
        """Return whether this is the event of `notice` without the lesson that it had."""
        had_lesson = notice.is_called_off or notice.start_time is not None
        is_same_event = (self.type, self.event_date) == (notice.type, notice.event_date)
        return (
            had_lesson and is_same_event and not self.changes_class(notice) and not self.start_time
        )

    def changes_class(self, notice: Notice) -> bool:
        return self.class_id != notice.course_class_id

    def changes_date_or_time(self, notice: Notice) -> bool:
        return (
            self.event_date != notice.event_date
            or self.end_date != notice.end_date
            or self.start_time != notice.start_time
            or self.end_time != notice.end_time
        )


def get_notice_content(notice: Notice) -> NoticeContent:
    return NoticeContent(
        **{field.name: getattr(notice, field.name) for field in fields(NoticeContent)}
    )
