from django.apps import AppConfig
from django.db.models.signals import post_delete


class FilesConfig(AppConfig):
    name = "codetrail.files"

    def ready(self) -> None:
        # These modules import models, which requires a loaded app registry.
        from codetrail.files.models import list_file_models
        from codetrail.files.storage import delete_row_files

        # A signal also covers the rows that a cascade from a student or an academy deletes.
        for model in list_file_models():
            post_delete.connect(delete_row_files, sender=model)
