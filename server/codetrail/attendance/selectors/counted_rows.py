"""The ORM's form of `AttendanceDay.is_counted`, for reads of a whole academy."""

from collections import Counter, defaultdict
from datetime import date
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q

from codetrail.accounts.models import Academy
from codetrail.attendance.models import ATTENDED_STATUSES, Attendance, AttendanceStatus
from codetrail.core.months import get_month_end
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Booking, BookingKind, Lesson

# Conditions on attendance rows. Together they are the denominator of the rate.
IS_ATTENDED = Q(status__in=ATTENDED_STATUSES)
IS_COUNTED_ABSENCE = Q(
    ~Exists(Lesson.all_objects.filter(IS_LESSON_CANCELLED, id=OuterRef("lesson"))),
    ~Exists(
        Booking.objects.filter(
            kind=BookingKind.MOVED, student=OuterRef("student"), original_lesson=OuterRef("lesson")
        )
    ),
    status=AttendanceStatus.ABSENT,
)


def count_statuses(*, academy: Academy, month: date) -> defaultdict[UUID, Counter[str]]:
    """Return, by student id, how often each status occurs in the counted rows of `month`."""
    rows = Attendance.objects.filter(
        IS_ATTENDED | IS_COUNTED_ABSENCE,
        student__academy=academy,
        date__range=(month, get_month_end(month)),
    )
    counts: defaultdict[UUID, Counter[str]] = defaultdict(Counter)
    for student_id, status, count in rows.values_list("student", "status").annotate(
        count=Count("*")
    ):
        counts[student_id][status] = count
    return counts
