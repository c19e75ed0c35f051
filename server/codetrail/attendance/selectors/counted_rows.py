"""The ORM's form of `AttendanceDay.is_counted`, for reads that span all of an academy's students."""

from collections import Counter, defaultdict
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet

from codetrail.attendance.models import ATTENDED_STATUSES, Attendance, AttendanceStatus
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Booking, BookingKind, Lesson


def select_counted_attendance(*, lessons: QuerySet[Lesson]) -> QuerySet[Attendance]:
    """Return the rows of `lessons` that are in the denominator of the attendance rate."""
    # With a subquery in place of these ids, PostgreSQL reads all attendance rows.
    cancellations = dict(lessons.values_list("id", IS_LESSON_CANCELLED))
    cancelled_ids = [lesson_id for lesson_id, is_cancelled in cancellations.items() if is_cancelled]
    moves = Booking.objects.filter(
        kind=BookingKind.MOVED, student=OuterRef("student"), original_lesson=OuterRef("lesson")
    )
    is_absence = Q(status=AttendanceStatus.ABSENT) & ~Q(lesson__in=cancelled_ids) & ~Exists(moves)
    return Attendance.objects.filter(
        Q(status__in=ATTENDED_STATUSES) | is_absence, lesson__in=list(cancellations)
    )


def count_statuses(*, lessons: QuerySet[Lesson]) -> defaultdict[UUID, Counter[str]]:
    """Return, by student id, how often each status occurs in the counted rows of `lessons`."""
    rows = select_counted_attendance(lessons=lessons).values_list("student", "status")
    counts: defaultdict[UUID, Counter[str]] = defaultdict(Counter)
    for student_id, status, count in rows.annotate(count=Count("*")):
        counts[student_id][status] = count
    return counts
