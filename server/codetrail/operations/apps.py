from celery.signals import worker_init
from django.apps import AppConfig
from django.db.models.signals import pre_migrate


class OperationsConfig(AppConfig):
    name = "codetrail.operations"

    def ready(self) -> None:
        # This module imports models, which requires the loaded app registry.
        from codetrail.operations.startup import check_keys_before_migration, check_keys_or_exit

        worker_init.connect(check_keys_or_exit)
        pre_migrate.connect(check_keys_before_migration, sender=self)
