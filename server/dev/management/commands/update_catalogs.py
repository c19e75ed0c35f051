from django.core.management import BaseCommand

from dev.catalogs import list_translated_languages, update_catalog


class Command(BaseCommand):
    help = "Update each language's catalog from the source, and compile it."
    requires_system_checks = []

    def handle(self, *args: object, **options: object) -> None:
        for language in list_translated_languages():
            update_catalog(language)
