from rest_framework import serializers

from codetrail.core.serializers import NameField


class DisplayNameInputSerializer(serializers.Serializer):
    display_name = NameField()
