from django.db import models
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import IS_VISIBLE_STUDENT, USER_ID
from codetrail.core.row_security import RowPolicy
from codetrail.students.models import Student

IS_OWN_NOTIFICATION = f"recipient_id = {USER_ID} AND (student_id IS NULL OR {IS_VISIBLE_STUDENT})"


class NotificationType(models.TextChoices):
    ARRIVAL = "arrival"
    DEPARTURE = "departure"
    LATE = "late"
    ABSENT = "absent"
    FEEDBACK = "feedback"
    MEETING = "meeting"
    CLOSURE = "closure"
    MAKEUP = "makeup"
    SPECIAL = "special"
    GENERAL = "general"
    TERM = "term"
    MATERIAL = "material"
    MONTHLY_REPORT = "monthly_report"
    DELETION_REQUEST = "deletion_request"


class Notification(UUIDModel):
    """One message to one recipient. It stays readable in the app whatever its delivery did."""

    recipient = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    student = models.ForeignKey(Student, models.CASCADE, null=True, related_name="notifications")
    type = models.CharField(max_length=32, choices=NotificationType)
    title = EncryptedTextField()
    body = EncryptedTextField()
    # Identifies what a tap opens, such as a notice's id or a report's month.
    target = models.CharField(max_length=64, blank=True)
    # Identifies the cause, so that a retry or a repeated job notifies a recipient once.
    idempotency_key = models.CharField(max_length=200)
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="notification_one_per_cause", fields=["idempotency_key", "recipient"]
            ),
            RowPolicy(name="notification_read", command="SELECT", condition=IS_OWN_NOTIFICATION),
            RowPolicy(name="notification_update", command="UPDATE", condition=IS_OWN_NOTIFICATION),
        ]
