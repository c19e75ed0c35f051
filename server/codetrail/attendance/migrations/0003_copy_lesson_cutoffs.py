from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.state import StateApps


def copy_lesson_cutoffs(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    lessons = apps.get_model("scheduling", "Lesson").objects
    lesson_ids = apps.get_model("attendance", "LessonCutoff").objects.values("lesson")
    lessons.filter(id__in=lesson_ids).update(is_cutoff_done=True)


class Migration(migrations.Migration):
    dependencies = [
        ("attendance", "0002_reference_scheduling"),
        ("scheduling", "0004_require_enrollment_course"),
    ]

    operations = [migrations.RunPython(copy_lesson_cutoffs)]
