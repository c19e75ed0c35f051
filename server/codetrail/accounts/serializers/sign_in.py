from rest_framework import serializers

from codetrail.accounts.models import EmailCodePurpose
from codetrail.core.serializers import CodeField, LowercaseEmailField, ResponseSerializer


class EmailCodeRequestSerializer(serializers.Serializer):
    email = LowercaseEmailField()
    purpose = serializers.ChoiceField(EmailCodePurpose.choices, default=EmailCodePurpose.SIGN_IN)


class EmailCodeVerificationSerializer(serializers.Serializer):
    email = LowercaseEmailField()
    code = CodeField()


class SessionSerializer(ResponseSerializer):
    token = serializers.CharField()
