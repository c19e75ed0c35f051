"""One message per guardian, which states a change for all of that guardian's children."""

from collections import defaultdict
from collections.abc import Callable, Mapping
from functools import partial
from typing import NamedTuple
from uuid import UUID, uuid4

from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.core.translation import cache_per_language, format_list
from codetrail.notifications.drafts import MessageText, NotificationDraft
from codetrail.notifications.models import NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.students.name_search import build_sort_key
from codetrail.students.selectors.guardians import get_consented_guardian_ids
from codetrail.timetable.changes import MESSAGE_KEY_PREFIX, Opening
from codetrail.timetable.effects import LessonEffect


class ChildChange(NamedTuple):
    student_id: UUID
    name: str
    # Returns one line for each effect, in the active language.
    format_effects: Callable[[], str]


def send_timetable_messages(
    *,
    lesson_effects: Mapping[UUID, list[LessonEffect]],
    student_names: Mapping[UUID, str],
    openings: Mapping[UUID, Opening],
) -> set[UUID]:
    """Return the ids of the guardians who get a message. `lesson_effects` is by student id."""
    children = _get_children_by_guardian(lesson_effects, student_names)
    recipient_ids = children.keys() | openings.keys()
    # A repeated write finds no difference under the timetable's lock, so the key can be random.
    idempotency_key = f"{MESSAGE_KEY_PREFIX}{uuid4()}"
    drafts = [
        _build_draft(
            recipient_id=recipient_id,
            opening=openings.get(recipient_id) or _build_default_opening(children[recipient_id]),
            children=children[recipient_id],
            idempotency_key=idempotency_key,
        )
        for recipient_id in recipient_ids
    ]
    create_notifications(drafts)
    return recipient_ids


def _get_children_by_guardian(
    lesson_effects: Mapping[UUID, list[LessonEffect]], student_names: Mapping[UUID, str]
) -> defaultdict[UUID, list[ChildChange]]:
    guardian_ids = get_consented_guardian_ids(student_ids=list(lesson_effects))
    # Classmates have equal effects, so a closure formats far fewer texts than it sends.
    formatters = {
        effects: cache_per_language(partial(_format_effects, effects))
        for effects in {tuple(effects) for effects in lesson_effects.values()}
    }
    children = defaultdict(list)
    for student_id in sorted(lesson_effects, key=lambda key: build_sort_key(student_names[key])):
        format_effects = formatters[tuple(lesson_effects[student_id])]
        child = ChildChange(student_id, student_names[student_id], format_effects)
        for guardian_id in guardian_ids[student_id]:
            children[guardian_id].append(child)
    return children


def _build_default_opening(children: list[ChildChange]) -> Opening:
    def build_text() -> MessageText:
        names = format_list([child.name for child in children])
        return MessageText(_("Timetable change for %(students)s") % {"students": names}, "")

    return Opening(
        student_id=children[0].student_id, type=NotificationType.TIMETABLE, build_text=build_text
    )


def _build_draft(
    *, recipient_id: UUID, opening: Opening, children: list[ChildChange], idempotency_key: str
) -> NotificationDraft:
    named_ids = {*opening.sibling_ids, *(child.student_id for child in children)}
    sibling_ids = named_ids - {opening.student_id}
    read_at = None
    if opening.notice_key is not None and children:
        # Only the inbox's Timetable filter lists the message. Its notice has the unread mark.
        read_at = timezone.now()
    elif opening.notice_key is not None:
        idempotency_key = opening.notice_key
    return NotificationDraft(
        recipient_id=recipient_id,
        student_id=opening.student_id,
        sibling_ids=[str(sibling_id) for sibling_id in sibling_ids],
        type=opening.type,
        build_text=partial(_build_text, opening, children, has_headings=bool(sibling_ids)),
        target=opening.target,
        idempotency_key=idempotency_key,
        read_at=read_at,
    )


def _build_text(
    opening: Opening, children: list[ChildChange], *, has_headings: bool
) -> MessageText:
    opening_text = opening.build_text()
    paragraphs = [opening_text.body] if opening_text.body else []
    for child in children:
        heading = f"{child.name}\n" if has_headings else ""
        paragraphs.append(heading + child.format_effects())
    return MessageText(opening_text.title, "\n\n".join(paragraphs))


def _format_effects(effects: tuple[LessonEffect, ...]) -> str:
    return "\n".join(f"{effect.title}. {effect.description}." for effect in effects)
