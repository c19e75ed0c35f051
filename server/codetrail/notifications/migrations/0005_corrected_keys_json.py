from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("notifications", "0004_corrected_keys")]

    # PostgreSQL has no cast from an array to jsonb.
    operations = [
        migrations.RemoveField(model_name="notification", name="corrected_keys"),
        migrations.AddField(
            model_name="notification", name="corrected_keys", field=models.JSONField(null=True)
        ),
    ]
