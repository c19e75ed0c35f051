from rest_framework import serializers

from codetrail.accounts.serializers.staff import STAFF_ROLE_CHOICES, StaffMemberSerializer
from codetrail.core.serializers import LowercaseEmailField, NameField, ResponseSerializer
from codetrail.rosters.selectors.invitation_statuses import InvitationStatus

STAFF_INVITATION_STATUSES = [
    InvitationStatus.WAITING.value,
    InvitationStatus.SENDING.value,
    InvitationStatus.INVITED.value,
    InvitationStatus.EXPIRED.value,
    InvitationStatus.UNDELIVERABLE.value,
]


class StaffInvitationInputSerializer(serializers.Serializer):
    email = LowercaseEmailField()
    display_name = NameField()
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)


class StaffInvitationSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="invitation.id")
    email = serializers.EmailField(source="invitation.email")
    display_name = serializers.CharField(source="invitation.display_name")
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES, source="invitation.role")
    is_expired = serializers.BooleanField(source="invitation.is_expired")
    status = serializers.ChoiceField(STAFF_INVITATION_STATUSES)


class StaffDirectorySerializer(ResponseSerializer):
    members = StaffMemberSerializer(many=True)
    invitations = StaffInvitationSerializer(many=True)


class ReceivedInvitationSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    academy_name = serializers.CharField(source="academy.name")
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)
