from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("courses", "0002_move_scheduling_models"),
        ("learning", "0002_reference_scheduling"),
        ("students", "0002_students_and_guardians"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="assessment",
            index=models.Index(
                fields=["student", "-taken_at", "-published_at"],
                name="learning_as_student_e4b114_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="problemattempt",
            index=models.Index(
                fields=["unit", "-published_at"], name="learning_pr_unit_id_9696b6_idx"
            ),
        ),
    ]
