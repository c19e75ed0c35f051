from functools import partial

from django.conf import settings
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from codetrail.accounts.errors import InvalidEmailCodeError
from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.models import EmailCodePurpose, Role, User
from codetrail.accounts.services.email_codes import consume_email_code
from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.services.email_queue import queue_text_emails
from codetrail.privacy.services.deletion import delete_user
from codetrail.rosters.services.invitations import close_joined_invitations
from codetrail.students.events import emit_roster_changed


class InvalidChangeCodeError(InvalidInputError):
    """Has status 422, because the app ends its session after a 401."""

    rolls_back_transaction = False


class EmailInUseError(ConflictError):
    code = "email_in_use"
    message = gettext_lazy(
        "Another account at an academy uses this address. Please choose a different one."
    )


def change_email(*, user: User, email: str, code: str) -> None:
    """Make `email`, to which `code` was sent, the address of `user`. A retry changes nothing."""
    if email == user.email:
        return
    if not consume_email_code(email=email, code=code, purpose=EmailCodePurpose.EMAIL_CHANGE):
        raise InvalidChangeCodeError(fields={"code": InvalidEmailCodeError.message})
    with bypass_row_security():
        _delete_unused_account(email)
        if user.role == Role.PARENT:
            close_joined_invitations(parent=user)
        _queue_change_notice(user, new_email=email)
        User.objects.filter(id=user.id).update(email=email)
    emit_account_changed(user_ids=[user.id])
    if user.academy_id is not None:
        emit_roster_changed(academy_id=user.academy_id)


def _delete_unused_account(email: str) -> None:
    """A user who tried `email` at sign-in has thereby created an account without an academy."""
    account = User.objects.select_for_update().filter(email=email).first()
    if account is None:
        return
    if account.academy_id is not None:
        raise EmailInUseError
    delete_user(user=account)


def _queue_change_notice(user: User, *, new_email: str) -> None:
    build_text = partial(_build_change_text, new_email)
    queue_text_emails(academy_id=user.academy_id, recipients=[user], build_text=build_text)


def _build_change_text(new_email: str) -> MessageText:
    change = _(
        "Your Codetrail account now uses %(email)s. This address no longer signs in to it "
        "or gets its e-mails."
    ) % {"email": new_email}
    advice = _(
        "If you did not do this, tell your academy at once, so that it can remove the "
        "account’s access, or write to %(email)s."
    ) % {"email": settings.OPERATOR_EMAIL}
    return MessageText(_("Your Codetrail e-mail address was changed"), f"{change}\n\n{advice}")
