from datetime import date
from typing import Any

from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from codetrail.accounts.models import STAFF_ROLES, User
from codetrail.core.serializers import (
    BoundedDateField,
    ClockTimeField,
    NameField,
    RelatedIdField,
    ResponseSerializer,
)
from codetrail.core.versions import BaseVersionField
from codetrail.courses.models import Course, Track
from codetrail.scheduling.models import CourseClass
from codetrail.scheduling.schedules import find_ending_schedule
from codetrail.scheduling.serializers.enrollments import ClassEnrollmentSerializer
from codetrail.scheduling.serializers.weekdays import WeekdaysField


class ClassTeacherSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    is_active = serializers.BooleanField()


class EndingScheduleSerializer(ResponseSerializer):
    """The days and times that apply until `last_date`, before those of the class do."""

    last_date = serializers.DateField()
    weekdays = WeekdaysField()
    start_time = ClockTimeField()
    end_time = ClockTimeField()


class CourseClassSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    course_id = serializers.UUIDField()
    course_title = serializers.CharField(source="course.title")
    track = serializers.ChoiceField(Track.choices, source="course.track")
    teacher = ClassTeacherSerializer(allow_null=True)
    weekdays = serializers.ListField(child=serializers.IntegerField(), help_text="Monday is 1.")
    start_time = ClockTimeField()
    end_time = ClockTimeField()
    ending_schedule = serializers.SerializerMethodField()
    first_date = serializers.DateField(allow_null=True)
    last_date = serializers.DateField(allow_null=True)
    archived = serializers.BooleanField()
    student_count = serializers.IntegerField()
    version = serializers.CharField()

    @extend_schema_field(EndingScheduleSerializer(allow_null=True))
    def get_ending_schedule(self, course_class: CourseClass) -> dict[str, Any] | None:
        schedule = find_ending_schedule(course_class)
        return None if schedule is None else EndingScheduleSerializer(schedule).data


class ClassDetailSerializer(ResponseSerializer):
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
    first_date = BoundedDateField(allow_null=True, default=None)
    last_date = BoundedDateField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_time"] <= attrs["start_time"]:
            raise serializers.ValidationError({"end_time": _("Choose a time after the start.")})
        if (attrs["last_date"] or date.max) < (attrs["first_date"] or date.min):
            message = _("The last day can’t be before the first.")
            raise serializers.ValidationError({"last_date": message})
        return attrs


class ClassEditSerializer(ClassInputSerializer):
    base_version = BaseVersionField()
    effective_date = BoundedDateField(
        allow_null=True,
        default=None,
        help_text="The first date of these days and times. Null is today.",
    )

    def validate_effective_date(self, effective_date: date | None) -> date | None:
        if effective_date is not None and effective_date < timezone.localdate():
            raise serializers.ValidationError(_("Choose today or a later date."))
        return effective_date


class NewClassSerializer(ClassInputSerializer):
    id = serializers.UUIDField()
    course_id = RelatedIdField(queryset=Course.objects.all(), source="course")
    # The class whose students the new class gets.
    source_class_id = RelatedIdField(
        queryset=CourseClass.objects.all(), source="source_class", required=False
    )
