from dataclasses import dataclass
from datetime import date
from uuid import UUID

from codetrail.attendance.rates import AttendanceSummary
from codetrail.attendance.selectors.months import get_monthly_summaries
from codetrail.core.months import add_months, get_month_end
from codetrail.courses.models import UNIT_ORDERING, Unit
from codetrail.learning.models import Feedback
from codetrail.learning.scores import ScoreRecord
from codetrail.learning.selectors.feedback_feed import list_feedback
from codetrail.learning.selectors.months import LearningMonth, get_learning_months
from codetrail.learning.unit_labels import UnitLabel, build_unit_label
from codetrail.projects.models import Project
from codetrail.projects.selectors import list_project_summaries
from codetrail.students.models import Student

HIGHLIGHT_COUNT = 3
# A comment with a lower attitude, or without one, may be a complaint.
MIN_HIGHLIGHT_ATTITUDE = 4


@dataclass(frozen=True)
class MonthlyMetrics:
    month: date
    learning: LearningMonth
    attendance: AttendanceSummary


@dataclass(frozen=True)
class UnitScore:
    unit: UnitLabel
    record: ScoreRecord


@dataclass(frozen=True)
class MonthlyReport:
    student: Student
    is_month_over: bool
    current: MonthlyMetrics
    previous: MonthlyMetrics
    completed_units: list[UnitLabel]
    projects: list[Project]
    unit_scores: list[UnitScore]
    highlights: list[Feedback]


def get_monthly_report(*, student: Student, month: date, today: date) -> MonthlyReport:
    previous_month = add_months(month, -1)
    learning = get_learning_months(student_id=student.id, months=[month, previous_month])
    attendance = get_monthly_summaries(student_id=student.id, months=[month, previous_month])
    completed_unit_ids = learning[month].completed_unit_ids
    latest_scores = learning[month].latest_scores
    units = _list_unit_labels(completed_unit_ids.union(latest_scores))
    projects = list_project_summaries(student_id=student.id)
    return MonthlyReport(
        student=student,
        is_month_over=get_month_end(month) < today,
        current=MonthlyMetrics(month, learning[month], attendance[month]),
        previous=MonthlyMetrics(
            previous_month, learning[previous_month], attendance[previous_month]
        ),
        completed_units=[unit for unit in units if unit.id in completed_unit_ids],
        projects=list(projects.filter(date__range=(month, get_month_end(month)))),
        unit_scores=[
            UnitScore(unit, latest_scores[unit.id]) for unit in units if unit.id in latest_scores
        ],
        highlights=_list_highlights(student, month),
    )


def _list_unit_labels(unit_ids: set[UUID]) -> list[UnitLabel]:
    units = Unit.objects.filter(id__in=unit_ids).select_related("course")
    return [
        build_unit_label(unit=unit, course=unit.course)
        for unit in units.order_by("course__title", *UNIT_ORDERING)
    ]


def _list_highlights(student: Student, month: date) -> list[Feedback]:
    """Return the month's feedback with the highest attitude; among equals, the newest."""
    month_feedback = list_feedback(student_id=student.id).filter(
        class_date__range=(month, get_month_end(month))
    )
    candidates = [item for item in month_feedback if (item.attitude or 0) >= MIN_HIGHLIGHT_ATTITUDE]
    ranked = sorted(candidates, key=lambda feedback: feedback.attitude or 0, reverse=True)
    return ranked[:HIGHLIGHT_COUNT]
