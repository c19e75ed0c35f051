from rest_framework import serializers

from codetrail.attendance.days import LessonPhase
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.serializers.days import BookingSerializer
from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.core.serializers import ResponseSerializer
from codetrail.students.serializers.contacts import ContactEntrySerializer
from codetrail.students.serializers.labels import StudentLabelField


class TodayCountsSerializer(ResponseSerializer):
    arrived = serializers.IntegerField()
    here = serializers.IntegerField(help_text="Arrived and not left.")
    late = serializers.IntegerField()
    missing = serializers.IntegerField()


class TodayStudentSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    status = serializers.ChoiceField(AttendanceStatus.choices, allow_null=True)
    arrived_at = serializers.DateTimeField(allow_null=True)
    left_at = serializers.DateTimeField(allow_null=True)
    is_kiosk_arrival = serializers.BooleanField()
    is_kiosk_departure = serializers.BooleanField()
    is_covered = serializers.BooleanField(
        help_text="`arrived_at` and `left_at` are those of a check-in to an adjacent lesson."
    )
    is_staying = serializers.BooleanField(help_text="This check-in covers a later lesson.")
    is_makeup = serializers.BooleanField(help_text="Checked in without an enrollment or booking.")
    booking = BookingSerializer(allow_null=True)
    is_consent_missing = serializers.BooleanField()
    is_recording_allowed = serializers.BooleanField()
    is_missing = serializers.BooleanField(
        help_text="Has no arrival, excuse or absence report after the grace period."
    )
    can_send_missing_alert = serializers.BooleanField(
        help_text="The student is missing, the alert is unsent, and a guardian would get it."
    )
    is_missing_alert_sent = serializers.BooleanField()
    is_missing_alert_undelivered = serializers.BooleanField()
    reported_reason = serializers.CharField(allow_null=True)
    care_note = serializers.CharField()
    contacts = ContactEntrySerializer(
        many=True, allow_null=True, help_text="Null unless the student is missing or absent."
    )


class TodayLessonSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    class_name = serializers.CharField()
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    phase = serializers.ChoiceField(LessonPhase.choices)
    is_cancelled = serializers.BooleanField()
    is_own = serializers.BooleanField(help_text="The caller is a teacher and teaches the lesson.")
    requires_lesson_choice = serializers.BooleanField(
        help_text="A student who arrives now may be joining another lesson."
    )
    is_past_grace = serializers.BooleanField()
    is_past_midpoint = serializers.BooleanField()
    counts = TodayCountsSerializer()
    students = TodayStudentSerializer(many=True)


class TodaySerializer(ResponseSerializer):
    date = serializers.DateField()
    counts = TodayCountsSerializer()
    lessons = TodayLessonSerializer(many=True)
    meeting_request_count = serializers.IntegerField()
    absence_report_count = serializers.IntegerField(help_text="Those that await an answer.")
    unanswered_conversation_count = serializers.IntegerField()


class UnscheduledStudentQuerySerializer(serializers.Serializer):
    search = serializers.CharField(source="search_text", max_length=MAX_NAME_LENGTH)


class UnscheduledStudentSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = StudentLabelField(id_source="id")
    age = serializers.IntegerField(allow_null=True)
