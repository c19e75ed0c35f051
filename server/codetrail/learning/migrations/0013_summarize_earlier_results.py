"""Creates the summaries of the results that were published before 2.2.0."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from codetrail.core.unreadable_values import ResultQuerySet
from codetrail.learning.problems import AttemptRecord
from codetrail.learning.scores import ScoreRecord
from codetrail.learning.unit_metrics import calculate_unit_metrics

ATTEMPT_FIELDS = ("unit_id", "problem_title", "attempts", "correct", "date", "published_at")
SCORE_FIELDS = ("unit_id", "score", "taken_at", "published_at")


def summarize_earlier_results(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for student_id in apps.get_model("students", "Student").objects.values_list("id", flat=True):
        _summarize_student(apps, student_id)


def _summarize_student(apps: Apps, student_id: UUID) -> None:
    attempt_records = defaultdict(list)
    attempts = ResultQuerySet[Any](apps.get_model("learning", "ProblemAttempt"))
    for unit_id, *values in attempts.filter(student=student_id).values_list(*ATTEMPT_FIELDS):
        attempt_records[unit_id].append(AttemptRecord(unit_id, *values))
    score_records = defaultdict(list)
    assessments = ResultQuerySet[Any](apps.get_model("learning", "Assessment"))
    for unit_id, *values in assessments.filter(student=student_id).values_list(*SCORE_FIELDS):
        score_records[unit_id].append(ScoreRecord(unit_id, *values))

    model = apps.get_model("learning", "UnitSummary")
    summaries = []
    for unit_id in {*attempt_records, *score_records}:
        metrics = calculate_unit_metrics(
            attempt_records=attempt_records[unit_id], score_records=score_records[unit_id]
        )
        if metrics:
            summaries.append(model(student_id=student_id, unit_id=unit_id, **metrics._asdict()))
    model.objects.bulk_create(summaries)


class Migration(migrations.Migration):
    dependencies = [("learning", "0012_unit_summary")]

    operations = [migrations.RunPython(summarize_earlier_results, migrations.RunPython.noop)]
