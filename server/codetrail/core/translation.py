from collections.abc import Callable, Sequence
from operator import mod
from typing import TypeVar

from django.utils.functional import lazy
from django.utils.translation import gettext as _
from django_stubs_ext import StrPromise

from codetrail.core.languages import get_active_language

Result = TypeVar("Result")


def interpolate_lazy(message: StrPromise, **values: object) -> StrPromise:
    """Return a lazy `message % values`. The operator itself would translate `message` at once."""
    interpolated_message: StrPromise = lazy(mod, str)(message, values)
    return interpolated_message


def cache_per_language(function: Callable[[], Result]) -> Callable[[], Result]:
    """Return a function that calls `function` once for each language that is active."""
    results: dict[str, Result] = {}

    def get_result() -> Result:
        language = get_active_language()
        if language not in results:
            results[language] = function()
        return results[language]

    return get_result


def format_list(items: Sequence[str]) -> str:
    """Return, for example, "Mina, Jun and Sora". `items` is not empty."""
    *first_items, last_item = items
    if not first_items:
        return last_item
    return _("%(first_items)s and %(last_item)s") % {
        "first_items": ", ".join(first_items),
        "last_item": last_item,
    }
