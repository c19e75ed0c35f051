"""The request ends all access to an academy, and the worker deletes its rows and files."""

from django.db.models import CharField, Value
from django.db.models.functions import Concat
from django.utils import timezone

from codetrail.accounts.events import emit_sessions_ended
from codetrail.accounts.models import Academy, User
from codetrail.accounts.selectors.staff import has_other_admin
from codetrail.core.row_security import bypass_row_security
from codetrail.core.task_queue import enqueue_task
from codetrail.notifications.models import EmailStatus
from codetrail.privacy.confirmation import check_confirmation
from codetrail.privacy.errors import OtherAdminExistsError
from codetrail.privacy.services.deletion import delete_address_rows
from codetrail.privacy.services.guardian_emails import queue_academy_deleted_emails
from codetrail.privacy.tasks import purge_deleted_academies
from codetrail.students.models import InviteCode


@bypass_row_security()
def delete_academy(*, admin: User, confirmation: str) -> None:
    """Delete the academy of its last `admin`, with every account, record and file in it."""
    academy = admin.get_academy()
    check_confirmation(confirmation, expected_text=academy.name)
    if has_other_admin(academy_id=academy.id, user=admin):
        raise OtherAdminExistsError
    _revoke_invitations(academy)
    queue_academy_deleted_emails(academy=academy)
    _disable_accounts(academy)
    Academy.objects.filter(id=academy.id).update(is_deleted=True)
    enqueue_task(purge_deleted_academies)


def _revoke_invitations(academy: Academy) -> None:
    academy.staff_invitations.all().delete()
    invite_codes = InviteCode.objects.filter_redeemable().filter(student__academy=academy)
    invite_codes.update(expires_at=timezone.now())
    academy.outgoing_emails.filter(status=EmailStatus.PENDING).update(status=EmailStatus.SKIPPED)


def _disable_accounts(academy: Academy) -> None:
    """End the sessions, and release the addresses, which can then sign in as new accounts."""
    delete_address_rows(list(academy.users.values_list("email", flat=True)))
    emit_sessions_ended(user_ids=academy.users.values_list("id", flat=True))
    unused_email = Concat("id", Value("@deleted.invalid"), output_field=CharField())
    academy.users.update(is_active=False, email=unused_email)
