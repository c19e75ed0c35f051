from rest_framework import serializers

from codetrail.core.serializers import ClockTimeField, ResponseSerializer
from codetrail.notices.models import NoticeType
from codetrail.notices.serializers.attachments import AttachmentSerializer
from codetrail.timetable.serializers.changes import TimetableWriteSerializer


class NoticeSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(NoticeType.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    class_id = serializers.UUIDField(source="course_class_id", allow_null=True)
    class_name = serializers.CharField(source="course_class.name", allow_null=True)
    author_name = serializers.CharField(source="author.display_name", allow_null=True)
    event_date = serializers.DateField(allow_null=True)
    end_date = serializers.DateField(allow_null=True)
    start_time = ClockTimeField(allow_null=True)
    end_time = ClockTimeField(allow_null=True)
    is_cancelled = serializers.BooleanField(help_text="Its lesson was taken off the timetable.")
    attachments = AttachmentSerializer(many=True)
    published_at = serializers.DateTimeField()
    version = serializers.CharField()


class SavedNoticeSerializer(NoticeSerializer, TimetableWriteSerializer):
    pass


class NoticeReadershipSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="notice.id")
    notice = NoticeSerializer()
    read_count = serializers.IntegerField()
    recipient_count = serializers.IntegerField()
    read_percent = serializers.IntegerField(allow_null=True)


class UnreadGuardianSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    child_names = serializers.ListField(child=serializers.CharField())


class NoticeReadershipDetailSerializer(ResponseSerializer):
    readership = NoticeReadershipSerializer()
    unread_guardians = UnreadGuardianSerializer(many=True)
    can_edit = serializers.BooleanField()
