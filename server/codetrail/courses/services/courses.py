from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from codetrail.accounts.models import Academy
from codetrail.core.client_ids import check_retried_values, get_or_create_by_id
from codetrail.core.row_security import bypass_row_security
from codetrail.core.versions import check_version
from codetrail.courses.errors import CourseInUseError
from codetrail.courses.events import emit_course_changed
from codetrail.courses.models import Course


@transaction.atomic
def create_course(*, academy: Academy, id: UUID, title: str, track: str, ordered: bool) -> Course:
    course, _is_created = get_or_create_by_id(
        academy.courses.all(), id=id, academy=academy, title=title, track=track, ordered=ordered
    )
    check_retried_values(course, title=title, track=track, ordered=ordered)
    emit_course_changed(course=course)
    return course


@transaction.atomic
def update_course(
    *, course_id: UUID, title: str, track: str, ordered: bool, base_version: str
) -> Course:
    course = lock_course(course_id=course_id)
    check_version(version=course.version, base_version=base_version)
    course.title = title
    course.track = track
    course.ordered = ordered
    course.save()
    emit_course_changed(course=course)
    return course


@transaction.atomic
def archive_course(*, course_id: UUID) -> None:
    course = lock_course(course_id=course_id)
    if course.classes.filter(archived=False).exists():
        raise CourseInUseError
    if course.enrollments.filter_unfinished(course.academy.get_local_date()).exists():
        raise CourseInUseError(_("Students still take this course. Change their course first."))
    course.archived = True
    course.save()
    emit_course_changed(course=course)


@transaction.atomic
def restore_course(*, course_id: UUID) -> None:
    course = lock_course(course_id=course_id)
    course.archived = False
    course.save()
    emit_course_changed(course=course)


def lock_course(*, course_id: UUID) -> Course:
    """Load the course under a row lock, which serializes changes to it and to its unit order."""
    return get_object_or_404(Course.objects.select_for_update(no_key=True), id=course_id)


def lock_courses(*, course_ids: Iterable[UUID]) -> None:
    courses = Course.objects.filter(id__in=course_ids).order_by("id")
    # Locking a row needs an UPDATE policy, which teachers do not have on courses.
    with bypass_row_security(savepoint=False):
        list(courses.select_for_update(no_key=True))
