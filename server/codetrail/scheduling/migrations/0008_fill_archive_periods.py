from datetime import date
from zoneinfo import ZoneInfo

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Max


def fill_archive_periods(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Archiving ends a student's enrollments, so the latest end approximates its date."""
    period_model = apps.get_model("scheduling", "ArchivePeriod")
    students = apps.get_model("students", "Student").objects.filter(archived=True)
    rows = students.values_list(
        "id", "created_at", "academy__timezone", Max("enrollments__ended_at")
    )
    periods = []
    for student_id, created_at, timezone_name, ended_at in rows:
        created_on = created_at.astimezone(ZoneInfo(timezone_name)).date()
        archived_on = max(created_on, ended_at or date.min)
        periods.append(period_model(student_id=student_id, archived_on=archived_on))
    period_model.objects.bulk_create(periods, batch_size=1000)


class Migration(migrations.Migration):
    dependencies = [("scheduling", "0007_archive_periods")]

    operations = [migrations.RunPython(fill_archive_periods, migrations.RunPython.noop)]
