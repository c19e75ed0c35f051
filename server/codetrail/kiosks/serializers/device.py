"""Everything that a kiosk token can send and read."""

from rest_framework import serializers

from codetrail.core.languages import LanguageField
from codetrail.core.serializers import ResponseSerializer
from codetrail.kiosks.visits import VisitState


class KeypadSerializer(ResponseSerializer):
    academy_name = serializers.CharField(source="kiosk.academy.name")
    language = LanguageField(source="kiosk.academy.language")
    kiosk_name = serializers.CharField(source="kiosk.name")
    paused_until = serializers.DateTimeField(source="kiosk.paused_until", allow_null=True)
    min_digit_count = serializers.IntegerField()
    max_digit_count = serializers.IntegerField()


class TypedNumberSerializer(serializers.Serializer):
    number = serializers.RegexField(r"^[0-9]{1,12}$")


class VisitSerializer(ResponseSerializer):
    name = serializers.CharField(source="student.name")
    state = serializers.ChoiceField(VisitState.choices)
    timestamp = serializers.DateTimeField(
        help_text="The lesson's start if `expected`, the departure if `left`, or else the arrival."
    )
    has_lesson_started = serializers.BooleanField()
