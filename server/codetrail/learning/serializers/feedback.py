from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer


class FeedbackEntrySerializer(ResponseSerializer):
    id = serializers.UUIDField()
    teacher_name = serializers.CharField(
        allow_null=True, help_text="Null after the teacher's account is deleted."
    )
    class_date = serializers.DateField()
    comment = serializers.CharField()
    attitude = serializers.IntegerField(allow_null=True)
    strengths = serializers.CharField()
    improvements = serializers.CharField()
    is_edited = serializers.BooleanField()


class FeedbackMessageSerializer(FeedbackEntrySerializer):
    is_read = serializers.BooleanField()
    is_thanked = serializers.BooleanField()


class ReadFeedbackSerializer(ResponseSerializer):
    feedback_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="The entries that were unread before the request."
    )
