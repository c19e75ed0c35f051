from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Q, QuerySet

from codetrail.courses.models import Course, Unit
from codetrail.courses.selectors.units import get_course_units
from codetrail.learning.course_progress import CourseProgress, calculate_course_progress
from codetrail.learning.selectors.certificates import Certificate, get_certificates
from codetrail.learning.selectors.records import get_progress_records
from codetrail.learning.unit_labels import build_unit_label
from codetrail.scheduling.models import Booking, Enrollment
from codetrail.scheduling.selectors.student_timetable import TimetableEntry, WeeklySlot
from codetrail.students.models import Student


@dataclass(frozen=True)
class EnrolledCourse:
    course: Course
    progress: CourseProgress
    # None once one of its unfinished enrollments has started.
    starts_on: date | None
    slots: list[WeeklySlot]


@dataclass(frozen=True)
class FinishedCourse:
    course: Course
    progress: CourseProgress
    ended_on: date
    certificate: Certificate | None


@dataclass(frozen=True)
class CourseOverview:
    # The current courses, then the future ones.
    enrolled: list[EnrolledCourse]
    # The courses whose enrollments have all ended, the latest first.
    finished: list[FinishedCourse]


def get_course_overview(
    *, student_id: UUID, timetable: list[TimetableEntry], today: date
) -> CourseOverview:
    """Return each of the student's courses once, however many enrollments it has."""
    entries_by_course = defaultdict(list)
    for entry in timetable:
        entries_by_course[entry.enrollment.course].append(entry)
    units_by_course = get_course_units(entries_by_course)
    progress_records = get_progress_records(student_id=student_id)
    statuses = {unit_id: record.status for unit_id, record in progress_records.items()}
    units_by_finished_course = {
        course: units_by_course[course]
        for course, entries in entries_by_course.items()
        if all(entry.is_finished for entry in entries)
    }
    certificates = get_certificates(
        student_id=student_id, units_by_course=units_by_finished_course, progress=progress_records
    )

    overview = CourseOverview(enrolled=[], finished=[])
    for course, entries in entries_by_course.items():
        progress = _calculate_progress(course, units_by_course[course], statuses)
        if unfinished_entries := [entry for entry in entries if not entry.is_finished]:
            overview.enrolled.append(_build_course(course, progress, unfinished_entries, today))
        else:
            ended_on = max(entry.last_date or today for entry in entries)
            certificate = certificates.get(course)
            overview.finished.append(FinishedCourse(course, progress, ended_on, certificate))
    overview.enrolled.sort(key=lambda item: item.starts_on or today)
    overview.finished.sort(key=lambda item: item.ended_on, reverse=True)
    return overview


def get_student_courses(*, student: Student) -> QuerySet[Course]:
    """Return the courses in which `student` was ever enrolled or has a result."""
    # An enrollment that ends before its first day is deleted, but its results remain.
    return Course.objects.filter(
        Q(id__in=student.enrollments.values("course"))
        | Q(id__in=student.unit_summaries.values("unit__course"))
        | Q(id__in=student.unit_progress.values("unit__course"))
    )


def get_gradable_course_ids(*, student_ids: Collection[UUID]) -> defaultdict[UUID, set[UUID]]:
    """Return, by student id, the courses of all the student's enrollments and bookings."""
    enrollments = Enrollment.objects.filter(student__in=student_ids)
    bookings = Booking.objects.filter(student__in=student_ids)
    rows = enrollments.values_list("student", "course").union(
        bookings.values_list("student", "course")
    )
    course_ids = defaultdict(set)
    for student_id, course_id in rows:
        course_ids[student_id].add(course_id)
    return course_ids


def _calculate_progress(
    course: Course, units: list[Unit], statuses: dict[UUID, str]
) -> CourseProgress:
    labels = [build_unit_label(unit=unit, course=course) for unit in units if not unit.archived]
    return calculate_course_progress(units=labels, statuses=statuses)


def _build_course(
    course: Course, progress: CourseProgress, entries: list[TimetableEntry], today: date
) -> EnrolledCourse:
    first_date = min(entry.first_date for entry in entries)
    slots = [slot for entry in entries for slot in entry.slots]
    slots.sort(key=lambda slot: (slot.starts_on or today, slot.weekdays, slot.start_time))
    return EnrolledCourse(course, progress, first_date if first_date > today else None, slots)
