from rest_framework import serializers

from codetrail.core.serializers import LowercaseEmailField, PageSerializer
from codetrail.rosters.selectors.invitation_groups import InvitationGroup
from codetrail.rosters.selectors.invitations import InvitationStatus


class GuardianInvitationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    student_id = serializers.UUIDField()
    student_name = serializers.CharField()
    email = serializers.CharField()
    status = serializers.ChoiceField(InvitationStatus.choices)


class GuardianCountsSerializer(serializers.Serializer):
    """The number of distinct addresses in each group."""

    not_invited = serializers.IntegerField()
    invited = serializers.IntegerField()
    joined = serializers.IntegerField()


class GuardianInvitationPageSerializer(PageSerializer):
    results = GuardianInvitationSerializer(many=True)
    guardian_counts = GuardianCountsSerializer()


class GuardianInvitationInputSerializer(serializers.Serializer):
    email = LowercaseEmailField()


class GroupInvitationInputSerializer(serializers.Serializer):
    group = serializers.ChoiceField(
        [InvitationGroup.NOT_INVITED.value, InvitationGroup.INVITED.value]
    )


class GroupInvitationResultSerializer(serializers.Serializer):
    guardian_count = serializers.IntegerField()
