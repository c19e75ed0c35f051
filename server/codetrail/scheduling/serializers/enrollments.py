from rest_framework import serializers

from codetrail.core.serializers import ClockTimeField, ResponseSerializer
from codetrail.students.models import SchoolLevel
from codetrail.students.serializers.labels import StudentLabelField
from codetrail.students.serializers.students import StoredBirthDateField


class WeeklySlotSerializer(ResponseSerializer):
    weekdays = serializers.ListField(child=serializers.IntegerField(), help_text="Monday is 1.")
    start_time = ClockTimeField()
    end_time = ClockTimeField()
    starts_on = serializers.DateField(allow_null=True, help_text="Null if it applies already.")
    ends_on = serializers.DateField(allow_null=True)


class ClassStudentSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = StudentLabelField(id_source="id")
    school_level = serializers.ChoiceField(SchoolLevel.choices)
    birth_date = StoredBirthDateField(allow_null=True)


class ClassEnrollmentSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    student = ClassStudentSerializer()
    course_title = serializers.CharField(source="course.title")
    own_weekdays = serializers.ListField(
        source="weekdays",
        child=serializers.IntegerField(),
        allow_null=True,
        help_text="Null is every day on which the class meets.",
    )
    started_at = serializers.DateField()
    ended_at = serializers.DateField(allow_null=True)
