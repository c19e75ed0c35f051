from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Q

from codetrail.accounts.models import User
from codetrail.courses.models import Unit
from codetrail.dashboards.selectors.grading_roster import GradingRoster, get_grading_roster
from codetrail.learning.grades import SharedValues
from codetrail.learning.models import GradeEntry, Homework
from codetrail.learning.selectors.grade_entries import get_entries, list_graded_units
from codetrail.learning.selectors.grading_suggestions import (
    RecentPhrases,
    get_last_comments,
    get_recent_phrases,
)
from codetrail.learning.selectors.homework import get_previous_homework
from codetrail.learning.selectors.shared_grades import (
    calculate_shared_version,
    get_exclusion_ids,
    get_shared_values,
)
from codetrail.learning.selectors.status_changes import get_effective_changes
from codetrail.learning.unit_labels import CourseUnitLabel, build_course_unit_label
from codetrail.learning.unit_statuses import find_current_unit_id
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import CourseClass, Lesson
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Student
from codetrail.students.name_search import build_sort_key
from codetrail.students.selectors.namesakes import find_namesake_labels, get_student_names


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
    last_comment: str | None
    previous_homework: list[Homework]
    entry: GradeEntry | None
    is_left_out: bool
    revision: UUID | None


@dataclass(frozen=True, kw_only=True)
class GradingSheet:
    course_class: CourseClass
    date: date
    lesson_minutes: int | None
    units: list[CourseUnitLabel]
    suggested_unit_id: UUID | None
    shared: SharedValues | None
    shared_version: str
    students: list[GradingStudent]
    recent_phrases: RecentPhrases


def get_grading_sheet(
    *, teacher: User, course_class: CourseClass, sheet_date: date
) -> GradingSheet:
    lesson = course_class.lessons.filter(date=sheet_date).exclude(IS_LESSON_CANCELLED).first()
    roster = get_grading_roster(course_class=course_class, sheet_date=sheet_date, lesson=lesson)
    entries = list(get_entries().filter(course_class=course_class, date=sheet_date))
    units = _list_units(set(roster.course_ids.values()) or {course_class.course_id}, entries)
    student_names = get_student_names()
    students = _list_grading_students(
        course_class=course_class,
        sheet_date=sheet_date,
        roster=roster,
        entries={entry.student_id: entry for entry in entries},
        units=units,
        student_names=student_names,
        today=teacher.get_academy().get_local_date(),
    )
    shared = get_shared_values(course_class=course_class, sheet_date=sheet_date)
    return GradingSheet(
        course_class=course_class,
        date=sheet_date,
        lesson_minutes=_calculate_minutes(lesson) if lesson else None,
        units=[build_course_unit_label(unit) for unit in units],
        suggested_unit_id=_suggest_unit_id(units, students),
        shared=shared,
        shared_version=calculate_shared_version(shared),
        students=students,
        recent_phrases=get_recent_phrases(teacher=teacher, student_names=student_names.values()),
    )


def _calculate_minutes(lesson: Lesson) -> int:
    return (lesson.ends_at - lesson.starts_at) // timedelta(minutes=1)


def _list_units(course_ids: set[UUID], entries: list[GradeEntry]) -> list[Unit]:
    """Return the units of the courses and of `entries`. An archived one needs a result."""
    graded_units = [unit for entry in entries for unit in list_graded_units(entry)]
    graded_units += [entry.unit for entry in entries if entry.unit]
    all_course_ids = course_ids | {unit.course_id for unit in graded_units}
    units = Unit.objects.filter(
        Q(archived=False) | Q(id__in={unit.id for unit in graded_units}), course__in=all_course_ids
    )
    return list(
        units.select_related("course").order_by("course__title", "course_id", "archived", "seq")
    )


def _list_grading_students(
    *,
    course_class: CourseClass,
    sheet_date: date,
    roster: GradingRoster,
    entries: dict[UUID, GradeEntry],
    units: list[Unit],
    student_names: dict[UUID, str],
    today: date,
) -> list[GradingStudent]:
    students = Student.objects.filter(
        Q(id__in=roster.course_ids, archived=False) | Q(id__in=entries)
    ).annotate_active_consent()
    student_ids = [student.id for student in students]
    labels = find_namesake_labels(student_names, labelled_names=[item.name for item in students])
    entry_ids = [entry.id for entry in entries.values()]
    exclusion_ids = get_exclusion_ids(course_class=course_class, sheet_date=sheet_date)
    included_ids = (roster.get_attending_ids() - exclusion_ids.keys()) | entries.keys()
    prior_changes = get_effective_changes(
        student_ids=student_ids,
        unit_ids=[unit.id for unit in units],
        last_date=sheet_date,
        excluded_entry_ids=entry_ids,
    )
    last_comments = get_last_comments(student_ids=student_ids, sheet_date=sheet_date)
    previous_homework = get_previous_homework(
        student_ids=student_ids, sheet_date=sheet_date, sheet_entry_ids=entry_ids
    )

    def build_grading_student(student: Student) -> GradingStudent:
        is_allowed = is_recording_allowed(student=student, today=today)
        entry = entries.get(student.id)
        course_id = roster.course_ids.get(student.id) or _get_graded_course_id(entry, course_class)
        statuses = {change.unit_id: change.status for change in prior_changes.get(student.id, [])}
        return GradingStudent(
            id=student.id,
            name=labels.get(student.id, student.name),
            course_id=course_id,
            is_on_roster=student.id in roster.attendance_statuses,
            attendance_status=roster.attendance_statuses.get(student.id),
            is_recording_allowed=is_allowed,
            is_included=is_allowed and student.id in included_ids,
            prior_statuses=statuses,
            current_unit_id=find_current_unit_id(units, course_id, statuses),
            last_comment=last_comments.get(student.id),
            previous_homework=previous_homework[student.id],
            entry=entry,
            is_left_out=student.id in exclusion_ids,
            revision=entry.revision if entry else exclusion_ids.get(student.id),
        )

    sorted_students = sorted(
        students, key=lambda student: (build_sort_key(student.name), student.id)
    )
    return [build_grading_student(student) for student in sorted_students]


def _get_graded_course_id(entry: GradeEntry | None, course_class: CourseClass) -> UUID:
    """Return the course of a student who has an entry, but no longer an enrollment."""
    if entry and entry.unit:
        return entry.unit.course_id
    graded_units = list_graded_units(entry) if entry else []
    return graded_units[0].course_id if graded_units else course_class.course_id


def _suggest_unit_id(units: list[Unit], students: list[GradingStudent]) -> UUID | None:
    """Return the unit that most students on the roster are working on."""
    counts = Counter(student.current_unit_id for student in students if student.is_on_roster)
    unit_ids = [unit.id for unit in units if not unit.archived]
    return max(unit_ids, key=lambda unit_id: counts[unit_id], default=None)
