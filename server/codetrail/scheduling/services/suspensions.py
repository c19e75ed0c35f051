"""Takes an archived student or class off the timetable, in a way that a restore reverses."""

from datetime import date

from django.db.models import F
from django.utils import timezone

from codetrail.scheduling.models import Enrollment, EnrollmentQuerySet
from codetrail.scheduling.selectors.enrollment_dates import (
    get_earliest_end_dates,
    get_earliest_start_dates,
)
from codetrail.scheduling.services.enrollments import merge_enrollments
from codetrail.students.events import emit_guardian_accounts_changed
from codetrail.students.models import Student


def suspend_enrollments(*, enrollments: EnrollmentQuerySet, today: date) -> None:
    """End the open `enrollments` now. A future one is left with an empty date range."""
    # This includes those of a class that has ended, since its last date can be moved.
    open_enrollments = list(enrollments.filter(is_suspended=False).filter_in_range(today, date.max))
    end_dates = get_earliest_end_dates(enrollments=open_enrollments, today=today)
    for enrollment, end_date in end_dates.items():
        enrollment.is_suspended = True
        enrollment.planned_end = enrollment.ended_at
        enrollment.ended_at = end_date
    Enrollment.objects.bulk_update(end_dates, ["is_suspended", "planned_end", "ended_at"])
    emit_guardian_accounts_changed(student_ids={enrollment.student_id for enrollment in end_dates})


def resume_enrollments(*, enrollments: EnrollmentQuerySet, today: date) -> None:
    """Continue, from now, the suspended `enrollments` whose student and class are unarchived."""
    resumable_enrollments = enrollments.filter(
        is_suspended=True, student__archived=False, course_class__archived=False
    )
    start_dates = get_earliest_start_dates(enrollments=list(resumable_enrollments), today=today)
    continuations = [
        Enrollment(
            student_id=enrollment.student_id,
            course_class_id=enrollment.course_class_id,
            course_id=enrollment.course_id,
            weekdays=enrollment.weekdays,
            started_at=max(enrollment.started_at, start_date),
            ended_at=enrollment.planned_end,
        )
        for enrollment, start_date in start_dates.items()
    ]
    resumable_enrollments.filter(ended_at__lt=F("started_at")).delete()
    resumable_enrollments.update(is_suspended=False, planned_end=None)
    merge_enrollments([item for item in continuations if item.started_at <= item.last_date])


def suspend_bookings(*, student: Student) -> None:
    """Suspend the bookings for which `student` could still be marked absent."""
    pending_bookings = student.bookings.filter(lesson__ends_at__gt=timezone.now())
    arrivals = student.attendances.filter(arrived_at__isnull=False)
    pending_bookings.exclude(lesson__in=arrivals.values("lesson")).update(is_suspended=True)


def resume_bookings(*, student: Student) -> None:
    """Delete a booking whose lesson started meanwhile, so that it can be booked again."""
    suspended_bookings = student.bookings.filter(is_suspended=True)
    suspended_bookings.filter(lesson__starts_at__lte=timezone.now()).delete()
    suspended_bookings.update(is_suspended=False)
