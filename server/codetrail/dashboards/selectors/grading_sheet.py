from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Q

from codetrail.accounts.models import User
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.courses.models import Course, Unit
from codetrail.learning.models import GradeEntry, UnitStatus, UnitStatusChange
from codetrail.learning.selectors.grade_entries import get_entries, list_graded_units
from codetrail.learning.selectors.grading_suggestions import RecentPhrases, get_recent_phrases
from codetrail.learning.selectors.status_changes import get_effective_changes
from codetrail.learning.unit_labels import UnitLabel, build_unit_label
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import CourseClass, Enrollment, Lesson
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Student
from codetrail.students.name_search import normalize_name


@dataclass(frozen=True, kw_only=True)
class GradingStudent:
    id: UUID
    name: str
    attendance_status: str | None
    is_recording_allowed: bool
    # Whether the sheet includes the student until the teacher decides otherwise.
    is_included: bool
    # Status by unit id on the sheet's date, without `entry`.
    prior_statuses: dict[UUID, str]
    entry: GradeEntry | None


@dataclass(frozen=True, kw_only=True)
class GradingSheet:
    course_class: CourseClass
    date: date
    lesson_minutes: int | None
    units: list[UnitLabel]
    suggested_unit_id: UUID | None
    students: list[GradingStudent]
    recent_phrases: RecentPhrases


def get_grading_sheet(
    *, teacher: User, course_class: CourseClass, sheet_date: date
) -> GradingSheet:
    lesson = course_class.lessons.filter(date=sheet_date).exclude(IS_LESSON_CANCELLED).first()
    units = list(course_class.course.units.filter(archived=False))
    students = _list_grading_students(
        course_class=course_class,
        sheet_date=sheet_date,
        attendance=_get_roster_statuses(course_class, sheet_date, lesson),
        today=teacher.get_academy().get_local_date(),
    )
    return GradingSheet(
        course_class=course_class,
        date=sheet_date,
        lesson_minutes=_calculate_minutes(lesson) if lesson else None,
        units=_list_unit_labels(course_class.course, units, students),
        suggested_unit_id=_suggest_unit_id(units, students),
        students=students,
        recent_phrases=get_recent_phrases(teacher=teacher),
    )


def _calculate_minutes(lesson: Lesson) -> int:
    return (lesson.ends_at - lesson.starts_at) // timedelta(minutes=1)


def _get_roster_statuses(
    course_class: CourseClass, sheet_date: date, lesson: Lesson | None
) -> dict[UUID, str | None]:
    """Return the attendance status by student id. Without a lesson, the roster is the class."""
    if lesson is None:
        enrollments = course_class.enrollments.filter_in_range(sheet_date, sheet_date)
        return dict.fromkeys(enrollments.values_list("student_id", flat=True))
    entries = list_roster_entries(lessons=Lesson.objects.filter(id=lesson.id))
    return {entry.student_id: entry.record.status for entry in entries}


def _list_grading_students(
    *, course_class: CourseClass, sheet_date: date, attendance: dict[UUID, str | None], today: date
) -> list[GradingStudent]:
    sheet_entries = get_entries().filter(course_class=course_class, date=sheet_date)
    entries = {entry.student_id: entry for entry in sheet_entries}
    attended_ids = {
        student_id for student_id, status in attendance.items() if status in ATTENDED_STATUSES
    }
    # Without any check-in, every student who is not absent or excused is assumed to attend.
    included_ids = attended_ids or {
        student_id for student_id, status in attendance.items() if status is None
    }

    # Filter by course instead of class, to include a make-up student from another class.
    gradable_enrollments = Enrollment.objects.filter(
        Q(student__in=attendance) | Q(course_class=course_class, ended_at=None),
        course_class__course=course_class.course_id,
        student__archived=False,
    )
    student_ids = {*entries, *gradable_enrollments.values_list("student_id", flat=True)}
    students = Student.objects.filter(id__in=student_ids).prefetch_related("consents")
    prior_changes = get_effective_changes(
        UnitStatusChange.objects.filter(
            student__in=student_ids, unit__course=course_class.course_id, date__lte=sheet_date
        ).exclude(entry__in=list(entries.values()))
    )

    def build_grading_student(student: Student) -> GradingStudent:
        is_allowed = is_recording_allowed(student=student, today=today)
        changes = prior_changes.get(student.id, [])
        return GradingStudent(
            id=student.id,
            name=student.name,
            attendance_status=attendance.get(student.id),
            is_recording_allowed=is_allowed,
            is_included=is_allowed and (student.id in included_ids or student.id in entries),
            prior_statuses={change.unit_id: change.status for change in changes},
            entry=entries.get(student.id),
        )

    sorted_students = sorted(
        students, key=lambda student: (normalize_name(student.name), student.id)
    )
    return [build_grading_student(student) for student in sorted_students]


def _list_unit_labels(
    course: Course, units: list[Unit], students: list[GradingStudent]
) -> list[UnitLabel]:
    """Label `units`, and after them each archived unit that has a result on the sheet."""
    entries = [student.entry for student in students if student.entry]
    graded_units = [unit for entry in entries for unit in list_graded_units(entry)]
    distinct_units = dict.fromkeys(units + graded_units)
    return [build_unit_label(unit=unit, course=course) for unit in distinct_units]


def _suggest_unit_id(units: list[Unit], students: list[GradingStudent]) -> UUID | None:
    """Return the unit that most students are working on."""
    unit_ids = [unit.id for unit in units]
    if not unit_ids:
        return None
    counts = Counter(_find_current_unit_id(unit_ids, student) for student in students)
    return max(unit_ids, key=lambda unit_id: counts[unit_id])


def _find_current_unit_id(unit_ids: list[UUID], student: GradingStudent) -> UUID:
    """Return the last unit in progress, or else the first that is not started."""
    statuses = student.prior_statuses
    for unit_id in reversed(unit_ids):
        if statuses.get(unit_id) == UnitStatus.IN_PROGRESS:
            return unit_id
    for unit_id in unit_ids:
        if statuses.get(unit_id) != UnitStatus.COMPLETED:
            return unit_id
    return unit_ids[-1]
