from dataclasses import dataclass

from django.conf import settings
from django.db import models

from codetrail.accounts.models import Academy
from codetrail.core.pagination import Page, PageRequest, paginate_list
from codetrail.rosters.selectors.invitation_statuses import InvitationStatus
from codetrail.rosters.selectors.invitations import InvitationRow, list_invitations


class InvitationGroup(models.TextChoices):
    NOT_DELIVERED = "not_delivered"
    NOT_INVITED = "not_invited"
    WAITING = "waiting"
    INVITED = "invited"
    JOINED = "joined"


GROUP_BY_STATUS = {
    InvitationStatus.UNDELIVERABLE: InvitationGroup.NOT_DELIVERED,
    InvitationStatus.NOT_INVITED: InvitationGroup.NOT_INVITED,
    InvitationStatus.WAITING: InvitationGroup.WAITING,
    InvitationStatus.SENDING: InvitationGroup.WAITING,
    InvitationStatus.INVITED: InvitationGroup.INVITED,
    InvitationStatus.EXPIRED: InvitationGroup.INVITED,
    InvitationStatus.JOINED: InvitationGroup.JOINED,
    InvitationStatus.CONSENTED: InvitationGroup.JOINED,
}


@dataclass(frozen=True)
class InvitationPage(Page[InvitationRow]):
    guardian_counts: dict[InvitationGroup, int]
    daily_limit: int
    over_limit_count: int


def get_invitation_page(
    *, academy: Academy, page_request: PageRequest, group: InvitationGroup | None = None
) -> InvitationPage:
    """Return `group`, or all groups in their declared order, which puts problems first."""
    groups = group_invitations(academy=academy)
    rows = [row for group_rows in groups.values() for row in group_rows]
    page = paginate_list(rows if group is None else groups[group], page_request=page_request)
    return InvitationPage(
        results=page.results,
        next_cursor=page.next_cursor,
        guardian_counts={name: count_guardians(group_rows) for name, group_rows in groups.items()},
        daily_limit=settings.DAILY_INVITATION_LIMIT,
        over_limit_count=count_guardians(
            [row for row in rows if row.status == InvitationStatus.WAITING]
        ),
    )


def group_invitations(*, academy: Academy) -> dict[InvitationGroup, list[InvitationRow]]:
    groups: dict[InvitationGroup, list[InvitationRow]] = {group: [] for group in InvitationGroup}
    students = academy.students.filter(archived=False)
    for row in list_invitations(students=students):
        groups[GROUP_BY_STATUS[row.status]].append(row)
    return groups


def count_guardians(rows: list[InvitationRow]) -> int:
    return len({row.email for row in rows})
