from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.models import User
from codetrail.attendance.events import emit_absence_report_changed
from codetrail.attendance.models import AbsenceReport, AttendanceStatus
from codetrail.attendance.records import AttendanceChange, AttendanceRecord
from codetrail.attendance.selectors.absence_reports import get_absence_overview
from codetrail.attendance.selectors.records import get_student_record, is_lesson_moved, lock_lessons
from codetrail.attendance.services.changes import save_attendance_changes
from codetrail.attendance.services.report_messages import (
    send_decline_answers,
    send_report_to_staff,
    send_withdrawal_to_staff,
)
from codetrail.core.errors import ConflictError
from codetrail.core.row_security import bypass_row_security
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student


@transaction.atomic
def create_absence_reports(
    *, parent: User, student: Student, lesson_ids: list[UUID], reason: str
) -> None:
    """Report each lesson. Reporting a lesson again replaces its reason."""
    overview = get_absence_overview(parent=parent, student_id=student.id)
    allowed_days = overview.reportable_days + [report.day for report in overview.reports]
    if not set(lesson_ids) <= {day.lesson_id for day in allowed_days}:
        raise ConflictError(_("One of these classes has ended or changed. Please choose again."))
    unchanged_ids = {report.day.lesson_id for report in overview.reports if report.reason == reason}
    changed_lessons = Lesson.objects.filter(id__in=set(lesson_ids) - unchanged_ids)
    # A fixed order prevents a deadlock between two concurrent requests.
    lessons = list(changed_lessons.select_related("course_class").order_by("starts_at", "id"))
    if not lessons:
        return
    AbsenceReport.objects.bulk_create(
        [
            AbsenceReport(parent=parent, student=student, lesson=lesson, reason=reason)
            for lesson in lessons
        ],
        update_conflicts=True,
        unique_fields=["student", "lesson", "parent"],
        update_fields=["reason", "is_declined", "created_at"],
    )
    send_report_to_staff(student=student, lessons=lessons)
    _student, record = get_student_record(lesson_id=lessons[0].id, student_id=student.id)
    emit_absence_report_changed(record, parent=parent)


@transaction.atomic
def withdraw_absence_report(*, parent: User, report_id: UUID) -> None:
    report = get_object_or_404(parent.absence_reports, id=report_id)
    # A guardian may neither write attendance nor read another guardian's report.
    with bypass_row_security():
        [lesson] = lock_lessons(lesson_ids=[report.lesson_id])
        student, record = get_student_record(lesson_id=lesson.id, student_id=report.student_id)
        report.delete()
        if record.status == AttendanceStatus.EXCUSED and not _is_excuse_kept(student, lesson):
            change = AttendanceChange(student, record, AttendanceRecord(student.id, lesson.id))
            [record] = save_attendance_changes([change], lesson=lesson, user=None)
    send_withdrawal_to_staff(student=student, lesson=lesson)
    emit_absence_report_changed(record, parent=parent)


@transaction.atomic
def decline_absence_reports(*, student: Student, lesson_ids: list[UUID]) -> None:
    """Answer that the absences from `lesson_ids` stay unexcused."""
    lessons = lock_lessons(lesson_ids=lesson_ids)
    absences = student.attendances.filter(lesson__in=lessons, status=AttendanceStatus.ABSENT)
    if absences.count() != len(lessons):
        raise ConflictError(_("One of these classes is not recorded as an absence."))
    reports = student.absence_reports.filter(lesson__in=lessons, is_declined=False)
    open_reports = list(reports.select_related("parent"))
    # Only its author may write a report.
    with bypass_row_security():
        reports.update(is_declined=True)
    send_decline_answers(student=student, lesson_ids=[report.lesson_id for report in open_reports])
    for report in open_reports:
        _student, record = get_student_record(lesson_id=report.lesson_id, student_id=student.id)
        emit_absence_report_changed(record, parent=report.parent)


def _is_excuse_kept(student: Student, lesson: Lesson) -> bool:
    """Return whether `lesson` has started, is moved, or has another report."""
    return (
        lesson.starts_at <= timezone.now()
        or is_lesson_moved(student=student, lesson=lesson)
        or student.absence_reports.filter(lesson=lesson).exists()
    )
