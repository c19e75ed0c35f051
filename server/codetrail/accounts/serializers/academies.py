from zoneinfo import available_timezones

from django.utils.translation import gettext as _
from rest_framework import serializers

from codetrail.accounts.models import Academy
from codetrail.core.languages import LanguageField
from codetrail.core.serializers import ClockTimeField, NameField

# "localtime" is an alias of the server's own zone.
TIMEZONE_NAMES = available_timezones() - {"localtime"}


def validate_timezone_name(name: str) -> None:
    if name not in TIMEZONE_NAMES:
        raise serializers.ValidationError(_("Choose a time zone from the list."))


class PhoneNumberField(serializers.RegexField):
    def __init__(self, *, required: bool = True) -> None:
        super().__init__(
            r"^[+( ]*[0-9][0-9 ()./-]{2,}$",
            max_length=30,
            allow_blank=True,
            required=required,
            error_messages={"invalid": _("Enter a phone number, such as 02-555-0134.")},
        )


class AcademySerializer(serializers.ModelSerializer):
    language = LanguageField()
    message_hours_start = ClockTimeField(read_only=True)
    message_hours_end = ClockTimeField(read_only=True)

    class Meta:
        model = Academy
        fields = [
            "id",
            "name",
            "timezone",
            "language",
            "late_grace_min",
            "phone_number",
            "message_hours_start",
            "message_hours_end",
            "version",
        ]
        read_only_fields = fields


class AcademyInputSerializer(serializers.Serializer):
    name = NameField()
    timezone = serializers.CharField(validators=[validate_timezone_name])
    admin_name = NameField()
    phone_number = PhoneNumberField(required=False)
