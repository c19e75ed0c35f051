from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("attendance", "0005_cutoff_failures"),
    ]

    operations = [
        migrations.AddField(
            model_name="attendance",
            name="is_kiosk_arrival",
            field=models.BooleanField(db_default=False, default=False),
        ),
        migrations.AddField(
            model_name="attendance",
            name="is_kiosk_departure",
            field=models.BooleanField(db_default=False, default=False),
        ),
    ]
