from rest_framework import serializers

from codetrail.accounts.models import STAFF_ROLES
from codetrail.core.serializers import LowercaseEmailField, NameField

STAFF_ROLE_CHOICES = [role.value for role in STAFF_ROLES]


class StaffMemberSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField()
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)
    is_active = serializers.BooleanField()


class StaffMemberInputSerializer(serializers.Serializer):
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES, required=False)
    is_active = serializers.BooleanField(required=False)


class StaffInvitationInputSerializer(serializers.Serializer):
    email = LowercaseEmailField()
    display_name = NameField()
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)


class StaffInvitationSerializer(StaffInvitationInputSerializer):
    id = serializers.UUIDField()
    is_expired = serializers.BooleanField()


class StaffDirectorySerializer(serializers.Serializer):
    members = StaffMemberSerializer(many=True)
    invitations = StaffInvitationSerializer(many=True)


class ReceivedInvitationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    academy_name = serializers.CharField(source="academy.name")
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)
