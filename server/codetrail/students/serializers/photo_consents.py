from django.conf import settings
from rest_framework import serializers

from codetrail.students.models import PhotoConsentAnswer

# The newest version of the photo consent text that a released app shows.
LATEST_PHOTO_CONSENT_TEXT_VERSION = 1


class PhotoConsentInputSerializer(serializers.Serializer):
    answer = serializers.ChoiceField(
        PhotoConsentAnswer.choices, help_text="`skip` records only that the guardian was asked."
    )
    text_version = serializers.IntegerField(
        min_value=1, max_value=LATEST_PHOTO_CONSENT_TEXT_VERSION
    )
    text_language = serializers.ChoiceField(settings.LANGUAGES, default="en")
