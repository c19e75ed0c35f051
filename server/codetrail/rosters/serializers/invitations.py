from rest_framework import serializers

from codetrail.core.pagination import PageQuerySerializer
from codetrail.core.serializers import LowercaseEmailField, PageSerializer, ResponseSerializer
from codetrail.rosters.selectors.invitation_groups import InvitationGroup
from codetrail.rosters.selectors.invitation_statuses import InvitationStatus
from codetrail.students.serializers.labels import StudentLabelField


class GuardianInvitationSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    student_id = serializers.UUIDField()
    student_name = StudentLabelField(id_source="student_id")
    email = serializers.CharField()
    status = serializers.ChoiceField(InvitationStatus.choices)


class InvitationPageQuerySerializer(PageQuerySerializer):
    group = serializers.ChoiceField(InvitationGroup.choices, required=False)


class GuardianCountsSerializer(ResponseSerializer):
    """The number of distinct addresses in each group."""

    not_delivered = serializers.IntegerField()
    not_invited = serializers.IntegerField()
    waiting = serializers.IntegerField()
    invited = serializers.IntegerField()
    joined = serializers.IntegerField()


class GuardianInvitationPageSerializer(PageSerializer):
    results = GuardianInvitationSerializer(many=True)
    guardian_counts = GuardianCountsSerializer()
    daily_limit = serializers.IntegerField()
    over_limit_count = serializers.IntegerField(help_text="Guardians whom `daily_limit` delays.")


class GuardianInvitationInputSerializer(serializers.Serializer):
    email = LowercaseEmailField()


class GroupInvitationInputSerializer(serializers.Serializer):
    group = serializers.ChoiceField(
        [
            InvitationGroup.NOT_DELIVERED.value,
            InvitationGroup.NOT_INVITED.value,
            InvitationGroup.INVITED.value,
        ]
    )
    invitation_ids = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        help_text="Limits the action to these invitations of `group`.",
    )


class GroupInvitationResultSerializer(ResponseSerializer):
    guardian_count = serializers.IntegerField()
    over_limit_count = serializers.IntegerField(help_text="Those whom the daily limit delays.")
