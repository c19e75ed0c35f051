from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("notifications", "0002_outgoing_email"), ("rosters", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="guardianinvitation",
            name="outgoing_email",
            field=models.ForeignKey(
                null=True,
                on_delete=models.SET_NULL,
                related_name="guardian_invitations",
                to="notifications.outgoingemail",
            ),
        ),
    ]
