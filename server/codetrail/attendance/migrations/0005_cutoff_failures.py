from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("attendance", "0004_report_answers_and_waivers"),
    ]

    operations = [
        migrations.AddField(
            model_name="cutoffrun",
            name="failed_lesson_ids",
            field=models.JSONField(default=list),
        ),
    ]
