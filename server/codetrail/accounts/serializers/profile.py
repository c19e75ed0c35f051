from rest_framework import serializers

from codetrail.core.languages import LanguageField
from codetrail.core.serializers import NameField


class DisplayNameInputSerializer(serializers.Serializer):
    display_name = NameField()


class LanguageInputSerializer(serializers.Serializer):
    language = LanguageField()
