from uuid import UUID

from codetrail.core.advisory_locks import acquire_transaction_lock


def lock_timetable(*, academy_id: UUID) -> None:
    """Serialize the academy's timetable writes. Call it before locking any row."""
    acquire_transaction_lock(f"timetable:{academy_id}")
