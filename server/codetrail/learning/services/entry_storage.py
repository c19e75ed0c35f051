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
from codetrail.learning.services.student_summaries import rebuild_student_summaries
from codetrail.learning.services.unit_progress import rebuild_unit_progress
from codetrail.learning.services.unit_summaries import SummaryKey, rebuild_unit_summaries

Entries = Sequence[GradeEntry]
GradesByEntry = Mapping[GradeEntry, Grades]
_Row = TypeVar("_Row", UnitStatusChange, Assessment, ProblemAttempt)


def save_entries(grades_by_entry: GradesByEntry, *, stored_entries: Entries = ()) -> None:
    """Replace the results of each new or stored entry. An entry with blank grades is deleted.

    `stored_entries` has the entries that already exist, as `get_entries` loads them.
    """
    entries = list(grades_by_entry)
    unit_ids = {
        unit_id
        for grades in [*map(read_grades, stored_entries), *grades_by_entry.values()]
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
    _save_study_sessions(grades_by_entry, stored_entries)
    _save_statuses(grades_by_entry, stored_entries)
    _save_assessments(grades_by_entry, stored_entries)
    _save_problem_attempts(grades_by_entry, stored_entries)
    _save_feedback(grades_by_entry, stored_entries)
    _save_homework(grades_by_entry, stored_entries)
    _save_done_homework(grades_by_entry, stored_entries)
    if blank_ids := [entry.id for entry, grades in grades_by_entry.items() if grades.is_blank()]:
        delete_rows(GradeEntry.objects.filter(id__in=blank_ids))
    _delete_blank_done_entries(grades_by_entry, stored_entries)
    student_ids = {entry.student_id for entry in entries}
    rebuild_unit_progress(student_ids=student_ids, unit_ids=unit_ids)
    rebuild_unit_summaries(_get_summary_keys(grades_by_entry, stored_entries))
    rebuild_student_summaries(student_ids)
    update_calculated_xp(saved_entries=entries, changed_unit_ids=unit_ids)


def _get_summary_keys(grades_by_entry: GradesByEntry, stored_entries: Entries) -> set[SummaryKey]:
    """Return the student and unit of each score or problem that an entry had or gets."""
    stored_grades = [(entry, read_grades(entry)) for entry in stored_entries]
    return {
        (entry.student_id, unit.unit_id)
        for entry, grades in [*stored_grades, *grades_by_entry.items()]
        for unit in grades.units
        if unit.problems or unit.score is not None
    }


def _save_study_sessions(grades_by_entry: GradesByEntry, stored_entries: Entries) -> None:
    StudySession.objects.filter(entry__in=stored_entries).delete()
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


def _save_statuses(grades_by_entry: GradesByEntry, stored_entries: Entries) -> None:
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
    stored_rows = [row for entry in stored_entries for row in entry.status_changes.all()]
    _replace_rows(UnitStatusChange, stored_rows, rows, ["status", "is_class_wide"])


def _save_assessments(grades_by_entry: GradesByEntry, stored_entries: Entries) -> None:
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
    stored_rows = [row for entry in stored_entries for row in entry.assessments.all()]
    _replace_rows(Assessment, stored_rows, rows, ["score"])


def _save_problem_attempts(grades_by_entry: GradesByEntry, stored_entries: Entries) -> None:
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
    stored_rows = [row for entry in stored_entries for row in entry.problem_attempts.all()]
    _replace_rows(ProblemAttempt, stored_rows, rows, value_fields)


def _replace_rows(
    model: type[_Row], stored_rows: list[_Row], rows: list[_Row], value_fields: Sequence[str]
) -> None:
    """Store `rows` instead of `stored_rows`.

    A row with unchanged `value_fields` keeps its `published_at`, on which weak units depend.
    """
    get_key = attrgetter("entry_id", "unit_id", *value_fields)
    publish_times = {get_key(row): row.published_at for row in stored_rows}
    for row in rows:
        row.published_at = publish_times.get(get_key(row), row.entry.updated_at)
    model.objects.filter(entry__in={row.entry_id for row in stored_rows}).delete()
    model.objects.bulk_create(rows)


def _save_feedback(grades_by_entry: GradesByEntry, stored_entries: Entries) -> None:
    """Update stored feedback in place, so that it keeps its position in the feed."""
    stored_rows = [entry.feedback for entry in stored_entries if hasattr(entry, "feedback")]
    if removed_ids := [row.id for row in stored_rows if not grades_by_entry[row.entry].feedback]:
        delete_rows(Feedback.objects.filter(id__in=removed_ids))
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
    _mark_rewritten_feedback(stored_rows, rows)
    Feedback.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["entry"],
        update_fields=["comment", "attitude", "strengths", "improvements"],
    )


def _mark_rewritten_feedback(stored_rows: list[Feedback], new_rows: list[Feedback]) -> None:
    """Make the feedback whose text `new_rows` change unread, edited and its new writer's."""
    get_texts = attrgetter("comment", "strengths", "improvements")
    new_rows_by_entry_id = {row.entry_id: row for row in new_rows}
    rewritten_rows = []
    for row in stored_rows:
        new_row = new_rows_by_entry_id.get(row.entry_id)
        if new_row and get_texts(new_row) != get_texts(row):
            row.teacher_id = new_row.teacher_id
            row.is_edited = True
            rewritten_rows.append(row)
    if not rewritten_rows:
        return
    Feedback.objects.bulk_update(rewritten_rows, ["teacher", "is_edited"])
    # Only its parent may delete a receipt.
    with bypass_row_security():
        FeedbackReceipt.objects.filter(feedback__in=rewritten_rows).delete()


def _save_homework(grades_by_entry: GradesByEntry, stored_entries: Entries) -> None:
    """Update stored homework in place, so that it stays marked as done."""
    entries_without_homework = [
        entry for entry in stored_entries if not grades_by_entry[entry].homework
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


def _save_done_homework(grades_by_entry: GradesByEntry, stored_entries: Entries) -> None:
    Homework.objects.filter(done_entry__in=stored_entries).update(done_entry=None)
    rows = [
        Homework(id=homework_id, done_entry_id=entry.id)
        for entry, grades in grades_by_entry.items()
        for homework_id in grades.done_homework_ids
    ]
    Homework.objects.bulk_update(rows, ["done_entry"])


def _delete_blank_done_entries(grades_by_entry: GradesByEntry, stored_entries: Entries) -> None:
    """Delete the `done_entry` of each deleted homework if that entry has no other result."""
    done_entry_ids = [
        entry.homework.done_entry_id
        for entry in stored_entries
        if hasattr(entry, "homework") and not grades_by_entry[entry].homework
    ]
    if not done_entry_ids:
        return
    done_entries = get_entries().filter(id__in=[id_ for id_ in done_entry_ids if id_])
    if blank_ids := [entry.id for entry in done_entries if read_grades(entry).is_blank()]:
        delete_rows(GradeEntry.objects.filter(id__in=blank_ids))
