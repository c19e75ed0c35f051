from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.state import StateApps


def queue_alert_emails(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    notifications = apps.get_model("notifications", "Notification").objects
    emails = apps.get_model("notifications", "OutgoingEmail").objects
    rows = notifications.filter(delivery_status="email_pending").values_list(
        "id", "recipient__academy", "created_at"
    )
    for notification_id, academy_id, created_at in rows:
        emails.create(
            academy_id=academy_id, kind="alert", notification_id=notification_id, due_at=created_at
        )


class Migration(migrations.Migration):
    dependencies = [("notifications", "0002_outgoing_email")]

    operations = [migrations.RunPython(queue_alert_emails)]
