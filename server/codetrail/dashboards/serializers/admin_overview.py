from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer


class SetupProgressSerializer(ResponseSerializer):
    has_units = serializers.BooleanField()
    has_classes = serializers.BooleanField()
    has_students = serializers.BooleanField()
    has_invited_parents = serializers.BooleanField()


class DeletionSummarySerializer(ResponseSerializer):
    pending_count = serializers.IntegerField()
    days_left = serializers.IntegerField(allow_null=True, help_text="Of the oldest request.")


class CutoffStatusSerializer(ResponseSerializer):
    last_run_at = serializers.DateTimeField(allow_null=True)
    is_running = serializers.BooleanField(help_text="False after 2 minutes without a run.")
    absent_today_count = serializers.IntegerField()


class AdminOverviewSerializer(ResponseSerializer):
    course_count = serializers.IntegerField()
    class_count = serializers.IntegerField()
    staff_count = serializers.IntegerField()
    open_slot_count = serializers.IntegerField()
    meeting_request_count = serializers.IntegerField()
    setup = SetupProgressSerializer(allow_null=True, help_text="Null for a teacher.")
    deletion_requests = DeletionSummarySerializer(allow_null=True, help_text="Null for a teacher.")
    cutoff = CutoffStatusSerializer(allow_null=True, help_text="Null for a teacher.")
