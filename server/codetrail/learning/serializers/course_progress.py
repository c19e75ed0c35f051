from rest_framework import serializers

from codetrail.core.serializers import ClockTimeField


class UnitLabelSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField(
        allow_null=True, help_text="Null if the unit is archived or its course is unordered."
    )
    title = serializers.CharField()


class CourseProgressSerializer(serializers.Serializer):
    unit_count = serializers.IntegerField()
    percent = serializers.IntegerField(allow_null=True)
    completed_units = UnitLabelSerializer(many=True)
    in_progress_units = UnitLabelSerializer(many=True)
    next_unit = UnitLabelSerializer(allow_null=True)


class EnrolledCourseSerializer(serializers.Serializer):
    class_id = serializers.UUIDField()
    title = serializers.CharField()
    weekdays = serializers.ListField(child=serializers.IntegerField())
    start_time = ClockTimeField()
    progress = CourseProgressSerializer()


class StudySummarySerializer(serializers.Serializer):
    session_count = serializers.IntegerField()
    minutes = serializers.IntegerField()
    xp = serializers.IntegerField()
    streak = serializers.IntegerField(help_text="In days.")
