"""Options and credentials have the JSON shape, and the field names, that WebAuthn specifies."""

from rest_framework import serializers

from codetrail.core.serializers import NameField, ResponseSerializer

CREDENTIAL_TYPES = ["public-key"]
REQUIREMENTS = ["required"]


class PasskeyRelyingPartySerializer(ResponseSerializer):
    id = serializers.CharField()
    name = serializers.CharField()


class PasskeyUserSerializer(ResponseSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    displayName = serializers.CharField()


class PasskeyAlgorithmSerializer(ResponseSerializer):
    type = serializers.ChoiceField(CREDENTIAL_TYPES)
    alg = serializers.IntegerField()


class PasskeyDescriptorSerializer(serializers.Serializer):
    type = serializers.ChoiceField(CREDENTIAL_TYPES)
    id = serializers.CharField()


class PasskeySelectionSerializer(ResponseSerializer):
    residentKey = serializers.ChoiceField(REQUIREMENTS)
    requireResidentKey = serializers.BooleanField()
    userVerification = serializers.ChoiceField(REQUIREMENTS)


class PasskeyRegistrationOptionsSerializer(ResponseSerializer):
    challenge = serializers.CharField()
    timeout = serializers.IntegerField()
    rp = PasskeyRelyingPartySerializer()
    user = PasskeyUserSerializer()
    pubKeyCredParams = PasskeyAlgorithmSerializer(many=True)
    excludeCredentials = PasskeyDescriptorSerializer(many=True)
    authenticatorSelection = PasskeySelectionSerializer()
    attestation = serializers.ChoiceField(["none"])


class PasskeySignInOptionsSerializer(ResponseSerializer):
    challenge = serializers.CharField()
    timeout = serializers.IntegerField()
    rpId = serializers.CharField()
    userVerification = serializers.ChoiceField(REQUIREMENTS)


class AttestationResponseSerializer(serializers.Serializer):
    clientDataJSON = serializers.CharField()
    attestationObject = serializers.CharField()


class PasskeyAttestationSerializer(PasskeyDescriptorSerializer):
    rawId = serializers.CharField()
    response = AttestationResponseSerializer()


class AssertionResponseSerializer(serializers.Serializer):
    clientDataJSON = serializers.CharField()
    authenticatorData = serializers.CharField()
    signature = serializers.CharField()
    userHandle = serializers.CharField(required=False, allow_null=True)


class PasskeyAssertionSerializer(PasskeyDescriptorSerializer):
    rawId = serializers.CharField()
    response = AssertionResponseSerializer()


class PasskeyInputSerializer(serializers.Serializer):
    name = NameField()
    credential = PasskeyAttestationSerializer()


class PasskeySerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField(allow_null=True)


class PasskeyOfferSerializer(ResponseSerializer):
    should_offer = serializers.BooleanField()
