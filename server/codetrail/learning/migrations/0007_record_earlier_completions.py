"""Records the courses that were completed before certificates existed. Nobody is notified."""

from collections import Counter

from django.apps.registry import Apps
from django.contrib.postgres.aggregates import ArrayAgg
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

BATCH_SIZE = 1000


def record_earlier_completions(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    units = apps.get_model("courses", "Unit").objects.filter(archived=False)
    progress = apps.get_model("learning", "UnitProgress").objects
    model = apps.get_model("learning", "CourseCompletion")
    for course_id, unit_ids in units.values_list("course").annotate(ids=ArrayAgg("id")):
        rows = progress.filter(unit__in=unit_ids).values_list("student", "status")
        unit_counts = Counter(student_id for student_id, status in rows if status == "completed")
        completions = [
            model(student_id=student_id, course_id=course_id, unit_ids=unit_ids)
            for student_id, unit_count in unit_counts.items()
            if unit_count == len(unit_ids)
        ]
        model.objects.bulk_create(completions, batch_size=BATCH_SIZE)


class Migration(migrations.Migration):
    dependencies = [("learning", "0006_course_completion")]

    operations = [migrations.RunPython(record_earlier_completions, migrations.RunPython.noop)]
