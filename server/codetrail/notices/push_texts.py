from datetime import datetime

from django.utils.text import Truncator
from django.utils.translation import gettext as _

from codetrail.core.date_formats import format_day, format_day_and_time, format_range
from codetrail.core.translation import format_list
from codetrail.notices.models import Notice, NoticeType
from codetrail.notifications.drafts import MessageText
from codetrail.students.name_search import build_sort_key

MAX_EXCERPT_LENGTH = 140


def build_announcement_text(notice: Notice, *, is_event_changed: bool) -> MessageText:
    title = _("Changed: %(title)s") % {"title": notice.title} if is_event_changed else notice.title
    excerpt = Truncator(notice.body).chars(MAX_EXCERPT_LENGTH, truncate="…")
    parts = [part for part in (_format_date_and_time(notice), excerpt) if part]
    return MessageText(title, ". ".join(parts) or _("Open Codetrail to read the notice."))


def build_cancellation_text(notice: Notice) -> MessageText:
    if notice.type == NoticeType.CLOSURE:
        body = _("%(date)s. Classes take place as usual.")
    else:
        body = _("%(date)s. This class won’t take place.")
    title = _("Cancelled: %(title)s") % {"title": notice.title}
    return MessageText(title, body % {"date": _format_date_and_time(notice)})


def add_student_names(text: MessageText, *, notice: Notice, names: list[str]) -> MessageText:
    if notice.course_class_id is None:
        title = _("%(title)s · %(student)s’s academy")
    else:
        title = _("%(title)s · %(student)s’s class")
    name_list = format_list(sorted(names, key=build_sort_key))
    return MessageText(title % {"title": text.title, "student": name_list}, text.body)


def _format_date_and_time(notice: Notice) -> str:
    """Return, for example, "Sat 6 June, 10:00" or "Wed 3 June – Fri 5 June"."""
    if notice.event_date is None:
        return ""
    if notice.end_date is not None:
        return format_range(format_day(notice.event_date), format_day(notice.end_date))
    if notice.start_time is not None:
        return format_day_and_time(datetime.combine(notice.event_date, notice.start_time))
    return format_day(notice.event_date)
