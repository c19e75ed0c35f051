from django.db import transaction

from codetrail.core.unreadable_values import is_readable
from codetrail.kiosks.models import StudentNumber
from codetrail.kiosks.numbers import hash_number
from codetrail.rosters.guardian_emails import hash_guardian_email
from codetrail.rosters.models import GuardianInvitation
from codetrail.students.invite_codes import hash_invite_code
from codetrail.students.models import InviteCode


@transaction.atomic
def recalculate_keyed_hashes() -> None:
    """Recalculate the long-lived hashes that depend on SECRET_KEY from their encrypted values."""
    for invite_code in filter(is_readable, InviteCode.objects.iterator()):
        invite_code.code_hash = hash_invite_code(invite_code.code)
        invite_code.save(update_fields=["code_hash"])
    for invitation in filter(is_readable, GuardianInvitation.objects.iterator()):
        invitation.email_hash = hash_guardian_email(invitation.email)
        invitation.save(update_fields=["email_hash"])
    for row in filter(is_readable, StudentNumber.objects.select_related("student").iterator()):
        row.number_hash = hash_number(academy_id=row.student.academy_id, number=row.number)
        row.save(update_fields=["number_hash"])
