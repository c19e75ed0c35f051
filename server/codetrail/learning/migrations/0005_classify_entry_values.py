"""Describes the entries of storage format 1 with the new fields. No result changes."""

from collections import defaultdict
from uuid import UUID

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

BATCH_SIZE = 1000


def classify_entry_values(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Every stored value is the student's own, and XP is typed unless the formula gives it."""
    entries = apps.get_model("learning", "GradeEntry").objects
    for student_id in entries.values_list("student", flat=True).distinct():
        bonus_xp = calculate_bonus_xp(apps, student_id)
        entry_ids = defaultdict(list)
        rows = entries.filter(student=student_id).values_list(
            "id", "study_session__minutes", "study_session__xp", "feedback", "feedback__attitude"
        )
        for entry_id, minutes, xp, feedback_id, attitude in rows:
            values = {"minutes": minutes, "comment": feedback_id, "attitude": attitude}
            blank_fields = [name for name, value in values.items() if value is None]
            is_xp_typed = xp != ((minutes or 0) + bonus_xp[entry_id] or None)
            entry_ids[is_xp_typed, ("unit", "homework", *blank_fields)].append(entry_id)
        for (is_xp_typed, fields), ids in entry_ids.items():
            entries.filter(id__in=ids).update(is_xp_typed=is_xp_typed, shared_fields=sorted(fields))


def calculate_bonus_xp(apps: Apps, student_id: UUID) -> defaultdict[UUID, int]:
    """Return, by entry id, the XP for solved problems and first completions."""
    bonus_xp: defaultdict[UUID, int] = defaultdict(int)
    problems = apps.get_model("learning", "ProblemAttempt").objects.filter(student=student_id)
    solved_keys = {
        (row.entry_id, row.unit_id, row.problem_title.strip().casefold())
        for row in problems
        if row.correct != 0
    }
    for entry_id, _, _ in solved_keys:
        bonus_xp[entry_id] += 10

    changes = apps.get_model("learning", "UnitStatusChange").objects.filter(student=student_id)
    first_entry_ids = {
        change.unit_id: change.entry_id
        for change in changes.order_by("-date", "-published_at")
        if change.status == "completed"
    }
    for entry_id in first_entry_ids.values():
        bonus_xp[entry_id] += 50
    return bonus_xp


def create_blank_shared_grades(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """A sheet without shared values would offer the lesson's minutes to everyone again."""
    entries = apps.get_model("learning", "GradeEntry").objects
    sheets = entries.values_list("course_class__academy", "course_class", "date").distinct()
    model = apps.get_model("learning", "SharedGrades")
    rows = [
        model(academy_id=academy_id, course_class_id=class_id, date=date, comment="", homework="")
        for academy_id, class_id, date in sheets
    ]
    model.objects.bulk_create(rows, batch_size=BATCH_SIZE)


class Migration(migrations.Migration):
    dependencies = [("learning", "0004_shared_grades_and_homework")]

    operations = [
        migrations.RunPython(classify_entry_values, migrations.RunPython.noop),
        migrations.RunPython(create_blank_shared_grades, migrations.RunPython.noop),
    ]
