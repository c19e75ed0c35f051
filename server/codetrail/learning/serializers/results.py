from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.learning.models import UnitStatus
from codetrail.learning.serializers.course_progress import UnitLabelSerializer
from codetrail.learning.weak_units import WeakReason


class UnitResultSerializer(ResponseSerializer):
    unit = UnitLabelSerializer()
    score = serializers.IntegerField(allow_null=True)
    accuracy = serializers.IntegerField(allow_null=True)
    weak_reason = serializers.ChoiceField(WeakReason.choices, allow_null=True)
    practice_url = serializers.URLField(
        allow_null=True, help_text="The recommended material of a weak unit."
    )
    practice_unit = UnitLabelSerializer(allow_null=True, help_text="The unit of `practice_url`.")


class ProblemTotalSerializer(ResponseSerializer):
    title = serializers.CharField()
    attempts = serializers.IntegerField()
    correct = serializers.IntegerField()
    accuracy = serializers.IntegerField(allow_null=True)
    is_solved = serializers.BooleanField()


class SolvedProblemSerializer(ResponseSerializer):
    unit_id = serializers.UUIDField(source="unit.id")
    unit_title = serializers.CharField(source="unit.title")
    problem = ProblemTotalSerializer()


class CourseResultsSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="course.id")
    title = serializers.CharField(source="course.title")
    solved_count = serializers.IntegerField()
    accuracy = serializers.IntegerField(allow_null=True)
    average_score = serializers.IntegerField(allow_null=True)
    unit_results = UnitResultSerializer(many=True)
    recent_problems = SolvedProblemSerializer(many=True)


class ScoreRecordSerializer(ResponseSerializer):
    score = serializers.IntegerField()
    date = serializers.DateField()
    is_passing = serializers.BooleanField()


class UnitDetailSerializer(ResponseSerializer):
    student_name = serializers.CharField(source="student.name")
    course_title = serializers.CharField(source="unit.course.title")
    material_url = serializers.URLField(source="unit.material_url", allow_null=True)
    status = serializers.ChoiceField(UnitStatus.choices)
    result = UnitResultSerializer()
    attempt_count = serializers.IntegerField()
    problems = ProblemTotalSerializer(many=True)
    scores = ScoreRecordSerializer(many=True, help_text="Newest first.")
