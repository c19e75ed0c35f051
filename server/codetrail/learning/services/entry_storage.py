"""Writes entries and their result rows with a constant number of queries."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from operator import attrgetter
from typing import TypeVar

from django.utils import timezone

from codetrail.core.deletion import delete_rows
from codetrail.core.row_security import bypass_row_security
from codetrail.learning.grades import Grades
from codetrail.learning.models import (
    Assessment,
    Feedback,
    FeedbackReceipt,
    GradeEntry,
    Homework,
    ProblemAttempt,
    StudySession,
    UnitStatusChange,
)
from codetrail.learning.selectors.grade_entries import get_entries, read_grades
from codetrail.learning.services.calculated_xp import update_calculated_xp
from codetrail.learning.services.unit_progress import rebuild_unit_progress

GradesByEntry = Mapping[GradeEntry, Grades]
_Row = TypeVar("_Row", UnitStatusChange, Assessment, ProblemAttempt)


def save_entries(grades_by_entry: GradesByEntry) -> None:
    """Replace the results of each new or stored entry. An entry with blank grades is deleted."""
    entries = list(grades_by_entry)
    stored_grades = map(read_grades, get_entries().filter(id__in=[entry.id for entry in entries]))
    unit_ids = {
        unit_id
        for grades in [*stored_grades, *grades_by_entry.values()]
        for unit_id in grades.get_unit_ids()
    }
    for entry, grades in grades_by_entry.items():
        entry.unit_id = grades.unit_id
        entry.shared_fields = sorted(grades.shared_fields)
        entry.is_xp_typed = grades.xp is not None
    GradeEntry.objects.bulk_create(
        entries,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[
            "revision",
            "publish_id",
            "updated_by",
            "updated_at",
            "unit",
            "shared_fields",
            "is_xp_typed",
        ],
    )
    _save_study_sessions(grades_by_entry)
    _save_statuses(grades_by_entry)
    _save_assessments(grades_by_entry)
    _save_problem_attempts(grades_by_entry)
    _save_feedback(grades_by_entry)
    _save_homework(grades_by_entry)
    _save_done_homework(grades_by_entry)
    blank_ids = [entry.id for entry, grades in grades_by_entry.items() if grades.is_blank()]
    delete_rows(GradeEntry.objects.filter(id__in=blank_ids))
    rebuild_unit_progress(student_ids={entry.student_id for entry in entries}, unit_ids=unit_ids)
    update_calculated_xp(saved_entries=entries, changed_unit_ids=unit_ids)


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
    _replace_rows(UnitStatusChange, list(grades_by_entry), rows, ["status", "is_class_wide"])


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
) -> None:
    """Store `rows` instead of the rows of `entries`.

    A row with unchanged `value_fields` keeps its `published_at`, on which weak units depend.
    """
    get_key = attrgetter("entry_id", "unit_id", *value_fields)
    stored_rows = model.objects.filter(entry__in=entries)
    publish_times = {get_key(row): row.published_at for row in stored_rows}
    for row in rows:
        row.published_at = publish_times.get(get_key(row), row.entry.updated_at)
    stored_rows.delete()
    model.objects.bulk_create(rows)


def _save_feedback(grades_by_entry: GradesByEntry) -> None:
    """Update stored feedback in place, so that it keeps its position in the feed."""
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
    _mark_rewritten_feedback(rows)
    Feedback.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["entry"],
        update_fields=["comment", "attitude", "strengths", "improvements"],
    )


def _mark_rewritten_feedback(new_rows: list[Feedback]) -> None:
    """Make the feedback whose text `new_rows` change unread, edited and its new writer's."""
    get_texts = attrgetter("comment", "strengths", "improvements")
    new_rows_by_entry_id = {row.entry_id: row for row in new_rows}
    rewritten_rows = []
    for row in Feedback.objects.filter(entry__in=new_rows_by_entry_id):
        new_row = new_rows_by_entry_id[row.entry_id]
        if get_texts(new_row) != get_texts(row):
            row.teacher_id = new_row.teacher_id
            row.is_edited = True
            rewritten_rows.append(row)
    Feedback.objects.bulk_update(rewritten_rows, ["teacher", "is_edited"])
    # Only its parent may delete a receipt.
    with bypass_row_security():
        FeedbackReceipt.objects.filter(feedback__in=rewritten_rows).delete()


def _save_homework(grades_by_entry: GradesByEntry) -> None:
    """Update stored homework in place, so that it stays marked as done."""
    entries_without_homework = [
        entry for entry, grades in grades_by_entry.items() if not grades.homework
    ]
    Homework.objects.filter(entry__in=entries_without_homework).delete()
    rows = [
        Homework(
            entry_id=entry.id, student_id=entry.student_id, date=entry.date, text=grades.homework
        )
        for entry, grades in grades_by_entry.items()
        if grades.homework
    ]
    Homework.objects.bulk_create(
        rows, update_conflicts=True, unique_fields=["entry"], update_fields=["text"]
    )


def _save_done_homework(grades_by_entry: GradesByEntry) -> None:
    Homework.objects.filter(done_entry__in=list(grades_by_entry)).update(done_entry=None)
    rows = [
        Homework(id=homework_id, done_entry_id=entry.id)
        for entry, grades in grades_by_entry.items()
        for homework_id in grades.done_homework_ids
    ]
    Homework.objects.bulk_update(rows, ["done_entry"])
