from rest_framework import serializers

from codetrail.core.serializers import NameField, ResponseSerializer
from codetrail.files.uploads import UploadField


class AttachmentSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    size = serializers.IntegerField(help_text="In bytes.")


class AttachmentUploadSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = NameField()
    file = UploadField()
