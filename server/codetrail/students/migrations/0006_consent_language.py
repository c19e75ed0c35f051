from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("students", "0005_student_lookup_policies")]

    operations = [
        migrations.AddField(
            model_name="consent",
            name="text_language",
            field=models.CharField(blank=True, db_default="", default="", max_length=16),
        ),
        migrations.AddField(
            model_name="photoconsent",
            name="text_language",
            field=models.CharField(db_default="en", default="en", max_length=16),
        ),
        # Apps before 2.1.0 show the consent text only in English.
        migrations.RunSQL(
            "UPDATE students_consent SET text_language = 'en' WHERE parent_id IS NOT NULL",
            migrations.RunSQL.noop,
        ),
    ]
