from datetime import UTC, datetime
from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from codetrail.notices.models import NoticeType
from codetrail.notices.selectors.inbox import ALERT_FILTER, ALERT_TYPES, InboxCursor
from codetrail.notices.serializers.notices import NoticeSerializer

CURSOR_TIMESTAMP_FORMAT = "%Y%m%dT%H%M%S.%f"


@extend_schema_field(OpenApiTypes.STR)
class InboxCursorField(serializers.Field):
    def to_representation(self, value: InboxCursor) -> str:
        return f"{value.timestamp.astimezone(UTC).strftime(CURSOR_TIMESTAMP_FORMAT)}_{value.id}"

    def to_internal_value(self, data: str) -> InboxCursor:
        timestamp, _, item_id = data.partition("_")
        try:
            return InboxCursor(
                datetime.strptime(timestamp, CURSOR_TIMESTAMP_FORMAT).replace(tzinfo=UTC),
                UUID(item_id),
            )
        except ValueError as error:
            raise serializers.ValidationError("Refresh the list and try again.") from error


class InboxQuerySerializer(serializers.Serializer):
    type = serializers.ChoiceField(
        [ALERT_FILTER, *NoticeType.values], source="type_filter", required=False
    )
    cursor = InboxCursorField(required=False)


class InboxAlertSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField([alert_type.value for alert_type in ALERT_TYPES])
    title = serializers.CharField()
    body = serializers.CharField()
    student_id = serializers.UUIDField()
    target = serializers.CharField(help_text="The lesson's date.")
    created_at = serializers.DateTimeField()


class InboxItemSerializer(serializers.Serializer):
    """Exactly one of `notice` and `alert` is not null."""

    id = serializers.UUIDField(source="cursor.id")
    is_read = serializers.BooleanField()
    notice = NoticeSerializer(allow_null=True)
    alert = InboxAlertSerializer(allow_null=True)


class InboxPageSerializer(serializers.Serializer):
    results = InboxItemSerializer(many=True)
    next_cursor = InboxCursorField(allow_null=True)
