import secrets
from datetime import timedelta
from functools import partial

from django.conf import settings
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from codetrail.accounts.errors import InvalidEmailCodeError
from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.models import EmailChange, EmailCodePurpose, Role, User
from codetrail.accounts.services.email_codes import consume_email_code
from codetrail.accounts.services.sessions import hash_token
from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.core.languages import get_active_language
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.services.email_queue import queue_text_emails
from codetrail.privacy.services.deletion import delete_user
from codetrail.rosters.services.invitations import close_joined_invitations
from codetrail.students.events import emit_roster_changed

RESTORE_LINK_LIFETIME = timedelta(days=7)


class InvalidChangeCodeError(InvalidInputError):
    """Has status 422, because the app ends its session after a 401."""

    rolls_back_transaction = False


class EmailInUseError(ConflictError):
    code = "email_in_use"
    message = gettext_lazy(
        "Another account at an academy uses this address. Please choose a different one."
    )


def change_email(*, user: User, email: str, code: str, restore_url: str) -> None:
    """Make `email`, to which `code` was sent, the address of `user`. A retry changes nothing."""
    if email == user.email:
        return
    if not consume_email_code(email=email, code=code, purpose=EmailCodePurpose.EMAIL_CHANGE):
        raise InvalidChangeCodeError(fields={"code": InvalidEmailCodeError.message})
    with bypass_row_security():
        token = _record_change(user, new_email=email)
        build_text = partial(
            _build_change_text, new_email=email, restore_url=restore_url, token=token
        )
        queue_text_emails(academy_id=user.academy_id, recipients=[user], build_text=build_text)
        set_email(user=user, email=email)


def set_email(*, user: User, email: str) -> None:
    """The caller bypasses row security, which hides the account that may have `email`."""
    _delete_unused_account(email)
    if user.role == Role.PARENT:
        close_joined_invitations(parent=user)
    User.objects.filter(id=user.id).update(email=email)
    emit_account_changed(user_ids=[user.id])
    if user.academy_id is not None:
        emit_roster_changed(academy_id=user.academy_id)


def delete_changes_since(change: EmailChange) -> None:
    """End the links of `change` and of later changes, which went to the addresses after it."""
    change.user.email_changes.filter(expires_at__gte=change.expires_at).delete()


def _delete_unused_account(email: str) -> None:
    """A user who tried `email` at sign-in has thereby created an account without an academy."""
    account = User.objects.select_for_update().filter(email=email).first()
    if account is None:
        return
    if account.academy_id is not None:
        raise EmailInUseError
    delete_user(user=account)


def _record_change(user: User, *, new_email: str) -> str | None:
    """Return the token that undoes the change, or None if the change itself undoes earlier ones."""
    now = timezone.now()
    if change := user.email_changes.filter(previous_email=new_email, expires_at__gt=now).first():
        delete_changes_since(change)
        return None
    token = secrets.token_hex(32)
    user.email_changes.create(
        previous_email=user.email,
        token_hash=hash_token(token),
        expires_at=now + RESTORE_LINK_LIFETIME,
    )
    return token


def _build_change_text(*, new_email: str, restore_url: str, token: str | None) -> MessageText:
    change = _(
        "Your Codetrail account now uses %(email)s. This address no longer signs in to it "
        "or gets its e-mails."
    ) % {"email": new_email}
    if token is None:
        advice = _(
            "If you did not do this, tell your academy at once, so that it can remove the "
            "account’s access, or write to %(email)s."
        ) % {"email": settings.OPERATOR_EMAIL}
    else:
        link = f"{restore_url}?lang={get_active_language()}&token={token}"
        advice = _(
            "If you did not do this, open this link within %(day_count)s days to restore your "
            "address and sign out every phone: %(link)s"
        ) % {"day_count": RESTORE_LINK_LIFETIME.days, "link": link}
    return MessageText(_("Your Codetrail e-mail address was changed"), f"{change}\n\n{advice}")
