from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from codetrail.accounts.models import Role, User
from codetrail.students.selectors.guardians import Child, list_children


@dataclass(frozen=True)
class Account:
    user: User
    children: list[Child]
    server_time: datetime


def get_account(*, user: User) -> Account:
    children = list_children(parent=user) if user.role == Role.PARENT else []
    return Account(user=user, children=children, server_time=timezone.now())
