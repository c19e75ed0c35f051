from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("attendance", "0007_student_lookup_policies")]

    operations = [
        migrations.AddField(
            model_name="attendance", name="date", field=models.DateField(null=True)
        ),
        migrations.RunSQL(
            "UPDATE attendance_attendance SET date = lesson.date"
            " FROM scheduling_lesson AS lesson WHERE lesson.id = lesson_id",
            migrations.RunSQL.noop,
        ),
        migrations.AlterField(model_name="attendance", name="date", field=models.DateField()),
        migrations.AddIndex(
            model_name="attendance",
            index=models.Index(
                fields=["student", "date"], include=("status", "lesson"), name="attendance_by_date"
            ),
        ),
        migrations.AddIndex(
            model_name="attendance",
            index=models.Index(
                condition=models.Q(("status", "absent")),
                fields=["student", "date"],
                name="absence_by_date",
            ),
        ),
    ]
