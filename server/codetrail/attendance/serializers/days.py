from rest_framework import serializers

from codetrail.attendance.days import LessonPhase
from codetrail.attendance.models import AttendanceStatus
from codetrail.core.months import MonthField
from codetrail.core.serializers import ResponseSerializer
from codetrail.scheduling.models import BookingKind


class BookingSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(BookingKind.choices)
    starts_at = serializers.DateTimeField(source="lesson.starts_at")
    original_date = serializers.DateField(source="original_lesson.date", allow_null=True)


class AttendanceDaySerializer(ResponseSerializer):
    lesson_id = serializers.UUIDField()
    class_id = serializers.UUIDField()
    class_name = serializers.CharField()
    date = serializers.DateField()
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    phase = serializers.ChoiceField(LessonPhase.choices)
    is_cancelled = serializers.BooleanField()
    status = serializers.ChoiceField(AttendanceStatus.choices, allow_null=True)
    arrived_at = serializers.DateTimeField(allow_null=True)
    left_at = serializers.DateTimeField(allow_null=True)
    is_kiosk_arrival = serializers.BooleanField()
    is_kiosk_departure = serializers.BooleanField()
    note = serializers.CharField(allow_null=True, allow_blank=True)
    booking = BookingSerializer(allow_null=True, help_text="Adds the student to this lesson.")
    move = BookingSerializer(allow_null=True, help_text="Moves the student to another lesson.")
    is_movable = serializers.BooleanField()


class CurrentStatusSerializer(ResponseSerializer):
    today = AttendanceDaySerializer(allow_null=True)
    next_lesson = AttendanceDaySerializer(allow_null=True)


class AttendanceSummarySerializer(ResponseSerializer):
    present_count = serializers.IntegerField()
    late_count = serializers.IntegerField()
    absent_count = serializers.IntegerField()
    excused_count = serializers.IntegerField()
    attended_count = serializers.IntegerField()
    expected_count = serializers.IntegerField()
    rate = serializers.IntegerField(allow_null=True)


class MonthlyRateSerializer(ResponseSerializer):
    month = MonthField()
    rate = serializers.IntegerField(allow_null=True)


class AttendanceMonthSerializer(ResponseSerializer):
    month = MonthField()
    summary = AttendanceSummarySerializer()
    trend = MonthlyRateSerializer(many=True)
    days = AttendanceDaySerializer(many=True)
    unexplained_lesson_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="The absences that still accept a reason."
    )
    reported_days = AttendanceDaySerializer(
        many=True, help_text="The unfinished lessons whose report by the caller awaits an answer."
    )
