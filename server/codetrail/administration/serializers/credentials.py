from rest_framework import serializers


class OtherSessionsQuerySerializer(serializers.Serializer):
    deletes_passkeys = serializers.BooleanField(default=False)
