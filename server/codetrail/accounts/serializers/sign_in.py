from rest_framework import serializers

from codetrail.core.serializers import CodeField, LowercaseEmailField


class EmailCodeRequestSerializer(serializers.Serializer):
    email = LowercaseEmailField()


class EmailCodeVerificationSerializer(serializers.Serializer):
    email = LowercaseEmailField()
    code = CodeField()


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
