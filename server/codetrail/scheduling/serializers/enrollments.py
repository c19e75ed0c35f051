from rest_framework import serializers

from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.core.serializers import BoundedDateField
from codetrail.scheduling.errors import ClassSizeLimitError
from codetrail.students.models import SchoolLevel


class ClassStudentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    school_level = serializers.ChoiceField(SchoolLevel.choices)
    birth_date = serializers.DateField()


class ClassEnrollmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    student = ClassStudentSerializer()
    started_at = serializers.DateField()


class EnrollmentInputSerializer(serializers.Serializer):
    student_ids = serializers.ListField(
        child=serializers.UUIDField(),
        allow_empty=False,
        max_length=MAX_STUDENTS_PER_CLASS,
        error_messages={
            "empty": "Choose at least one student.",
            "max_length": ClassSizeLimitError.message,
        },
    )
    started_at = BoundedDateField(required=False, help_text="Defaults to today.")
