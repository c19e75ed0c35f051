from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import pgettext_lazy
from django_stubs_ext import StrPromise

from codetrail.core.unreadable_values import is_readable
from codetrail.core.workbooks import CellValue, Sheet
from codetrail.learning.selectors.records import list_session_records
from codetrail.learning.study_summary import calculate_study_summary
from codetrail.privacy.export import attendance_sheets, guardian_sheets, learning_sheets
from codetrail.privacy.export.projects import build_project_sheet
from codetrail.students.models import GuardianLink, SchoolLevel
from codetrail.students.phone_numbers import format_phone_number
from codetrail.students.phone_regions import get_phone_region
from codetrail.students.selectors.contacts import find_guardian_phone_number

SCHOOL_LEVEL_LABELS: dict[str, StrPromise] = {
    SchoolLevel.ELEMENTARY: pgettext_lazy("school level", "Elementary"),
    SchoolLevel.MIDDLE: pgettext_lazy("school level", "Middle"),
}


def build_export_sheets(*, link: GuardianLink) -> list[Sheet]:
    """Return everything that the guardian of `link` may see about its student."""
    return [
        _build_overview_sheet(link),
        attendance_sheets.build_class_sheet(link.student),
        attendance_sheets.build_archive_sheet(link.student),
        attendance_sheets.build_booking_sheet(link.student),
        attendance_sheets.build_attendance_sheet(link.student),
        attendance_sheets.build_student_number_sheet(link.student),
        learning_sheets.build_unit_sheet(link.student),
        learning_sheets.build_certificate_sheet(link.student),
        learning_sheets.build_study_time_sheet(link.student),
        learning_sheets.build_problem_sheet(link.student),
        learning_sheets.build_score_sheet(link.student),
        learning_sheets.build_feedback_sheet(link.student),
        learning_sheets.build_homework_sheet(link.student),
        build_project_sheet(link.student),
        guardian_sheets.build_message_sheet(link),
        guardian_sheets.build_meeting_sheet(link),
        guardian_sheets.build_absence_report_sheet(link),
        guardian_sheets.build_alert_sheet(link),
        guardian_sheets.build_consent_sheet(link),
        guardian_sheets.build_photo_consent_sheet(link),
    ]


def _build_overview_sheet(link: GuardianLink) -> Sheet:
    student = link.student
    session_records = list_session_records(student_id=student.id)
    study_summary = calculate_study_summary(session_records, today=student.academy.get_local_date())
    rows: list[list[CellValue]] = [
        [_("Name"), student.name],
        [_("Date of birth"), student.birth_date if is_readable(student.birth_date) else None],
        [_("School level"), str(SCHOOL_LEVEL_LABELS[student.school_level])],
        [_("Academy"), student.academy.name],
        [_("Your relation"), link.relation_label],
        *_list_phone_rows(link),
        [_("Total study minutes"), study_summary.minutes],
        [_("Total XP"), study_summary.xp],
        [_("Study streak in days"), study_summary.streak],
        [_("Downloaded"), timezone.now()],
        [_("Time zone of all times"), student.academy.timezone],
    ]
    return Sheet(_("Overview"), [_("Item"), _("Value")], rows)


def _list_phone_rows(link: GuardianLink) -> list[list[CellValue]]:
    phone_number = find_guardian_phone_number(parent=link.parent)
    if phone_number is None:
        return []
    region = get_phone_region(link.student.academy.timezone)
    return [[_("Your phone number"), format_phone_number(phone_number, region=region)]]
