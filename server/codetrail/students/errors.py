from codetrail.core.errors import ConflictError


class ConsentRequiredError(ConflictError):
    code = "consent_required"

    def __init__(self, *, student_name: str) -> None:
        super().__init__(
            f"{student_name} is under 14 and has no guardian consent. Ask a guardian to agree in "
            "the app, or have an admin record a signed paper consent under Students."
        )
