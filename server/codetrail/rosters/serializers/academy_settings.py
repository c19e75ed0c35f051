from rest_framework import serializers

from codetrail.accounts.serializers.academies import validate_timezone_name
from codetrail.core.serializers import NameField

MAX_GRACE_MINUTES = 120


class AcademySettingsSerializer(serializers.Serializer):
    name = NameField()
    timezone = serializers.CharField(validators=[validate_timezone_name])
    late_grace_min = serializers.IntegerField(min_value=0, max_value=MAX_GRACE_MINUTES)
    phone_number = serializers.RegexField(
        r"^[+( ]*[0-9][0-9 ()./-]{2,}$",
        max_length=30,
        allow_blank=True,
        error_messages={"invalid": "Enter a phone number, such as 02-555-0134."},
    )
