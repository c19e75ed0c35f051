from rest_framework import serializers

from codetrail.files.models import StoredPhoto


class PictureSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    path = serializers.SerializerMethodField(help_text="The JPEG's route, which needs a session.")
    thumbnail_path = serializers.SerializerMethodField(help_text="The same for about 40 KB.")

    def get_path(self, photo: StoredPhoto) -> str:
        return f"/photos/{photo.id}"

    def get_thumbnail_path(self, photo: StoredPhoto) -> str:
        return f"/photos/{photo.id}/thumbnail"
