from rest_framework import serializers

from codetrail.meetings.models import MeetingStatus


class MeetingSlotSerializer(serializers.Serializer):
    """The fields of a slot that identify no family."""

    id = serializers.UUIDField()
    teacher_id = serializers.UUIDField()
    teacher_name = serializers.CharField(source="teacher.display_name")
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    status = serializers.ChoiceField(MeetingStatus.choices)
