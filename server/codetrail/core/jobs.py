import logging
from collections.abc import Callable, Iterable
from uuid import UUID

from django.db import transaction

logger = logging.getLogger(__name__)


def process_each_row(row_ids: Iterable[UUID], process_row: Callable[[UUID], object]) -> list[UUID]:
    """Call `process_row` atomically for each of `row_ids`, and return those for which it raised.

    An exception is logged, and rolls back only the writes for its own row.
    """
    failed_ids = []
    for row_id in row_ids:
        try:
            with transaction.atomic():
                process_row(row_id)
        except Exception:
            logger.exception("Job failed for row_id=%s.", row_id)
            failed_ids.append(row_id)
    return failed_ids
