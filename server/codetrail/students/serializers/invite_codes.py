from rest_framework import serializers

from codetrail.core.serializers import CodeField, NameField, ResponseSerializer


class InviteCodeSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()


class InviteCodeInputSerializer(serializers.Serializer):
    id = serializers.UUIDField()


class InviteCodeRedemptionSerializer(serializers.Serializer):
    code = CodeField()
    relation = NameField()
