from django.db import transaction

from codetrail.accounts.events import emit_sessions_ended
from codetrail.accounts.models import SessionToken
from codetrail.core.deletion import delete_rows


@transaction.atomic
def delete_other_sessions(*, session: SessionToken, deletes_passkeys: bool) -> None:
    """Passkeys sync between devices, so only deleting all of them locks a lost device out."""
    if deletes_passkeys:
        session.user.passkeys.all().delete()
    emit_sessions_ended(user_ids=[session.user_id])
    delete_rows(session.user.session_tokens.exclude(id=session.id))
