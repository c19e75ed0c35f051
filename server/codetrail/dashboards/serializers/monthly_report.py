from rest_framework import serializers

from codetrail.attendance.serializers.days import AttendanceSummarySerializer
from codetrail.core.months import MonthField
from codetrail.core.serializers import ResponseSerializer
from codetrail.learning.serializers.course_progress import UnitLabelSerializer
from codetrail.learning.serializers.feedback import FeedbackEntrySerializer
from codetrail.learning.serializers.results import ScoreRecordSerializer
from codetrail.projects.serializers import ProjectSummarySerializer


class MonthlyMetricsSerializer(ResponseSerializer):
    month = MonthField()
    completed_unit_count = serializers.IntegerField(source="learning.completed_unit_count")
    minutes = serializers.IntegerField(source="learning.study.minutes")
    xp = serializers.IntegerField(source="learning.study.xp")
    solved_count = serializers.IntegerField(source="learning.solved_count")
    accuracy = serializers.IntegerField(source="learning.accuracy", allow_null=True)
    average_score = serializers.IntegerField(source="learning.average_score", allow_null=True)
    attendance = AttendanceSummarySerializer()


class UnitScoreSerializer(ResponseSerializer):
    unit = UnitLabelSerializer()
    record = ScoreRecordSerializer()


class XpTotalSerializer(ResponseSerializer):
    date = serializers.DateField()
    xp = serializers.IntegerField(help_text="Earned from the first of the month to `date`.")


class MonthlyReportSerializer(ResponseSerializer):
    student_name = serializers.CharField(source="student.name")
    is_month_over = serializers.BooleanField(
        help_text="Until it is true, `current` is not comparable with `previous`."
    )
    current = MonthlyMetricsSerializer()
    previous = MonthlyMetricsSerializer()
    xp_totals = XpTotalSerializer(many=True, source="current.learning.xp_totals")
    completed_units = UnitLabelSerializer(many=True)
    projects = ProjectSummarySerializer(many=True)
    unit_scores = UnitScoreSerializer(many=True)
    highlights = FeedbackEntrySerializer(many=True)
