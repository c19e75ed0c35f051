from zoneinfo import ZoneInfo

from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.state import StateApps
from django.db.models import F
from django.utils import dateformat


def queue_outcome_emails(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    requests = apps.get_model("privacy", "DeletionRequest").objects
    emails = apps.get_model("notifications", "OutgoingEmail").objects
    unsent_outcomes = requests.filter(outcome_email__isnull=False).annotate(
        academy_name=F("academy__name"), zone_name=F("academy__timezone")
    )
    for request in unsent_outcomes:
        day = dateformat.format(request.created_at.astimezone(ZoneInfo(request.zone_name)), "j F Y")
        verb = "completed" if request.status == "done" else "rejected"
        body = f"{request.academy_name} has {verb} the deletion you asked for on {day}."
        if request.rejection_reason:
            body += f"\n\nThe reason given: {request.rejection_reason}"
        emails.create(
            academy_id=request.academy_id,
            kind="text",
            recipient=request.outcome_email,
            subject=f"Your deletion request to {request.academy_name}",
            body=body,
        )


class Migration(migrations.Migration):
    dependencies = [("notifications", "0002_outgoing_email"), ("privacy", "0001_initial")]

    operations = [
        migrations.RunPython(queue_outcome_emails),
        migrations.RemoveField(model_name="deletionrequest", name="outcome_email"),
    ]
