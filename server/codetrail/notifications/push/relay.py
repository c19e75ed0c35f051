"""Pushes through a relay that the operator hosts, in the HTTP protocol of Gorush."""

import logging
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

import httpx
from django.conf import settings
from django.utils import timezone

from codetrail.notifications.models import PushDevice, PushPlatform
from codetrail.notifications.push.gateway import PushGateway, PushMessage, PushResult
from codetrail.notifications.selectors import get_devices

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 4
MAX_PUSHES_PER_REQUEST = 100
# At up to 6 JSON bytes per character, a title and a body stay within the 4 KB payload limit.
MAX_TEXT_LENGTH = 250
PLATFORM_CODES: dict[str, int] = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# ANDROID_CHANNEL_ID in src/adapters/push.ts.
ANDROID_CHANNEL_ID = "alerts"
# In both sets, the first two are reasons of APNs, and the others are error messages of FCM.
UNREGISTERED_ERRORS = {
    "Unregistered",
    "ExpiredToken",
    "NotRegistered",
    "Requested entity was not found.",
}
# No retry can succeed, but the device is kept: a misconfigured relay causes the same errors.
INVALID_TOKEN_ERRORS = {
    "BadDeviceToken",
    "DeviceTokenNotForTopic",
    "SenderId mismatch",
    "The registration token is not a valid FCM registration token",
}


@dataclass(frozen=True)
class DevicePush:
    message: PushMessage
    device: PushDevice

    @property
    def id(self) -> str:
        """Identifies the push in the relay's error log, which masks tokens by default."""
        return f"{self.message.id}:{self.device.id}"


class RelayPushGateway(PushGateway):
    def send(self, messages: Sequence[PushMessage]) -> dict[UUID, PushResult]:
        results = {message.id: PushResult.UNREACHABLE for message in messages}
        if not settings.PUSH_RELAY_URL:
            return results
        devices = get_devices(user_ids=[message.user_id for message in messages])
        pushes = [
            DevicePush(message, device)
            for message in messages
            for device in devices[message.user_id]
        ]
        errors: dict[str, str] = {}
        for request_pushes in _split_into_requests(pushes):
            errors.update(_post_pushes(request_pushes))

        for push in pushes:
            if push.id not in errors:
                results[push.message.id] = PushResult.SENT
            elif errors[push.id] in UNREGISTERED_ERRORS:
                PushDevice.objects.filter(id=push.device.id).delete()
            elif errors[push.id] in INVALID_TOKEN_ERRORS:
                continue
            elif results[push.message.id] != PushResult.SENT:
                results[push.message.id] = PushResult.FAILED
        return results


def _split_into_requests(pushes: list[DevicePush]) -> Iterator[list[DevicePush]]:
    for platform in PushPlatform:
        platform_pushes = [push for push in pushes if push.device.platform == platform]
        for index in range(0, len(platform_pushes), MAX_PUSHES_PER_REQUEST):
            yield platform_pushes[index : index + MAX_PUSHES_PER_REQUEST]


def _post_pushes(pushes: list[DevicePush]) -> dict[str, str]:
    """Send `pushes` of one platform, and return the error of each failed one by push id."""
    try:
        response = _get_http_client().post(
            f"{settings.PUSH_RELAY_URL.rstrip('/')}/api/push",
            json={"notifications": [_build_payload(push) for push in pushes]},
            timeout=TIMEOUT_SECONDS,
        )
        body = response.raise_for_status().json()
        accepted_count = body["counts"]
        # The relay responds with 200 even if a delivery fails, and lists only failures in `logs`.
        errors = {entry["notif_id"]: entry["error"] for entry in body["logs"]}
    except (httpx.HTTPError, KeyError, ValueError) as error:
        return _fail_pushes(pushes, error=type(error).__name__)
    if accepted_count == 0:
        return _fail_pushes(pushes, error=f"platform {pushes[0].device.platform} is disabled")
    for failure in set(errors.values()) - UNREGISTERED_ERRORS:
        logger.error("Push relay reported a failed delivery: %s", failure)
    return errors


def _fail_pushes(pushes: list[DevicePush], *, error: str) -> dict[str, str]:
    logger.error("Request to PUSH_RELAY_URL with %d pushes failed: %s.", len(pushes), error)
    return {push.id: error for push in pushes}


def _build_payload(push: DevicePush) -> dict[str, object]:
    is_ios = push.device.platform == PushPlatform.IOS
    build_platform_fields = _build_ios_fields if is_ios else _build_android_fields
    return {
        "notif_id": push.id,
        "tokens": [push.device.token],
        "platform": PLATFORM_CODES[push.device.platform],
        "title": _truncate_text(push.message.title),
        "message": _truncate_text(push.message.body),
        "priority": "high",
        "sound": "default",
        **build_platform_fields(push.message),
    }


def _build_ios_fields(message: PushMessage) -> dict[str, object]:
    fields: dict[str, object] = {
        "topic": settings.APPLICATION_ID,
        # A retry replaces the earlier push with the same value.
        "collapse_id": str(message.id),
        # expo-notifications exposes `data.body` as `content.data` on both platforms.
        "data": {"body": message.link},
    }
    if message.expires_at is not None:
        fields["expiration"] = int(message.expires_at.timestamp())
    return fields


def _build_android_fields(message: PushMessage) -> dict[str, object]:
    # A retry replaces the earlier push with the same tag.
    tag = str(message.id)
    config: dict[str, object] = {
        "priority": "high",
        "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": tag},
    }
    if message.expires_at is not None:
        remaining_seconds = int((message.expires_at - timezone.now()).total_seconds())
        config["ttl"] = f"{max(remaining_seconds, 0)}s"
    return {
        # Firebase displays a push from `android`, and expo-notifications, while the app is in the
        # foreground, from `data`.
        "android": config,
        "data": {"body": message.link, "channelId": ANDROID_CHANNEL_ID, "tag": tag},
    }


def _truncate_text(text: str) -> str:
    return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"


@cache
def _get_http_client() -> httpx.Client:
    return httpx.Client()
