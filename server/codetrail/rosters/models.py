from django.db import models
from django.db.models import Q

from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_VISIBLE_STUDENT,
)
from codetrail.core.row_security import RowPolicy
from codetrail.students.models import InviteCode, Student


class InvitationDelivery(models.TextChoices):
    UNSENT = "unsent"
    QUEUED = "queued"
    SENT = "sent"
    REFUSED = "refused"


class GuardianInvitation(UUIDModel):
    """A guardian's e-mail address for one student, and the invite code that was sent to it."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="invitations")
    email = EncryptedTextField()
    email_hash = models.CharField(max_length=64, db_index=True)
    # CASCADE, so that the address of a revoked code is not invited again.
    invite_code = models.OneToOneField(
        InviteCode, models.CASCADE, null=True, related_name="invitation"
    )
    delivery = models.CharField(
        max_length=16, choices=InvitationDelivery, default=InvitationDelivery.UNSENT
    )
    queued_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="invitation_queue",
                fields=["queued_at"],
                condition=Q(delivery=InvitationDelivery.QUEUED),
            )
        ]
        constraints = [
            models.UniqueConstraint(
                name="guardian_invitation_unique", fields=["student", "email_hash"]
            ),
            RowPolicy(
                name="guardian_invitation_admin",
                command="ALL",
                condition=f"{IS_ADMIN} AND {IS_VISIBLE_STUDENT}",
            ),
        ]
