from django.conf import settings
from django.utils.translation import get_language
from rest_framework import serializers

MAX_LANGUAGE_CODE_LENGTH = 16


def get_active_language() -> str:
    """Django's `get_language` returns None while translations are deactivated."""
    return get_language() or settings.LANGUAGE_CODE


class LanguageField(serializers.ChoiceField):
    def __init__(self, *, source: str | None = None, required: bool = True) -> None:
        super().__init__(settings.LANGUAGES, source=source, required=required)
