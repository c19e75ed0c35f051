from django.utils.translation import gettext as _

from codetrail.accounts.models import User
from codetrail.core.errors import InvalidInputError
from codetrail.notifications.models import NotificationPreference
from codetrail.notifications.selectors import get_toggle_types


def set_preference(*, user: User, notification_type: str, enabled: bool) -> NotificationPreference:
    if notification_type not in get_toggle_types(user=user):
        raise InvalidInputError(fields={"type": _("This notification can’t be changed.")})
    preference, _is_created = NotificationPreference.objects.update_or_create(
        user=user, type=notification_type, defaults={"enabled": enabled}
    )
    return preference
