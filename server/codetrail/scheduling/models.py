from datetime import date
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.core.models import UUIDModel
from codetrail.core.policy_conditions import (
    IS_ADMIN,
    IS_OWN_ACADEMY,
    IS_STAFF,
    IS_VISIBLE_STUDENT,
)
from codetrail.core.row_security import build_row_policies
from codetrail.courses.models import Course
from codetrail.students.models import Student


class CourseClass(UUIDModel):
    academy = models.ForeignKey(Academy, models.CASCADE, related_name="classes")
    course = models.ForeignKey(Course, models.CASCADE, related_name="classes")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # Null after the teacher's account is deleted.
    teacher = models.ForeignKey(User, models.SET_NULL, null=True, related_name="classes")
    # ISO weekdays: Monday is 1 and Sunday is 7.
    weekdays = ArrayField(models.PositiveSmallIntegerField())
    # Local times in the academy's time zone.
    start_time = models.TimeField()
    end_time = models.TimeField()
    archived = models.BooleanField(default=False)
    # The last date for which lessons were generated from the schedule.
    lessons_generated_until = models.DateField(null=True)

    class Meta:
        constraints = build_row_policies("course_class", rows=IS_OWN_ACADEMY, writers=IS_ADMIN)


class EnrollmentQuerySet(models.QuerySet["Enrollment"]):
    def filter_in_range(self, first_date: date | F, last_date: date | F) -> Self:
        """Keep the enrollments that include a date from `first_date` to `last_date`."""
        return self.filter(
            Q(ended_at=None) | Q(ended_at__gte=first_date), started_at__lte=last_date
        )


class Enrollment(UUIDModel):
    student = models.ForeignKey(Student, models.CASCADE, related_name="enrollments")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, related_name="enrollments")
    # Both dates are inclusive.
    started_at = models.DateField()
    ended_at = models.DateField(null=True)
    active = models.GeneratedField(
        expression=Q(ended_at__isnull=True), output_field=models.BooleanField(), db_persist=True
    )
    created_at = models.DateTimeField(default=timezone.now)

    objects = EnrollmentQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="enrollment_one_active_per_class",
                fields=["student", "course_class"],
                condition=Q(ended_at__isnull=True),
            ),
            *build_row_policies("enrollment", rows=IS_VISIBLE_STUDENT, writers=IS_ADMIN),
        ]

    def includes_lesson(self, lesson: "Lesson") -> bool:
        """`lesson` is one of the class's."""
        return self.started_at <= lesson.date <= (self.ended_at or date.max)


class Closure(UUIDModel):
    """Cancels the lessons of `course_class`, or of every class if null, in an inclusive range."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="closures")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, null=True, related_name="+")
    start_date = models.DateField()
    end_date = models.DateField()

    class Meta:
        constraints = build_row_policies("closure", rows=IS_OWN_ACADEMY, writers=IS_STAFF)


class LessonKind(models.TextChoices):
    REGULAR = "regular"
    MAKEUP = "makeup"
    SPECIAL = "special"


class Lesson(UUIDModel):
    """One dated occurrence of a class."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="lessons")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, related_name="lessons")
    kind = models.CharField(max_length=16, choices=LessonKind, default=LessonKind.REGULAR)
    date = models.DateField()
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["academy", "date"])]
        constraints = [
            models.UniqueConstraint(name="lesson_one_per_date", fields=["course_class", "date"]),
            *build_row_policies("lesson", rows=IS_OWN_ACADEMY, writers=IS_STAFF),
        ]
