from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Q

from codetrail.accounts.models import User
from codetrail.courses.models import Course, Unit
from codetrail.dashboards.selectors.grading_roster import GradingRoster, get_grading_roster
from codetrail.learning.models import GradeEntry, UnitStatus, UnitStatusChange
from codetrail.learning.selectors.grade_entries import get_entries, list_graded_units
from codetrail.learning.selectors.grading_suggestions import RecentPhrases, get_recent_phrases
from codetrail.learning.selectors.status_changes import get_effective_changes
from codetrail.learning.unit_labels import UnitLabel, build_unit_label
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import CourseClass, Lesson
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Student
from codetrail.students.name_search import normalize_name


@dataclass(frozen=True)
class GradingUnit(UnitLabel):
    course: Course


@dataclass(frozen=True, kw_only=True)
class GradingStudent:
    id: UUID
    name: str
    course_id: UUID
    # False for a student of the class who does not come on the sheet's date.
    is_on_roster: bool
    attendance_status: str | None
    is_recording_allowed: bool
    # Whether the sheet includes the student until the teacher decides otherwise.
    is_included: bool
    # Status by unit id on the sheet's date, without `entry`.
    prior_statuses: dict[UUID, str]
    current_unit_id: UUID | None
    entry: GradeEntry | None


@dataclass(frozen=True, kw_only=True)
class GradingSheet:
    course_class: CourseClass
    date: date
    lesson_minutes: int | None
    units: list[GradingUnit]
    suggested_unit_id: UUID | None
    students: list[GradingStudent]
    recent_phrases: RecentPhrases


def get_grading_sheet(
    *, teacher: User, course_class: CourseClass, sheet_date: date
) -> GradingSheet:
    lesson = course_class.lessons.filter(date=sheet_date).exclude(IS_LESSON_CANCELLED).first()
    roster = get_grading_roster(course_class=course_class, sheet_date=sheet_date, lesson=lesson)
    entries = list(get_entries().filter(course_class=course_class, date=sheet_date))
    units = _list_units(set(roster.course_ids.values()) or {course_class.course_id}, entries)
    students = _list_grading_students(
        course_class=course_class,
        sheet_date=sheet_date,
        roster=roster,
        entries={entry.student_id: entry for entry in entries},
        units=units,
        today=teacher.get_academy().get_local_date(),
    )
    return GradingSheet(
        course_class=course_class,
        date=sheet_date,
        lesson_minutes=_calculate_minutes(lesson) if lesson else None,
        units=[_build_grading_unit(unit) for unit in units],
        suggested_unit_id=_suggest_unit_id(units, students),
        students=students,
        recent_phrases=get_recent_phrases(teacher=teacher),
    )


def _calculate_minutes(lesson: Lesson) -> int:
    return (lesson.ends_at - lesson.starts_at) // timedelta(minutes=1)


def _list_units(course_ids: set[UUID], entries: list[GradeEntry]) -> list[Unit]:
    """Return the units of the courses and of `entries`. An archived one needs a result."""
    graded_units = [unit for entry in entries for unit in list_graded_units(entry)]
    all_course_ids = course_ids | {unit.course_id for unit in graded_units}
    units = Unit.objects.filter(
        Q(archived=False) | Q(id__in={unit.id for unit in graded_units}), course__in=all_course_ids
    )
    return list(
        units.select_related("course").order_by("course__title", "course_id", "archived", "seq")
    )


def _build_grading_unit(unit: Unit) -> GradingUnit:
    label = build_unit_label(unit=unit, course=unit.course)
    return GradingUnit(label.id, label.number, label.title, unit.course)


def _list_grading_students(
    *,
    course_class: CourseClass,
    sheet_date: date,
    roster: GradingRoster,
    entries: dict[UUID, GradeEntry],
    units: list[Unit],
    today: date,
) -> list[GradingStudent]:
    students = Student.objects.filter(
        Q(id__in=roster.course_ids, archived=False) | Q(id__in=entries)
    ).prefetch_related("consents")
    included_ids = roster.get_attending_ids() | entries.keys()
    prior_changes = get_effective_changes(
        UnitStatusChange.objects.filter(
            student__in=[student.id for student in students], unit__in=units, date__lte=sheet_date
        ).exclude(entry__in=list(entries.values()))
    )

    def build_grading_student(student: Student) -> GradingStudent:
        is_allowed = is_recording_allowed(student=student, today=today)
        entry = entries.get(student.id)
        course_id = roster.course_ids.get(student.id) or _get_graded_course_id(entry, course_class)
        statuses = {change.unit_id: change.status for change in prior_changes.get(student.id, [])}
        return GradingStudent(
            id=student.id,
            name=student.name,
            course_id=course_id,
            is_on_roster=student.id in roster.attendance_statuses,
            attendance_status=roster.attendance_statuses.get(student.id),
            is_recording_allowed=is_allowed,
            is_included=is_allowed and student.id in included_ids,
            prior_statuses=statuses,
            current_unit_id=_find_current_unit_id(units, course_id, statuses),
            entry=entry,
        )

    sorted_students = sorted(
        students, key=lambda student: (normalize_name(student.name), student.id)
    )
    return [build_grading_student(student) for student in sorted_students]


def _get_graded_course_id(entry: GradeEntry | None, course_class: CourseClass) -> UUID:
    """Return the course of a student who has an entry, but no longer an enrollment."""
    graded_units = list_graded_units(entry) if entry else []
    return graded_units[0].course_id if graded_units else course_class.course_id


def _find_current_unit_id(
    units: list[Unit], course_id: UUID, statuses: dict[UUID, str]
) -> UUID | None:
    """Return the course's last unit in progress, or else its first that is not started."""
    unit_ids = [unit.id for unit in units if unit.course_id == course_id and not unit.archived]
    for unit_id in reversed(unit_ids):
        if statuses.get(unit_id) == UnitStatus.IN_PROGRESS:
            return unit_id
    for unit_id in unit_ids:
        if statuses.get(unit_id) != UnitStatus.COMPLETED:
            return unit_id
    return unit_ids[-1] if unit_ids else None


def _suggest_unit_id(units: list[Unit], students: list[GradingStudent]) -> UUID | None:
    """Return the unit that most students on the roster are working on."""
    counts = Counter(student.current_unit_id for student in students if student.is_on_roster)
    unit_ids = [unit.id for unit in units if not unit.archived]
    return max(unit_ids, key=lambda unit_id: counts[unit_id], default=None)
