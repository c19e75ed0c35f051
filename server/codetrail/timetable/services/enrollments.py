from collections.abc import Sequence
from contextlib import AbstractContextManager
from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from codetrail.accounts.models import Academy
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.core.date_formats import format_day
from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.courses.models import Course
from codetrail.courses.services.courses import lock_course
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.locks import lock_timetable
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.scheduling.selectors.enrollment_dates import get_earliest_end_dates
from codetrail.scheduling.services.enrollments import (
    add_enrollments,
    enroll_students,
    set_enrollment_end,
)
from codetrail.scheduling.services.lessons import generate_academy_lessons
from codetrail.students.birth_dates import check_not_before_birth
from codetrail.timetable.changes import TimetableChange
from codetrail.timetable.services.changes import track_timetable_change
from codetrail.timetable.services.classes import COMPARED_DURATION

# Within the dates for which lessons can be generated, so that the comparison sees every change.
MAX_LEAD_TIME = timedelta(days=365)


class EnrollmentEndedError(ConflictError):
    code = "enrollment_ended"
    message = gettext_lazy("This enrolment has ended. Enrol the student again instead.")


@transaction.atomic
def start_enrollments(
    *,
    course_class: CourseClass,
    student_ids: Sequence[UUID],
    started_at: date | None = None,
    course: Course | None = None,
    weekdays: list[int] | None = None,
) -> TimetableChange:
    academy = course_class.academy
    started_at = started_at or academy.get_local_date()
    for student in academy.students.filter(id__in=student_ids):
        check_not_before_birth(student=student, day=started_at, field_path="started_at")
    with _track_change(academy, student_ids, started_at) as change:
        _check_class_not_ended(course_class, started_at)
        enroll_students(
            course_class=course_class,
            student_ids=student_ids,
            started_at=started_at,
            course=_lock_unarchived_course(course or course_class.course),
            weekdays=_get_own_weekdays(course_class, weekdays),
        )
    return change


@transaction.atomic
def change_enrollment(
    *,
    enrollment: Enrollment,
    started_at: date,
    course_class: CourseClass,
    course: Course | None = None,
    weekdays: list[int] | None = None,
) -> TimetableChange:
    """Continue `enrollment` in another class or course, or on other days, from `started_at`."""
    academy = course_class.academy
    today = academy.get_local_date()
    _check_lead_time(started_at, today, field_name="started_at")
    with _track_change(academy, [enrollment.student_id], started_at) as change:
        _check_class_not_ended(course_class, started_at)
        enrollment = _reload_enrollment(enrollment)
        successor = Enrollment(
            student_id=enrollment.student_id,
            course_class=course_class,
            course=_lock_unarchived_course(course or course_class.course),
            weekdays=_get_own_weekdays(course_class, weekdays),
            started_at=started_at,
            ended_at=enrollment.ended_at,
        )
        if not _is_repeated_change(enrollment, successor):
            _check_changeable(enrollment, successor, today)
            set_enrollment_end(enrollment=enrollment, ended_at=started_at - timedelta(days=1))
            add_enrollments(academy=academy, enrollments=[successor])
    return change


@transaction.atomic
def end_enrollment(*, enrollment: Enrollment, last_date: date | None = None) -> TimetableChange:
    """Without `last_date`, end `enrollment` now."""
    academy = enrollment.course_class.academy
    today = academy.get_local_date()
    with _track_change(academy, [enrollment.student_id], last_date or today) as change:
        enrollment = _reload_enrollment(enrollment)
        if last_date is None:
            end_dates = get_earliest_end_dates(enrollments=[enrollment], today=today)
            last_date = min(end_dates[enrollment], enrollment.last_date)
        else:
            _check_lead_time(last_date, today, field_name="last_date")
            _check_unfinished(enrollment, today)
        set_enrollment_end(enrollment=enrollment, ended_at=last_date)
    return change


def clear_enrollment_end(*, enrollment: Enrollment) -> TimetableChange:
    academy = enrollment.course_class.academy
    with track_timetable_change(academy=academy, student_ids=[enrollment.student_id]) as change:
        enrollment = _reload_enrollment(enrollment)
        _check_unfinished(enrollment, academy.get_local_date())
        set_enrollment_end(enrollment=enrollment, ended_at=None)
    return change


def _track_change(
    academy: Academy, student_ids: Sequence[UUID], change_date: date
) -> AbstractContextManager[TimetableChange]:
    lock_timetable(academy_id=academy.id)
    generate_academy_lessons(academy=academy, until=change_date + COMPARED_DURATION)
    return track_timetable_change(academy=academy, student_ids=student_ids)


def _reload_enrollment(enrollment: Enrollment) -> Enrollment:
    """Read what a request that held the timetable's lock before this one has written."""
    enrollment = get_object_or_404(Enrollment, id=enrollment.id)
    if enrollment.is_suspended:
        raise EnrollmentEndedError
    return enrollment


def _lock_unarchived_course(course: Course) -> Course:
    if lock_course(course_id=course.id).archived:
        raise _build_field_error(
            "course_id", _("%(course)s is archived.") % {"course": course.title}
        )
    return course


def _get_own_weekdays(course_class: CourseClass, weekdays: list[int] | None) -> list[int] | None:
    """Return None for all of the class's days, so that the enrollment follows the class."""
    if weekdays is None or set(weekdays) == set(course_class.weekdays):
        return None
    if not set(weekdays) <= set(course_class.weekdays):
        message = _("Choose days on which %(class_name)s meets.")
        raise _build_field_error("weekdays", message % {"class_name": course_class.name})
    return weekdays


def _is_repeated_change(enrollment: Enrollment, successor: Enrollment) -> bool:
    if successor.started_at <= enrollment.last_date:
        return False
    equal_enrollments = Enrollment.objects.filter(
        student=successor.student_id,
        course_class=successor.course_class,
        course=successor.course,
        weekdays=successor.weekdays,
        started_at=successor.started_at,
    )
    return equal_enrollments.exists()


def _check_changeable(enrollment: Enrollment, successor: Enrollment, today: date) -> None:
    _check_unfinished(enrollment, today)
    if successor.started_at > enrollment.last_date:
        message = _("This enrolment ends on %(day)s. Choose that day or an earlier one.")
        raise _build_field_error("started_at", message % {"day": format_day(enrollment.last_date)})
    if successor.started_at == today and _drops_recorded_lesson(enrollment, successor):
        message = _("Today’s lesson is already recorded for %(student)s. Choose a later day.")
        raise _build_field_error("started_at", message % {"student": enrollment.student.name})
    if successor.started_at == today and _adds_running_lesson(successor):
        message = _("Today’s lesson of %(class_name)s has already started. Choose a later day.")
        raise _build_field_error(
            "started_at", message % {"class_name": successor.course_class.name}
        )


def _adds_running_lesson(successor: Enrollment) -> bool:
    """Return whether the student would become absent from a lesson that started without them."""
    now = timezone.now()
    lessons = successor.course_class.lessons.filter(
        ~IS_LESSON_CANCELLED, starts_at__lte=now, ends_at__gt=now
    )
    if not any(successor.includes_lesson(lesson) for lesson in lessons):
        return False
    return not list_roster_entries(lessons=lessons, student_ids=[successor.student_id])


def _drops_recorded_lesson(enrollment: Enrollment, successor: Enrollment) -> bool:
    """Return whether the change takes away a lesson that has an arrival or an absence."""
    attendances = enrollment.student.attendances.filter(
        lesson__course_class=enrollment.course_class_id, lesson__date=successor.started_at
    )
    attendance = attendances.exclude(status=AttendanceStatus.EXCUSED).first()
    if attendance is None or not enrollment.includes_lesson(attendance.lesson):
        return False
    has_same_class = successor.course_class_id == enrollment.course_class_id
    return not (has_same_class and successor.includes_lesson(attendance.lesson))


def _check_unfinished(enrollment: Enrollment, today: date) -> None:
    if not Enrollment.objects.filter_unfinished(today).filter(id=enrollment.id).exists():
        raise EnrollmentEndedError


def _check_class_not_ended(course_class: CourseClass, started_at: date) -> None:
    if course_class.last_date and course_class.last_date < started_at:
        message = _("The last day of %(class_name)s is %(day)s.") % {
            "class_name": course_class.name,
            "day": format_day(course_class.last_date),
        }
        raise _build_field_error("started_at", message)


def _check_lead_time(change_date: date, today: date, *, field_name: str) -> None:
    if not today <= change_date <= today + MAX_LEAD_TIME:
        raise _build_field_error(field_name, _("Choose a day from today to a year ahead."))


def _build_field_error(field_name: str, message: str) -> InvalidInputError:
    return InvalidInputError(message, fields={field_name: message})
