from django.db import models

from codetrail.accounts.models import Academy
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_OWN_ACADEMY,
    IS_VISIBLE_STUDENT,
)
from codetrail.core.row_security import RowPolicy
from codetrail.notifications.models import OutgoingEmail
from codetrail.students.models import InviteCode, Student


class GuardianInvitation(UUIDModel):
    """A guardian's e-mail address for one student, and the invite code that was sent to it."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="invitations")
    email = EncryptedTextField()
    email_hash = models.CharField(max_length=64, db_index=True)
    # CASCADE, so that the address of a revoked code is not invited again.
    invite_code = models.OneToOneField(
        InviteCode, models.CASCADE, null=True, related_name="invitation"
    )
    # The latest e-mail. The invitations of siblings share one.
    outgoing_email = models.ForeignKey(
        OutgoingEmail, models.SET_NULL, null=True, related_name="guardian_invitations"
    )

    class Meta:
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


class RemovedGuardian(UUIDModel):
    """Keeps imports from adding an address that was removed from `student`."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="removed_guardians")
    email_digest = EncryptedTextField()

    class Meta:
        constraints = [
            RowPolicy(
                name="removed_guardian_admin",
                command="ALL",
                condition=f"{IS_ADMIN} AND {IS_VISIBLE_STUDENT}",
            )
        ]


class RosterImport(UUIDModel):
    """The totals of an import, which a retry with the same id returns."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="roster_imports")
    student_count = models.PositiveIntegerField(default=0)
    changed_student_count = models.PositiveIntegerField(default=0)
    enrollment_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            RowPolicy(
                name="roster_import_admin",
                command="ALL",
                condition=f"{IS_ADMIN} AND {IS_OWN_ACADEMY}",
            )
        ]
