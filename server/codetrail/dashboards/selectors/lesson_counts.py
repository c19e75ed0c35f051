from django.db.models import Count, Q, Subquery
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import Attendance
from codetrail.attendance.selectors.counted_rows import IS_ATTENDED


def build_attended_count(condition: Q, *, academy: Academy) -> Subquery:
    """Return a subquery that counts the ended lessons that one student attended.

    `condition` selects that student's attendance rows. The count is null if there is none.
    """
    unfinished_lessons = academy.lessons.filter(
        date=academy.get_local_date(), ends_at__gt=timezone.now()
    )
    rows = Attendance.objects.filter(IS_ATTENDED, condition).exclude(lesson__in=unfinished_lessons)
    return Subquery(rows.values("student").annotate(count=Count("*")).values("count"))
