from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from django.db import transaction
from django.db.models import Count, Q
from django.utils.translation import gettext as _

from codetrail.accounts.models import Academy
from codetrail.core.errors import InvalidInputError
from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.courses.models import Course
from codetrail.scheduling.errors import ArchivedClassError, ClassSizeLimitError
from codetrail.scheduling.events import emit_enrollments_changed
from codetrail.scheduling.models import CourseClass, Enrollment

# One statement for all enrollments of the largest roster would take 20 MB to build.
INSERT_BATCH_SIZE = 500


def enroll_students(
    *,
    course_class: CourseClass,
    student_ids: Sequence[UUID],
    started_at: date | None = None,
    course: Course | None = None,
    weekdays: list[int] | None = None,
) -> None:
    """By default, enroll from today, in the class's course and on all of its days."""
    enrollments = [
        Enrollment(
            student_id=student_id,
            course_class=course_class,
            course=course or course_class.course,
            weekdays=weekdays,
            started_at=started_at or course_class.academy.get_local_date(),
        )
        for student_id in student_ids
    ]
    add_enrollments(academy=course_class.academy, enrollments=enrollments)


def copy_enrollments(*, source_class: CourseClass, target_class: CourseClass) -> None:
    """Enroll, from today, the students who have no last date of their own in `source_class`.

    A student keeps a course of their own, and their days if `target_class` meets on all of them.
    """
    source_enrollments = source_class.enrollments.filter(
        Q(ended_at=None) | Q(is_suspended=True, planned_end=None),
        student__archived=False,
    )
    copies_by_student_id = defaultdict(list)
    for enrollment in source_enrollments.order_by("created_at"):
        has_own_course = enrollment.course_id != source_class.course_id
        copy = Enrollment(
            student_id=enrollment.student_id,
            course_class=target_class,
            course_id=enrollment.course_id if has_own_course else target_class.course_id,
            weekdays=enrollment.weekdays,
            started_at=target_class.academy.get_local_date(),
        )
        copies_by_student_id[enrollment.student_id].append(copy)
    enrollments = []
    for copies in copies_by_student_id.values():
        if all(set(copy.weekdays or []) <= set(target_class.weekdays) for copy in copies):
            enrollments += copies
        else:
            copies[0].weekdays = None
            enrollments.append(copies[0])
    add_enrollments(academy=target_class.academy, enrollments=enrollments)


@transaction.atomic
def add_enrollments(*, academy: Academy, enrollments: Sequence[Enrollment]) -> None:
    """Validate and store the unsaved `enrollments`."""
    class_ids = {enrollment.course_class_id for enrollment in enrollments}
    student_ids = {enrollment.student_id for enrollment in enrollments}
    _lock_unarchived_classes(academy=academy, class_ids=class_ids)
    _lock_unarchived_students(academy=academy, student_ids=student_ids)
    merge_enrollments(enrollments)
    class_sizes = (
        Enrollment.objects.filter(course_class__in=class_ids)
        .filter_unfinished(academy.get_local_date())
        .values("course_class")
        .annotate(size=Count("student", distinct=True))
    )
    if class_sizes.filter(size__gt=MAX_STUDENTS_PER_CLASS).exists():
        raise ClassSizeLimitError


def set_enrollment_end(*, enrollment: Enrollment, ended_at: date | None) -> None:
    """Delete `enrollment` instead if its date range becomes empty."""
    enrollment.ended_at = ended_at
    if enrollment.last_date < enrollment.started_at:
        enrollment.delete()
        emit_enrollments_changed([enrollment])
        return
    enrollment.save(update_fields=["ended_at"])
    # A later end can reach the student's next enrollment in the class.
    merge_enrollments([enrollment])


def merge_enrollments(enrollments: Sequence[Enrollment]) -> None:
    """Store `enrollments`. One that continues a stored row extends it, so a retry adds nothing."""
    student_ids = {enrollment.student_id for enrollment in enrollments}
    class_ids = {enrollment.course_class_id for enrollment in enrollments}
    stored_enrollments = list(
        Enrollment.objects.filter(student__in=student_ids, course_class__in=class_ids)
    )
    groups = defaultdict(list)
    for enrollment in [*stored_enrollments, *enrollments]:
        groups[enrollment.student_id, enrollment.course_class_id].append(enrollment)
    merged_enrollments = [row for group in groups.values() for row in _merge_group(group)]
    absorbed_ids = {row.id for row in set(stored_enrollments) - set(merged_enrollments)}
    Enrollment.objects.filter(id__in=absorbed_ids).delete()
    Enrollment.objects.bulk_create(
        merged_enrollments,
        batch_size=INSERT_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["ended_at"],
    )
    emit_enrollments_changed(enrollments)


def _merge_group(enrollments: list[Enrollment]) -> list[Enrollment]:
    """Merge the `enrollments` of one student in one class. Refuse two that share a lesson."""
    merged_enrollments: list[Enrollment] = []
    for enrollment in sorted(enrollments, key=lambda item: item.started_at):
        predecessor = None
        for earlier in merged_enrollments:
            if _is_continued_by(earlier, enrollment):
                predecessor = earlier
            elif _has_shared_days(earlier, enrollment):
                raise _build_overlap_error(enrollment)
        if predecessor is None:
            merged_enrollments.append(enrollment)
        elif enrollment.last_date > predecessor.last_date:
            predecessor.ended_at = enrollment.ended_at
    return merged_enrollments


def _is_continued_by(earlier: Enrollment, later: Enrollment) -> bool:
    has_same_values = (earlier.course_id, earlier.weekdays) == (later.course_id, later.weekdays)
    return has_same_values and (later.started_at - earlier.last_date).days <= 1


def _has_shared_days(earlier: Enrollment, later: Enrollment) -> bool:
    return later.started_at <= earlier.last_date and earlier.shares_weekday(later)


def _build_overlap_error(enrollment: Enrollment) -> InvalidInputError:
    message = _(
        "%(student)s is already in %(class_name)s on one of these days."
        " Choose other days, or change that enrolment."
    )
    names = {"student": enrollment.student.name, "class_name": enrollment.course_class.name}
    return InvalidInputError(message % names)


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
        message = _("A student you chose is archived or no longer available.")
        raise InvalidInputError(message, fields={"student_ids": message})
