from rest_framework import serializers

from codetrail.attendance.serializers.days import CurrentStatusSerializer
from codetrail.learning.serializers.course_progress import (
    EnrolledCourseSerializer,
    FinishedCourseSerializer,
    StudySummarySerializer,
)
from codetrail.learning.serializers.feedback import FeedbackEntrySerializer
from codetrail.learning.serializers.homework import DueHomeworkSerializer


class HomeSerializer(serializers.Serializer):
    current_status = CurrentStatusSerializer()
    courses = EnrolledCourseSerializer(many=True, source="courses.enrolled")
    finished_courses = FinishedCourseSerializer(many=True, source="courses.finished")
    study = StudySummarySerializer()
    homework = DueHomeworkSerializer(many=True)
    latest_feedback = FeedbackEntrySerializer(allow_null=True)
