from datetime import date

from django.db import models
from django.db.models import Q
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_OWN_ACADEMY,
    IS_PARENT,
    USER_ID,
)
from codetrail.core.row_security import RowPolicy
from codetrail.students.models import GuardianLink, Student


class DeletionStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"
    REJECTED = "rejected"


class DeletionRequest(UUIDModel):
    """A request to delete the data of `student`, or the account of `parent` if `student` is null.

    A request that is done has neither.
    """

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="deletion_requests")
    parent = models.ForeignKey(User, models.CASCADE, null=True, related_name="deletion_requests")
    # CASCADE, because SET_NULL would turn a pending request into one for the parent's account.
    student = models.ForeignKey(
        Student, models.CASCADE, null=True, related_name="deletion_requests"
    )
    status = models.CharField(max_length=16, choices=DeletionStatus, default=DeletionStatus.PENDING)
    rejection_reason = EncryptedTextField(default="")
    created_at = models.DateTimeField(default=timezone.now)
    due_on = models.DateField()
    closed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="deletion_request_one_pending",
                fields=["parent", "student"],
                condition=Q(status=DeletionStatus.PENDING),
                nulls_distinct=False,
            ),
            RowPolicy(
                name="deletion_request_parent_read",
                command="SELECT",
                condition=f"parent_id = {USER_ID}",
            ),
            RowPolicy(
                name="deletion_request_parent_insert",
                command="INSERT",
                condition=f"{IS_PARENT} AND {IS_OWN_ACADEMY} AND parent_id = {USER_ID}"
                " AND status = 'pending' AND (student_id IS NULL OR student_id IN"
                " (SELECT link.student_id FROM students_guardianlink AS link"
                f" WHERE link.parent_id = {USER_ID}))",
            ),
            RowPolicy(
                name="deletion_request_parent_delete",
                command="DELETE",
                condition=f"parent_id = {USER_ID} AND status = 'pending'",
            ),
            RowPolicy(
                name="deletion_request_admin",
                command="ALL",
                condition=f"{IS_ADMIN} AND {IS_OWN_ACADEMY}",
            ),
        ]

    @property
    def subject_name(self) -> str:
        """The name of the student or account to delete, or "" after its deletion."""
        if self.student is not None:
            return str(self.student.name)
        if self.parent is not None:
            return self.parent.display_name or self.parent.email
        return ""

    def list_affected_links(self) -> list[GuardianLink]:
        subject = self.student or self.parent
        return list(subject.guardian_links.all()) if subject else []

    def count_days_left(self, *, today: date) -> int:
        """Return 0 on the due date, and a negative number after it."""
        return (self.due_on - today).days
