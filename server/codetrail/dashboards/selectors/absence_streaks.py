from datetime import date, timedelta
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from codetrail.attendance.models import Attendance
from codetrail.attendance.selectors.counted_rows import IS_ATTENDED, IS_COUNTED_ABSENCE
from codetrail.students.models import Student

MIN_ABSENCE_STREAK = 2
ABSENCE_LOOKBACK = timedelta(days=60)


def get_absence_streaks(*, students: QuerySet[Student], today: date) -> dict[UUID, int]:
    """Return, by student id, the number of absences since the last attended lesson, if 2 or more.

    An excused lesson, or an absence from a cancelled one, neither extends nor ends a streak.
    """
    attended_rows = Attendance.objects.filter(IS_ATTENDED, student=OuterRef("student"))
    last_attended_date = Subquery(attended_rows.order_by("-date").values("date")[:1])
    later_rows_of_day = attended_rows.filter(
        date=OuterRef("date"), lesson__starts_at__gt=OuterRef("lesson__starts_at")
    )
    absences = Attendance.objects.filter(
        IS_COUNTED_ABSENCE,
        ~Exists(later_rows_of_day),
        student__in=students,
        date__range=(today - ABSENCE_LOOKBACK, today),
        date__gte=Coalesce(last_attended_date, date.min),
    )
    streaks = absences.values_list("student").annotate(count=Count("*"))
    return dict(streaks.filter(count__gte=MIN_ABSENCE_STREAK))
