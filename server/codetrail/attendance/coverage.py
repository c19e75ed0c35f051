"""The rule by which a check-in to one lesson also counts for another."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.records import AttendanceRecord, get_grace_end
from codetrail.scheduling.models import Lesson

MAX_LESSON_GAP = timedelta(minutes=30)


@dataclass(frozen=True)
class CheckIn:
    lesson: Lesson
    status: str | None
    arrived_at: datetime
    left_at: datetime | None
    is_kiosk_arrival: bool = False
    is_kiosk_departure: bool = False


def is_within_range(check_in: CheckIn, lesson: Lesson) -> bool:
    """Return whether `check_in` covers `lesson` unless the student leaves before it."""
    is_adjacent = lesson.starts_at <= check_in.lesson.ends_at + MAX_LESSON_GAP
    return lesson != check_in.lesson and is_adjacent and check_in.arrived_at < lesson.ends_at


def covers_lesson(check_in: CheckIn, lesson: Lesson) -> bool:
    if not is_within_range(check_in, lesson):
        return False
    # A departure during the grace period belongs to the end of the earlier lesson.
    return check_in.left_at is None or check_in.left_at > get_grace_end(lesson)


def find_covering_check_in(
    check_ins: Sequence[CheckIn], *, lesson: Lesson, record: AttendanceRecord
) -> CheckIn | None:
    """Return the last of `check_ins` that covers `lesson`, unless `record` takes precedence."""
    if record.arrived_at or record.status not in (None, AttendanceStatus.PRESENT):
        return None
    covering_check_ins = [check_in for check_in in check_ins if covers_lesson(check_in, lesson)]
    return covering_check_ins[-1] if covering_check_ins else None
