from rest_framework import serializers

from codetrail.conversations.serializers import MessagePreviewSerializer
from codetrail.core.serializers import ResponseSerializer
from codetrail.learning.serializers.feedback import FeedbackMessageSerializer
from codetrail.meetings.serializers import StudentMeetingsSerializer


class MessagesTabSerializer(ResponseSerializer):
    last_message = MessagePreviewSerializer(allow_null=True)
    unread_message_count = serializers.IntegerField()
    meetings = StudentMeetingsSerializer()
    unread_feedback_count = serializers.IntegerField()
    results = FeedbackMessageSerializer(source="feedback.results", many=True)
    next_cursor = serializers.CharField(source="feedback.next_cursor", allow_null=True)
