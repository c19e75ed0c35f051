"""A message has no text until its recipient's language is known."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID


@dataclass(frozen=True)
class MessageText:
    """The text of a notification, or of an e-mail whose subject is `title`."""

    title: str
    body: str


# It is called while the recipient's language is active, so it must do all of the translating and
# date formatting itself.
TextBuilder = Callable[[], MessageText]


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    """The fields of a `Notification`, with `build_text` in place of its title and body."""

    recipient_id: UUID
    type: str
    build_text: TextBuilder
    idempotency_key: str
    # A caller that has read the recipient's `User.language` saves a query by passing it.
    recipient_language: str | None = None
    student_id: UUID | None = None
    sibling_ids: list[str] = field(default_factory=list)
    toggle_type: str | None = None
    target: str = ""
    corrected_keys: list[str] | None = None
    series_key: str = ""
    read_at: datetime | None = None
