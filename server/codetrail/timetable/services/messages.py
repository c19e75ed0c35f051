"""One message per guardian, which states a change for all of that guardian's children."""

from collections import defaultdict
from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID, uuid4

from django.utils import timezone
from django.utils.text import get_text_list

from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.students.name_search import build_sort_key
from codetrail.students.selectors.guardians import get_consented_guardian_ids
from codetrail.timetable.changes import MESSAGE_KEY_PREFIX, Effect, Opening


class ChildChange(NamedTuple):
    student_id: UUID
    name: str
    effects: list[Effect]


def send_timetable_messages(
    *,
    lesson_effects: Mapping[UUID, list[Effect]],
    student_names: Mapping[UUID, str],
    openings: Mapping[UUID, Opening],
) -> set[UUID]:
    """Return the ids of the guardians who get a message. `lesson_effects` is by student id."""
    guardian_ids = get_consented_guardian_ids(student_ids=list(lesson_effects))
    children: defaultdict[UUID, list[ChildChange]] = defaultdict(list)
    for student_id in sorted(lesson_effects, key=lambda key: build_sort_key(student_names[key])):
        child = ChildChange(student_id, student_names[student_id], lesson_effects[student_id])
        for guardian_id in guardian_ids[student_id]:
            children[guardian_id].append(child)

    recipient_ids = children.keys() | openings.keys()
    # A repeated write finds no difference under the timetable's lock, so the key can be random.
    idempotency_key = f"{MESSAGE_KEY_PREFIX}{uuid4()}"
    notifications = [
        _build_notification(
            recipient_id=recipient_id,
            opening=openings.get(recipient_id) or _build_default_opening(children[recipient_id]),
            children=children[recipient_id],
            idempotency_key=idempotency_key,
        )
        for recipient_id in recipient_ids
    ]
    create_notifications(notifications)
    return recipient_ids


def _build_default_opening(children: list[ChildChange]) -> Opening:
    names = get_text_list([child.name for child in children], "and")
    return Opening(
        student_id=children[0].student_id,
        type=NotificationType.TIMETABLE,
        title=f"Timetable change for {names}",
        text="",
    )


def _build_notification(
    *, recipient_id: UUID, opening: Opening, children: list[ChildChange], idempotency_key: str
) -> Notification:
    sibling_ids = [child.student_id for child in children if child.student_id != opening.student_id]
    paragraphs = [_format_child(child, has_heading=bool(sibling_ids)) for child in children]
    notification = Notification(
        recipient_id=recipient_id,
        student_id=opening.student_id,
        sibling_ids=[str(sibling_id) for sibling_id in sibling_ids],
        type=opening.type,
        title=opening.title,
        body="\n\n".join(filter(None, [opening.text, *paragraphs])),
        target=opening.target,
        idempotency_key=idempotency_key,
    )
    if opening.notice_key is not None and children:
        # Only the inbox's Timetable filter lists the message. Its notice has the unread mark.
        notification.read_at = timezone.now()
    elif opening.notice_key is not None:
        notification.idempotency_key = opening.notice_key
    return notification


def _format_child(child: ChildChange, *, has_heading: bool) -> str:
    lines = [f"{effect.title}. {effect.description}." for effect in child.effects]
    return "\n".join([child.name, *lines] if has_heading else lines)
