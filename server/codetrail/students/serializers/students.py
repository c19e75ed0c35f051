from datetime import date

from django.utils import timezone
from rest_framework import serializers

from codetrail.core.serializers import BoundedDateField, NameField
from codetrail.students.consent_rules import ConsentStatus
from codetrail.students.models import SchoolLevel


def validate_not_future(value: date) -> None:
    # Authentication activates the academy's time zone.
    if value > timezone.localdate():
        raise serializers.ValidationError("Choose a date that is not in the future.")


class StudentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    birth_date = serializers.DateField()
    school_level = serializers.ChoiceField(SchoolLevel.choices)
    archived = serializers.BooleanField()


class StudentInputSerializer(serializers.Serializer):
    name = NameField()
    birth_date = BoundedDateField(validators=[validate_not_future])
    school_level = serializers.ChoiceField(SchoolLevel.choices)


class PaperConsentInputSerializer(serializers.Serializer):
    guardian_name = NameField()
    signed_on = BoundedDateField(validators=[validate_not_future])


class ChildSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    age = serializers.IntegerField()
    consent_status = serializers.ChoiceField(ConsentStatus.choices)
