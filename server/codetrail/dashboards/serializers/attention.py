from rest_framework import serializers


class LowScoreSerializer(serializers.Serializer):
    score = serializers.IntegerField()
    unit_id = serializers.UUIDField(source="unit.id")
    unit_title = serializers.CharField(source="unit.title")
    retest_class_id = serializers.UUIDField(
        allow_null=True, help_text="The student's current class in the unit's course."
    )


class AttentionSerializer(serializers.Serializer):
    absence_streak = serializers.IntegerField(allow_null=True, help_text="Null if below 2.")
    low_score = LowScoreSerializer(allow_null=True)
