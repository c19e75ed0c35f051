from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from codetrail.accounts.models import SessionToken
from codetrail.core.errors import UnauthenticatedError
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.models import PushDevice


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    id: UUID
    user_id: UUID
    type: str
    title: str
    body: str
    # After this time, APNs and FCM discard the push instead of delivering it to a device.
    expires_at: datetime | None
    # The data from which the app selects the child and the screen when the push is tapped.
    link: dict[str, str | None]


class PushResult(Enum):
    # At least one of the user's devices accepted the message.
    SENT = auto()
    # The user has no valid device, or no relay is configured, so a retry cannot succeed.
    UNREACHABLE = auto()
    FAILED = auto()


class PushGateway(ABC):
    @bypass_row_security()
    def register(self, *, session: SessionToken, token: str, platform: str) -> None:
        """Make `token` the device of `session`, and remove it from any other account."""
        # Lock the row, so that the session's registrations and its sign-out run in sequence.
        if not SessionToken.objects.select_for_update().filter(id=session.id).exists():
            raise UnauthenticatedError
        self.unregister(session=session)
        PushDevice.objects.update_or_create(
            token=token, defaults={"session": session, "platform": platform}
        )

    def unregister(self, *, session: SessionToken) -> None:
        PushDevice.objects.filter(session=session).delete()

    @abstractmethod
    def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        """Send each message to every device of its user, and return the results by message id."""


def get_push_gateway() -> PushGateway:
    gateway_class: type[PushGateway] = import_string(settings.PUSH_GATEWAY)
    return gateway_class()
