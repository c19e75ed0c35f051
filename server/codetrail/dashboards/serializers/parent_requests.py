from rest_framework import serializers

from codetrail.attendance.serializers.absence_reports import StaffReportSerializer
from codetrail.conversations.serializers import ConversationSummarySerializer
from codetrail.core.serializers import ResponseSerializer
from codetrail.meetings.serializers import MeetingSerializer


class ParentRequestsSerializer(ResponseSerializer):
    waiting_count = serializers.IntegerField()
    absence_reports = StaffReportSerializer(
        many=True, help_text="About the lessons from 30 days ago on, newest first."
    )
    meeting_requests = MeetingSerializer(many=True)
    results = ConversationSummarySerializer(
        source="conversations.results",
        many=True,
        help_text="A page of conversations: the unanswered ones first, and then the newest.",
    )
    next_cursor = serializers.CharField(source="conversations.next_cursor", allow_null=True)
