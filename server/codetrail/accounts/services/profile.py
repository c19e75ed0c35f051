from codetrail.accounts.events import emit_academy_changed, emit_account_changed
from codetrail.accounts.models import User


def update_display_name(*, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.save(update_fields=["display_name"])
    emit_account_changed(user_ids=[user.id])
    if user.academy_id is not None:
        emit_academy_changed(academy_id=user.academy_id)


def update_language(*, user: User, language: str) -> None:
    # With an event, two phones of `user` with different languages would overwrite it in a loop.
    user.language = language
    user.save(update_fields=["language"])
