"""What a write does to one student. An effect holds values, and is formatted for each reader."""

from dataclasses import dataclass
from datetime import datetime, time

from django.db import models
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from codetrail.core.date_formats import format_day_and_time, format_time_range
from codetrail.timetable.date_series import DateSeries


class EffectKind(models.TextChoices):
    """A preview lists its effects in this order."""

    OVERLAP = "overlap"
    MEETING_OVERLAP = "meeting_overlap"
    CANCELLED = "cancelled"
    ADDED = "added"
    RETIMED = "retimed"
    COURSE_CHANGED = "course_changed"
    STILL_BOOKED = "still_booked"
    MEETING_CANCELLED = "meeting_cancelled"


LESSON_TITLES = {
    EffectKind.CANCELLED: gettext_lazy("Cancelled: %(class_name)s"),
    EffectKind.ADDED: gettext_lazy("Added: %(class_name)s"),
    EffectKind.RETIMED: gettext_lazy("New time: %(class_name)s"),
    EffectKind.COURSE_CHANGED: gettext_lazy("New course: %(class_name)s"),
    EffectKind.STILL_BOOKED: gettext_lazy("Still booked: %(class_name)s"),
}
MEETING_TITLES = {
    EffectKind.MEETING_CANCELLED: gettext_lazy("Cancelled: Meeting with %(teacher)s"),
    EffectKind.RETIMED: gettext_lazy("New time: Meeting with %(teacher)s"),
    EffectKind.MEETING_OVERLAP: gettext_lazy("Meeting with %(teacher)s overlaps %(class_name)s"),
}


@dataclass(frozen=True)
class LessonTimes:
    start_time: time
    end_time: time

    def format_text(self) -> str:
        return format_time_range(self.start_time, self.end_time)


@dataclass(frozen=True)
class NewTimes:
    times: LessonTimes
    previous_times: LessonTimes

    def format_text(self) -> str:
        return _("%(times)s instead of %(previous_times)s") % {
            "times": self.times.format_text(),
            "previous_times": self.previous_times.format_text(),
        }


@dataclass(frozen=True)
class NewZone:
    times: LessonTimes

    def format_text(self) -> str:
        return _format_in_new_zone(self.times.format_text())


@dataclass(frozen=True)
class NewCourse:
    title: str
    previous_title: str

    def format_text(self) -> str:
        return _("%(course)s instead of %(previous_course)s") % {
            "course": self.title,
            "previous_course": self.previous_title,
        }


LessonDetail = LessonTimes | NewTimes | NewZone | NewCourse


@dataclass(frozen=True)
class LessonEffect:
    kind: EffectKind
    class_name: str
    dates: DateSeries
    detail: LessonDetail

    @property
    def title(self) -> str:
        return LESSON_TITLES[self.kind] % {"class_name": self.class_name}

    @property
    def description(self) -> str:
        return f"{self.dates.format_text()}, {self.detail.format_text()}"


@dataclass(frozen=True)
class OverlapEffect:
    class_name: str
    other_class_name: str
    dates: DateSeries
    kind: EffectKind = EffectKind.OVERLAP

    @property
    def title(self) -> str:
        return _("%(class_name)s overlaps %(other_class_name)s") % {
            "class_name": self.class_name,
            "other_class_name": self.other_class_name,
        }

    @property
    def description(self) -> str:
        return self.dates.format_text()


@dataclass(frozen=True)
class MeetingEffect:
    kind: EffectKind
    teacher_name: str
    # In the academy's time zone.
    starts_at: datetime
    overlapping_class_name: str | None = None

    @property
    def title(self) -> str:
        names = {"teacher": self.teacher_name, "class_name": self.overlapping_class_name}
        return MEETING_TITLES[self.kind] % names

    @property
    def description(self) -> str:
        start = format_day_and_time(self.starts_at)
        return _format_in_new_zone(start) if self.kind == EffectKind.RETIMED else start


Effect = LessonEffect | OverlapEffect | MeetingEffect


def _format_in_new_zone(formatted_time: str) -> str:
    return _("%(time)s in the academy’s new time zone") % {"time": formatted_time}
