from django.db import migrations, models

import codetrail.core.row_security


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="EncryptionKeyRecord",
            fields=[
                ("key_id", models.CharField(max_length=8, primary_key=True, serialize=False)),
            ],
            options={
                "constraints": [
                    codetrail.core.row_security.RowPolicy(
                        command="ALL", condition="false", name="encryption_key_deny"
                    )
                ],
            },
        ),
    ]
