from django.db import transaction

from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.models import User
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import GuardianPhone


@transaction.atomic
def save_guardian_phone(*, parent: User, phone_number: str) -> GuardianPhone:
    phone, _ = GuardianPhone.objects.update_or_create(
        parent=parent, defaults={"phone_number": phone_number}
    )
    _emit_phone_changed(parent)
    return phone


@transaction.atomic
def delete_guardian_phone(*, parent: User) -> None:
    GuardianPhone.objects.filter(parent=parent).delete()
    _emit_phone_changed(parent)


def _emit_phone_changed(parent: User) -> None:
    emit_account_changed(user_ids=[parent.id])
    emit_roster_changed(academy_id=parent.get_academy().id)
