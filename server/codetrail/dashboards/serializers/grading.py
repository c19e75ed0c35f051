from django.db import models
from rest_framework import serializers

from codetrail.attendance.models import AttendanceStatus
from codetrail.core.serializers import NonFutureDateField, ResponseSerializer
from codetrail.learning.models import UnitStatus
from codetrail.learning.serializers.course_progress import UnitLabelSerializer
from codetrail.learning.serializers.grade_entries import (
    GradeEntrySerializer,
    SharedGradesSerializer,
)
from codetrail.learning.serializers.homework import PreviousHomeworkSerializer


class GradingPart(models.TextChoices):
    CLASSES = "classes"
    SHEET = "sheet"


class GradingQuerySerializer(serializers.Serializer):
    part = serializers.ChoiceField(
        GradingPart.choices,
        required=False,
        help_text="Limits the response to this field, and leaves the other empty.",
    )
    class_id = serializers.UUIDField(required=False)
    date = NonFutureDateField(source="sheet_date", required=False)


class GradingClassSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    teacher_name = serializers.CharField(allow_null=True)
    lesson_starts_at = serializers.DateTimeField(
        allow_null=True,
        help_text="The start of today's lesson, or else of the latest earlier one.",
    )


class GradingUnitSerializer(UnitLabelSerializer):
    course_id = serializers.UUIDField(source="course.id")
    course_title = serializers.CharField(source="course.title")


class GradingStudentSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    course_id = serializers.UUIDField()
    is_on_roster = serializers.BooleanField(
        help_text="False for a student of the class who does not come on the sheet's date."
    )
    attendance_status = serializers.ChoiceField(choices=AttendanceStatus.choices, allow_null=True)
    is_recording_allowed = serializers.BooleanField()
    is_included = serializers.BooleanField()
    prior_statuses = serializers.DictField(
        child=serializers.ChoiceField(choices=UnitStatus.choices),
        help_text="Status by unit id on the sheet's date, without `entry`.",
    )
    current_unit_id = serializers.UUIDField(allow_null=True)
    last_comment = serializers.CharField(allow_null=True)
    previous_homework = PreviousHomeworkSerializer(many=True)
    entry = GradeEntrySerializer(allow_null=True)
    is_left_out = serializers.BooleanField()
    revision = serializers.UUIDField(
        allow_null=True, help_text="Changes when the student is graded or left out."
    )


class RecentPhrasesSerializer(ResponseSerializer):
    comment = serializers.ListField(child=serializers.CharField())
    strengths = serializers.ListField(child=serializers.CharField())
    improvements = serializers.ListField(child=serializers.CharField())


class GradingSheetSerializer(ResponseSerializer):
    class_id = serializers.UUIDField(source="course_class.id")
    class_name = serializers.CharField(source="course_class.name")
    date = serializers.DateField()
    lesson_minutes = serializers.IntegerField(allow_null=True)
    units = GradingUnitSerializer(many=True)
    suggested_unit_id = serializers.UUIDField(allow_null=True)
    shared = SharedGradesSerializer(allow_null=True)
    shared_version = serializers.CharField()
    students = GradingStudentSerializer(many=True)
    recent_phrases = RecentPhrasesSerializer()


class GradingSerializer(ResponseSerializer):
    classes = GradingClassSerializer(many=True)
    sheet = GradingSheetSerializer(allow_null=True)
