from codetrail.privacy.errors import WrongConfirmationError
from codetrail.students.name_search import normalize_name

CONFIRMATION_WORD = "DELETE"


def check_confirmation(confirmation: str, *, expected_text: str = CONFIRMATION_WORD) -> None:
    """Compare without case and accents, which the user's keyboard may lack."""
    if normalize_name(confirmation) != normalize_name(expected_text):
        raise WrongConfirmationError(expected_text=expected_text)
