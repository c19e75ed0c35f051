from django.apps import apps
from django.db import models
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.core.encrypted_fields import EncryptedTextField
from codetrail.core.models import UUIDModel
from codetrail.files.encryption import generate_encryption_key


class StoredFile(UUIDModel):
    """A row whose content is in MEDIA_ROOT, and is deleted with the row."""

    academy = models.ForeignKey(Academy, models.CASCADE, related_name="+")
    uploader = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # In bytes, before encryption.
    size = models.PositiveIntegerField()
    # Encrypts only this row's content. Key rotation re-encrypts this field, and rewrites no file.
    encryption_key = EncryptedTextField(default=generate_encryption_key)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def list_storage_keys(self) -> list[str]:
        raise NotImplementedError


class StoredPhoto(StoredFile):
    """A JPEG without metadata, and its thumbnail. `size` is the sum of both."""

    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()

    class Meta:
        abstract = True

    @property
    def storage_key(self) -> str:
        return f"photos/{self.id}"

    @property
    def thumbnail_storage_key(self) -> str:
        return f"thumbnails/{self.id}"

    def list_storage_keys(self) -> list[str]:
        return [self.storage_key, self.thumbnail_storage_key]


def list_file_models() -> list[type[StoredFile]]:
    return [model for model in apps.get_models() if issubclass(model, StoredFile)]
