from dataclasses import dataclass

from django.db import models

from codetrail.accounts.models import Academy
from codetrail.core.pagination import Page, paginate_list
from codetrail.rosters.selectors.invitations import (
    JOINED_STATUSES,
    InvitationRow,
    InvitationStatus,
    list_invitations,
)


class InvitationGroup(models.TextChoices):
    NOT_INVITED = "not_invited"
    INVITED = "invited"
    JOINED = "joined"


@dataclass(frozen=True)
class InvitationPage(Page[InvitationRow]):
    guardian_counts: dict[InvitationGroup, int]


def get_invitation_page(*, academy: Academy, cursor: str) -> InvitationPage:
    """Return invitations in the order of `InvitationGroup`, so those that need action are first."""
    groups = group_invitations(academy=academy)
    rows = [row for group_rows in groups.values() for row in group_rows]
    page = paginate_list(rows, cursor=cursor)
    return InvitationPage(
        results=page.results,
        next_cursor=page.next_cursor,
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
