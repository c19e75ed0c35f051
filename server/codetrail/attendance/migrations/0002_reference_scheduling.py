"""State only: PostgreSQL updates foreign keys and policies when their table is renamed."""

import django.db.models.deletion
from django.db import migrations, models

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("attendance", "0001_initial"),
        ("scheduling", "0001_initial"),
    ]

    operations = [
        migrations.SeparateDatabaseAndState(
            state_operations=[
                migrations.AlterField(
                    model_name="attendance",
                    name="lesson",
                    field=models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="attendances",
                        to="scheduling.lesson",
                    ),
                ),
                migrations.AlterField(
                    model_name="absencereport",
                    name="lesson",
                    field=models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="absence_reports",
                        to="scheduling.lesson",
                    ),
                ),
                migrations.AlterField(
                    model_name="lessoncutoff",
                    name="lesson",
                    field=models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="cutoff",
                        serialize=False,
                        to="scheduling.lesson",
                    ),
                ),
                migrations.RemoveConstraint(
                    model_name="lessoncutoff",
                    name="lesson_cutoff_staff",
                ),
                migrations.AddConstraint(
                    model_name="lessoncutoff",
                    constraint=codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND EXISTS (SELECT FROM scheduling_lesson WHERE scheduling_lesson.id = lesson_id)",
                        name="lesson_cutoff_staff",
                    ),
                ),
            ]
        )
    ]
