from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.dashboards.selectors.coming_up import AgendaLessonStatus
from codetrail.meetings.serializers import MeetingSlotSerializer
from codetrail.notices.models import NoticeType
from codetrail.scheduling.models import BookingKind, LessonKind


class AgendaNoticeSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(NoticeType.choices)
    title = serializers.CharField()
    class_name = serializers.CharField(source="course_class.name", allow_null=True)
    end_date = serializers.DateField(allow_null=True)


class AgendaLessonSerializer(ResponseSerializer):
    lesson_id = serializers.UUIDField(source="lesson.id")
    student_id = serializers.UUIDField(source="student.id")
    student_name = serializers.CharField(source="student.name")
    class_name = serializers.CharField(source="lesson.course_class.name")
    kind = serializers.ChoiceField(LessonKind.choices, source="lesson.kind")
    booking_kind = serializers.ChoiceField(
        BookingKind.choices, source="booking.kind", allow_null=True
    )
    starts_at = serializers.DateTimeField(source="lesson.starts_at")
    ends_at = serializers.DateTimeField(source="lesson.ends_at")
    status = serializers.ChoiceField(AgendaLessonStatus.choices)


class AgendaMeetingSerializer(MeetingSlotSerializer):
    """A requested or confirmed meeting of the guardian."""

    student_id = serializers.UUIDField()
    student_name = serializers.CharField(source="student.name")


class AgendaDaySerializer(ResponseSerializer):
    date = serializers.DateField()
    notices = AgendaNoticeSerializer(many=True)
    lessons = AgendaLessonSerializer(many=True)
    meetings = AgendaMeetingSerializer(many=True)
