import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import codetrail.core.encrypted_fields
import codetrail.core.row_security


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_academy_is_deleted"),
        ("students", "0003_photo_consent"),
    ]

    operations = [
        migrations.CreateModel(
            name="Kiosk",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("name", models.CharField(max_length=100)),
                ("token_hash", models.CharField(max_length=64, unique=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("last_contact_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "wrong_number_hashes",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=64), default=list, size=None
                    ),
                ),
                (
                    "wrong_numbers_expire_at",
                    models.DateTimeField(default=django.utils.timezone.now),
                ),
                (
                    "academy",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="kiosks",
                        to="accounts.academy",
                    ),
                ),
            ],
            options={
                "constraints": [
                    codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() = 'admin') AND academy_id = (SELECT get_current_academy_id())",
                        name="kiosk_admin",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="StudentNumber",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("number", codetrail.core.encrypted_fields.EncryptedTextField()),
                ("number_hash", models.CharField(max_length=64, unique=True)),
                ("digit_count", models.PositiveSmallIntegerField()),
                (
                    "student",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="students.student",
                    ),
                ),
            ],
            options={
                "constraints": [
                    codetrail.core.row_security.RowPolicy(
                        command="SELECT",
                        condition="student_id IN (SELECT unnest(get_visible_student_ids()))",
                        name="student_number_read",
                    ),
                    codetrail.core.row_security.RowPolicy(
                        command="ALL",
                        condition="(SELECT get_current_user_role() IN ('teacher', 'admin')) AND (student_id IN (SELECT unnest(get_visible_student_ids())))",
                        name="student_number_write",
                    ),
                ],
            },
        ),
    ]
