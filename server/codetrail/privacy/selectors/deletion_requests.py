from django.db.models import QuerySet

from codetrail.accounts.models import Academy, User
from codetrail.privacy.models import DeletionRequest, DeletionStatus

MAX_CLOSED_REQUEST_COUNT = 100


def list_academy_requests(*, academy: Academy) -> list[DeletionRequest]:
    requests = academy.deletion_requests.select_related("parent", "student").prefetch_related(
        "student__guardian_links__parent", "parent__guardian_links__student"
    )
    return _list_pending_first(requests)


def list_parent_requests(*, parent: User) -> list[DeletionRequest]:
    return _list_pending_first(parent.deletion_requests.all())


def _list_pending_first(requests: QuerySet[DeletionRequest]) -> list[DeletionRequest]:
    pending_requests = requests.filter(status=DeletionStatus.PENDING).order_by("created_at", "id")
    closed_requests = requests.exclude(status=DeletionStatus.PENDING).order_by("-closed_at", "id")
    return [*pending_requests, *closed_requests[:MAX_CLOSED_REQUEST_COUNT]]
