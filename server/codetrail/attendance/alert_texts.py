from datetime import datetime
from enum import Enum, auto

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, pgettext_lazy
from django_stubs_ext import StrPromise

from codetrail.attendance.models import ATTENDED_STATUSES, AttendanceStatus
from codetrail.attendance.records import AttendanceChange, AttendanceRecord
from codetrail.core.date_formats import format_day, format_range, format_time
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.models import NotificationType
from codetrail.scheduling.models import Lesson


class ReportAnswer(Enum):
    EXCUSED = auto()
    NO_LONGER_EXCUSED = auto()
    DECLINED = auto()


ANSWER_TITLES = {
    ReportAnswer.EXCUSED: gettext_lazy("%(student)s’s absence is excused"),
    ReportAnswer.NO_LONGER_EXCUSED: gettext_lazy("%(student)s’s absence is no longer excused"),
    ReportAnswer.DECLINED: gettext_lazy("%(student)s’s absence was not excused"),
}
CORRECTED_STATUS_LABELS: dict[str, StrPromise] = {
    AttendanceStatus.PRESENT: pgettext_lazy("corrected attendance status", "present"),
    AttendanceStatus.LATE: pgettext_lazy("corrected attendance status", "late"),
    AttendanceStatus.ABSENT: pgettext_lazy("corrected attendance status", "absent"),
    AttendanceStatus.EXCUSED: pgettext_lazy("corrected attendance status", "excused"),
}


def build_alert_text(
    alert_type: NotificationType, change: AttendanceChange, *, lesson: Lesson, is_reporter: bool
) -> MessageText:
    """`is_reporter` is whether the recipient reported the absence."""
    record = change.current
    values = {"student": change.student.name, "class_name": lesson.course_class.name}
    if alert_type == NotificationType.DEPARTURE and record.left_at:
        values["time"] = _format_time(record.left_at, lesson)
        title = _("%(student)s left the academy")
        body = _("Checked out of %(class_name)s at %(time)s.")
    elif record.arrived_at:
        values["time"] = _format_time(record.arrived_at, lesson)
        is_late = alert_type == NotificationType.LATE
        title = _("%(student)s arrived late") if is_late else _("%(student)s arrived")
        body = _("Checked in to %(class_name)s at %(time)s.")
    elif is_reporter:
        title = _("%(student)s was absent, as you reported")
        body = _(
            "You reported this absence from %(class_name)s. The academy hasn’t excused it yet."
        )
    else:
        values["times"] = format_range(
            _format_time(lesson.starts_at, lesson), _format_time(lesson.ends_at, lesson)
        )
        title = _("%(student)s was absent")
        body = _("No arrival was recorded for %(class_name)s, %(times)s.")
    return MessageText(title % values, body % values)


def build_missing_text(*, student_name: str, lesson: Lesson) -> MessageText:
    title = _("%(student)s is not here yet") % {"student": student_name}
    body = _("%(class_name)s started at %(time)s.") % {
        "class_name": lesson.course_class.name,
        "time": _format_time(lesson.starts_at, lesson),
    }
    return MessageText(title, body)


def build_correction_text(change: AttendanceChange, *, lesson: Lesson) -> MessageText:
    record = change.current
    if record.status is None:
        statement = _("%(class_name)s, %(day)s: no attendance is recorded.")
    elif record.arrived_at and change.previous.left_at and not record.left_at:
        statement = _("%(class_name)s, %(day)s: %(details)s; no departure is recorded.")
    else:
        statement = _("%(class_name)s, %(day)s: %(details)s.")
    values = _get_lesson_values(lesson) | {"details": _format_details(record, lesson)}
    return _build_correction(change.student.name, statement % values)


def build_closure_correction_text(
    *, student_name: str, lesson: Lesson, is_cancelled: bool
) -> MessageText:
    if is_cancelled:
        statement = _(
            "%(class_name)s, %(day)s: the class was cancelled, so this is not an absence."
        )
    else:
        statement = _("%(class_name)s, %(day)s: the class took place, so the absence counts.")
    return _build_correction(student_name, statement % _get_lesson_values(lesson))


def get_report_answer(change: AttendanceChange) -> ReportAnswer | None:
    """Return the answer that `change` gives to an absence report, if it gives one."""
    previous_status, status = change.previous.status, change.current.status
    if status == previous_status or status in ATTENDED_STATUSES:
        return None
    if status == AttendanceStatus.EXCUSED:
        return ReportAnswer.EXCUSED
    if previous_status == AttendanceStatus.EXCUSED:
        return ReportAnswer.NO_LONGER_EXCUSED
    return None


def _build_correction(student_name: str, statement: str) -> MessageText:
    title = _("Correction for %(student)s") % {"student": student_name}
    return MessageText(title, " ".join([statement, _("This replaces our earlier alert.")]))


def _get_lesson_values(lesson: Lesson) -> dict[str, str]:
    return {"class_name": lesson.course_class.name, "day": format_day(lesson.date)}


def _format_details(record: AttendanceRecord, lesson: Lesson) -> str:
    """Return, for example, "late, checked in at 16:15, left at 18:00"."""
    details = []
    if record.status:
        details.append(str(CORRECTED_STATUS_LABELS[record.status]))
    if record.arrived_at:
        arrival_time = _format_time(record.arrived_at, lesson)
        details.append(_("checked in at %(time)s") % {"time": arrival_time})
    if record.left_at:
        departure_time = _format_time(record.left_at, lesson)
        details.append(_("left at %(time)s") % {"time": departure_time})
    return ", ".join(details)


def _format_time(timestamp: datetime, lesson: Lesson) -> str:
    return format_time(timestamp.astimezone(lesson.academy.get_zone()))
