from dataclasses import dataclass

from django.db import models

from codetrail.accounts.models import Academy
from codetrail.rosters.selectors.invitations import (
    JOINED_STATUSES,
    InvitationRow,
    InvitationStatus,
    list_invitations,
)

PAGE_SIZE = 100


class InvitationGroup(models.TextChoices):
    NOT_INVITED = "not_invited"
    INVITED = "invited"
    JOINED = "joined"


@dataclass(frozen=True)
class InvitationPage:
    results: list[InvitationRow]
    next_cursor: int | None
    guardian_counts: dict[InvitationGroup, int]


def get_invitation_page(*, academy: Academy, offset: int) -> InvitationPage:
    """Return invitations in the order of `InvitationGroup`, so those that need action are first."""
    groups = group_invitations(academy=academy)
    rows = [row for group_rows in groups.values() for row in group_rows]
    next_offset = offset + PAGE_SIZE
    return InvitationPage(
        results=rows[offset:next_offset],
        next_cursor=next_offset if next_offset < len(rows) else None,
        guardian_counts={group: count_guardians(groups[group]) for group in groups},
    )


def group_invitations(*, academy: Academy) -> dict[InvitationGroup, list[InvitationRow]]:
    groups: dict[InvitationGroup, list[InvitationRow]] = {group: [] for group in InvitationGroup}
    for row in list_invitations(students=academy.students.filter(archived=False)):
        groups[_get_group(row.status)].append(row)
    return groups


def count_guardians(rows: list[InvitationRow]) -> int:
    return len({row.email for row in rows})


def _get_group(status: InvitationStatus) -> InvitationGroup:
    if status == InvitationStatus.NOT_INVITED:
        return InvitationGroup.NOT_INVITED
    return InvitationGroup.JOINED if status in JOINED_STATUSES else InvitationGroup.INVITED
