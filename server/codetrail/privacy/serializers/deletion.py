from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from codetrail.core.limits import MAX_NOTE_LENGTH
from codetrail.core.serializers import ResponseSerializer
from codetrail.privacy.models import DeletionRequest, DeletionStatus
from codetrail.students.serializers.labels import StudentLabelField


class DeletionConfirmationSerializer(serializers.Serializer):
    confirmation = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class DeletionRequestInputSerializer(DeletionConfirmationSerializer):
    student_id = serializers.UUIDField(allow_null=True, help_text="Null for the own account.")


class DeletionRejectionSerializer(serializers.Serializer):
    reason = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, error_messages={"blank": _("Give the parent a reason.")}
    )


class DeletionRequestSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    student_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(DeletionStatus.choices)
    rejection_reason = serializers.CharField()
    created_at = serializers.DateTimeField()
    due_on = serializers.DateField()
    closed_at = serializers.DateTimeField(allow_null=True)


class AffectedGuardianLinkSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    guardian_name = serializers.CharField(source="parent.display_name")
    guardian_email = serializers.CharField(source="parent.email")
    student_name = StudentLabelField(id_source="student_id", source="student.name")
    relation = serializers.CharField(source="relation_label")


class AdminDeletionRequestSerializer(DeletionRequestSerializer):
    subject_name = serializers.CharField(
        help_text="What the admin types. Blank after the deletion."
    )
    subject_label = StudentLabelField(id_source="student_id", source="subject_name")
    requester_name = serializers.CharField(source="parent.display_name", allow_null=True)
    requester_email = serializers.CharField(source="parent.email", allow_null=True)
    days_left = serializers.SerializerMethodField(help_text="Negative if overdue.")
    guardian_links = AffectedGuardianLinkSerializer(
        source="list_affected_links",
        many=True,
        read_only=True,
        help_text="Links that Done removes.",
    )

    def get_days_left(self, request: DeletionRequest) -> int:
        return request.count_days_left(today=request.academy.get_local_date())
