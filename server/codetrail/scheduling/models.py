from datetime import date
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.translation import pgettext_lazy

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
from codetrail.core.versions import calculate_version
from codetrail.courses.models import Course
from codetrail.students.models import Student


class CourseClass(UUIDModel):
    academy = models.ForeignKey(Academy, models.CASCADE, related_name="classes")
    course = models.ForeignKey(Course, models.CASCADE, related_name="classes")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # Null after the teacher's account is deleted.
    teacher = models.ForeignKey(User, models.SET_NULL, null=True, related_name="classes")
    # The latest schedule, which applies after `former_schedules`. Monday is 1 and Sunday is 7.
    weekdays = ArrayField(models.PositiveSmallIntegerField())
    # Local times in the academy's time zone.
    start_time = models.TimeField()
    end_time = models.TimeField()
    # The inclusive range of the regular lessons. Null is an open end.
    first_date = models.DateField(null=True)
    last_date = models.DateField(null=True)
    archived = models.BooleanField(default=False)
    # The last date for which lessons were generated from the schedule.
    lessons_generated_until = models.DateField(null=True)

    class Meta:
        constraints = build_row_policies("course_class", rows=IS_OWN_ACADEMY, writers=IS_ADMIN)

    @property
    def version(self) -> str:
        last_dates = [schedule.last_date for schedule in self.former_schedules.all()]
        return calculate_version(super().version, last_dates)


class FormerSchedule(UUIDModel):
    """The weekly schedule that a class has until `last_date`, which can be in the future."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="+")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, related_name="former_schedules")
    last_date = models.DateField()
    weekdays = ArrayField(models.PositiveSmallIntegerField())
    start_time = models.TimeField()
    end_time = models.TimeField()

    class Meta:
        ordering = ["last_date"]
        constraints = [
            models.UniqueConstraint(
                name="former_schedule_one_per_date", fields=["course_class", "last_date"]
            ),
            *build_row_policies("former_schedule", rows=IS_OWN_ACADEMY, writers=IS_ADMIN),
        ]


class EnrollmentQuerySet(models.QuerySet["Enrollment"]):
    def filter_in_range(self, first_date: date | F, last_date: date | F) -> Self:
        """Keep the enrollments that include a date from `first_date` to `last_date`."""
        return self.filter(
            Q(ended_at=None) | Q(ended_at__gte=first_date), started_at__lte=last_date
        )

    def filter_unfinished(self, today: date) -> Self:
        """Keep the current and the future enrollments."""
        return (
            self.filter(is_suspended=False)
            .exclude(ended_at__lt=today)
            .exclude(course_class__last_date__lt=today)
        )


class Enrollment(UUIDModel):
    """A student's enrollments in one class never include the same regular lesson."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="enrollments")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, related_name="enrollments")
    course = models.ForeignKey(Course, models.CASCADE, related_name="enrollments")
    # Sorted ISO weekdays. Null is every day on which the class meets, also after it is edited.
    weekdays = ArrayField(models.PositiveSmallIntegerField(), null=True)
    # Both dates are inclusive. The class's own dates are not copied here.
    started_at = models.DateField()
    ended_at = models.DateField(null=True)
    # While the student or the class is archived, `planned_end` keeps the former `ended_at`.
    is_suspended = models.BooleanField(default=False)
    planned_end = models.DateField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = EnrollmentQuerySet.as_manager()

    class Meta:
        constraints = build_row_policies("enrollment", rows=IS_VISIBLE_STUDENT, writers=IS_ADMIN)

    @property
    def last_date(self) -> date:
        return self.ended_at or date.max

    def shares_weekday(self, other: "Enrollment") -> bool:
        if self.weekdays is None or other.weekdays is None:
            return True
        return not set(self.weekdays).isdisjoint(other.weekdays)

    def includes_lesson(self, lesson: "Lesson") -> bool:
        """`lesson` is one of the class's. One that a notice added is for the whole class."""
        if lesson.is_unscheduled or not self.started_at <= lesson.date <= self.last_date:
            return False
        if self.weekdays is None or lesson.kind != LessonKind.REGULAR:
            return True
        return lesson.date.isoweekday() in self.weekdays


class ArchivePeriod(UUIDModel):
    """A time during which `student` was archived. `restored_on` is null until it ends."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="archive_periods")
    archived_on = models.DateField()
    restored_on = models.DateField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="archive_period_one_open", fields=["student"], condition=Q(restored_on=None)
            ),
            *build_row_policies("archive_period", rows=IS_VISIBLE_STUDENT, writers=IS_ADMIN),
        ]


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


class UnremovedLessonManager(models.Manager["Lesson"]):
    def get_queryset(self) -> models.QuerySet["Lesson"]:
        return super().get_queryset().filter(is_removed=False)


class Lesson(UUIDModel):
    """One dated occurrence of a class."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="lessons")
    course_class = models.ForeignKey(CourseClass, models.CASCADE, related_name="lessons")
    kind = models.CharField(max_length=16, choices=LessonKind, default=LessonKind.REGULAR)
    date = models.DateField()
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    # A lesson that leaves the timetable keeps its row, so that its absence reports, excuses and
    # bookings apply again if it returns.
    is_removed = models.BooleanField(default=False)
    # Created for a past day that staff entered for single students. No enrollment includes it.
    is_unscheduled = models.BooleanField(default=False)
    # Whether the cutoff job records no further absence for this lesson.
    is_cutoff_done = models.BooleanField(default=False)

    # The first manager also serves `academy.lessons` and `course_class.lessons`.
    objects = UnremovedLessonManager()
    all_objects = models.Manager()

    class Meta:
        indexes = [
            models.Index(fields=["academy", "date"]),
            models.Index(
                name="lesson_cutoff_pending",
                fields=["ends_at"],
                condition=Q(is_cutoff_done=False, is_removed=False),
            ),
        ]
        constraints = [
            models.UniqueConstraint(name="lesson_one_per_date", fields=["course_class", "date"]),
            *build_row_policies("lesson", rows=IS_OWN_ACADEMY, writers=IS_STAFF),
        ]


class BookingKind(models.TextChoices):
    MOVED = "moved", pgettext_lazy("kind of booking", "Moved")
    MAKEUP = "makeup", pgettext_lazy("kind of booking", "Make-up")
    EXTRA = "extra", pgettext_lazy("kind of booking", "Extra")


class Booking(UUIDModel):
    """Adds one student to one lesson."""

    student = models.ForeignKey(Student, models.CASCADE, related_name="bookings")
    lesson = models.ForeignKey(Lesson, models.CASCADE, related_name="bookings")
    kind = models.CharField(max_length=16, choices=BookingKind)
    # The lesson that was moved or is made up.
    original_lesson = models.ForeignKey(Lesson, models.CASCADE, null=True, related_name="+")
    course = models.ForeignKey(Course, models.CASCADE, related_name="+")
    # True while the student is archived.
    is_suspended = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="booking_one_per_lesson", fields=["student", "lesson"]),
            models.UniqueConstraint(
                name="booking_one_per_original_lesson", fields=["student", "original_lesson"]
            ),
            models.CheckConstraint(
                name="booking_original_lesson_matches_kind",
                condition=Q(kind="extra", original_lesson__isnull=True)
                | (~Q(kind="extra") & Q(original_lesson__isnull=False)),
            ),
            *build_row_policies("booking", rows=IS_VISIBLE_STUDENT, writers=IS_STAFF),
        ]
