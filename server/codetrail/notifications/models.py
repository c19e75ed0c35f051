from django.db import models
from django.db.models import Q
from django.utils import timezone

from codetrail.accounts.models import Academy, SessionToken, StaffInvitation, User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_OWN_ACADEMY,
    IS_VISIBLE_STUDENT,
    USER_ID,
    VISIBLE_STUDENT_IDS,
)
from codetrail.core.row_security import RowPolicy
from codetrail.students.models import Student

MAX_PUSH_TOKEN_LENGTH = 1024

IS_OWN_NOTIFICATION = (
    f"recipient_id = {USER_ID} AND (student_id IS NULL OR {IS_VISIBLE_STUDENT})"
    f" AND (sibling_ids = '[]' OR sibling_ids <@ to_jsonb({VISIBLE_STUDENT_IDS}))"
)


class NotificationType(models.TextChoices):
    ARRIVAL = "arrival"
    DEPARTURE = "departure"
    LATE = "late"
    ABSENT = "absent"
    ABSENCE_REPORT = "absence_report"
    FEEDBACK = "feedback"
    MEETING = "meeting"
    CLOSURE = "closure"
    MAKEUP = "makeup"
    SPECIAL = "special"
    GENERAL = "general"
    TERM = "term"
    MATERIAL = "material"
    TIMETABLE = "timetable"
    MONTHLY_REPORT = "monthly_report"
    COURSE_COMPLETION = "course_completion"
    MESSAGE = "message"
    PROJECT = "project"
    DELETION_REQUEST = "deletion_request"


class DeliveryStatus(models.TextChoices):
    PUSH_PENDING = "push_pending"
    EMAIL_PENDING = "email_pending"
    PUSHED = "pushed"
    EMAILED = "emailed"
    SKIPPED = "skipped"
    FAILED = "failed"


class Notification(UUIDModel):
    """One message to one recipient. It stays readable in the app whatever its delivery did."""

    recipient = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    student = models.ForeignKey(Student, models.CASCADE, null=True, related_name="notifications")
    # The ids of the other students whom the text names. It needs consent for each of them too.
    sibling_ids = models.JSONField(default=list)
    type = models.CharField(max_length=32, choices=NotificationType)
    # The type whose toggle and e-mail fallback apply. Null means `type`.
    toggle_type = models.CharField(max_length=32, choices=NotificationType, null=True)
    title = EncryptedTextField()
    body = EncryptedTextField()
    # Identifies what a tap opens, such as a notice's id or a report's month.
    target = models.CharField(max_length=64, blank=True)
    # Identifies the cause, so that a retry or a repeated job notifies a recipient once.
    idempotency_key = models.CharField(max_length=200)
    # The `idempotency_key` of each notification that this one corrects. Null unless a correction.
    # An ArrayField would disable the UNNEST form of bulk_create(), which a broadcast needs.
    corrected_keys = models.JSONField(null=True)
    # Unless it is empty, only a recipient's latest notification with this key is delivered.
    series_key = models.CharField(max_length=100, blank=True, default="")
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)
    # Only a row that `create_notifications` stores is delivered.
    delivery_status = models.CharField(
        max_length=16, choices=DeliveryStatus, default=DeliveryStatus.SKIPPED
    )
    # Null unless the last push failed and another attempt will follow.
    retry_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="notification_pending",
                fields=["delivery_status"],
                condition=Q(delivery_status="push_pending"),
            )
        ]
        constraints = [
            models.UniqueConstraint(
                name="notification_one_per_cause", fields=["idempotency_key", "recipient"]
            ),
            RowPolicy(name="notification_read", command="SELECT", condition=IS_OWN_NOTIFICATION),
            RowPolicy(name="notification_update", command="UPDATE", condition=IS_OWN_NOTIFICATION),
        ]


class NotificationPreference(UUIDModel):
    """One toggle of one user. A type without a row is enabled."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notification_preferences")
    type = models.CharField(max_length=32, choices=NotificationType)
    enabled = models.BooleanField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="notification_preference_unique", fields=["user", "type"]),
            RowPolicy(
                name="notification_preference_owner",
                command="ALL",
                condition=f"user_id = {USER_ID}",
            ),
        ]


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class PushDevice(UUIDModel):
    """The APNs or FCM token of one session. Signing out deletes it by cascade."""

    session = models.OneToOneField(SessionToken, models.CASCADE, related_name="push_device")
    token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, unique=True)
    platform = models.CharField(max_length=16, choices=PushPlatform)

    class Meta:
        constraints = [
            RowPolicy(
                name="push_device_owner",
                command="ALL",
                condition="session_id IN"
                f" (SELECT id FROM accounts_sessiontoken WHERE user_id = {USER_ID})",
            )
        ]


class EmailKind(models.TextChoices):
    """Selects the function in EMAIL_RENDERERS that renders an e-mail when it is sent."""

    ALERT = "alert"
    GUARDIAN_INVITATION = "guardian_invitation"
    STAFF_INVITATION = "staff_invitation"
    TEXT = "text"


INVITATION_KINDS = (EmailKind.GUARDIAN_INVITATION, EmailKind.STAFF_INVITATION)


class EmailStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    SKIPPED = "skipped"
    FAILED = "failed"


class OutgoingEmail(UUIDModel):
    """One e-mail to one recipient. The pending rows are the queue."""

    academy = models.ForeignKey(Academy, models.CASCADE, null=True, related_name="outgoing_emails")
    kind = models.CharField(max_length=32, choices=EmailKind)
    # Null unless `kind` is ALERT.
    notification = models.OneToOneField(
        Notification, models.CASCADE, null=True, related_name="outgoing_email"
    )
    # SET_NULL, so that the e-mail of a revoked invitation still counts toward the daily limit.
    staff_invitation = models.OneToOneField(
        StaffInvitation, models.SET_NULL, null=True, related_name="outgoing_email"
    )
    # These three are empty unless `kind` is TEXT and `status` is PENDING.
    recipient = EncryptedTextField(default="")
    subject = EncryptedTextField(default="")
    body = EncryptedTextField(default="")
    status = models.CharField(max_length=16, choices=EmailStatus, default=EmailStatus.PENDING)
    due_at = models.DateTimeField(default=timezone.now)
    first_attempt_at = models.DateTimeField(null=True)
    last_attempt_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="outgoing_email_pending",
                fields=["academy", "due_at"],
                condition=Q(status="pending"),
            ),
            models.Index(name="outgoing_email_attempted", fields=["academy", "last_attempt_at"]),
        ]
        constraints = [
            # Admins read the delivery status of their invitations.
            RowPolicy(
                name="outgoing_email_admin_read",
                command="SELECT",
                condition=f"{IS_ADMIN} AND {IS_OWN_ACADEMY}"
                " AND kind IN ('guardian_invitation', 'staff_invitation')",
            )
        ]
