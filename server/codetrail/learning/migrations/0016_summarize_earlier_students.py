"""Creates the summaries of the students who were graded before `StudentSummary` existed."""

from typing import Any
from uuid import UUID

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from codetrail.core.unreadable_values import is_readable


def summarize_earlier_students(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    entries = apps.get_model("learning", "GradeEntry").objects
    for student_id in entries.values_list("student", flat=True).distinct():
        feedback = apps.get_model("learning", "Feedback").objects.filter(student=student_id)
        latest_feedback = feedback.order_by("-class_date", "-created_at")
        attitudes = latest_feedback.filter(attitude__isnull=False).values_list(
            "attitude", flat=True
        )
        apps.get_model("learning", "StudentSummary").objects.create(
            student_id=student_id,
            latest_score=_find_latest_score(apps, student_id),
            latest_attitude=attitudes.first(),
            last_feedback_on=latest_feedback.values_list("class_date", flat=True).first(),
        )


def _find_latest_score(apps: Apps, student_id: UUID) -> int | None:
    model: Any = apps.get_model("learning", "Assessment")
    assessments = model.objects.filter(student=student_id, unit__archived=False)
    latest_assessment = assessments.order_by("taken_at", "published_at", "entry").last()
    if latest_assessment is None:
        return None
    scores = assessments.filter(entry=latest_assessment.entry_id).values_list("score", flat=True)
    lowest_score: int | None = min(filter(is_readable, scores), default=None)
    return lowest_score


class Migration(migrations.Migration):
    dependencies = [("learning", "0015_student_summary")]

    operations = [migrations.RunPython(summarize_earlier_students, migrations.RunPython.noop)]
