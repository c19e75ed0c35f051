from rest_framework import serializers

from codetrail.attendance.serializers.days import CurrentStatusSerializer
from codetrail.core.serializers import ResponseSerializer
from codetrail.learning.serializers.course_progress import (
    EnrolledCourseSerializer,
    FinishedCourseSerializer,
    StudySummarySerializer,
)
from codetrail.learning.serializers.feedback import FeedbackEntrySerializer
from codetrail.learning.serializers.homework import DueHomeworkSerializer
from codetrail.projects.serializers import ProjectSummarySerializer


class HomeSerializer(ResponseSerializer):
    current_status = CurrentStatusSerializer()
    courses = EnrolledCourseSerializer(many=True, source="courses.enrolled")
    finished_courses = FinishedCourseSerializer(many=True, source="courses.finished")
    study = StudySummarySerializer()
    homework = DueHomeworkSerializer(many=True)
    latest_feedback = FeedbackEntrySerializer(allow_null=True)
    latest_project = ProjectSummarySerializer(source="projects.latest_project", allow_null=True)
    project_count = serializers.IntegerField(source="projects.project_count")
