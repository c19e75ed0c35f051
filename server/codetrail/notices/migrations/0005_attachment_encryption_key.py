from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.state import StateApps

from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.files.encryption import generate_encryption_key

BATCH_SIZE = 500


def generate_keys(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    attachment_model = apps.get_model("notices", "Attachment")
    attachments = [
        attachment_model(id=attachment_id, encryption_key=generate_encryption_key())
        for attachment_id in attachment_model.objects.values_list("id", flat=True)
    ]
    attachment_model.objects.bulk_update(attachments, ["encryption_key"], batch_size=BATCH_SIZE)


class Migration(migrations.Migration):
    dependencies = [("notices", "0004_notice_is_called_off")]

    # AddField would give every existing row the same default.
    operations = [
        migrations.AddField("attachment", "encryption_key", EncryptedTextField(null=True)),
        migrations.RunPython(generate_keys, migrations.RunPython.noop),
        migrations.AlterField(
            "attachment", "encryption_key", EncryptedTextField(default=generate_encryption_key)
        ),
    ]
