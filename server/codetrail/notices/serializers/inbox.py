from rest_framework import serializers

from codetrail.core.pagination import PageQuerySerializer
from codetrail.core.serializers import PageSerializer, ResponseSerializer
from codetrail.notices.models import NoticeType
from codetrail.notices.selectors.inbox import ALERT_TYPES, NOTIFICATION_FILTERS
from codetrail.notices.serializers.notices import NoticeSerializer


class InboxQuerySerializer(PageQuerySerializer):
    type = serializers.ChoiceField(
        [*NOTIFICATION_FILTERS, *NoticeType.values], source="type_filter", required=False
    )


class InboxAlertSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField([alert_type.value for alert_type in ALERT_TYPES])
    title = serializers.CharField()
    body = serializers.CharField()
    student_id = serializers.UUIDField()
    target = serializers.CharField(help_text="The lesson's date.")
    created_at = serializers.DateTimeField()


class InboxTimetableMessageSerializer(ResponseSerializer):
    title = serializers.CharField()
    body = serializers.CharField()
    created_at = serializers.DateTimeField()


class InboxCompletionMessageSerializer(ResponseSerializer):
    """Announces the completion of a course, or its withdrawal."""

    title = serializers.CharField()
    body = serializers.CharField()
    student_id = serializers.UUIDField()
    course_id = serializers.UUIDField(source="target")
    created_at = serializers.DateTimeField()


class InboxItemSerializer(ResponseSerializer):
    """Exactly one of the nullable fields is not null."""

    id = serializers.UUIDField()
    is_read = serializers.BooleanField()
    notice = NoticeSerializer(allow_null=True)
    alert = InboxAlertSerializer(allow_null=True)
    timetable_message = InboxTimetableMessageSerializer(allow_null=True)
    completion_message = InboxCompletionMessageSerializer(allow_null=True)


class InboxPageSerializer(PageSerializer):
    results = InboxItemSerializer(many=True)
