from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.scheduling.serializers.enrollments import WeeklySlotSerializer


class UnitLabelSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField(
        allow_null=True, help_text="Null if the unit is archived or its course is unordered."
    )
    title = serializers.CharField()


class CourseProgressSerializer(ResponseSerializer):
    unit_count = serializers.IntegerField()
    percent = serializers.IntegerField(allow_null=True)
    completed_units = UnitLabelSerializer(many=True)
    in_progress_units = UnitLabelSerializer(many=True)
    next_unit = UnitLabelSerializer(allow_null=True)


class CertificateSerializer(ResponseSerializer):
    unit_count = serializers.IntegerField(help_text="The course may have gained units since.")
    completed_on = serializers.DateField()


class StudentCourseSerializer(ResponseSerializer):
    id = serializers.UUIDField(source="course.id")
    title = serializers.CharField(source="course.title")
    progress = CourseProgressSerializer()


class EnrolledCourseSerializer(StudentCourseSerializer):
    starts_on = serializers.DateField(allow_null=True, help_text="Null for a current course.")
    slots = WeeklySlotSerializer(many=True)


class FinishedCourseSerializer(StudentCourseSerializer):
    ended_on = serializers.DateField()
    certificate = CertificateSerializer(allow_null=True)


class StudySummarySerializer(ResponseSerializer):
    session_count = serializers.IntegerField()
    minutes = serializers.IntegerField()
    xp = serializers.IntegerField()
    streak = serializers.IntegerField(help_text="In days.")
    week_streak = serializers.IntegerField()
