from rest_framework import serializers

from codetrail.conversations.models import MAX_MESSAGE_LENGTH
from codetrail.core.pagination import PageQuerySerializer
from codetrail.core.serializers import ResponseSerializer
from codetrail.students.serializers.labels import StudentLabelField


class QuotedFeedbackSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    comment = serializers.CharField()


class QuotedProjectSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField()


class MessagePreviewSerializer(ResponseSerializer):
    sender_id = serializers.UUIDField(allow_null=True)
    sender_name = serializers.CharField(
        source="sender.display_name",
        allow_null=True,
        help_text="Null after a staff member's account is deleted.",
    )
    text = serializers.CharField(help_text="Empty after the message is removed.")
    created_at = serializers.DateTimeField()


class MessageSerializer(MessagePreviewSerializer):
    id = serializers.UUIDField()
    is_from_parent = serializers.BooleanField()
    is_read = serializers.BooleanField(help_text="Whether the other side has read it.")
    is_removed = serializers.BooleanField()
    quoted_feedback = QuotedFeedbackSerializer(allow_null=True)
    quoted_project = QuotedProjectSerializer(allow_null=True)


class ConversationSerializer(ResponseSerializer):
    student_id = serializers.UUIDField(source="conversation.student_id")
    student_name = StudentLabelField(
        id_source="conversation.student_id", source="conversation.student.name"
    )
    parent_id = serializers.UUIDField(source="conversation.parent_id")
    parent_name = serializers.CharField(source="conversation.parent.display_name")
    last_number = serializers.IntegerField(
        source="conversation.last_number", help_text="The 1-based index of the latest message."
    )
    is_unanswered = serializers.BooleanField(source="conversation.is_unanswered")
    unread_count = serializers.IntegerField(help_text="The staff share one count.")


class ConversationQuerySerializer(PageQuerySerializer):
    draft_quote_id = serializers.UUIDField(
        required=False, help_text="The feedback or project that the caller's draft quotes."
    )


class ConversationPageSerializer(ConversationSerializer):
    has_teacher = serializers.BooleanField(help_text="False if only admins read for the academy.")
    is_parent_reader = serializers.BooleanField(
        help_text="False without the guardian's link and consent. Nobody can send then."
    )
    next_opening_at = serializers.DateTimeField(
        allow_null=True, help_text="When the message hours next start. Null during them."
    )
    draft_quote_text = serializers.CharField(
        allow_null=True, help_text="The current text of `draft_quote_id`. Null if it was deleted."
    )
    results = MessageSerializer(source="messages.results", many=True, help_text="Newest first.")
    next_cursor = serializers.CharField(source="messages.next_cursor", allow_null=True)


class ConversationSummarySerializer(ConversationSerializer):
    id = serializers.UUIDField(source="conversation.id")
    is_dismissed = serializers.BooleanField(help_text="Staff marked it as needing no answer.")
    last_message = MessagePreviewSerializer(
        allow_null=True, help_text="Null if every message was removed."
    )


class NewMessageSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="message_id")
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)
    quoted_feedback_id = serializers.UUIDField(required=False)
    quoted_project_id = serializers.UUIDField(required=False)


class ConversationPositionSerializer(serializers.Serializer):
    last_number = serializers.IntegerField(
        min_value=1, help_text="The `last_number` that the caller saw. Later messages are exempt."
    )
