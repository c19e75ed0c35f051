from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.learning.models import UnitStatus
from codetrail.learning.serializers.course_progress import (
    CertificateSerializer,
    CourseProgressSerializer,
    UnitLabelSerializer,
)
from codetrail.projects.serializers import ProjectSummarySerializer


class CourseStepSerializer(ResponseSerializer):
    unit = UnitLabelSerializer()
    status = serializers.ChoiceField(UnitStatus.choices)
    reached_on = serializers.DateField(allow_null=True, help_text="The date of `status`.")
    score = serializers.IntegerField(allow_null=True)


class CourseProgressDetailSerializer(ResponseSerializer):
    student_name = serializers.CharField(source="student.name")
    course_title = serializers.CharField(source="course.title")
    is_enrolled = serializers.BooleanField(help_text="False once all enrollments have ended.")
    progress = CourseProgressSerializer()
    current_unit_id = serializers.UUIDField(
        allow_null=True, help_text="The last unit if all are completed. Null without units."
    )
    steps = CourseStepSerializer(many=True, help_text="The unarchived units in order.")
    projects = ProjectSummarySerializer(many=True, help_text="Newest first.")
    solved_count = serializers.IntegerField()
    average_score = serializers.IntegerField(allow_null=True)
    certificate = CertificateSerializer(allow_null=True)
