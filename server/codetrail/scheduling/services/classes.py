from datetime import time
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction

from codetrail.accounts.models import Academy, User
from codetrail.core.client_ids import get_or_create_by_id
from codetrail.core.errors import InvalidInputError
from codetrail.core.versions import check_version
from codetrail.courses.errors import ArchivedCourseError
from codetrail.courses.models import Course
from codetrail.courses.services.courses import lock_course
from codetrail.scheduling.errors import ArchivedClassError
from codetrail.scheduling.events import emit_class_changed
from codetrail.scheduling.models import CourseClass
from codetrail.scheduling.selectors.classes import lock_class
from codetrail.scheduling.services.lessons import (
    generate_lessons,
    remove_upcoming_lessons,
    reschedule_lessons,
    restore_upcoming_lessons,
)
from codetrail.scheduling.services.suspensions import resume_enrollments, suspend_enrollments


class ClassValues(TypedDict):
    name: str
    teacher: User
    weekdays: list[int]
    start_time: time
    end_time: time


@transaction.atomic
def create_class(*, id: UUID, course: Course, **values: Unpack[ClassValues]) -> CourseClass:
    _check_course_unarchived(course_id=course.id)
    _check_name_unused(academy=course.academy, class_id=id, name=values["name"])
    course_class, is_created = get_or_create_by_id(
        course.classes.all(), id=id, academy=course.academy, course=course, **values
    )
    if not is_created:
        return update_class(class_id=id, **values)
    generate_lessons(course_class=course_class)
    return course_class


@transaction.atomic
def update_class(
    *, class_id: UUID, base_version: str | None = None, **values: Unpack[ClassValues]
) -> CourseClass:
    course_class = lock_class(class_id=class_id)
    if course_class.archived:
        raise ArchivedClassError
    check_version(version=course_class.version, base_version=base_version)
    _check_name_unused(academy=course_class.academy, class_id=class_id, name=values["name"])
    course_class.name = values["name"]
    course_class.teacher = values["teacher"]
    course_class.weekdays = values["weekdays"]
    course_class.start_time = values["start_time"]
    course_class.end_time = values["end_time"]
    course_class.save()
    reschedule_lessons(course_class=course_class)
    emit_class_changed(course_class=course_class)
    return course_class


@transaction.atomic
def archive_class(*, class_id: UUID) -> None:
    course_class = lock_class(class_id=class_id)
    course_class.archived = True
    course_class.save()
    remove_upcoming_lessons(course_class=course_class)
    suspend_enrollments(
        enrollments=course_class.enrollments.all(), today=course_class.academy.get_local_date()
    )


@transaction.atomic
def restore_class(*, class_id: UUID) -> None:
    course_class = lock_class(class_id=class_id)
    _check_course_unarchived(course_id=course_class.course_id)
    _check_name_unused(academy=course_class.academy, class_id=class_id, name=course_class.name)
    course_class.archived = False
    course_class.save()
    restore_upcoming_lessons(course_class=course_class)
    resume_enrollments(
        enrollments=course_class.enrollments.all(), today=course_class.academy.get_local_date()
    )


def _check_course_unarchived(*, course_id: UUID) -> None:
    if lock_course(course_id=course_id).archived:
        raise ArchivedCourseError


def _check_name_unused(*, academy: Academy, class_id: UUID, name: str) -> None:
    """Pickers and roster files identify a class by its name."""
    other_classes = academy.classes.filter(archived=False).exclude(id=class_id)
    if other_classes.filter(name__iexact=name).exists():
        message = "Another class already has this name."
        raise InvalidInputError(message, fields={"name": message})
