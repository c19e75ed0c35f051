from dataclasses import dataclass

from codetrail.accounts.models import Academy, Role
from codetrail.courses.models import Unit
from codetrail.students.models import InviteCode


@dataclass(frozen=True)
class SetupProgress:
    has_units: bool
    has_classes: bool
    has_students: bool
    has_invited_parents: bool


def get_setup_progress(*, academy: Academy) -> SetupProgress:
    parents = academy.users.filter(role=Role.PARENT)
    invite_codes = InviteCode.objects.filter(student__academy=academy)
    return SetupProgress(
        has_units=Unit.objects.filter(academy=academy).exists(),
        has_classes=academy.classes.exists(),
        has_students=academy.students.exists(),
        has_invited_parents=parents.exists() or invite_codes.exists(),
    )
