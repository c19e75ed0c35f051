from rest_framework import serializers

from codetrail.accounts.serializers.academies import (
    AcademySerializer,
    PhoneNumberField,
    validate_timezone_name,
)
from codetrail.core.languages import LanguageField
from codetrail.core.serializers import ClockTimeField, NameField
from codetrail.core.versions import BaseVersionField
from codetrail.timetable.serializers.changes import TimetableWriteSerializer

MAX_GRACE_MINUTES = 120


class AcademySettingsSerializer(serializers.Serializer):
    name = NameField()
    timezone = serializers.CharField(validators=[validate_timezone_name])
    late_grace_min = serializers.IntegerField(min_value=0, max_value=MAX_GRACE_MINUTES)
    phone_number = PhoneNumberField()
    language = LanguageField(required=False)
    message_hours_start = ClockTimeField(required=False)
    message_hours_end = ClockTimeField(required=False)
    base_version = BaseVersionField()


class SavedAcademySerializer(AcademySerializer, TimetableWriteSerializer):
    class Meta(AcademySerializer.Meta):
        fields = [*AcademySerializer.Meta.fields, "timetable_change"]
