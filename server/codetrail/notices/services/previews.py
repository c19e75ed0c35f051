from dataclasses import dataclass
from uuid import UUID

from codetrail.accounts.models import Academy, User
from codetrail.core.versions import check_version
from codetrail.notices.access_rules import check_can_post
from codetrail.notices.content import LessonChange, NoticeContent
from codetrail.notices.models import Notice
from codetrail.notices.selectors.recipients import RecipientIndex
from codetrail.notices.services.closures import build_closure, get_cancelled_lesson_keys
from codetrail.notices.services.lessons import validate_lesson_change


@dataclass(frozen=True)
class NoticeEffects:
    notified_guardian_count: int
    cancelled_lesson_count: int
    restored_lesson_count: int
    lesson_change: LessonChange | None


def preview_notice(
    *, user: User, notice_id: UUID, content: NoticeContent, base_version: str | None
) -> NoticeEffects:
    """Return what saving `content` as the new or existing `notice_id` would do. Writes nothing."""
    check_can_post(user=user, course_class=content.course_class)
    academy = user.get_academy()
    notice = academy.notices.filter(id=notice_id).first()
    if notice is not None:
        check_version(version=notice.version, base_version=base_version)
    other_closures = list(academy.closures.exclude(notice__id=notice_id))
    keys_before = get_cancelled_lesson_keys(
        closure=notice.closure if notice else None, other_closures=other_closures
    )
    keys_after = get_cancelled_lesson_keys(
        closure=build_closure(academy=academy, content=content), other_closures=other_closures
    )
    return NoticeEffects(
        notified_guardian_count=_count_notified_guardians(academy, notice, content),
        cancelled_lesson_count=len(keys_after - keys_before),
        restored_lesson_count=len(keys_before - keys_after),
        lesson_change=validate_lesson_change(academy=academy, notice=notice, content=content),
    )


def _count_notified_guardians(
    academy: Academy, notice: Notice | None, content: NoticeContent
) -> int:
    index = RecipientIndex(academy_id=academy.id)
    recipients = index.get_recipients(
        class_id=content.class_id, published_on=academy.get_local_date()
    )
    if notice is None or content.changes_date_or_time(notice):
        return len(recipients)
    return len(recipients.keys() - index.get_notice_recipients(notice).keys())
