import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import codetrail.core.encrypted_fields
import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("notifications", "0001_initial"),
        ("students", "0002_students_and_guardians"),
    ]

    operations = [
        migrations.CreateModel(
            name="OutgoingEmail",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("alert", "Alert"),
                            ("guardian_invitation", "Guardian Invitation"),
                            ("text", "Text"),
                        ],
                        max_length=32,
                    ),
                ),
                ("recipient", codetrail.core.encrypted_fields.EncryptedTextField(default="")),
                ("subject", codetrail.core.encrypted_fields.EncryptedTextField(default="")),
                ("body", codetrail.core.encrypted_fields.EncryptedTextField(default="")),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("sent", "Sent"),
                            ("skipped", "Skipped"),
                            ("failed", "Failed"),
                        ],
                        default="pending",
                        max_length=16,
                    ),
                ),
                ("due_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("first_attempt_at", models.DateTimeField(null=True)),
            ],
        ),
        migrations.RemoveIndex(
            model_name="notification",
            name="notification_pending",
        ),
        migrations.AddIndex(
            model_name="notification",
            index=models.Index(
                condition=models.Q(("delivery_status", "push_pending")),
                fields=["delivery_status"],
                name="notification_pending",
            ),
        ),
        migrations.AddField(
            model_name="outgoingemail",
            name="academy",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="outgoing_emails",
                to="accounts.academy",
            ),
        ),
        migrations.AddField(
            model_name="outgoingemail",
            name="notification",
            field=models.OneToOneField(
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="outgoing_email",
                to="notifications.notification",
            ),
        ),
        migrations.AddIndex(
            model_name="outgoingemail",
            index=models.Index(
                condition=models.Q(("status", "pending")),
                fields=["academy", "due_at"],
                name="outgoing_email_pending",
            ),
        ),
        migrations.AddConstraint(
            model_name="outgoingemail",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="(SELECT get_current_user_role() = 'admin') AND academy_id = (SELECT get_current_academy_id()) AND kind = 'guardian_invitation'",
                name="outgoing_email_admin_read",
            ),
        ),
    ]
