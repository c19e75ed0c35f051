from dataclasses import dataclass
from datetime import date, time
from uuid import UUID

from django.db import models

from codetrail.notices.models import Notice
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

    def changes_class(self, notice: Notice) -> bool:
        return self.class_id != notice.course_class_id

    def changes_date_or_time(self, notice: Notice) -> bool:
        return (
            self.event_date != notice.event_date
            or self.end_date != notice.end_date
            or self.start_time != notice.start_time
            or self.end_time != notice.end_time
        )


class LessonChange(models.TextChoices):
    ADDED = "added"
    MOVED = "moved"
    REMOVED = "removed"
