import django.db.models.deletion
from django.db import migrations, models

import codetrail.core.row_security


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_academy_is_deleted"),
        ("notifications", "0005_timetable_messages"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="outgoingemail",
            name="outgoing_email_admin_read",
        ),
        migrations.AddField(
            model_name="notification",
            name="series_key",
            field=models.CharField(blank=True, default="", max_length=100),
        ),
        migrations.AddField(
            model_name="outgoingemail",
            name="last_attempt_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="outgoingemail",
            name="staff_invitation",
            field=models.OneToOneField(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="outgoing_email",
                to="accounts.staffinvitation",
            ),
        ),
        migrations.AlterField(
            model_name="outgoingemail",
            name="kind",
            field=models.CharField(
                choices=[
                    ("alert", "Alert"),
                    ("guardian_invitation", "Guardian Invitation"),
                    ("staff_invitation", "Staff Invitation"),
                    ("text", "Text"),
                ],
                max_length=32,
            ),
        ),
        migrations.AddIndex(
            model_name="outgoingemail",
            index=models.Index(
                fields=["academy", "last_attempt_at"], name="outgoing_email_attempted"
            ),
        ),
        migrations.AddConstraint(
            model_name="outgoingemail",
            constraint=codetrail.core.row_security.RowPolicy(
                command="SELECT",
                condition="(SELECT get_current_user_role() = 'admin') AND academy_id = (SELECT get_current_academy_id()) AND kind IN ('guardian_invitation', 'staff_invitation')",
                name="outgoing_email_admin_read",
            ),
        ),
    ]
