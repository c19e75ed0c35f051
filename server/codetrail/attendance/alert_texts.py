from dataclasses import dataclass
from datetime import datetime

from codetrail.attendance.models import ATTENDED_STATUSES, AttendanceStatus
from codetrail.attendance.records import AttendanceChange, AttendanceRecord
from codetrail.core.date_formats import format_day
from codetrail.notifications.models import NotificationType
from codetrail.scheduling.models import Lesson


@dataclass(frozen=True)
class AlertText:
    title: str
    body: str


def build_alert_text(
    alert_type: NotificationType, change: AttendanceChange, *, lesson: Lesson, is_reporter: bool
) -> AlertText:
    """`is_reporter` is whether the recipient reported the absence."""
    name, record = change.student.name, change.current
    class_name = lesson.course_class.name
    if alert_type == NotificationType.DEPARTURE and record.left_at:
        body = f"Checked out of {class_name} at {_format_time(record.left_at, lesson)}."
        return AlertText(f"{name} left the academy", body)
    if record.arrived_at:
        verb = "arrived late" if alert_type == NotificationType.LATE else "arrived"
        body = f"Checked in to {class_name} at {_format_time(record.arrived_at, lesson)}."
        return AlertText(f"{name} {verb}", body)
    if is_reporter:
        body = f"You reported this absence from {class_name}. The academy hasn’t excused it yet."
        return AlertText(f"{name} was absent, as you reported", body)
    end_time = _format_time(lesson.ends_at, lesson)
    start_time = _format_time(lesson.starts_at, lesson)
    body = f"No arrival was recorded for {class_name}, {start_time} – {end_time}."
    return AlertText(f"{name} was absent", body)


def build_missing_text(*, student_name: str, lesson: Lesson) -> AlertText:
    start_time = _format_time(lesson.starts_at, lesson)
    body = f"{lesson.course_class.name} started at {start_time}."
    return AlertText(f"{student_name} is not here yet", body)


def build_correction_text(change: AttendanceChange, *, lesson: Lesson) -> AlertText:
    summary = _summarize_record(change.current, lesson)
    if change.current.arrived_at and change.previous.left_at and not change.current.left_at:
        summary += "; no departure is recorded"
    return _build_correction(change.student.name, lesson, summary)


def get_answer_title(change: AttendanceChange) -> str | None:
    """Return the answer that `change` gives to an absence report, if it gives one."""
    previous_status, status = change.previous.status, change.current.status
    if status == previous_status or status in ATTENDED_STATUSES:
        return None
    if status == AttendanceStatus.EXCUSED:
        return f"{change.student.name}’s absence is excused"
    if previous_status == AttendanceStatus.EXCUSED:
        return f"{change.student.name}’s absence is no longer excused"
    return None


def build_closure_correction_text(
    *, student_name: str, lesson: Lesson, is_cancelled: bool
) -> AlertText:
    if is_cancelled:
        summary = "the class was cancelled, so this is not an absence"
    else:
        summary = "the class took place, so the absence counts"
    return _build_correction(student_name, lesson, summary)


def _build_correction(student_name: str, lesson: Lesson, summary: str) -> AlertText:
    day = format_day(lesson.date)
    body = f"{lesson.course_class.name}, {day}: {summary}. This replaces our earlier alert."
    return AlertText(f"Correction for {student_name}", body)


def _summarize_record(record: AttendanceRecord, lesson: Lesson) -> str:
    if record.status is None:
        return "no attendance is recorded"
    parts = [record.status]
    if record.arrived_at:
        parts.append(f"checked in at {_format_time(record.arrived_at, lesson)}")
    if record.left_at:
        parts.append(f"left at {_format_time(record.left_at, lesson)}")
    return ", ".join(parts)


def _format_time(timestamp: datetime, lesson: Lesson) -> str:
    return f"{timestamp.astimezone(lesson.academy.get_zone()):%H:%M}"
