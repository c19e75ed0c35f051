from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from codetrail.accounts.models import Academy
from codetrail.attendance.services.closure_corrections import correct_absent_alerts
from codetrail.notices.content import NoticeContent
from codetrail.scheduling.services.lessons import generate_academy_lessons
from codetrail.timetable.changes import TimetableChange
from codetrail.timetable.services.changes import track_timetable_change


@contextmanager
def track_notice_change(
    *, academy: Academy, contents: list[NoticeContent]
) -> Iterator[TimetableChange]:
    """Track the dates of a notice's former and new `contents`. Call `lock_timetable` first."""
    dates = {day for content in contents for day in content.list_timetable_dates()}
    if dates:
        # The further week shows that a closure ends before the generated lessons do.
        generate_academy_lessons(academy=academy, until=max(dates) + timedelta(weeks=1))
    with track_timetable_change(academy=academy, dates=dates) as change:
        yield change
        change.alerted_guardian_ids = correct_absent_alerts(
            lessons=academy.lessons.filter(date__in=dates)
        )
