from django.utils.translation import pgettext

from codetrail.privacy.errors import WrongConfirmationError
from codetrail.students.name_search import normalize_name


def get_confirmation_word() -> str:
    # Translators: The app's catalog must have the same word.
    return pgettext("typed confirmation", "DELETE")


def check_confirmation(confirmation: str, *, expected_text: str | None = None) -> None:
    """Compare without case, accents and Hangul composition, which depend on the keyboard."""
    if expected_text is None:
        expected_text = get_confirmation_word()
    if normalize_name(confirmation) != normalize_name(expected_text):
        raise WrongConfirmationError(expected_text=expected_text)
