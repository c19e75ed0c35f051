from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from codetrail.attendance.report_rules import ReportState
from codetrail.attendance.serializers.days import AttendanceDaySerializer
from codetrail.core.limits import MAX_NOTE_LENGTH
from codetrail.core.serializers import ResponseSerializer
from codetrail.students.serializers.labels import StudentLabelField

MAX_REPORTED_LESSON_COUNT = 100


class LessonBatchInputSerializer(serializers.Serializer):
    lesson_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_REPORTED_LESSON_COUNT,
        error_messages={
            "min_length": _("Choose at least one class."),
            "max_length": _("Choose {max_length} classes or fewer."),
        },
    )


class AbsenceReportInputSerializer(LessonBatchInputSerializer):
    reason = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, error_messages={"blank": _("Enter a reason.")}
    )


class ReportedLessonSerializer(ResponseSerializer):
    state = serializers.ChoiceField(ReportState.choices)
    day = AttendanceDaySerializer()


class ReportedAbsenceSerializer(ReportedLessonSerializer):
    id = serializers.UUIDField()
    reason = serializers.CharField()


class AbsenceOverviewSerializer(ResponseSerializer):
    reports = ReportedAbsenceSerializer(many=True)
    reportable_days = AttendanceDaySerializer(many=True)


class StaffReportSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    student_id = serializers.UUIDField(source="student.id")
    student_name = StudentLabelField(id_source="student.id", source="student.name")
    parent_name = serializers.CharField(source="parent.display_name")
    reason = serializers.CharField()
    created_at = serializers.DateTimeField()
    is_waiting = serializers.BooleanField()
    lessons = ReportedLessonSerializer(many=True)
