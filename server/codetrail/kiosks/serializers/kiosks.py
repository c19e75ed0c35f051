from rest_framework import serializers

from codetrail.core.serializers import NameField, ResponseSerializer
from codetrail.core.versions import BaseVersionField


class KioskInputSerializer(serializers.Serializer):
    name = NameField()


class KioskEditSerializer(KioskInputSerializer):
    base_version = BaseVersionField()


class KioskTokenSerializer(ResponseSerializer):
    token = serializers.CharField()


class KioskSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    last_contact_at = serializers.DateTimeField()
    is_online = serializers.BooleanField()
    paused_until = serializers.DateTimeField(
        allow_null=True, help_text="Set after too many wrong numbers."
    )
    version = serializers.CharField()
