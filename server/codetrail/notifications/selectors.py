from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, Func, JSONField, OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce

from codetrail.accounts.models import STAFF_ROLES, Role, SessionToken, User
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.models import (
    Notification,
    NotificationPreference,
    NotificationType,
    PushDevice,
)
from codetrail.students.models import GuardianLink

# A deletion request has a legal deadline, so its notifications have no toggle.
PARENT_TOGGLE_TYPES = [
    notification_type
    for notification_type in NotificationType
    if notification_type != NotificationType.DELETION_REQUEST
]
STAFF_TOGGLE_TYPES = [
    NotificationType.ABSENCE_REPORT,
    NotificationType.MEETING,
    NotificationType.MESSAGE,
]


def get_toggle_types(*, user: User) -> Sequence[NotificationType]:
    return PARENT_TOGGLE_TYPES if user.role == Role.PARENT else STAFF_TOGGLE_TYPES


def list_preferences(*, user: User) -> list[NotificationPreference]:
    """Return an unsaved preference for each toggle that the role of `user` has."""
    stored_values = dict(user.notification_preferences.values_list("type", "enabled"))
    return [
        NotificationPreference(type=toggle_type, enabled=stored_values.get(toggle_type, True))
        for toggle_type in get_toggle_types(user=user)
    ]


def get_disabled_types(*, user_ids: Iterable[UUID]) -> defaultdict[UUID, set[str]]:
    """Return, by user id, the types whose toggle is off."""
    preferences = NotificationPreference.objects.filter(user__in=user_ids, enabled=False)
    disabled_types: defaultdict[UUID, set[str]] = defaultdict(set)
    # Only its owner can read a preference.
    with bypass_row_security(savepoint=False):
        for user_id, notification_type in preferences.values_list("user", "type"):
            disabled_types[user_id].add(notification_type)
    return disabled_types


def get_devices(*, user_ids: Iterable[UUID]) -> defaultdict[UUID, list[PushDevice]]:
    """Return, by user id, the devices whose session is valid."""
    sessions = SessionToken.objects.filter_valid().filter(user_id__in=user_ids)
    devices: defaultdict[UUID, list[PushDevice]] = defaultdict(list)
    for device in PushDevice.objects.filter(session__in=sessions).select_related("session"):
        devices[device.session.user_id].append(device)
    return devices


def get_sendable_ids(notifications: Sequence[Notification]) -> set[UUID]:
    """Return the ids of the readable `notifications` whose toggle is on."""
    disabled_toggles = NotificationPreference.objects.filter(
        user=OuterRef("recipient"),
        type=Coalesce(OuterRef("toggle_type"), OuterRef("type")),
        enabled=False,
    )
    sendable = _filter_readable(notifications).exclude(Exists(disabled_toggles))
    return set(sendable.values_list("id", flat=True))


def _filter_readable(notifications: Sequence[Notification]) -> QuerySet[Notification]:
    links = GuardianLink.objects.filter_consented().filter(parent=OuterRef("recipient"))
    is_staff = Q(recipient__role__in=STAFF_ROLES)
    has_consent_for_student = Exists(links.filter(student=OuterRef("student")))
    has_any_consent = Exists(links)
    consented_ids = Func(
        ArraySubquery(links.values("student")), function="to_jsonb", output_field=JSONField()
    )
    return Notification.objects.filter(
        is_staff | has_consent_for_student | (Q(student=None) & has_any_consent),
        Q(sibling_ids=[]) | Q(sibling_ids__contained_by=consented_ids),
        id__in=[notification.id for notification in notifications],
        recipient__is_active=True,
    )
