from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, F, Max, OuterRef, QuerySet
from django.utils import timezone

from codetrail.core.errors import InvalidInputError
from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.courses.errors import ArchivedClassError, ClassSizeLimitError
from codetrail.courses.events import emit_enrollments_changed
from codetrail.courses.models import CourseClass, Enrollment, Lesson
from codetrail.courses.selectors.classes import lock_class
from codetrail.students.models import Student


@transaction.atomic
def enroll_students(
    *, class_id: UUID, student_ids: list[UUID], started_at: date | None = None
) -> QuerySet[Enrollment]:
    """Enroll the students from `started_at` (default today). An active enrollment is unchanged."""
    course_class = lock_class(class_id=class_id)
    if course_class.archived:
        raise ArchivedClassError
    _lock_unarchived_students(academy_id=course_class.academy_id, student_ids=student_ids)
    today = course_class.academy.get_today()
    started_at = started_at or today
    enrollments = course_class.enrollments.filter(student_id__in=student_ids)
    if started_at <= today:
        enrollments.filter(ended_at=today).update(ended_at=None)

    enrolled_ids = enrollments.filter(active=True).values_list("student_id", flat=True)
    _create_enrollments(
        course_class=course_class,
        student_ids=set(student_ids) - set(enrolled_ids),
        started_at=started_at,
    )
    if course_class.enrollments.filter(active=True).count() > MAX_STUDENTS_PER_CLASS:
        raise ClassSizeLimitError
    emit_enrollments_changed(enrollments=enrollments)
    return enrollments.filter(active=True)


@transaction.atomic
def end_enrollments(*, enrollments: QuerySet[Enrollment], today: date) -> None:
    """End the active `enrollments`, and delete those whose date range becomes empty.

    The end date is `today`, or yesterday if today's lesson would still mark the student absent.
    """
    emit_enrollments_changed(enrollments=enrollments)
    active_enrollments = enrollments.filter(active=True)
    pending_lessons = Lesson.objects.filter(
        course_class=OuterRef("course_class"), date=today, ends_at__gt=timezone.now()
    )
    recorded_lessons = pending_lessons.filter(attendances__student=OuterRef("student"))
    enrollment_ids = list(active_enrollments.values_list("id", flat=True))

    expected_today = active_enrollments.filter(Exists(pending_lessons), ~Exists(recorded_lessons))
    expected_today.update(ended_at=today - timedelta(days=1))
    active_enrollments.update(ended_at=today)
    ended_enrollments = Enrollment.objects.filter(id__in=enrollment_ids)
    _delete_future_excuses(enrollments=ended_enrollments, today=today)
    ended_enrollments.filter(ended_at__lt=F("started_at")).delete()


def _delete_future_excuses(*, enrollments: QuerySet[Enrollment], today: date) -> None:
    """Without its enrollment, an excused lesson would be listed as the student's make-up."""
    excused_enrollments = enrollments.filter(student__attendances__lesson__date__gt=today)
    for enrollment in excused_enrollments.distinct():
        enrollment.student.attendances.filter(
            lesson__course_class=enrollment.course_class_id, lesson__date__gt=today
        ).delete()


def _lock_unarchived_students(*, academy_id: UUID, student_ids: list[UUID]) -> None:
    """Lock the students, so that none is archived before its enrollment is committed."""
    students = Student.objects.filter(academy_id=academy_id, archived=False, id__in=student_ids)
    locked_students = students.select_for_update(no_key=True).order_by("id")
    if set(locked_students.values_list("id", flat=True)) != set(student_ids):
        message = "A student you chose is archived or no longer available."
        raise InvalidInputError(message, fields={"student_ids": message})


def _create_enrollments(
    *, course_class: CourseClass, student_ids: set[UUID], started_at: date
) -> None:
    start_dates = dict.fromkeys(student_ids, started_at)
    # A student's date ranges in one class must not overlap.
    overlaps = course_class.enrollments.filter(student_id__in=student_ids, ended_at__gte=started_at)
    for student_id, last_end_date in overlaps.values_list("student_id").annotate(Max("ended_at")):
        start_dates[student_id] = last_end_date + timedelta(days=1)
    Enrollment.objects.bulk_create(
        Enrollment(student_id=student_id, course_class=course_class, started_at=start_date)
        for student_id, start_date in start_dates.items()
    )
