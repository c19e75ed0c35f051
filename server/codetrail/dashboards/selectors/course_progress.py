from dataclasses import dataclass
from datetime import date
from uuid import UUID

from codetrail.courses.models import Course
from codetrail.learning.course_progress import CourseProgress, calculate_course_progress
from codetrail.learning.models import UnitStatus
from codetrail.learning.scores import calculate_average_score
from codetrail.learning.selectors.certificates import Certificate, get_certificates
from codetrail.learning.selectors.records import get_progress_records, get_unit_metrics
from codetrail.learning.unit_labels import UnitLabel, build_unit_label
from codetrail.learning.unit_statuses import find_current_unit_id
from codetrail.projects.models import Project
from codetrail.projects.selectors import list_project_summaries
from codetrail.students.models import Student


@dataclass(frozen=True)
class CourseStep:
    unit: UnitLabel
    status: str
    reached_on: date | None
    score: int | None


@dataclass(frozen=True)
class CourseProgressDetail:
    student: Student
    course: Course
    is_enrolled: bool
    progress: CourseProgress
    current_unit_id: UUID | None
    steps: list[CourseStep]
    projects: list[Project]
    solved_count: int
    average_score: int | None
    certificate: Certificate | None


def get_course_progress_detail(
    *, student: Student, course: Course, today: date
) -> CourseProgressDetail:
    units = list(course.units.all())
    labels = [build_unit_label(unit=unit, course=course) for unit in units if not unit.archived]
    progress = get_progress_records(student_id=student.id)
    statuses = {unit_id: record.status for unit_id, record in progress.items()}
    reached_dates = {unit_id: record.reached_on for unit_id, record in progress.items()}
    certificates = get_certificates(
        student_id=student.id, units_by_course={course: units}, progress=progress
    )
    metrics_by_unit_id = get_unit_metrics(student_id=student.id)[course.id]
    scores = {unit_id: metrics.latest_score for unit_id, metrics in metrics_by_unit_id.items()}
    return CourseProgressDetail(
        student=student,
        course=course,
        is_enrolled=student.enrollments.filter_unfinished(today).filter(course=course).exists(),
        progress=calculate_course_progress(units=labels, statuses=statuses),
        current_unit_id=find_current_unit_id(units, course.id, statuses),
        steps=[
            CourseStep(
                unit=unit,
                status=statuses.get(unit.id, UnitStatus.NOT_STARTED),
                reached_on=reached_dates.get(unit.id),
                score=scores.get(unit.id),
            )
            for unit in labels
        ],
        projects=list(list_project_summaries(student_id=student.id).filter(unit__course=course)),
        solved_count=sum(metrics.solved_count for metrics in metrics_by_unit_id.values()),
        average_score=calculate_average_score(scores.values()),
        certificate=certificates.get(course),
    )
