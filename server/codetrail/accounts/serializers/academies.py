from zoneinfo import available_timezones

from rest_framework import serializers

from codetrail.accounts.models import Academy
from codetrail.core.serializers import NameField

# "localtime" is an alias of the server's own zone.
TIMEZONE_NAMES = available_timezones() - {"localtime"}


def validate_timezone_name(name: str) -> None:
    if name not in TIMEZONE_NAMES:
        raise serializers.ValidationError("Choose a time zone from the list.")


class AcademySerializer(serializers.ModelSerializer):
    class Meta:
        model = Academy
        fields = ["id", "name", "timezone", "late_grace_min", "phone_number"]
        read_only_fields = fields


class AcademyInputSerializer(serializers.Serializer):
    name = NameField()
    timezone = serializers.CharField(validators=[validate_timezone_name])
    admin_name = NameField()
