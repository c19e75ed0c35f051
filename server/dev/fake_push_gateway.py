from collections.abc import Sequence
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.notifications.push.gateway import PushGateway, PushMessage, PushResult
from codetrail.notifications.selectors import get_devices
from dev.outbox import PUSH_OUTBOX


class FakePushGateway(PushGateway):
    """Records each message to a user with a device, for `GET /dev/pushes`."""

    def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        user_ids = [message.user_id for message in messages]
        users = User.objects.in_bulk(user_ids)
        devices = get_devices(user_ids=user_ids)
        results = {message.id: PushResult.UNREACHABLE for message in messages}
        for message in messages:
            tokens = [device.token for device in devices[message.user_id]]
            if not tokens:
                continue
            PUSH_OUTBOX.add_message(
                {
                    "to": users[message.user_id].email,
                    "tokens": tokens,
                    "type": message.type,
                    "title": message.title,
                    "body": message.body,
                    "link": message.link,
                }
            )
            results[message.id] = PushResult.SENT
        return results
