import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("learning", "0009_latest_progress_index")]

    operations = [
        migrations.AddField(
            model_name="coursecompletion",
            name="archived_unit",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="+",
                to="courses.unit",
            ),
        ),
    ]
