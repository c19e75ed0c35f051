from rest_framework import serializers

from codetrail.accounts.models import STAFF_ROLES
from codetrail.core.serializers import ResponseSerializer

STAFF_ROLE_CHOICES = [role.value for role in STAFF_ROLES]


class StaffMemberSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField()
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)
    is_active = serializers.BooleanField()


class StaffMemberInputSerializer(serializers.Serializer):
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES, required=False)
    is_active = serializers.BooleanField(required=False)
