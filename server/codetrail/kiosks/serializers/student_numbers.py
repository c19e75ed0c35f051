from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer


class StudentNumberReplacementSerializer(serializers.Serializer):
    replaced_number = serializers.CharField(
        allow_null=True, help_text="The number that the user sees. Null if it is unreadable."
    )


class StudentNumberSerializer(ResponseSerializer):
    number = serializers.CharField()
