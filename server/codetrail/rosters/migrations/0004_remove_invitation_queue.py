from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("rosters", "0003_queue_invitation_emails")]

    operations = [
        migrations.RemoveIndex(model_name="guardianinvitation", name="invitation_queue"),
        migrations.RemoveField(model_name="guardianinvitation", name="delivery"),
        migrations.RemoveField(model_name="guardianinvitation", name="queued_at"),
    ]
