from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="academy",
            name="is_deleted",
            field=models.BooleanField(db_default=False, default=False),
        ),
    ]
