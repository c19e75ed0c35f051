import uuid

import django.db.models.deletion
from django.db import migrations, models

import codetrail.core.encrypted_fields
import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("courses", "0003_unit_position"),
        ("learning", "0011_record_archive_completions"),
        ("students", "0006_consent_language"),
    ]

    operations = [
        migrations.CreateModel(
            name="UnitSummary",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("first_graded_on", models.DateField()),
                ("last_graded_on", models.DateField()),
                ("attempt_count", codetrail.core.encrypted_fields.EncryptedIntegerField()),
                ("correct_count", codetrail.core.encrypted_fields.EncryptedIntegerField()),
                ("solved_count", codetrail.core.encrypted_fields.EncryptedIntegerField()),
                ("latest_score", codetrail.core.encrypted_fields.EncryptedIntegerField(null=True)),
                (
                    "weak_reason",
                    codetrail.core.encrypted_fields.EncryptedTextField(
                        blank=True,
                        choices=[("low_score", "Low Score"), ("low_accuracy", "Low Accuracy")],
                    ),
                ),
                (
                    "student",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="unit_summaries",
                        to="students.student",
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="courses.unit",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("student", "unit"), name="unit_summary_unique"),
                    codetrail.core.row_security.RowPolicy(
                        command="SELECT",
                        condition="CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END",
                        name="unit_summary_read",
                    ),
                    codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (CASE WHEN (SELECT get_current_user_role() IN ('teacher', 'admin')) THEN EXISTS (SELECT FROM students_student AS student WHERE student.id = student_id) ELSE student_id = ANY ((SELECT get_visible_student_ids())::uuid[]) END)",
                        name="unit_summary_write",
                    ),
                ],
            },
        ),
    ]
