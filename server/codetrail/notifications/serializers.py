from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.notifications.models import MAX_PUSH_TOKEN_LENGTH, NotificationType, PushPlatform


class NotificationSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    recipient_id = serializers.UUIDField()
    student_id = serializers.UUIDField(allow_null=True)
    type = serializers.ChoiceField(NotificationType.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    target = serializers.CharField()
    created_at = serializers.DateTimeField()


class NotificationPreferenceSerializer(serializers.Serializer):
    type = serializers.ChoiceField(NotificationType.choices)
    enabled = serializers.BooleanField()


class PushDeviceInputSerializer(serializers.Serializer):
    # Printable ASCII without spaces, which covers APNs and FCM tokens.
    token = serializers.RegexField(r"^[!-~]+$", max_length=MAX_PUSH_TOKEN_LENGTH)
    platform = serializers.ChoiceField(PushPlatform.choices)
