from contextlib import AbstractContextManager
from datetime import date, time, timedelta
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.events import emit_academy_changed
from codetrail.accounts.models import Academy, User
from codetrail.core.client_ids import check_retried_values, get_or_create_by_id
from codetrail.core.errors import InvalidInputError
from codetrail.core.versions import check_version
from codetrail.courses.errors import ArchivedCourseError
from codetrail.courses.models import Course
from codetrail.courses.services.courses import lock_course
from codetrail.meetings.selectors import get_last_slot_date
from codetrail.meetings.services.release import cancel_class_meetings
from codetrail.scheduling.errors import ArchivedClassError
from codetrail.scheduling.events import emit_class_changed
from codetrail.scheduling.locks import lock_timetable
from codetrail.scheduling.models import CourseClass
from codetrail.scheduling.selectors.classes import get_class_student_ids, lock_class
from codetrail.scheduling.services.enrollments import copy_enrollments
from codetrail.scheduling.services.lessons import (
    generate_academy_lessons,
    generate_lessons,
    remove_upcoming_lessons,
    reschedule_lessons,
    restore_upcoming_lessons,
)
from codetrail.scheduling.services.schedule_edits import set_schedule
from codetrail.scheduling.services.suspensions import resume_enrollments, suspend_enrollments
from codetrail.timetable.changes import TimetableChange
from codetrail.timetable.services.changes import track_timetable_change

# Long enough for the lessons of a weekly class to be described as a series.
COMPARED_DURATION = timedelta(weeks=6)


class ClassValues(TypedDict):
    name: str
    teacher: User
    weekdays: list[int]
    start_time: time
    end_time: time
    first_date: date | None
    last_date: date | None


@transaction.atomic
def create_class(
    *,
    academy: Academy,
    id: UUID,
    course: Course,
    source_class: CourseClass | None = None,
    **values: Unpack[ClassValues],
) -> TimetableChange:
    """Create the class, with the students of `source_class` if it is given."""
    lock_timetable(academy_id=academy.id)
    _check_course_unarchived(course_id=course.id)
    _check_name_unused(academy=academy, class_id=id, name=values["name"])
    course_class, is_created = get_or_create_by_id(
        course.classes.all(), id=id, academy=academy, course=course, **values
    )
    if not is_created:
        check_retried_values(course_class, **values)
        return TimetableChange()
    _generate_lessons_until_last_slot(course_class)
    _generate_lessons_after(academy, [values["first_date"], values["last_date"]])
    emit_academy_changed(academy_id=academy.id)
    if source_class is None:
        return TimetableChange()
    # The students would be absent from a lesson that started before they were enrolled.
    course_class.lessons.filter(starts_at__lte=timezone.now()).update(is_removed=True)
    with _track_class_change(source_class) as change:
        copy_enrollments(source_class=source_class, target_class=course_class)
    return change


@transaction.atomic
def update_class(
    *,
    academy: Academy,
    class_id: UUID,
    base_version: str,
    effective_date: date | None = None,
    **values: Unpack[ClassValues],
) -> TimetableChange:
    """The days and times apply from `effective_date` (default today), and the rest at once."""
    course_class = _lock_class_timetable(academy, class_id)
    if course_class.archived:
        raise ArchivedClassError
    check_version(version=course_class.version, base_version=base_version)
    _check_name_unused(academy=academy, class_id=class_id, name=values["name"])
    generate_lessons(course_class=course_class)
    _generate_lessons_after(academy, [values["first_date"], values["last_date"], effective_date])
    course_class.refresh_from_db(fields=["lessons_generated_until"])
    with _track_class_change(course_class) as change:
        course_class.name = values["name"]
        course_class.teacher = values["teacher"]
        course_class.first_date = values["first_date"]
        course_class.last_date = values["last_date"]
        course_class.save()
        set_schedule(
            course_class=course_class,
            weekdays=values["weekdays"],
            start_time=values["start_time"],
            end_time=values["end_time"],
            effective_date=effective_date or academy.get_local_date(),
        )
        reschedule_lessons(course_class=course_class)
    emit_class_changed(course_class=course_class)
    return change


@transaction.atomic
def archive_class(*, academy: Academy, class_id: UUID) -> TimetableChange:
    course_class = _lock_class_timetable(academy, class_id)
    with _track_class_change(course_class) as change:
        course_class.archived = True
        course_class.save()
        remove_upcoming_lessons(course_class=course_class)
        suspend_enrollments(
            enrollments=course_class.enrollments.all(), today=academy.get_local_date()
        )
        cancel_class_meetings(course_class=course_class)
    emit_academy_changed(academy_id=academy.id)
    return change


@transaction.atomic
def restore_class(*, academy: Academy, class_id: UUID) -> TimetableChange:
    course_class = _lock_class_timetable(academy, class_id)
    _check_course_unarchived(course_id=course_class.course_id)
    _check_name_unused(academy=academy, class_id=class_id, name=course_class.name)
    with _track_class_change(course_class) as change:
        course_class.archived = False
        course_class.save()
        restore_upcoming_lessons(course_class=course_class)
        resume_enrollments(
            enrollments=course_class.enrollments.all(), today=academy.get_local_date()
        )
    _generate_lessons_until_last_slot(course_class)
    emit_academy_changed(academy_id=academy.id)
    return change


def _lock_class_timetable(academy: Academy, class_id: UUID) -> CourseClass:
    lock_timetable(academy_id=academy.id)
    return lock_class(class_id=class_id)


def _track_class_change(course_class: CourseClass) -> AbstractContextManager[TimetableChange]:
    student_ids = get_class_student_ids(course_class=course_class)
    return track_timetable_change(academy=course_class.academy, student_ids=student_ids)


def _generate_lessons_after(academy: Academy, dates: list[date | None]) -> None:
    """Let the comparison see what changes after each of `dates`, and what that overlaps."""
    if latest_date := max(filter(None, dates), default=None):
        generate_academy_lessons(academy=academy, until=latest_date + COMPARED_DURATION)


def _generate_lessons_until_last_slot(course_class: CourseClass) -> None:
    """A meeting slot can be beyond the horizon, and is compared with generated lessons only."""
    last_slot_date = get_last_slot_date(academy=course_class.academy)
    generate_lessons(course_class=course_class, until=last_slot_date)


def _check_course_unarchived(*, course_id: UUID) -> None:
    if lock_course(course_id=course_id).archived:
        raise ArchivedCourseError


def _check_name_unused(*, academy: Academy, class_id: UUID, name: str) -> None:
    """Pickers and roster files identify a class by its name."""
    other_classes = academy.classes.filter(archived=False).exclude(id=class_id)
    if other_classes.filter(name__iexact=name).exists():
        message = _("Another class already has this name.")
        raise InvalidInputError(message, fields={"name": message})
