from django.db import transaction
from django.utils import timezone

from codetrail.attendance.models import AbsenceReport
from codetrail.core.row_security import bypass_row_security
from codetrail.meetings.services.release import release_parent_meetings
from codetrail.privacy.services.guardian_emails import queue_unlinked_email
from codetrail.rosters.services.invitations import delete_guardian_invitations
from codetrail.students.events import emit_access_changed
from codetrail.students.models import Consent, GuardianLink
from codetrail.students.services.paper_consents import end_paper_consent
from codetrail.students.services.photo_consents import end_photo_consent, withdraw_photo_consent


@transaction.atomic
def withdraw_consent(*, link: GuardianLink) -> None:
    """End the guardian's two consents and future meetings, and the student's paper consent."""
    consents = Consent.objects.filter(student_id=link.student_id, parent_id=link.parent_id)
    ended_count = consents.filter_active().update(withdrawn_at=timezone.now())
    # A repeated request must not end a paper consent that was recorded after the withdrawal.
    if ended_count > 0:
        withdraw_photo_consent(link=link)
        with bypass_row_security():
            end_paper_consent(student_id=link.student_id)
        release_parent_meetings(parent=link.parent, student_id=link.student_id)
        emit_access_changed(link=link)


@transaction.atomic
def unlink_guardian(*, link: GuardianLink) -> None:
    """Delete `link`, its reports and its invitation. Its consents and future meetings end."""
    queue_unlinked_email(link=link)
    delete_guardian_invitations(parent=link.parent, student_id=link.student_id)
    release_parent_meetings(parent=link.parent, student_id=link.student_id)
    consents = Consent.objects.filter(parent=link.parent, student=link.student)
    with bypass_row_security():
        consents.filter_active().update(withdrawn_at=timezone.now())
        consents.update(is_unlinked=True)
        end_photo_consent(link=link)
        AbsenceReport.objects.filter(parent=link.parent, student=link.student).delete()
    emit_access_changed(link=link)
    link.delete()
