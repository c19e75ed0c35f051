"""Writes entries and their result rows with a constant number of queries."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from operator import attrgetter
from typing import TypeVar

from django.utils import timezone

from codetrail.core.deletion import delete_rows
from codetrail.learning.grades import Grades
from codetrail.learning.models import (
    Assessment,
    Feedback,
    GradeEntry,
    ProblemAttempt,
    StudySession,
    UnitStatusChange,
)
from codetrail.learning.services.unit_progress import rebuild_unit_progress

GradesByEntry = Mapping[GradeEntry, Grades]
_Row = TypeVar("_Row", UnitStatusChange, Assessment, ProblemAttempt)


def save_entries(grades_by_entry: GradesByEntry) -> None:
    """Replace the results of each new or stored entry. An entry with blank grades is deleted."""
    entries = list(grades_by_entry)
    GradeEntry.objects.bulk_create(
        entries,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["revision", "publish_id", "updated_by", "updated_at"],
    )
    _save_study_sessions(grades_by_entry)
    _save_statuses(grades_by_entry)
    _save_assessments(grades_by_entry)
    _save_problem_attempts(grades_by_entry)
    _save_feedback(grades_by_entry)
    blank_ids = [entry.id for entry, grades in grades_by_entry.items() if grades.is_blank()]
    delete_rows(GradeEntry.objects.filter(id__in=blank_ids))


def _save_study_sessions(grades_by_entry: GradesByEntry) -> None:
    StudySession.objects.filter(entry__in=list(grades_by_entry)).delete()
    StudySession.objects.bulk_create(
        StudySession(
            entry=entry,
            student_id=entry.student_id,
            date=entry.date,
            minutes=grades.minutes,
            xp=grades.xp,
        )
        for entry, grades in grades_by_entry.items()
        if grades.minutes is not None or grades.xp is not None
    )


def _save_statuses(grades_by_entry: GradesByEntry) -> None:
    entries = list(grades_by_entry)
    rows = [
        UnitStatusChange(
            entry=entry,
            student_id=entry.student_id,
            unit_id=unit.unit_id,
            status=unit.status,
            is_class_wide=unit.is_status_class_wide,
            date=entry.date,
        )
        for entry, grades in grades_by_entry.items()
        for unit in grades.units
        if unit.status is not None
    ]
    replaced_rows = _replace_rows(UnitStatusChange, entries, rows, ["status", "is_class_wide"])
    rebuild_unit_progress(
        student_ids={entry.student_id for entry in entries},
        unit_ids={row.unit_id for row in rows + replaced_rows},
    )


def _save_assessments(grades_by_entry: GradesByEntry) -> None:
    rows = [
        Assessment(
            entry=entry,
            student_id=entry.student_id,
            unit_id=unit.unit_id,
            score=unit.score,
            taken_at=entry.date,
        )
        for entry, grades in grades_by_entry.items()
        for unit in grades.units
        if unit.score is not None
    ]
    _replace_rows(Assessment, list(grades_by_entry), rows, ["score"])


def _save_problem_attempts(grades_by_entry: GradesByEntry) -> None:
    zone = timezone.get_current_timezone()
    rows = [
        ProblemAttempt(
            entry=entry,
            student_id=entry.student_id,
            unit_id=unit.unit_id,
            index=index,
            problem_title=problem.title,
            attempts=problem.attempts,
            correct=problem.correct,
            date=entry.date,
            solved_at=datetime.combine(entry.date, entry.course_class.start_time, zone),
        )
        for entry, grades in grades_by_entry.items()
        for unit in grades.units
        for index, problem in enumerate(unit.problems)
    ]
    value_fields = ["problem_title", "attempts", "correct"]
    _replace_rows(ProblemAttempt, list(grades_by_entry), rows, value_fields)


def _replace_rows(
    model: type[_Row], entries: list[GradeEntry], rows: list[_Row], value_fields: Sequence[str]
) -> list[_Row]:
    """Store `rows` instead of the rows of `entries`, which are returned.

    A row with unchanged `value_fields` keeps its `published_at`, on which weak units depend.
    """
    get_key = attrgetter("entry_id", "unit_id", *value_fields)
    stored_rows = model.objects.filter(entry__in=entries)
    replaced_rows = list(stored_rows)
    publish_times = {get_key(row): row.published_at for row in replaced_rows}
    for row in rows:
        row.published_at = publish_times.get(get_key(row), row.entry.updated_at)
    stored_rows.delete()
    model.objects.bulk_create(rows)
    return replaced_rows


def _save_feedback(grades_by_entry: GradesByEntry) -> None:
    """Update stored feedback in place, so that it keeps its author and receipts."""
    entries_without_feedback = [
        entry for entry, grades in grades_by_entry.items() if grades.feedback is None
    ]
    delete_rows(Feedback.objects.filter(entry__in=entries_without_feedback))
    rows = [
        Feedback(
            entry_id=entry.id,
            student_id=entry.student_id,
            teacher=entry.updated_by,
            class_date=entry.date,
            comment=grades.feedback.comment,
            attitude=grades.feedback.attitude,
            strengths=grades.feedback.strengths,
            improvements=grades.feedback.improvements,
            created_at=entry.updated_at,
        )
        for entry, grades in grades_by_entry.items()
        if grades.feedback is not None
    ]
    Feedback.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["entry"],
        update_fields=["comment", "attitude", "strengths", "improvements"],
    )
