from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer


class PreviousHomeworkSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField()


class DueHomeworkSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="homework.id")
    text = serializers.CharField(source="homework.text")
    due_on = serializers.DateField(
        allow_null=True, help_text="The date of the student's next lesson, if there is one."
    )
