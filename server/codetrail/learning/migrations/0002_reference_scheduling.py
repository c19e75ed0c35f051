"""State only: PostgreSQL updates foreign keys and policies when their table is renamed."""

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("learning", "0001_initial"),
        ("scheduling", "0001_initial"),
    ]

    operations = [
        migrations.SeparateDatabaseAndState(
            state_operations=[
                migrations.AlterField(
                    model_name="gradeentry",
                    name="course_class",
                    field=models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="grade_entries",
                        to="scheduling.courseclass",
                    ),
                ),
            ]
        )
    ]
