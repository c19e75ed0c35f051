from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy as _

from codetrail.accounts.models import Academy
from codetrail.core.client_ids import get_or_create_by_id
from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.kiosks.services.student_numbers import assign_student_numbers
from codetrail.rosters.guardian_emails import hash_guardian_email
from codetrail.rosters.import_plan import NEW_STUDENT_STATUSES, PlannedRow, RowStatus
from codetrail.rosters.models import GuardianInvitation, RosterImport
from codetrail.rosters.parsing.sheets import Roster
from codetrail.rosters.selectors.invitation_groups import (
    InvitationGroup,
    count_guardians,
    group_invitations,
)
from codetrail.rosters.selectors.invitations import InvitationRow
from codetrail.rosters.selectors.previews import RosterOptions, RosterPreview, get_roster_preview
from codetrail.scheduling.locks import lock_timetable
from codetrail.scheduling.services.enrollments import add_enrollments
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import Contact, Student
from codetrail.students.phone_numbers import normalize_phone_number
from codetrail.students.services.contacts import lock_contacts
from codetrail.timetable.services.changes import track_timetable_change


@dataclass(frozen=True)
class ImportResult:
    totals: RosterImport
    uninvited_guardian_count: int
    unsent_invitations: list[InvitationRow]


class OutdatedPreviewError(ConflictError):
    code = "outdated_preview"
    message = _("Some of these students were just added or changed. Check the rows and try again.")


@transaction.atomic
def import_roster(
    *,
    academy: Academy,
    roster: Roster,
    options: RosterOptions,
    import_id: UUID,
    row_numbers: Collection[int] | None,
    new_row_numbers: Collection[int],
) -> ImportResult:
    """Save the rows with `row_numbers`, or those with the status NEW if it is None.

    The totals include earlier requests with `import_id`, whose responses may have been lost.
    """
    # Names are encrypted, so no constraint stops concurrent imports from adding a student twice.
    lock_timetable(academy_id=academy.id)
    lock_contacts(academy_id=academy.id)
    preview = get_roster_preview(academy=academy, roster=roster, options=options)
    _check_importable(preview, new_row_numbers=new_row_numbers)
    if row_numbers is None:
        rows = [row for row in preview.rows if row.status == RowStatus.NEW]
    else:
        rows = [row for row in preview.rows if row.number in row_numbers]

    totals, _is_created = get_or_create_by_id(
        academy.roster_imports.all(), id=import_id, academy=academy
    )
    new_students = Student.objects.bulk_create(_list_students(rows, NEW_STUDENT_STATUSES))
    assign_student_numbers(academy_id=academy.id, students=new_students)
    changed_ids = [student.id for student in _list_students(rows, [RowStatus.CHANGED])]
    _create_invitations(rows)
    _create_contacts(rows)
    enrollments = [enrollment for row in rows for enrollment in row.added_enrollments]
    # A new student has no guardian to notify.
    with track_timetable_change(academy=academy, student_ids=changed_ids):
        add_enrollments(academy=academy, enrollments=enrollments)
    emit_roster_changed(academy_id=academy.id)

    totals.student_count += len(new_students)
    totals.changed_student_count += len(changed_ids)
    totals.enrollment_count += len({(row.student_id, row.course_class_id) for row in enrollments})
    totals.save()
    unsent_invitations = group_invitations(academy=academy)[InvitationGroup.NOT_INVITED]
    return ImportResult(totals, count_guardians(unsent_invitations), unsent_invitations)


def _check_importable(preview: RosterPreview, *, new_row_numbers: Collection[int]) -> None:
    if not preview.has_required_columns:
        raise InvalidInputError(_("Choose the columns that hold the name and the birth date."))
    if preview.ambiguous_date and not preview.rows:
        raise InvalidInputError(
            _("Choose which date “%(text)s” is.") % {"text": preview.ambiguous_date.text}
        )
    statuses = {row.status for row in preview.rows if row.number in new_row_numbers}
    if statuses & {RowStatus.DOUBTFUL, RowStatus.CHANGED}:
        raise OutdatedPreviewError


def _list_students(rows: list[PlannedRow], statuses: Collection[RowStatus]) -> list[Student]:
    students = [row.student for row in rows if row.student and row.status in statuses]
    return list(dict.fromkeys(students))


def _create_invitations(rows: list[PlannedRow]) -> None:
    invitations = [
        GuardianInvitation(student=row.student, email=email, email_hash=hash_guardian_email(email))
        for row in rows
        if row.student
        for email in row.added_emails
    ]
    GuardianInvitation.objects.bulk_create(invitations, ignore_conflicts=True)


def _create_contacts(rows: list[PlannedRow]) -> None:
    # Several rows of one student can repeat a number.
    contacts: dict[tuple[UUID, str], Contact] = {}
    for contact in (contact for row in rows for contact in row.added_contacts):
        key = (contact.student_id, normalize_phone_number(contact.phone_number))
        contacts.setdefault(key, contact)
    Contact.objects.bulk_create(contacts.values())
