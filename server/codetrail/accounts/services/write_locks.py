"""Orders the writes of an academy against the deletions of its students and accounts."""

from django.db import connection
from django.db.models import Func, Model, QuerySet, TextField
from django.db.models.functions import Coalesce

# The academy's other writes queue behind an exclusive request, also while that request waits.
EXCLUSIVE_LOCK_TIMEOUT = "1500ms"


def acquire_write_lock(*, writers: QuerySet[Model], is_exclusive: bool) -> None:
    """Lock the academy of each user or kiosk in `writers`, until the transaction ends.

    A user without an academy locks only that account.
    """
    if is_exclusive:
        with connection.cursor() as cursor:
            cursor.execute("SELECT set_config('lock_timeout', %s, true)", [EXCLUSIVE_LOCK_TIMEOUT])
    lock_call = Func(
        Coalesce("academy", "id"),
        function="pg_advisory_xact_lock" if is_exclusive else "pg_advisory_xact_lock_shared",
        template="%(function)s(hashtext('writes:' || %(expressions)s))",
        output_field=TextField(),
    )
    list(writers.values_list(lock_call))
