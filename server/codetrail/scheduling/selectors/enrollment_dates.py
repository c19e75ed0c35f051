"""Converts "now" to a date, since an enrollment includes a day's lesson whole or not at all."""

from collections.abc import Sequence
from datetime import date, timedelta

from django.utils import timezone

from codetrail.scheduling.models import Enrollment, Lesson


def get_earliest_end_dates(
    *, enrollments: Sequence[Enrollment], today: date
) -> dict[Enrollment, date]:
    """Return `today`, or yesterday if today's lesson would still mark the student absent."""
    pending_lessons = Lesson.objects.filter(
        course_class__in={enrollment.course_class_id for enrollment in enrollments},
        date=today,
        ends_at__gt=timezone.now(),
    )
    pending_class_ids = set(pending_lessons.values_list("course_class", flat=True))
    recorded_keys = set(pending_lessons.values_list("course_class", "attendances__student"))
    end_dates = {}
    for enrollment in enrollments:
        is_recorded = (enrollment.course_class_id, enrollment.student_id) in recorded_keys
        is_pending = enrollment.course_class_id in pending_class_ids and not is_recorded
        end_dates[enrollment] = today - timedelta(days=1) if is_pending else today
    return end_dates


def get_earliest_start_dates(
    *, enrollments: Sequence[Enrollment], today: date
) -> dict[Enrollment, date]:
    """Return `today`, or tomorrow if today's lesson has started."""
    started_lessons = Lesson.objects.filter(
        course_class__in={enrollment.course_class_id for enrollment in enrollments},
        date=today,
        starts_at__lte=timezone.now(),
    )
    started_class_ids = set(started_lessons.values_list("course_class", flat=True))
    tomorrow = today + timedelta(days=1)
    return {
        enrollment: tomorrow if enrollment.course_class_id in started_class_ids else today
        for enrollment in enrollments
    }
