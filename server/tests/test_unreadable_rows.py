from django.apps import apps

from codetrail.core.encrypted_fields import EncryptedField
from codetrail.core.unreadable_values import ResultManager, UnreadableResult
from codetrail.learning.models import Assessment
from codetrail.learning.tests.factories import AssessmentFactory
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory
from tests.corruption import corrupt_row


def has_required_result(model):
    fields = [field for field in model._meta.fields if isinstance(field, EncryptedField)]
    placeholders = [field.build_placeholder() for field in fields if not field.null]
    return UnreadableResult in map(type, placeholders)


def test_unreadable_student_is_listed_with_the_others(teacher_client, student):
    corrupt_row(StudentFactory(academy=student.academy))

    rows = teacher_client.get("/students").json()["results"]

    assert {row["name"]: row["age"] for row in rows} == {"(Unreadable)": None, "Mina Park": 10}


def test_unreadable_birth_date_is_null(admin_client, student):
    corrupt_row(student, "birth_date")

    assert admin_client.get(f"/students/{student.id}").json()["student"]["birth_date"] is None


def test_unreadable_value_is_logged_with_its_field(student, caplog):
    corrupt_row(student, "name")

    Student.objects.get()

    assert caplog.messages[0].startswith("The value of students.Student.name with prefix=")


def test_row_with_an_unreadable_score_is_omitted(student, unit):
    AssessmentFactory(student=student, unit=unit, score=90)
    corrupt_row(AssessmentFactory(student=student, unit=unit))

    assert list(Assessment.objects.values_list("score", flat=True)) == [90]


def test_every_model_with_a_required_result_omits_unreadable_rows():
    models = [model for model in apps.get_models() if has_required_result(model)]

    assert {type(model.objects) for model in models} == {ResultManager}
