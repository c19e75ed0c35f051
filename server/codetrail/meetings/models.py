from datetime import datetime, timedelta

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
    IS_STAFF,
    IS_VISIBLE_STUDENT,
    USER_ID,
    VISIBLE_STUDENT_IDS,
)
from codetrail.core.request_time import get_request_time
from codetrail.core.row_security import RowPolicy
from codetrail.students.models import Student

MIN_CANCELLATION_LEAD_TIME = timedelta(hours=24)
# Per guardian and child.
MAX_UPCOMING_MEETING_COUNT = 2

CHILD_TEACHER_IDS = (
    "(SELECT course_class.teacher_id FROM scheduling_courseclass AS course_class"
    " JOIN scheduling_enrollment AS enrollment ON enrollment.course_class_id = course_class.id"
    f" WHERE enrollment.student_id = ANY ({VISIBLE_STUDENT_IDS}))"
)


class MeetingStatus(models.TextChoices):
    OPEN = "open"
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


BOOKED_STATUSES = (MeetingStatus.REQUESTED, MeetingStatus.CONFIRMED)


class MeetingSlot(UUIDModel):
    """A time that a teacher offers. It has a parent and a student unless its status is open."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="meeting_slots")
    teacher = models.ForeignKey(User, models.CASCADE, related_name="meeting_slots")
    starts_at = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField()
    status = models.CharField(max_length=16, choices=MeetingStatus, default=MeetingStatus.OPEN)
    # True if the status is cancelled because staff refused the request.
    is_declined = models.BooleanField(default=False)
    parent = models.ForeignKey(User, models.CASCADE, null=True, related_name="meetings")
    student = models.ForeignKey(Student, models.CASCADE, null=True, related_name="meetings")
    note = EncryptedTextField(default="")

    class Meta:
        indexes = [models.Index(fields=["status", "starts_at"])]
        constraints = [
            models.CheckConstraint(
                name="meeting_slot_family_matches_status",
                condition=Q(status="open", parent__isnull=True, student__isnull=True)
                | (~Q(status="open") & Q(parent__isnull=False, student__isnull=False)),
            ),
            RowPolicy(
                name="meeting_slot_staff",
                command="ALL",
                condition=f"{IS_STAFF} AND {IS_OWN_ACADEMY}"
                f" AND ({IS_ADMIN} OR teacher_id = {USER_ID})",
            ),
            RowPolicy(
                name="meeting_slot_parent_read_own",
                command="SELECT",
                condition=f"parent_id = {USER_ID} AND {IS_VISIBLE_STUDENT}",
            ),
            RowPolicy(
                name="meeting_slot_parent_read_open",
                command="SELECT",
                condition=f"{IS_PARENT} AND status = 'open' AND teacher_id IN {CHILD_TEACHER_IDS}",
            ),
        ]

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.duration_min)

    @property
    def has_started(self) -> bool:
        return self.starts_at <= timezone.now()

    @property
    def parent_can_cancel(self) -> bool:
        return self.starts_at - get_request_time() >= MIN_CANCELLATION_LEAD_TIME

    def overlaps_slot(self, other: "MeetingSlot") -> bool:
        return self.starts_at < other.ends_at and other.starts_at < self.ends_at

    def get_student(self) -> Student:
        if self.student is None:
            raise ValueError(f"Meeting slot {self.id} has no student.")
        return self.student
