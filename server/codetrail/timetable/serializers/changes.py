from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.timetable.effects import EffectKind


class PreviewQuerySerializer(serializers.Serializer):
    preview = serializers.BooleanField(
        default=False, help_text="True returns the same response, and saves and sends nothing."
    )


class TimetableEffectSerializer(ResponseSerializer):
    kind = serializers.ChoiceField(EffectKind.choices, source="effect.kind")
    title = serializers.CharField(source="effect.title")
    description = serializers.CharField(source="effect.description")
    student_count = serializers.IntegerField()
    student_names = serializers.ListField(
        child=serializers.CharField(), help_text="The names of the first three students."
    )


class TimetableChangeSerializer(ResponseSerializer):
    effects = TimetableEffectSerializer(many=True)
    notified_guardian_count = serializers.IntegerField()


class TimetableWriteSerializer(ResponseSerializer):
    timetable_change = TimetableChangeSerializer()
