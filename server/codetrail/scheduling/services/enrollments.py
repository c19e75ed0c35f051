from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Count, Exists, F, OuterRef, QuerySet
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.core.errors import InvalidInputError
from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.scheduling.errors import ArchivedClassError, ClassSizeLimitError
from codetrail.scheduling.events import emit_enrollments_changed
from codetrail.scheduling.models import Enrollment, Lesson
from codetrail.scheduling.selectors.classes import lock_class

# A class id and a student id.
EnrollmentKey = tuple[UUID, UUID]


@transaction.atomic
def enroll_students(
    *, class_id: UUID, student_ids: list[UUID], started_at: date | None = None
) -> QuerySet[Enrollment]:
    course_class = lock_class(class_id=class_id)
    keys = {(class_id, student_id) for student_id in student_ids}
    add_enrollments(academy=course_class.academy, keys=keys, started_at=started_at)
    return course_class.enrollments.filter(student_id__in=student_ids, active=True)


@transaction.atomic
def add_enrollments(
    *, academy: Academy, keys: set[EnrollmentKey], started_at: date | None = None
) -> None:
    """Enroll the students from `started_at` (default today). An active enrollment is unchanged."""
    class_ids = {class_id for class_id, _ in keys}
    student_ids = {student_id for _, student_id in keys}
    _lock_unarchived_classes(academy=academy, class_ids=class_ids)
    _lock_unarchived_students(academy=academy, student_ids=student_ids)
    today = academy.get_local_date()
    started_at = started_at or today
    class_enrollments = Enrollment.objects.filter(course_class__in=class_ids)
    active_enrollments = class_enrollments.filter(active=True)
    missing_keys = keys - set(active_enrollments.values_list("course_class_id", "student_id"))
    # Of several enrollments with one key, the dictionary keeps the one that ends latest.
    overlaps = {
        (enrollment.course_class_id, enrollment.student_id): enrollment
        for enrollment in class_enrollments.filter(ended_at__gte=started_at).order_by("ended_at")
    }
    enrollments = [
        _build_enrollment(key, overlap=overlaps.get(key), started_at=started_at, today=today)
        for key in missing_keys
    ]
    Enrollment.objects.bulk_create(
        enrollments, update_conflicts=True, unique_fields=["id"], update_fields=["ended_at"]
    )
    class_sizes = active_enrollments.values("course_class").annotate(size=Count("id"))
    if class_sizes.filter(size__gt=MAX_STUDENTS_PER_CLASS).exists():
        raise ClassSizeLimitError
    emit_enrollments_changed(enrollments=class_enrollments.filter(student__in=student_ids))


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


def _lock_unarchived_classes(*, academy: Academy, class_ids: set[UUID]) -> None:
    classes = academy.classes.filter(archived=False, id__in=class_ids)
    locked_classes = classes.select_for_update(no_key=True).order_by("id")
    if set(locked_classes.values_list("id", flat=True)) != class_ids:
        raise ArchivedClassError


def _lock_unarchived_students(*, academy: Academy, student_ids: set[UUID]) -> None:
    """Lock the students, so that none is archived before its enrollment is committed."""
    students = academy.students.filter(archived=False, id__in=student_ids)
    locked_students = students.select_for_update(no_key=True).order_by("id")
    if set(locked_students.values_list("id", flat=True)) != student_ids:
        message = "A student you chose is archived or no longer available."
        raise InvalidInputError(message, fields={"student_ids": message})


def _build_enrollment(
    key: EnrollmentKey, *, overlap: Enrollment | None, started_at: date, today: date
) -> Enrollment:
    """Resume `overlap` if it ends today. Otherwise, return a new enrollment that follows it."""
    if overlap and overlap.ended_at == today:
        overlap.ended_at = None
        return overlap
    if overlap and overlap.ended_at:
        started_at = overlap.ended_at + timedelta(days=1)
    class_id, student_id = key
    return Enrollment(course_class_id=class_id, student_id=student_id, started_at=started_at)
