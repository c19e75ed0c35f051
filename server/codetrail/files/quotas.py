from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet, Sum
from django.db.models.functions import Greatest
from django.utils.translation import gettext as _

from codetrail.core.advisory_locks import acquire_transaction_lock
from codetrail.core.errors import PayloadTooLargeError
from codetrail.files.models import list_file_models
from codetrail.files.uploads import BYTES_PER_MEGABYTE

# A smaller file still occupies a disk block.
MIN_COUNTED_SIZE = 4096


class QuotaExceededError(PayloadTooLargeError):
    code = "quota_exceeded"


def check_academy_quota(*, academy_id: UUID) -> None:
    """Also lock the academy's uploads until the commit, so that a concurrent one counts this."""
    acquire_transaction_lock(f"uploads:{academy_id}")
    total_size = sum(
        _sum_sizes(model._default_manager.filter(academy_id=academy_id))
        for model in list_file_models()
    )
    if total_size > settings.ACADEMY_STORAGE_MEGABYTES * BYTES_PER_MEGABYTE:
        raise QuotaExceededError(
            _(
                "This file doesn’t fit in your academy’s %(limit)s MB. Remove files from older"
                " notices or projects first."
            )
            % {"limit": f"{settings.ACADEMY_STORAGE_MEGABYTES:,}"}
        )


def check_unattached_quota(files: QuerySet[Any]) -> None:
    if _sum_sizes(files) > settings.UNATTACHED_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE:
        raise QuotaExceededError(
            _(
                "You can have %(limit)s MB of files that aren’t posted yet. Post your notice or"
                " save your project first, or try again tomorrow."
            )
            % {"limit": f"{settings.UNATTACHED_UPLOAD_MEGABYTES:,}"}
        )


def _sum_sizes(files: QuerySet[Any]) -> int:
    return int(files.aggregate(total=Sum(Greatest("size", MIN_COUNTED_SIZE), default=0))["total"])
