import secrets
from datetime import date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import Q
from django.utils import timezone

from codetrail.core.languages import MAX_LANGUAGE_CODE_LENGTH
from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    ACADEMY_ID,
    IS_ADMIN,
    IS_OWN_ACADEMY,
    IS_STAFF,
    NO_ROWS,
    USER_ID,
    USER_ROLE,
)
from codetrail.core.row_security import RowPolicy

SESSION_IDLE_TIMEOUT = timedelta(days=90)


class Academy(UUIDModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    timezone = models.CharField(max_length=64)
    # The language of invitations and kiosks.
    language = models.CharField(max_length=MAX_LANGUAGE_CODE_LENGTH, db_default="en", default="en")
    late_grace_min = models.PositiveSmallIntegerField(default=10)
    phone_number = models.CharField(max_length=30, blank=True)
    # The local times between which staff get pushes about messages. The range can pass midnight.
    message_hours_start = models.TimeField(db_default=time(9), default=time(9))
    message_hours_end = models.TimeField(db_default=time(21), default=time(21))
    deleted_student_count = models.PositiveIntegerField(db_default=0, default=0)
    deleted_guardian_count = models.PositiveIntegerField(db_default=0, default=0)
    # True from the deletion until the worker has deleted the last row.
    is_deleted = models.BooleanField(db_default=False, default=False)

    class Meta:
        constraints = [
            RowPolicy(name="academy_member_read", command="SELECT", condition=f"id = {ACADEMY_ID}"),
            RowPolicy(
                name="academy_admin_update",
                command="UPDATE",
                condition=f"{IS_ADMIN} AND id = {ACADEMY_ID}",
            ),
        ]

    def get_zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_local_now(self) -> datetime:
        return datetime.now(self.get_zone())

    def get_local_date(self) -> date:
        return self.get_local_now().date()


class Role(models.TextChoices):
    PARENT = "parent"
    TEACHER = "teacher"
    ADMIN = "admin"


STAFF_ROLES = (Role.TEACHER, Role.ADMIN)


def generate_auth_subject() -> str:
    return secrets.token_urlsafe(24)


class User(UUIDModel, AbstractBaseUser):
    """An account. `academy` and `role` are null until it joins or creates an academy."""

    email = models.EmailField(unique=True)
    # Opaque and permanent; also the WebAuthn user handle.
    auth_subject = models.CharField(max_length=64, unique=True, default=generate_auth_subject)
    academy = models.ForeignKey(Academy, models.CASCADE, null=True, related_name="users")
    role = models.CharField(max_length=16, choices=Role, null=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    # The language of the user's pushes and e-mails, which the app keeps equal to its own.
    language = models.CharField(max_length=MAX_LANGUAGE_CODE_LENGTH, db_default="en", default="en")
    is_active = models.BooleanField(default=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_role_requires_academy",
                condition=Q(academy__isnull=True, role__isnull=True)
                | Q(academy__isnull=False, role__isnull=False),
            ),
            RowPolicy(name="user_self_read", command="SELECT", condition=f"id = {USER_ID}"),
            # Users cannot change their own role or academy.
            RowPolicy(
                name="user_self_update",
                command="UPDATE",
                condition=f"id = {USER_ID} AND role IS NOT DISTINCT FROM {USER_ROLE}"
                f" AND academy_id IS NOT DISTINCT FROM {ACADEMY_ID}",
            ),
            # Parents read staff but never each other.
            RowPolicy(
                name="user_member_read",
                command="SELECT",
                condition=f"{IS_OWN_ACADEMY} AND ({IS_STAFF} OR role <> 'parent')",
            ),
            RowPolicy(
                name="user_admin_update",
                command="UPDATE",
                condition=f"{IS_ADMIN} AND {IS_OWN_ACADEMY} AND role <> 'parent'",
            ),
        ]

    def __str__(self) -> str:
        # The inherited method returns the e-mail address, which must not reach logs.
        return str(self.id)

    def get_academy(self) -> Academy:
        if self.academy is None:
            raise ValueError(f"User {self.id} has no academy.")
        return self.academy


class SessionTokenQuerySet(models.QuerySet["SessionToken"]):
    def filter_valid(self) -> Self:
        idle_since = timezone.now() - SESSION_IDLE_TIMEOUT
        return self.filter(user__is_active=True, last_used_at__gt=idle_since)


class SessionToken(UUIDModel):
    """The session of one device."""

    user = models.ForeignKey(User, models.CASCADE, related_name="session_tokens")
    token_hash = models.CharField(max_length=64, unique=True)
    last_used_at = models.DateTimeField(default=timezone.now)

    objects = SessionTokenQuerySet.as_manager()

    class Meta:
        constraints = [
            RowPolicy(name="session_token_owner", command="ALL", condition=f"user_id = {USER_ID}")
        ]


class EmailCodePurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    EMAIL_CHANGE = "email_change"


class EmailCode(models.Model):
    """The latest code of an address. `code_hash` covers its purpose."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [RowPolicy(name="email_code_deny", command="ALL", condition=NO_ROWS)]


class EmailChange(UUIDModel):
    """A change of address that the owner of `previous_email` can undo until `expires_at`."""

    user = models.ForeignKey(User, models.CASCADE, related_name="email_changes")
    previous_email = models.EmailField()
    token_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [RowPolicy(name="email_change_deny", command="ALL", condition=NO_ROWS)]


class StaffInvitation(UUIDModel):
    """Changes no account until the owner of `email` signs in and accepts."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="staff_invitations")
    email = models.EmailField(db_index=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    role = models.CharField(max_length=16, choices=Role)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="staff_invitation_unique", fields=["academy", "email"]),
            RowPolicy(
                name="staff_invitation_admin",
                command="ALL",
                condition=f"{IS_ADMIN} AND {IS_OWN_ACADEMY}",
            ),
        ]

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()
