"""Records the courses that the archiving of a unit completed in 2.1.0. Nobody is notified."""

from collections import defaultdict

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def record_archive_completions(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    courses = apps.get_model("courses", "Course").objects.filter(units__archived=True)
    progress = apps.get_model("learning", "UnitProgress").objects
    completions = apps.get_model("learning", "CourseCompletion").objects
    for course in courses.distinct():
        unit_ids = set(course.units.filter(archived=False).values_list("id", flat=True))
        valid_rows = completions.filter(course=course, is_valid=True)
        rows = progress.filter(unit__in=unit_ids).exclude(student__in=valid_rows.values("student"))
        completed_ids = defaultdict(set)
        for row in rows:
            if row.status == "completed":
                completed_ids[row.student_id].add(row.unit_id)
        for student_id, student_unit_ids in completed_ids.items():
            if student_unit_ids == unit_ids:
                values = {"unit_ids": sorted(unit_ids), "is_valid": True}
                completions.update_or_create(student_id=student_id, course=course, defaults=values)


class Migration(migrations.Migration):
    dependencies = [("learning", "0010_completion_archived_unit")]

    operations = [migrations.RunPython(record_archive_completions, migrations.RunPython.noop)]
