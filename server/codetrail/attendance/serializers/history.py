from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from codetrail.attendance.models import ATTENDED_STATUSES, AttendanceStatus
from codetrail.attendance.serializers.days import (
    AttendanceDaySerializer,
    AttendanceSummarySerializer,
)
from codetrail.core.limits import MAX_NOTE_LENGTH
from codetrail.core.serializers import (
    BoundedDateField,
    ClockTimeField,
    RelatedIdField,
    ResponseSerializer,
)
from codetrail.core.versions import BaseVersionField
from codetrail.scheduling.models import CourseClass


class AttendanceInputSerializer(serializers.Serializer):
    class_id = RelatedIdField(queryset=CourseClass.objects.all(), source="course_class")
    date = BoundedDateField()
    status = serializers.ChoiceField(
        AttendanceStatus.choices, allow_null=True, help_text="Null derives it from `arrival_time`."
    )
    arrival_time = ClockTimeField(allow_null=True, default=None)
    departure_time = ClockTimeField(allow_null=True, default=None)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
    base_version = serializers.CharField(
        required=False,
        help_text="The `version` of the edited day. Without it, a day that already has a record"
        " gets 409 `already_recorded`.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        arrival_time, departure_time = attrs["arrival_time"], attrs["departure_time"]
        if departure_time and not arrival_time:
            raise serializers.ValidationError({"arrival_time": _("Choose the arrival time too.")})
        if arrival_time and attrs["status"] not in (None, *ATTENDED_STATUSES):
            message = _("An absent or excused day has no times.")
            raise serializers.ValidationError({"status": message})
        if departure_time and departure_time < arrival_time:
            message = _("The departure can’t be before the arrival.")
            raise serializers.ValidationError({"departure_time": message})
        return attrs


class AttendanceRemovalQuerySerializer(serializers.Serializer):
    base_version = BaseVersionField()


class AttendanceHistoryEntrySerializer(ResponseSerializer):
    day = AttendanceDaySerializer()
    changed_at = serializers.DateTimeField(allow_null=True)
    changed_by_name = serializers.CharField(allow_null=True)
    reported_reason = serializers.CharField(allow_null=True)
    version = serializers.CharField()


class AttendanceClassSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class AttendanceHistorySerializer(ResponseSerializer):
    student_name = serializers.CharField()
    summary = AttendanceSummarySerializer()
    entries = AttendanceHistoryEntrySerializer(many=True)
    classes = AttendanceClassSerializer(many=True)
