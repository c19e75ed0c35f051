from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.state import StateApps

EMAIL_STATUS_BY_DELIVERY = {"queued": "pending", "refused": "failed"}


def queue_invitation_emails(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Create one e-mail for the queued, and one for the refused, invitations of each address."""
    invitations = apps.get_model("rosters", "GuardianInvitation").objects
    emails = apps.get_model("notifications", "OutgoingEmail").objects
    groups = invitations.filter(delivery__in=EMAIL_STATUS_BY_DELIVERY).values(
        "student__academy", "email_hash", "delivery"
    )
    for group in groups.distinct():
        email = emails.create(
            academy_id=group["student__academy"],
            kind="guardian_invitation",
            status=EMAIL_STATUS_BY_DELIVERY[group["delivery"]],
        )
        invitations.filter(**group).update(outgoing_email=email)


class Migration(migrations.Migration):
    dependencies = [("rosters", "0002_invitation_outgoing_email")]

    operations = [migrations.RunPython(queue_invitation_emails)]
