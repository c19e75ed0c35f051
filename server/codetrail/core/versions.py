"""Optimistic concurrency control for the records that several people can edit.

A read returns the record's `version`, and an edit sends it back as `base_version`. If the record
has changed since, the edit is refused, and the app merges it with the saved values and resends it.
"""

import json

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from codetrail.core.errors import ConflictError
from codetrail.core.hashing import calculate_hmac

VERSION_LENGTH = 16


class EditConflictError(ConflictError):
    code = "edit_conflict"
    message = _(
        "A colleague changed this while you were editing, so your changes aren’t saved yet."
    )


class BaseVersionField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(
            help_text="The `version` on which the edit is based. If it is outdated, the response"
            " is 409 `edit_conflict`.",
        )


def calculate_version(*values: object) -> str:
    """Return a digest that changes whenever one of `values` does, and reveals none of them."""
    digest = calculate_hmac(purpose="version", value=json.dumps(values, default=str))
    return digest[:VERSION_LENGTH]


def check_version(*, version: str, base_version: str) -> None:
    """Refuse an outdated edit. The caller holds the lock of the record that has `version`."""
    if base_version != version:
        raise EditConflictError
