from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass

from codetrail.attendance.models import AttendanceStatus


@dataclass(frozen=True)
class AttendanceSummary:
    present_count: int
    late_count: int
    absent_count: int
    excused_count: int
    # The numerator and the denominator of `rate`.
    attended_count: int
    expected_count: int
    # A percentage, rounded down. None if `expected_count` is 0.
    rate: int | None


def summarize_statuses(statuses: Iterable[str | None]) -> AttendanceSummary:
    """Summarize the statuses of uncancelled lessons. None, a lesson without a row, is ignored."""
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
        rate=100 * attended_count // expected_count if expected_count else None,
    )
