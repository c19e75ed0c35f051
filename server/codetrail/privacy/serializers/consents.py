from rest_framework import serializers

from codetrail.core.serializers import NameField

# The newest version of the consent text that a released app shows.
LATEST_CONSENT_TEXT_VERSION = 2


class ConsentInputSerializer(serializers.Serializer):
    guardian_name = NameField()
    text_version = serializers.IntegerField(min_value=1, max_value=LATEST_CONSENT_TEXT_VERSION)
