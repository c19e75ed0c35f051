from datetime import date

from rest_framework import serializers

from codetrail.accounts.serializers.academies import AcademySerializer
from codetrail.core.serializers import NameField, NonFutureDateField, ResponseSerializer
from codetrail.core.unreadable_values import is_readable
from codetrail.core.versions import BaseVersionField
from codetrail.students.models import ConsentStatus, PhotoConsentStatus, SchoolLevel


class StoredBirthDateField(serializers.DateField):
    """Is null if the stored value is unreadable."""

    def get_attribute(self, instance: object) -> date | None:
        birth_date = super().get_attribute(instance)
        return birth_date if is_readable(birth_date) else None


class StudentSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    birth_date = StoredBirthDateField(allow_null=True)
    school_level = serializers.ChoiceField(SchoolLevel.choices)
    archived = serializers.BooleanField()
    version = serializers.CharField()


class StudentInputSerializer(serializers.Serializer):
    name = NameField()
    birth_date = NonFutureDateField()
    school_level = serializers.ChoiceField(SchoolLevel.choices)
    checks_plausibility = serializers.BooleanField(
        default=False,
        help_text="Refuse a likely duplicate or an unusual age with the code `doubtful_student`.",
    )


class StudentEditSerializer(StudentInputSerializer):
    base_version = BaseVersionField()


class ChildSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    age = serializers.IntegerField(allow_null=True)
    consent_status = serializers.ChoiceField(ConsentStatus.choices)
    photo_consent_status = serializers.ChoiceField(PhotoConsentStatus.choices)
    requires_consent = serializers.BooleanField(
        help_text="True if, at this age, staff may record only with some guardian's consent."
    )
    has_paper_consent = serializers.BooleanField()


class LinkedChildSerializer(ChildSerializer):
    academy = AcademySerializer()
