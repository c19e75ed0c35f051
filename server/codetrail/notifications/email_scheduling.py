"""Decides which queued e-mails are sent next."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.db.models import Count, Max, Q, QuerySet
from django.utils import timezone

from codetrail.notifications.models import INVITATION_KINDS, EmailStatus, OutgoingEmail

# A sliding window, because an academy could start a new calendar day by changing its time zone.
LIMIT_WINDOW = timedelta(hours=24)


@dataclass(frozen=True)
class AcademyUsage:
    """What one academy has sent within LIMIT_WINDOW."""

    last_attempt_at: datetime
    invitation_count: int

    @property
    def remaining_invitation_count(self) -> int:
        return max(settings.DAILY_INVITATION_LIMIT - self.invitation_count, 0)


def list_due_emails(*, batch_size: int) -> list[OutgoingEmail]:
    """Return the next batch. Invitations get only the part of it that other e-mails leave."""
    due_emails = _select_pending_emails().filter(due_at__lte=timezone.now())
    usages = _get_usages(set(due_emails.order_by().values_list("academy", flat=True).distinct()))
    other_emails = _list_round_robin(
        due_emails.exclude(kind__in=INVITATION_KINDS),
        limits=dict.fromkeys(usages, batch_size),
        batch_size=batch_size,
    )
    invitations = _list_round_robin(
        due_emails.filter(kind__in=INVITATION_KINDS, academy__is_deleted=False),
        limits={
            academy_id: usage.remaining_invitation_count for academy_id, usage in usages.items()
        },
        batch_size=batch_size - len(other_emails),
    )
    return other_emails + invitations


def get_over_limit_email_ids(*, academy_id: UUID) -> set[UUID]:
    """Return the pending invitations that DAILY_INVITATION_LIMIT does not allow yet."""
    remaining_count = _get_usages({academy_id})[academy_id].remaining_invitation_count
    invitations = _select_pending_emails().filter(academy=academy_id, kind__in=INVITATION_KINDS)
    return set(invitations.values_list("id", flat=True)[remaining_count:])


def _select_pending_emails() -> QuerySet[OutgoingEmail]:
    return OutgoingEmail.objects.filter(status=EmailStatus.PENDING).order_by("due_at", "id")


def _get_usages(academy_ids: set[UUID | None]) -> dict[UUID | None, AcademyUsage]:
    """Return the usage by academy id, least recently served first."""
    is_counted = Q(kind__in=INVITATION_KINDS, status__in=[EmailStatus.SENT, EmailStatus.FAILED])
    rows = (
        OutgoingEmail.objects.filter(
            academy__in=academy_ids, last_attempt_at__gt=timezone.now() - LIMIT_WINDOW
        )
        .values_list("academy")
        .annotate(
            attempted_at=Max("last_attempt_at"), invitation_count=Count("id", filter=is_counted)
        )
    )
    usages = dict.fromkeys(academy_ids, AcademyUsage(datetime.min.replace(tzinfo=UTC), 0))
    for academy_id, last_attempt_at, invitation_count in rows:
        usages[academy_id] = AcademyUsage(last_attempt_at, invitation_count)
    return dict(sorted(usages.items(), key=lambda item: item[1].last_attempt_at))


def _list_round_robin(
    emails: QuerySet[OutgoingEmail], *, limits: dict[UUID | None, int], batch_size: int
) -> list[OutgoingEmail]:
    """Divide `batch_size` equally among the academies that have `emails`, in the order of `limits`.

    `limits` has the most e-mails that each academy may send.
    """
    owner_ids = set(emails.order_by().values_list("academy", flat=True).distinct())
    allowed_ids = [
        academy_id for academy_id in limits if academy_id in owner_ids and limits[academy_id]
    ]
    served_ids = allowed_ids[:batch_size]
    batch: list[OutgoingEmail] = []
    for academy_id in served_ids:
        email_count = min(batch_size // len(served_ids), limits[academy_id])
        batch += emails.filter(academy=academy_id)[:email_count]
    return batch
