from dataclasses import dataclass

from codetrail.accounts.models import Academy
from codetrail.privacy.models import DeletionStatus


@dataclass(frozen=True)
class DeletionSummary:
    pending_count: int
    days_left: int | None


def get_deletion_summary(*, academy: Academy) -> DeletionSummary:
    requests = academy.deletion_requests.filter(status=DeletionStatus.PENDING)
    day_counts = [request.count_days_left(today=academy.get_today()) for request in requests]
    return DeletionSummary(pending_count=len(day_counts), days_left=min(day_counts, default=None))
