from rest_framework import serializers

from codetrail.core.serializers import NameField
from codetrail.students.serializers.photo_consents import PhotoConsentInputSerializer

# The newest version of the consent text that a released app shows.
LATEST_CONSENT_TEXT_VERSION = 3


class ConsentInputSerializer(serializers.Serializer):
    guardian_name = NameField()
    text_version = serializers.IntegerField(min_value=1, max_value=LATEST_CONSENT_TEXT_VERSION)
    photo_consent = PhotoConsentInputSerializer(required=False)
