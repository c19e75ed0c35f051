from typing import Any

from psycopg import ClientCursor, Connection
from psycopg.rows import RowFactory
from psycopg.types.datetime import TimestamptzLoader


class NativeTimestampCursor(ClientCursor[Any]):
    """Parses timestamps with psycopg's C loader, which Django replaces with a Python subclass.

    Both return UTC, because Django sets that as the time zone of the database session.
    """

    def __init__(self, connection: Connection[Any], *, row_factory: RowFactory[Any]) -> None:
        super().__init__(connection, row_factory=row_factory)
        self.adapters.register_loader("timestamptz", TimestamptzLoader)
