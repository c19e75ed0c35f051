from rest_framework import serializers

from codetrail.learning.serializers.course_progress import (
    EnrolledCourseSerializer,
    StudySummarySerializer,
)
from codetrail.learning.serializers.feedback import FeedbackEntrySerializer


class HomeSerializer(serializers.Serializer):
    courses = EnrolledCourseSerializer(many=True)
    study = StudySummarySerializer()
    latest_feedback = FeedbackEntrySerializer(allow_null=True)
