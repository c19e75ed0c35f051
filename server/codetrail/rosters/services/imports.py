from dataclasses import dataclass

from django.db import transaction

from codetrail.accounts.models import Academy
from codetrail.core.errors import InvalidInputError
from codetrail.rosters.guardian_emails import hash_guardian_email
from codetrail.rosters.import_plan import RowStatus
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.parsing.sheets import Sheet
from codetrail.rosters.selectors.invitation_groups import (
    InvitationGroup,
    count_guardians,
    group_invitations,
)
from codetrail.rosters.selectors.previews import RosterOptions, RosterPreview, get_roster_preview
from codetrail.scheduling.locks import lock_timetable
from codetrail.scheduling.models import Enrollment
from codetrail.scheduling.services.enrollments import add_enrollments
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import Student
from codetrail.timetable.services.changes import track_timetable_change


@dataclass(frozen=True)
class ImportResult:
    student_count: int
    enrollment_count: int
    uninvited_guardian_count: int


@transaction.atomic
def import_roster(*, academy: Academy, sheets: list[Sheet], options: RosterOptions) -> ImportResult:
    """Save every row or none. Students, enrollments and addresses that exist are kept."""
    # Names are encrypted, so no constraint stops concurrent imports from adding a student twice.
    lock_timetable(academy_id=academy.id)
    preview = get_roster_preview(academy=academy, sheets=sheets, options=options)
    _check_importable(preview)

    today = academy.get_local_date()
    new_students = []
    invitations = []
    enrollments = []
    for row in preview.rows:
        if row.student is None:
            raise InvalidInputError(f"Row {row.number}: {row.error_message} Nothing was imported.")
        if row.status == RowStatus.NEW:
            new_students.append(row.student)
        enrollments += [
            Enrollment(
                student_id=row.student.id,
                course_class=course_class,
                course_id=course_class.course_id,
                started_at=today,
            )
            for course_class in row.added_classes
        ]
        invitations += [
            GuardianInvitation(
                student_id=row.student.id, email=email, email_hash=hash_guardian_email(email)
            )
            for email in row.added_emails
        ]

    Student.objects.bulk_create(new_students)
    GuardianInvitation.objects.bulk_create(invitations, ignore_conflicts=True)
    # A new student has no guardian to notify.
    enrolled_ids = {enrollment.student_id for enrollment in enrollments}
    existing_ids = enrolled_ids - {student.id for student in new_students}
    with track_timetable_change(academy=academy, student_ids=existing_ids):
        add_enrollments(academy=academy, enrollments=enrollments)
    emit_roster_changed(academy_id=academy.id)
    uninvited_rows = group_invitations(academy=academy)[InvitationGroup.NOT_INVITED]
    return ImportResult(
        student_count=len(new_students),
        enrollment_count=len(enrollments),
        uninvited_guardian_count=count_guardians(uninvited_rows),
    )


def _check_importable(preview: RosterPreview) -> None:
    if not preview.has_required_columns:
        raise InvalidInputError("Choose the columns that hold the name and the birth date.")
    if preview.ambiguous_date and not preview.rows:
        raise InvalidInputError(f"Choose which date “{preview.ambiguous_date.text}” is.")
