from datetime import date, time
from functools import partial
from uuid import UUID

from django.utils.translation import gettext as _

from codetrail.accounts.models import Academy
from codetrail.attendance.models import Attendance
from codetrail.core.date_formats import format_month
from codetrail.core.months import MONTH_FORMAT, add_months, get_month_end
from codetrail.learning.models import GradeEntry
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.models import NotificationType
from codetrail.notifications.services.creation import GuardianMessage, notify_guardians
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.students.models import Student

NOTIFICATION_TIME = time(10)


def notify_due_monthly_reports(*, academy: Academy) -> None:
    """From 10:00 on the 1st, notify each guardian once of each child's report on the last month."""
    now = academy.get_local_now()
    if now.day != 1 or now.time() < NOTIFICATION_TIME:
        return
    month = add_months(now.date(), -1)
    students = academy.students.filter(id__in=_get_recorded_student_ids(academy, month))
    notify_guardians([_build_message(student, month) for student in students])


def _get_recorded_student_ids(academy: Academy, month: date) -> set[UUID]:
    date_range = (month, get_month_end(month))
    lessons = academy.lessons.filter(date__range=date_range).exclude(IS_LESSON_CANCELLED)
    attendances = Attendance.objects.filter(lesson__in=lessons)
    entries = GradeEntry.objects.filter(course_class__academy=academy, date__range=date_range)
    return {
        *attendances.values_list("student_id", flat=True).distinct(),
        *entries.values_list("student_id", flat=True).distinct(),
    }


def _build_message(student: Student, month: date) -> GuardianMessage:
    target = month.strftime(MONTH_FORMAT)
    return GuardianMessage(
        student_id=student.id,
        type=NotificationType.MONTHLY_REPORT,
        build_text=partial(_build_text, student, month),
        target=target,
        idempotency_key=f"monthly_report:{student.id}:{target}",
    )


def _build_text(student: Student, month: date) -> MessageText:
    values = {"student": student.name, "month": format_month(month)}
    return MessageText(
        _("%(student)s’s %(month)s report is ready") % values,
        _("See the month’s progress, attendance and highlights from the teacher."),
    )
