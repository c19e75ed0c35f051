from django.conf import settings
from rest_framework import serializers

MAX_LANGUAGE_CODE_LENGTH = 16


class LanguageField(serializers.ChoiceField):
    def __init__(self, *, source: str | None = None, required: bool = True) -> None:
        super().__init__(settings.LANGUAGES, source=source, required=required)
