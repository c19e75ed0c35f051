from django.db import models
from django.db.models import Q
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_PARENT,
    IS_STAFF,
    IS_VISIBLE_STUDENT,
    NO_ROWS,
    USER_ID,
)
from codetrail.core.row_security import RowPolicy, build_row_policies
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student


class AttendanceStatus(models.TextChoices):
    PRESENT = "present"
    LATE = "late"
    ABSENT = "absent"
    EXCUSED = "excused"


ATTENDED_STATUSES = (AttendanceStatus.PRESENT, AttendanceStatus.LATE)


class Attendance(UUIDModel):
    student = models.ForeignKey(Student, models.CASCADE, related_name="attendances")
    lesson = models.ForeignKey(Lesson, models.CASCADE, related_name="attendances")
    # Repeats `lesson.date`, which never changes, so that an index finds a student's latest rows.
    date = models.DateField()
    status = models.CharField(max_length=16, choices=AttendanceStatus)
    # Also null for an attended day that staff entered later without times.
    arrived_at = models.DateTimeField(null=True)
    left_at = models.DateTimeField(null=True)
    # Whether the student recorded `arrived_at`, or `left_at`, at a kiosk.
    is_kiosk_arrival = models.BooleanField(db_default=False, default=False)
    is_kiosk_departure = models.BooleanField(db_default=False, default=False)
    # Written by staff and shown to guardians.
    note = EncryptedTextField(blank=True, default="")
    # The status that the arrival replaced, which undoing the arrival restores.
    replaced_status = models.CharField(max_length=16, choices=AttendanceStatus, null=True)
    # Null after a change by the cutoff job or a kiosk.
    changed_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    changed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                name="attendance_by_date", fields=["student", "date"], include=["status", "lesson"]
            ),
            models.Index(
                name="absence_by_date", fields=["student", "date"], condition=Q(status="absent")
            ),
        ]
        constraints = [
            models.UniqueConstraint(name="attendance_one_per_lesson", fields=["student", "lesson"]),
            *build_row_policies("attendance", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF),
        ]


class AbsenceReport(UUIDModel):
    """One guardian's report that a student will miss a lesson."""

    parent = models.ForeignKey(User, models.CASCADE, related_name="absence_reports")
    student = models.ForeignKey(Student, models.CASCADE, related_name="absence_reports")
    lesson = models.ForeignKey(Lesson, models.CASCADE, related_name="absence_reports")
    reason = EncryptedTextField()
    # Staff have answered that the absence stays unexcused.
    is_declined = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="absence_report_one_per_guardian", fields=["student", "lesson", "parent"]
            ),
            RowPolicy(
                name="absence_report_owner",
                command="ALL",
                condition=f"{IS_PARENT} AND parent_id = {USER_ID} AND {IS_VISIBLE_STUDENT}",
            ),
            RowPolicy(
                name="absence_report_staff_read",
                command="SELECT",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_STUDENT}",
            ),
        ]


class MakeupWaiver(UUIDModel):
    """Staff have decided that a student does not make up a lesson."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="makeup_waivers")
    lesson = models.ForeignKey(Lesson, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="makeup_waiver_unique", fields=["student", "lesson"]),
            RowPolicy(
                name="makeup_waiver_staff",
                command="ALL",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_STUDENT}",
            ),
        ]


class CutoffRun(models.Model):
    """The latest completed run of the cutoff job. The table has at most one row."""

    finished_at = models.DateTimeField()
    failed_lesson_ids = models.JSONField(default=list)

    class Meta:
        constraints = [RowPolicy(name="cutoff_run_deny", command="ALL", condition=NO_ROWS)]
