from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.core.serializers import BoundedDateField, RelatedIdField
from codetrail.courses.models import Course
from codetrail.scheduling.errors import ClassSizeLimitError
from codetrail.scheduling.models import CourseClass
from codetrail.scheduling.serializers.weekdays import WeekdaysField


class CourseAndDaysSerializer(serializers.Serializer):
    """Both fields default to those of the class."""

    course_id = RelatedIdField(queryset=Course.objects.all(), source="course", required=False)
    weekdays = WeekdaysField(required=False)


class EnrollmentInputSerializer(CourseAndDaysSerializer):
    student_ids = serializers.ListField(
        child=serializers.UUIDField(),
        allow_empty=False,
        max_length=MAX_STUDENTS_PER_CLASS,
        error_messages={
            "empty": _("Choose at least one student."),
            "max_length": ClassSizeLimitError.message,
        },
    )
    started_at = BoundedDateField(required=False, help_text="Defaults to today.")


class EnrollmentChangeSerializer(CourseAndDaysSerializer):
    class_id = RelatedIdField(queryset=CourseClass.objects.all(), source="course_class")
    started_at = BoundedDateField(help_text="The first day on which the change applies.")


class EnrollmentEndSerializer(serializers.Serializer):
    last_date = BoundedDateField(required=False, help_text="Without it, the student leaves now.")
