from datetime import datetime, timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import IS_ADMIN, IS_OWN_ACADEMY, IS_STAFF, IS_VISIBLE_STUDENT
from codetrail.core.row_security import RowPolicy, build_row_policies
from codetrail.core.versions import calculate_version
from codetrail.students.models import Student

# An open kiosk sends a request every minute.
OFFLINE_TIMEOUT = timedelta(minutes=3)
MAX_WRONG_NUMBER_COUNT = 30


class Kiosk(UUIDModel):
    """A device at the door. Revoking it deletes the row."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="kiosks")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    token_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_contact_at = models.DateTimeField(default=timezone.now)
    # The distinct wrong numbers of the rate limit's current window.
    wrong_number_hashes = ArrayField(models.CharField(max_length=64), default=list)
    wrong_numbers_expire_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            RowPolicy(
                name="kiosk_admin", command="ALL", condition=f"{IS_ADMIN} AND {IS_OWN_ACADEMY}"
            )
        ]

    @property
    def version(self) -> str:
        # The device's own requests change the other fields.
        return calculate_version(self.name)

    @property
    def is_online(self) -> bool:
        return timezone.now() - self.last_contact_at < OFFLINE_TIMEOUT

    @property
    def paused_until(self) -> datetime | None:
        is_over_limit = len(self.wrong_number_hashes) > MAX_WRONG_NUMBER_COUNT
        if is_over_limit and timezone.now() < self.wrong_numbers_expire_at:
            return self.wrong_numbers_expire_at
        return None


class StudentNumber(UUIDModel):
    student = models.OneToOneField(Student, models.CASCADE, related_name="+")
    # Staff and guardians read `number`; a kiosk looks the row up by `number_hash`.
    number = EncryptedTextField()
    # Covers the academy's id, so a number is unique only within its academy.
    number_hash = models.CharField(max_length=64, unique=True)
    digit_count = models.PositiveSmallIntegerField()

    class Meta:
        constraints = build_row_policies(
            "student_number", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF
        )
