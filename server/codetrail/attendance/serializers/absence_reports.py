from rest_framework import serializers

from codetrail.attendance.serializers.days import AttendanceDaySerializer
from codetrail.core.limits import MAX_NOTE_LENGTH

MAX_REPORTED_LESSON_COUNT = 100


class AbsenceReportInputSerializer(serializers.Serializer):
    lesson_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_REPORTED_LESSON_COUNT,
        error_messages={
            "min_length": "Choose at least one class.",
            "max_length": "Choose {max_length} classes or fewer.",
        },
    )
    reason = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, error_messages={"blank": "Enter a reason."}
    )


class ReportedAbsenceSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    reason = serializers.CharField()
    day = AttendanceDaySerializer()


class AbsenceOverviewSerializer(serializers.Serializer):
    reports = ReportedAbsenceSerializer(many=True)
    reportable_days = AttendanceDaySerializer(many=True)
