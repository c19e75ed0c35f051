from rest_framework import serializers

from codetrail.attendance.serializers.absence_reports import StaffReportSerializer
from codetrail.meetings.serializers import MeetingSerializer


class ParentRequestsSerializer(serializers.Serializer):
    waiting_count = serializers.IntegerField()
    absence_reports = StaffReportSerializer(
        many=True, help_text="About the lessons from 30 days ago on, newest first."
    )
    meeting_requests = MeetingSerializer(many=True)
