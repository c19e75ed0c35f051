from rest_framework import serializers


class CutoffStatusSerializer(serializers.Serializer):
    last_run_at = serializers.DateTimeField(allow_null=True)
    is_running = serializers.BooleanField(help_text="False after 2 minutes without a run.")
    absent_today_count = serializers.IntegerField()
