from rest_framework import serializers

from codetrail.timetable.effects import EffectKind


class PreviewQuerySerializer(serializers.Serializer):
    preview = serializers.BooleanField(
        default=False, help_text="True returns the same response, and saves and sends nothing."
    )


class TimetableEffectSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(EffectKind.choices, source="effect.kind")
    title = serializers.CharField(source="effect.title")
    description = serializers.CharField(source="effect.description")
    student_count = serializers.IntegerField()
    student_names = serializers.ListField(
        child=serializers.CharField(), help_text="The names of the first three students."
    )


class TimetableChangeSerializer(serializers.Serializer):
    effects = TimetableEffectSerializer(many=True)
    notified_guardian_count = serializers.IntegerField()


class TimetableWriteSerializer(serializers.Serializer):
    timetable_change = TimetableChangeSerializer()
