from django.apps import AppConfig
from django.db.models.signals import post_delete


class NoticesConfig(AppConfig):
    name = "codetrail.notices"

    def ready(self) -> None:
        # This module imports models, which requires a loaded app registry.
        from codetrail.notices.services.attachments import delete_stored_file

        # A signal also covers the rows that a cascade from a class or an academy deletes.
        post_delete.connect(delete_stored_file, sender="notices.Attachment")
