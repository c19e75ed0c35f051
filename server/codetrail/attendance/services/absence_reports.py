from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from codetrail.accounts.models import User
from codetrail.attendance.events import emit_absence_report_changed
from codetrail.attendance.models import AbsenceReport
from codetrail.attendance.selectors.absence_reports import get_absence_overview
from codetrail.attendance.selectors.records import get_student_record
from codetrail.core.errors import ConflictError
from codetrail.students.models import Student


@transaction.atomic
def create_absence_reports(
    *, parent: User, student: Student, lesson_ids: list[UUID], reason: str
) -> None:
    """Report each lesson. Reporting a lesson again replaces its reason."""
    overview = get_absence_overview(parent=parent, student_id=student.id)
    allowed_days = overview.reportable_days + [report.day for report in overview.reports]
    if not set(lesson_ids) <= {day.lesson_id for day in allowed_days}:
        raise ConflictError("One of these classes has ended or changed. Please choose again.")
    AbsenceReport.objects.bulk_create(
        [
            AbsenceReport(parent=parent, student=student, lesson_id=lesson_id, reason=reason)
            # A fixed order prevents a deadlock between two concurrent requests.
            for lesson_id in sorted(set(lesson_ids))
        ],
        update_conflicts=True,
        unique_fields=["student", "lesson", "parent"],
        update_fields=["reason"],
    )
    _, record = get_student_record(lesson_id=lesson_ids[0], student_id=student.id)
    emit_absence_report_changed(record, parent=parent)


@transaction.atomic
def withdraw_absence_report(*, parent: User, report_id: UUID) -> None:
    report = get_object_or_404(parent.absence_reports, id=report_id)
    _, record = get_student_record(lesson_id=report.lesson_id, student_id=report.student_id)
    report.delete()
    emit_absence_report_changed(record, parent=parent)
