from typing import Any

from rest_framework import serializers

from codetrail.accounts.models import STAFF_ROLES, User
from codetrail.core.serializers import ClockTimeField, NameField, RelatedIdField
from codetrail.core.versions import BaseVersionField
from codetrail.courses.models import Course, Track
from codetrail.scheduling.serializers.enrollments import ClassEnrollmentSerializer
from codetrail.scheduling.serializers.weekdays import WeekdaysField


class ClassTeacherSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    is_active = serializers.BooleanField()


class CourseClassSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    course_id = serializers.UUIDField()
    course_title = serializers.CharField(source="course.title")
    track = serializers.ChoiceField(Track.choices, source="course.track")
    teacher = ClassTeacherSerializer(allow_null=True)
    weekdays = serializers.ListField(child=serializers.IntegerField(), help_text="Monday is 1.")
    start_time = ClockTimeField()
    end_time = ClockTimeField()
    archived = serializers.BooleanField()
    student_count = serializers.IntegerField()
    version = serializers.CharField()


class ClassDetailSerializer(serializers.Serializer):
    course_class = CourseClassSerializer()
    next_lesson_starts_at = serializers.DateTimeField(
        source="next_lesson.starts_at", allow_null=True
    )
    enrollments = ClassEnrollmentSerializer(many=True)


class ClassInputSerializer(serializers.Serializer):
    name = NameField()
    teacher_id = RelatedIdField(
        queryset=User.objects.filter(role__in=STAFF_ROLES, is_active=True), source="teacher"
    )
    weekdays = WeekdaysField()
    start_time = ClockTimeField()
    end_time = ClockTimeField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_time"] <= attrs["start_time"]:
            raise serializers.ValidationError({"end_time": "Choose a time after the start."})
        return attrs


class ClassEditSerializer(ClassInputSerializer):
    base_version = BaseVersionField()


class NewClassSerializer(ClassInputSerializer):
    id = serializers.UUIDField()
    course_id = RelatedIdField(queryset=Course.objects.all(), source="course")
