import factory

from codetrail.files.storage import write_files
from codetrail.files.tests.images import build_image


class StoredFileFactory(factory.django.DjangoModelFactory):
    """Writes `content` under each storage key of the row."""

    class Meta:
        abstract = True

    size = factory.LazyAttribute(lambda row: len(row.content))

    @classmethod
    def _create(cls, model_class, *, content, **values):
        row = super()._create(model_class, **values)
        write_files(row, dict.fromkeys(row.list_storage_keys(), content))
        return row


class StoredPhotoFactory(StoredFileFactory):
    class Meta:
        abstract = True

    content = build_image(size=(40, 30))
    width = 40
    height = 30
