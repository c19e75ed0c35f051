from dataclasses import dataclass

from django.core.cache import cache

MAX_MESSAGE_COUNT = 1000
RETENTION_SECONDS = 24 * 60 * 60

# Every message has a `to` key with the recipient's e-mail address.
Message = dict[str, object]


@dataclass(frozen=True)
class Outbox:
    """The messages that a fake has sent, in the cache that web process and worker share."""

    name: str

    def add_message(self, message: Message) -> None:
        cache.add(f"{self.name}:count", 0, timeout=None)
        index = cache.incr(f"{self.name}:count")
        cache.set(f"{self.name}:{index}", message, RETENTION_SECONDS)

    def list_messages(self) -> list[Message]:
        """Return the latest messages, newest first."""
        last_index = cache.get(f"{self.name}:count", 0)
        indexes = range(last_index, 0, -1)[:MAX_MESSAGE_COUNT]
        return list(cache.get_many([f"{self.name}:{index}" for index in indexes]).values())


EMAIL_OUTBOX = Outbox("emails")
PUSH_OUTBOX = Outbox("pushes")
