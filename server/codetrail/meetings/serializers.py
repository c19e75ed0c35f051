from rest_framework import serializers

from codetrail.accounts.models import STAFF_ROLES, User
from codetrail.core.limits import MAX_NOTE_LENGTH
from codetrail.core.serializers import (
    BoundedDateField,
    ClockTimeField,
    RelatedIdField,
    ResponseSerializer,
)
from codetrail.meetings.models import MeetingStatus
from codetrail.meetings.selectors import ScheduleFilter
from codetrail.notifications.serializers import NotificationSerializer
from codetrail.students.models import Student
from codetrail.students.serializers.labels import StudentLabelField

MIN_DURATION_MINUTES = 5
MAX_DURATION_MINUTES = 120


class MeetingSlotSerializer(ResponseSerializer):
    """The fields of a slot that identify no family."""

    id = serializers.UUIDField()
    teacher_id = serializers.UUIDField()
    teacher_name = serializers.CharField(source="teacher.display_name")
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    status = serializers.ChoiceField(MeetingStatus.choices)
    has_started = serializers.BooleanField()
    parent_can_cancel = serializers.BooleanField()


class MeetingSerializer(MeetingSlotSerializer):
    """A slot with its family, whose fields are null while the slot is open."""

    student_id = serializers.UUIDField(allow_null=True)
    student_name = StudentLabelField(id_source="student_id", source="student.name", allow_null=True)
    parent_name = serializers.CharField(source="parent.display_name", allow_null=True)
    note = serializers.CharField()
    is_declined = serializers.BooleanField(help_text="Cancelled by staff before a confirmation.")


class OfferedSlotsSerializer(ResponseSerializer):
    slots = MeetingSlotSerializer(many=True, help_text="The open slots of the time range.")
    booked_count = serializers.IntegerField(help_text="Its slots that are already booked.")


class StudentMeetingsSerializer(ResponseSerializer):
    meetings = MeetingSerializer(many=True)
    latest_alert = NotificationSerializer(allow_null=True)


class ScheduleQuerySerializer(serializers.Serializer):
    filter = serializers.ChoiceField(ScheduleFilter.choices, default=ScheduleFilter.UPCOMING.value)


class MeetingOfferSerializer(serializers.Serializer):
    teacher_id = RelatedIdField(
        queryset=User.objects.filter(role__in=STAFF_ROLES, is_active=True), source="teacher"
    )
    date = BoundedDateField(source="slot_date")
    start_time = ClockTimeField()
    end_time = ClockTimeField()
    duration_min = serializers.IntegerField(
        min_value=MIN_DURATION_MINUTES, max_value=MAX_DURATION_MINUTES
    )


class MeetingRequestSerializer(serializers.Serializer):
    student_id = RelatedIdField(queryset=Student.objects.all(), source="student")
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class MeetingDecisionSerializer(serializers.Serializer):
    student_id = serializers.UUIDField(
        help_text="The student that the caller saw, since a reopened slot can have another."
    )
