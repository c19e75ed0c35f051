from django.conf import settings

from codetrail.accounts.errors import InvalidEmailCodeError
from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.models import EmailCodePurpose, Role, User
from codetrail.accounts.services.email_codes import consume_email_code
from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.services.email_queue import queue_text_email
from codetrail.privacy.services.deletion import delete_user
from codetrail.rosters.services.invitations import close_joined_invitations
from codetrail.students.events import emit_roster_changed


class InvalidChangeCodeError(InvalidInputError):
    """Has status 422, because the app ends its session after a 401."""

    rolls_back_transaction = False


class EmailInUseError(ConflictError):
    code = "email_in_use"
    message = "Another account at an academy uses this address. Please choose a different one."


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
    queue_text_email(
        academy_id=user.academy_id,
        recipient=user.email,
        subject="Your Codetrail e-mail address was changed",
        body=(
            f"Your Codetrail account now uses {new_email}. This address no longer signs in to it "
            "or gets its e-mails.\n\n"
            "If you did not do this, tell your academy at once, so that it can remove the "
            f"account’s access, or write to {settings.OPERATOR_EMAIL}."
        ),
    )
