from rest_framework import serializers

from codetrail.students.selectors.invitations import InvitationStatus


class GuardianInvitationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    student_id = serializers.UUIDField()
    student_name = serializers.CharField()
    email = serializers.CharField()
    status = serializers.ChoiceField(InvitationStatus.choices)
