from django.db import transaction
from django.utils import timezone

from codetrail.accounts.events import emit_account_changed
from codetrail.attendance.models import AbsenceReport
from codetrail.core.row_security import bypass_row_security
from codetrail.meetings.services.release import release_parent_meetings
from codetrail.rosters.services.invitations import delete_guardian_invitations
from codetrail.students.events import emit_student_changed
from codetrail.students.models import Consent, GuardianLink
from codetrail.students.services.paper_consents import end_paper_consent


@transaction.atomic
def grant_consent(*, link: GuardianLink, guardian_name: str, text_version: int) -> None:
    """Record the consent of the guardian of `link`, unless it is already active."""
    Consent.objects.get_or_create(
        student_id=link.student_id,
        parent_id=link.parent_id,
        withdrawn_at=None,
        defaults={"guardian_name": guardian_name, "text_version": text_version},
    )
    if not link.parent.display_name:
        link.parent.display_name = guardian_name
        link.parent.save(update_fields=["display_name"])
    _emit_access_changed(link)


@transaction.atomic
def withdraw_consent(*, link: GuardianLink) -> None:
    """End the guardian's consent and future meetings, and the student's paper consent."""
    consents = Consent.objects.filter(student_id=link.student_id, parent_id=link.parent_id)
    ended_count = consents.filter_active().update(withdrawn_at=timezone.now())
    # A repeated request must not end a paper consent that was recorded after the withdrawal.
    if ended_count > 0:
        with bypass_row_security():
            end_paper_consent(student_id=link.student_id)
        release_parent_meetings(parent=link.parent, student_id=link.student_id)
        _emit_access_changed(link)


@transaction.atomic
def unlink_guardian(*, link: GuardianLink) -> None:
    """Delete `link`, its reports and its invitation. Its consent and future meetings end."""
    delete_guardian_invitations(parent=link.parent, student_id=link.student_id)
    release_parent_meetings(parent=link.parent, student_id=link.student_id)
    consents = Consent.objects.filter(parent=link.parent, student=link.student)
    with bypass_row_security():
        consents.filter_active().update(withdrawn_at=timezone.now())
        consents.update(is_unlinked=True)
        AbsenceReport.objects.filter(parent=link.parent, student=link.student).delete()
    _emit_access_changed(link)
    link.delete()


def _emit_access_changed(link: GuardianLink) -> None:
    emit_account_changed(user_ids=[link.parent_id])
    # A guardian who has withdrawn can no longer read the student.
    with bypass_row_security():
        student = link.student
    emit_student_changed(student=student)
