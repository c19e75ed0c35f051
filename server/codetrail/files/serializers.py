from rest_framework import serializers

from codetrail.core.serializers import ResponseSerializer
from codetrail.files.models import StoredPhoto

# The number of thumbnails that the app stores.
MAX_PHOTO_ID_COUNT = 300


class PictureSerializer(ResponseSerializer):
    id = serializers.UUIDField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    path = serializers.SerializerMethodField(help_text="The JPEG's route, which needs a session.")
    thumbnail_path = serializers.SerializerMethodField(help_text="The same for about 40 KB.")

    def get_path(self, photo: StoredPhoto) -> str:
        return f"/photos/{photo.id}"

    def get_thumbnail_path(self, photo: StoredPhoto) -> str:
        return f"/photos/{photo.id}/thumbnail"


class PhotoIdListSerializer(serializers.Serializer):
    photo_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PHOTO_ID_COUNT)


class SignedLinkSerializer(ResponseSerializer):
    url = serializers.URLField(
        help_text="Needs no header. Expires after 5 minutes, or with the caller's access."
    )
