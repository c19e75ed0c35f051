"""Learning records.

Each result row belongs to a `GradeEntry` and repeats its student and date, so that a student's
history is read without a join. `published_at` is the time of the publish that last changed the
row's values: rows are ordered by date, then by `published_at`.
"""

import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.core.encrypted_fields import EncryptedIntegerField, EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_OWN_ACADEMY,
    IS_PARENT,
    IS_STAFF,
    IS_VISIBLE_STUDENT,
    USER_ID,
)
from codetrail.core.row_security import RowPolicy, build_row_policies
from codetrail.core.unreadable_values import ResultManager
from codetrail.courses.models import Course, Unit
from codetrail.learning.weak_units import WeakReason
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student


class UnitStatus(models.TextChoices):
    """Declared in ascending order."""

    NOT_STARTED = "not_started"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"


class SharedField(models.TextChoices):
    """The values that an entry can take from `SharedGrades`."""

    UNIT = "unit"
    STATUS = "status"
    MINUTES = "minutes"
    COMMENT = "comment"
    ATTITUDE = "attitude"
    HOMEWORK = "homework"


class SharedGrades(UUIDModel):
    """The values of "For everyone" for one class and date. Guardians read only the entries."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="+")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, related_name="shared_grades")
    date = models.DateField()
    publish_id = models.UUIDField(default=uuid.uuid4)
    # Null if each student is on their own unit.
    unit = models.ForeignKey(Unit, models.SET_NULL, null=True, related_name="+")
    status = EncryptedTextField(choices=UnitStatus, null=True)
    minutes = EncryptedIntegerField(null=True)
    comment = EncryptedTextField(blank=True)
    attitude = EncryptedIntegerField(null=True)
    homework = EncryptedTextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="shared_grades_one_per_date", fields=["course_class", "date"]
            ),
            RowPolicy(
                name="shared_grades_staff",
                command="ALL",
                condition=f"{IS_STAFF} AND {IS_OWN_ACADEMY}",
            ),
        ]


class SharedProblem(UUIDModel):
    """A problem that the sheet offers to each student who is on `unit`."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="+")
    shared_grades = models.ForeignKey(SharedGrades, models.CASCADE, related_name="problems")
    unit = models.ForeignKey(Unit, models.CASCADE, related_name="+")
    index = models.PositiveSmallIntegerField()
    title = EncryptedTextField()

    class Meta:
        ordering = ["index"]
        constraints = [
            RowPolicy(
                name="shared_problem_staff",
                command="ALL",
                condition=f"{IS_STAFF} AND {IS_OWN_ACADEMY}",
            )
        ]


class GradeExclusion(UUIDModel):
    """Replaces the entry of a student who was left out. Its id serves as that entry's revision."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="+")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, related_name="grade_exclusions")
    date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="grade_exclusion_one_per_date", fields=["course_class", "date", "student"]
            ),
            RowPolicy(
                name="grade_exclusion_staff",
                command="ALL",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_STUDENT}",
            ),
        ]


class GradeEntry(UUIDModel):
    """Everything that staff published for one student, class and date."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="grade_entries")
    course_class = models.ForeignKey(CourseClass, models.RESTRICT, related_name="grade_entries")
    date = models.DateField()
    # The unit on which the student spent the entry's minutes.
    unit = models.ForeignKey(Unit, models.SET_NULL, null=True, related_name="+")
    # The values that follow `SharedGrades`. All others are the student's own.
    shared_fields = ArrayField(models.CharField(max_length=16, choices=SharedField), default=list)
    is_xp_typed = models.BooleanField(default=False)
    # Changes with every write. A write that is based on an older revision is refused.
    revision = models.UUIDField(default=uuid.uuid4)
    # Client-generated id of the last publish, by which its retry is recognized.
    publish_id = models.UUIDField(default=uuid.uuid4)
    updated_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["-date", "student"])]
        constraints = [
            models.UniqueConstraint(
                name="grade_entry_one_per_date", fields=["course_class", "date", "student"]
            ),
            *build_row_policies("grade_entry", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF),
        ]


class UnitStatusChange(UUIDModel):
    """The status that one entry gave to a unit."""

    entry = models.ForeignKey(GradeEntry, models.CASCADE, related_name="status_changes")
    student = models.ForeignKey(Student, models.CASCADE, related_name="unit_status_changes")
    unit = models.ForeignKey(Unit, models.RESTRICT, related_name="status_changes")
    status = EncryptedTextField(choices=UnitStatus)
    # A class-wide status never lowers the status that the student already has.
    is_class_wide = models.BooleanField(default=False)
    date = models.DateField()
    published_at = models.DateTimeField(default=timezone.now)

    objects = ResultManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unit_status_one_per_entry", fields=["entry", "unit"]),
            *build_row_policies("unit_status_change", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF),
        ]


class UnitProgress(UUIDModel):
    """The current status, derived from the entries. No row means not started."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="unit_progress")
    unit = models.ForeignKey(Unit, models.RESTRICT, related_name="progress")
    status = EncryptedTextField(choices=UnitStatus)
    # Date of the entry with which the unit reached `status`.
    reached_on = models.DateField()
    updated_at = models.DateTimeField(default=timezone.now)

    objects = ResultManager()

    class Meta:
        indexes = [models.Index(fields=["student", "-reached_on"])]
        constraints = [
            models.UniqueConstraint(name="unit_progress_unique", fields=["student", "unit"]),
            *build_row_policies("unit_progress", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF),
        ]


class CourseCompletion(UUIDModel):
    """The units with which a student completed a course, which later edits of it do not change."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="+")
    course = models.ForeignKey(Course, models.CASCADE, related_name="+")
    unit_ids = ArrayField(models.UUIDField())
    # False while one of `unit_ids` is reopened. The row stays, so completing that unit restores it.
    is_valid = models.BooleanField(default=True)
    # The open unit whose archiving completed the course. Restoring it adds it to `unit_ids`.
    archived_unit = models.ForeignKey(Unit, models.SET_NULL, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="course_completion_unique", fields=["student", "course"]),
            *build_row_policies("course_completion", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF),
        ]


class StudySession(UUIDModel):
    """`minutes` is null if the teacher left it blank, and `xp` if the entry earns none."""

    entry = models.OneToOneField(GradeEntry, models.CASCADE, related_name="study_session")
    student = models.ForeignKey(Student, models.CASCADE, related_name="study_sessions")
    date = models.DateField()
    minutes = EncryptedIntegerField(null=True)
    xp = EncryptedIntegerField(null=True)

    class Meta:
        constraints = build_row_policies("study_session", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF)


class ProblemAttempt(UUIDModel):
    entry = models.ForeignKey(GradeEntry, models.CASCADE, related_name="problem_attempts")
    student = models.ForeignKey(Student, models.CASCADE, related_name="problem_attempts")
    unit = models.ForeignKey(Unit, models.RESTRICT, related_name="problem_attempts")
    # Index among the entry's problems of `unit`.
    index = models.PositiveSmallIntegerField(default=0)
    problem_title = EncryptedTextField()
    attempts = EncryptedIntegerField()
    correct = EncryptedIntegerField()
    date = models.DateField()
    # The class's start time on `date`. It is also set for an unsolved problem, because a null in
    # this unencrypted column would reveal that the encrypted `correct` is 0.
    solved_at = models.DateTimeField()
    published_at = models.DateTimeField(default=timezone.now)

    objects = ResultManager()

    class Meta:
        indexes = [
            models.Index(fields=["unit", "-published_at"]),
            models.Index(fields=["student", "unit"]),
        ]
        constraints = build_row_policies(
            "problem_attempt", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF
        )


class Assessment(UUIDModel):
    entry = models.ForeignKey(GradeEntry, models.CASCADE, related_name="assessments")
    student = models.ForeignKey(Student, models.CASCADE, related_name="assessments")
    unit = models.ForeignKey(Unit, models.RESTRICT, related_name="assessments")
    score = EncryptedIntegerField()
    taken_at = models.DateField()
    published_at = models.DateTimeField(default=timezone.now)

    objects = ResultManager()

    class Meta:
        indexes = [models.Index(fields=["student", "-taken_at", "-published_at"])]
        constraints = [
            models.UniqueConstraint(name="assessment_one_per_entry", fields=["entry", "unit"]),
            *build_row_policies("assessment", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF),
        ]


class UnitSummary(UUIDModel):
    """Derived from a student's problem attempts and assessments of a unit, if there are any."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="unit_summaries")
    unit = models.ForeignKey(Unit, models.RESTRICT, related_name="+")
    first_graded_on = models.DateField()
    last_graded_on = models.DateField()
    attempt_count = EncryptedIntegerField()
    correct_count = EncryptedIntegerField()
    solved_count = EncryptedIntegerField()
    latest_score = EncryptedIntegerField(null=True)
    # Blank unless the unit is weak. A null would reveal that without the key.
    weak_reason = EncryptedTextField(choices=WeakReason, blank=True)

    objects = ResultManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unit_summary_unique", fields=["student", "unit"]),
            *build_row_policies("unit_summary", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF),
        ]


class StudentSummary(UUIDModel):
    """Derived from a student's assessments and feedback, once the student has been graded."""

    student = models.OneToOneField(Student, models.CASCADE, related_name="summary")
    # The lowest of `get_latest_assessments`.
    latest_score = EncryptedIntegerField(null=True)
    latest_attitude = EncryptedIntegerField(null=True)
    last_feedback_on = models.DateField(null=True)

    class Meta:
        constraints = [
            RowPolicy(
                name="student_summary_staff",
                command="ALL",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_STUDENT}",
            )
        ]


class Feedback(UUIDModel):
    entry = models.OneToOneField(GradeEntry, models.CASCADE, related_name="feedback")
    student = models.ForeignKey(Student, models.CASCADE, related_name="feedback")
    # Who last changed the text. Null after that account is deleted.
    teacher = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    class_date = models.DateField()
    comment = EncryptedTextField()
    # From 1 to 5, or null when the teacher gave none.
    attitude = EncryptedIntegerField(null=True)
    strengths = EncryptedTextField(blank=True)
    improvements = EncryptedTextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    is_edited = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["student", "class_date", "created_at"]),
            models.Index(fields=["teacher", "created_at"]),
        ]
        constraints = build_row_policies("feedback", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF)


class Homework(UUIDModel):
    entry = models.OneToOneField(GradeEntry, models.CASCADE, related_name="homework")
    student = models.ForeignKey(Student, models.CASCADE, related_name="homework")
    date = models.DateField()
    text = EncryptedTextField()
    # The later entry that marks the homework as done.
    done_entry = models.ForeignKey(
        GradeEntry, models.SET_NULL, null=True, related_name="done_homework"
    )

    class Meta:
        constraints = build_row_policies("homework", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF)


class FeedbackReceipt(UUIDModel):
    """Exists once `parent` has read `feedback`. Guardians cannot read each other's receipts."""

    feedback = models.ForeignKey(Feedback, models.CASCADE, related_name="receipts")
    student = models.ForeignKey(Student, models.CASCADE, related_name="feedback_receipts")
    parent = models.ForeignKey(User, models.CASCADE, related_name="feedback_receipts")
    read_at = models.DateTimeField(default=timezone.now)
    thanked_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="feedback_receipt_unique", fields=["feedback", "parent"]),
            RowPolicy(
                name="feedback_receipt_owner",
                command="ALL",
                condition=f"{IS_PARENT} AND parent_id = {USER_ID} AND {IS_VISIBLE_STUDENT}",
            ),
            RowPolicy(
                name="feedback_receipt_staff_read",
                command="SELECT",
                condition=f"{IS_STAFF} AND {IS_VISIBLE_STUDENT}",
            ),
        ]
