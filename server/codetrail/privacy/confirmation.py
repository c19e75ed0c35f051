from django.utils.translation import pgettext

from codetrail.privacy.errors import WrongConfirmationError
from codetrail.students.name_search import normalize_name


def get_confirmation_word() -> str:
    # Translators: The app's catalog must have the same word.
    return pgettext("typed confirmation", "DELETE")


def check_confirmation(confirmation: str, *, expected_text: str | None = None) -> None:
    """Compare without case, accents and Hangul composition, which depend on the keyboard."""
    # The English word is valid in every language, for a keyboard without that language's letters.
    valid_texts = [get_confirmation_word(), "DELETE"] if expected_text is None else [expected_text]
    if normalize_name(confirmation) not in map(normalize_name, valid_texts):
        raise WrongConfirmationError(expected_text=valid_texts[0])
