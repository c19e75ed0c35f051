"""What a write did to the timetable, as its preview and its messages state it."""

from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from codetrail.notifications.drafts import TextBuilder
from codetrail.timetable.effects import Effect

# The start of the idempotency key of each message, by which the inbox selects them.
MESSAGE_KEY_PREFIX = "timetable:"


@dataclass(frozen=True, kw_only=True)
class PlannedLesson:
    """A lesson at which a student is expected. Its times are in the academy's time zone."""

    class_name: str
    teacher_id: UUID | None
    course_title: str
    starts_at: datetime
    ends_at: datetime
    # The last date for which the class's lessons exist.
    generated_until: date | None
    # False if only a booking adds the student to the lesson.
    is_enrolled: bool

    def overlaps_range(self, starts_at: datetime, ends_at: datetime) -> bool:
        return self.starts_at < ends_at and starts_at < self.ends_at


# A class id and a date.
LessonKey = tuple[UUID, date]
# One student's lessons, in time order.
Timetable = dict[LessonKey, PlannedLesson]


@dataclass(frozen=True)
class SharedEffect:
    effect: Effect
    student_count: int
    # The names of the first few students.
    student_names: list[str]


@dataclass(frozen=True, kw_only=True)
class Opening:
    """The start of one guardian's message. It is sent even if no lesson of theirs changes."""

    student_id: UUID
    # The other students whom the text names.
    sibling_ids: list[UUID] = field(default_factory=list)
    # A `NotificationType`, whose toggle then applies to the whole message.
    type: str
    build_text: TextBuilder
    target: str = ""
    # The idempotency key of the notice that the text quotes, which the inbox lists by itself.
    notice_key: str | None = None


@dataclass
class TimetableChange:
    # Set by the write, by guardian id.
    openings: dict[UUID, Opening] = field(default_factory=dict)
    # Set by a write that also sends alerts of its own, so that their recipients are counted.
    alerted_guardian_ids: set[UUID] = field(default_factory=set)
    # Set after the write.
    effects: list[SharedEffect] = field(default_factory=list)
    notified_guardian_count: int = 0
