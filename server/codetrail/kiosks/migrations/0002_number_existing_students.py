from collections import defaultdict

from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.state import StateApps

from codetrail.kiosks.numbers import generate_numbers

BATCH_SIZE = 2000


def create_student_numbers(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    students = apps.get_model("students", "Student").objects
    number_model = apps.get_model("kiosks", "StudentNumber")
    student_ids_by_academy = defaultdict(list)
    for academy_id, student_id in students.values_list("academy", "id"):
        student_ids_by_academy[academy_id].append(student_id)
    rows = []
    for academy_id, student_ids in student_ids_by_academy.items():
        numbers = generate_numbers(academy_id=academy_id, count=len(student_ids), used_hashes=[])
        for student_id, fields in zip(student_ids, numbers, strict=True):
            rows.append(number_model(student_id=student_id, **fields))
    number_model.objects.bulk_create(rows, batch_size=BATCH_SIZE)


def delete_student_numbers(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    apps.get_model("kiosks", "StudentNumber").objects.all().delete()


class Migration(migrations.Migration):
    dependencies = [("kiosks", "0001_initial")]

    operations = [migrations.RunPython(create_student_numbers, delete_student_numbers)]
