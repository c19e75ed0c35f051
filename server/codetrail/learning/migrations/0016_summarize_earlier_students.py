"""Creates the summaries of the students who were graded before `StudentSummary` existed."""

from typing import Any
from uuid import UUID

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Max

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
    last_date = assessments.aggregate(last_date=Max("taken_at"))["last_date"]
    rows = assessments.filter(taken_at=last_date).order_by("published_at")
    scores_by_unit: dict[UUID, int] = dict(rows.values_list("unit", "score"))
    return min(filter(is_readable, scores_by_unit.values()), default=None)


class Migration(migrations.Migration):
    dependencies = [("learning", "0015_student_summary")]

    operations = [migrations.RunPython(summarize_earlier_students, migrations.RunPython.noop)]
