"""The connection options with which a web process prepares the statements that it repeats.

Planning a query with its row policies takes several times as long as running it.
"""

from typing import Self

import psycopg
from psycopg.abc import Params, Query
from psycopg.rows import RowFactory
from psycopg.types.datetime import TimestamptzLoader

from codetrail.core.row_security import is_bypass_active

MAX_BOUND_PARAMETER_COUNT = 50


class PreparingCursor(psycopg.Cursor):
    def __init__(self, connection: psycopg.Connection, *, row_factory: RowFactory) -> None:
        super().__init__(connection, row_factory=row_factory)
        # Django's subclass of this loader runs in Python, and adds nothing on a UTC connection.
        self.adapters.register_loader("timestamptz", TimestamptzLoader)

    def execute(
        self,
        query: Query,
        params: Params | None = None,
        *,
        prepare: bool | None = None,
        binary: bool | None = None,
    ) -> Self:
        if not isinstance(query, str):
            raise TypeError(f"query must be a str, not {type(query).__name__}.")
        if params and len(params) > MAX_BOUND_PARAMETER_COUNT:
            # A statement with a long list is rarely repeated, and can bind only 65,535 values.
            literal_query = psycopg.ClientCursor(self.connection).mogrify(query, params)
            return super().execute(literal_query, prepare=False, binary=binary)
        if is_bypass_active():
            # The owner's plan has no policies. Before 15.9, 16.5 and 17.1, PostgreSQL could reuse
            # it for another role (CVE-2024-10976).
            prepare = False
        return super().execute(query, params, prepare=prepare, binary=binary)


PREPARED_STATEMENT_OPTIONS = {
    "server_side_binding": True,
    # The number of times that a connection runs a statement before it prepares it.
    "prepare_threshold": 1,
    "cursor_factory": PreparingCursor,
}
