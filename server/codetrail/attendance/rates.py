from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from codetrail.attendance.days import AttendanceDay
from codetrail.attendance.models import AttendanceStatus
from codetrail.core.months import get_month_end
from codetrail.core.percentages import calculate_percent


@dataclass(frozen=True)
class AttendanceSummary:
    present_count: int
    late_count: int
    absent_count: int
    excused_count: int
    # The numerator and the denominator of `rate`.
    attended_count: int
    expected_count: int
    rate: int | None


def summarize_days(days: Iterable[AttendanceDay]) -> AttendanceSummary:
    return summarize_statuses(day.status for day in days if day.is_counted)


def summarize_statuses(statuses: Iterable[str | None]) -> AttendanceSummary:
    """None, the status of a lesson without a row, is ignored."""
    counts = Counter(statuses)
    attended_count = counts[AttendanceStatus.PRESENT] + counts[AttendanceStatus.LATE]
    expected_count = attended_count + counts[AttendanceStatus.ABSENT]
    return AttendanceSummary(
        present_count=counts[AttendanceStatus.PRESENT],
        late_count=counts[AttendanceStatus.LATE],
        absent_count=counts[AttendanceStatus.ABSENT],
        excused_count=counts[AttendanceStatus.EXCUSED],
        attended_count=attended_count,
        expected_count=expected_count,
        rate=calculate_percent(part=attended_count, total=expected_count),
    )


def summarize_month(days: Iterable[AttendanceDay], *, month: date) -> AttendanceSummary:
    return summarize_days(filter_days_in_month(days, month=month))


def filter_days_in_month(days: Iterable[AttendanceDay], *, month: date) -> list[AttendanceDay]:
    month_end = get_month_end(month)
    return [day for day in days if month <= day.date <= month_end]
