"""Reads of grade entries. The functions that take an entry need one from `get_entries`."""

from collections.abc import Mapping
from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet

from codetrail.accounts.models import Academy
from codetrail.courses.models import Unit
from codetrail.learning.grades import FeedbackContent, Grades, ProblemGrade, UnitGrades
from codetrail.learning.models import (
    Assessment,
    FeedbackReceipt,
    GradeEntry,
    ProblemAttempt,
    UnitStatusChange,
)


def get_entries() -> QuerySet[GradeEntry]:
    """Return the visible entries with all their result rows loaded."""
    return GradeEntry.objects.select_related(
        "updated_by", "unit__course", "study_session", "feedback", "homework"
    ).prefetch_related(
        "done_homework",
        Prefetch("status_changes", UnitStatusChange.objects.select_related("unit__course")),
        Prefetch("assessments", Assessment.objects.select_related("unit__course")),
        Prefetch(
            "problem_attempts",
            ProblemAttempt.objects.select_related("unit__course").order_by("index"),
        ),
    )


def get_history_entries(*, academy: Academy, filters: Mapping[str, UUID]) -> QuerySet[GradeEntry]:
    # The row policy uses no index, and the planner can estimate a list of ids but not a join.
    # Next to `filters`, that list would make it underestimate the rows.
    class_ids = academy.classes.values_list("id", flat=True)
    scope = Q(**filters) if filters else Q(course_class__in=list(class_ids))
    receipts = FeedbackReceipt.objects.filter(feedback=OuterRef("feedback"))
    return (
        get_entries()
        .filter(scope)
        .select_related("student", "course_class")
        .annotate(
            is_feedback_read=Exists(receipts),
            is_feedback_thanked=Exists(receipts.exclude(thanked_at=None)),
        )
    )


def list_graded_units(entry: GradeEntry) -> list[Unit]:
    """Return the units that have a result in `entry`, the most recently published first."""
    rows: list[UnitStatusChange | Assessment | ProblemAttempt] = [
        *entry.status_changes.all(),
        *entry.assessments.all(),
        *entry.problem_attempts.all(),
    ]
    rows.sort(key=lambda row: (row.published_at, row.unit.seq), reverse=True)
    return list(dict.fromkeys(row.unit for row in rows))


def read_grades(entry: GradeEntry) -> Grades:
    session = getattr(entry, "study_session", None)
    xp = session.xp if session else None
    return Grades(
        minutes=session.minutes if session else None,
        # In storage format 1, a teacher could also type a blank.
        xp=(xp or 0) if entry.is_xp_typed else None,
        units=read_unit_grades(entry),
        feedback=_read_feedback(entry),
        homework=entry.homework.text if hasattr(entry, "homework") else "",
        done_homework_ids=frozenset(homework.id for homework in entry.done_homework.all()),
        unit_id=entry.unit_id,
        shared_fields=frozenset(entry.shared_fields),
    )


def read_unit_grades(entry: GradeEntry) -> list[UnitGrades]:
    units = {unit.id: UnitGrades(unit_id=unit.id) for unit in list_graded_units(entry)}
    for change in entry.status_changes.all():
        units[change.unit_id].status = change.status
        units[change.unit_id].is_status_class_wide = change.is_class_wide
    for assessment in entry.assessments.all():
        units[assessment.unit_id].score = assessment.score
    for row in entry.problem_attempts.all():
        problem = ProblemGrade(title=row.problem_title, attempts=row.attempts, correct=row.correct)
        units[row.unit_id].problems.append(problem)
    return list(units.values())


def _read_feedback(entry: GradeEntry) -> FeedbackContent | None:
    if not hasattr(entry, "feedback"):
        return None
    return FeedbackContent(
        comment=entry.feedback.comment,
        attitude=entry.feedback.attitude,
        strengths=entry.feedback.strengths,
        improvements=entry.feedback.improvements,
    )
