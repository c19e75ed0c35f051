from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("attendance", "0002_reference_scheduling"),
        ("courses", "0001_initial"),
        ("learning", "0002_reference_scheduling"),
        ("notices", "0002_reference_scheduling"),
    ]

    operations = [
        migrations.SeparateDatabaseAndState(
            state_operations=[
                migrations.DeleteModel("Closure"),
                migrations.DeleteModel("Enrollment"),
                migrations.DeleteModel("Lesson"),
                migrations.DeleteModel("CourseClass"),
            ]
        )
    ]
