"""What an admin does with a kiosk."""

import secrets
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from codetrail.accounts.events import emit_academy_changed
from codetrail.accounts.models import SessionToken
from codetrail.accounts.services.sessions import delete_session, hash_token
from codetrail.core.errors import UnauthenticatedError
from codetrail.core.versions import check_version
from codetrail.kiosks.models import Kiosk


@transaction.atomic
def create_kiosk(*, session: SessionToken, name: str) -> str:
    """Exchange `session`, with its push device, for a kiosk token. Only its hash is stored."""
    # Of two concurrent requests, the second finds the session deleted and creates no kiosk.
    if not SessionToken.objects.select_for_update().filter(id=session.id).exists():
        raise UnauthenticatedError
    academy = session.user.get_academy()
    token = secrets.token_urlsafe(32)
    academy.kiosks.create(name=name, token_hash=hash_token(token))
    delete_session(session=session)
    emit_academy_changed(academy_id=academy.id)
    return token


@transaction.atomic
def rename_kiosk(*, kiosk_id: UUID, name: str, base_version: str) -> Kiosk:
    kiosk = _lock_kiosk(kiosk_id)
    check_version(version=kiosk.version, base_version=base_version)
    kiosk.name = name
    kiosk.save(update_fields=["name"])
    emit_academy_changed(academy_id=kiosk.academy_id)
    return kiosk


@transaction.atomic
def resume_kiosk(*, kiosk_id: UUID) -> None:
    """Reset the count of wrong numbers, which ends a pause."""
    kiosk = _lock_kiosk(kiosk_id)
    kiosk.wrong_number_hashes = []
    kiosk.save(update_fields=["wrong_number_hashes"])
    emit_academy_changed(academy_id=kiosk.academy_id)


@transaction.atomic
def revoke_kiosk(*, kiosk_id: UUID) -> None:
    kiosk = _lock_kiosk(kiosk_id)
    kiosk.delete()
    emit_academy_changed(academy_id=kiosk.academy_id)


def _lock_kiosk(kiosk_id: UUID) -> Kiosk:
    return get_object_or_404(Kiosk.objects.select_for_update(), id=kiosk_id)
