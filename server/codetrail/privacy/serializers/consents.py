from django.conf import settings
from rest_framework import serializers

from codetrail.core.serializers import NameField
from codetrail.students.serializers.photo_consents import PhotoConsentInputSerializer

# The newest version of the consent text that a released app shows.
LATEST_CONSENT_TEXT_VERSION = 3


class ConsentInputSerializer(serializers.Serializer):
    guardian_name = NameField()
    text_version = serializers.IntegerField(min_value=1, max_value=LATEST_CONSENT_TEXT_VERSION)
    # App 2.0.0, which has only the English text, omits this field.
    text_language = serializers.ChoiceField(settings.LANGUAGES, default="en")
    photo_consent = PhotoConsentInputSerializer(required=False)
