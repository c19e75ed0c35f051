from rest_framework import serializers

from codetrail.core.serializers import NameField
from codetrail.files.uploads import UploadField


class AttachmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    size = serializers.IntegerField(help_text="In bytes.")


class AttachmentUploadSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = NameField()
    file = UploadField()
