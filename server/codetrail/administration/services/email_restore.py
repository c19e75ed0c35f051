"""Undoes a change of address, which anyone who holds a signed-in phone can make."""

from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from codetrail.accounts.events import emit_sessions_ended
from codetrail.accounts.models import EmailChange, User
from codetrail.accounts.services.sessions import hash_token
from codetrail.accounts.services.write_locks import acquire_write_lock
from codetrail.administration.services.email_change import (
    EmailInUseError,
    delete_changes_since,
    set_email,
)
from codetrail.core.deletion import delete_rows
from codetrail.core.errors import NotFoundError
from codetrail.core.row_security import bypass_row_security


class ExpiredRestoreLinkError(NotFoundError):
    message = _("This link was used or has expired. If you can’t sign in, tell your academy.")


class PreviousEmailInUseError(EmailInUseError):
    message = _("Another account now uses this address. Ask your academy to remove the old one.")


@bypass_row_security()
def get_email_change(*, token: str) -> EmailChange:
    changes = EmailChange.objects.filter(
        token_hash=hash_token(token), expires_at__gt=timezone.now()
    )
    change = changes.exclude(user__academy__is_deleted=True).select_related("user").first()
    if change is None:
        raise ExpiredRestoreLinkError
    return change


@bypass_row_security()
def restore_email(*, token: str) -> EmailChange:
    """Also end every session and delete every passkey, which whoever made the change can have."""
    users = User.objects.filter(id=get_email_change(token=token).user_id)
    acquire_write_lock(writers=users, is_exclusive=True)
    # A write that held the lock can have changed the rows.
    change = get_email_change(token=token)
    user = change.user
    try:
        set_email(user=user, email=change.previous_email)
    except EmailInUseError as error:
        raise PreviousEmailInUseError from error
    delete_changes_since(change)
    user.passkeys.all().delete()
    emit_sessions_ended(user_ids=[user.id])
    delete_rows(user.session_tokens.all())
    return change
