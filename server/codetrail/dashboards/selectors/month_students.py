"""The students behind each figure of the academy's month. A figure is computed from its list."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from django.db import models

from codetrail.accounts.models import Academy
from codetrail.attendance.rates import AttendanceSummary, summarize_statuses
from codetrail.attendance.selectors.counted_rows import count_statuses
from codetrail.core.months import add_months, get_month_end
from codetrail.core.percentages import calculate_percent
from codetrail.scheduling.selectors.memberships import get_memberships
from codetrail.students.models import Consent


class MonthGroup(models.TextChoices):
    STUDENTS = "students"
    JOINED = "joined"
    LEFT = "left"
    ATTENDANCE = "attendance"
    FAMILIES = "families"


@dataclass(frozen=True, kw_only=True)
class MonthStudent:
    id: UUID
    # `is_member` and `is_connected` are the states at the end of the month.
    is_member: bool
    is_connected: bool
    joined_on: date | None
    left_on: date | None
    status_counts: Counter[str]

    @property
    def attendance(self) -> AttendanceSummary:
        return summarize_statuses(self.status_counts.elements())


@dataclass(frozen=True, kw_only=True)
class MonthTotals:
    student_count: int
    joined_count: int
    left_count: int
    attendance: AttendanceSummary
    connected_count: int

    @property
    def connected_percent(self) -> int | None:
        return calculate_percent(part=self.connected_count, total=self.student_count)


GROUP_PREDICATES: dict[str, Callable[[MonthStudent], bool]] = {
    MonthGroup.STUDENTS: lambda student: student.is_member,
    MonthGroup.JOINED: lambda student: student.joined_on is not None,
    MonthGroup.LEFT: lambda student: student.left_on is not None,
    MonthGroup.ATTENDANCE: lambda student: student.status_counts.total() > 0,
    MonthGroup.FAMILIES: lambda student: student.is_member,
}


def list_month_students(*, academy: Academy, month: date) -> list[MonthStudent]:
    """A student who leaves and returns within `month` has neither left nor joined in it."""
    month_end = get_month_end(month)
    status_counts = count_statuses(academy=academy, month=month)
    connected_ids = _get_connected_ids(academy, month)

    def find_latest_date(dates: list[date]) -> date | None:
        return max((day for day in dates if month <= day <= month_end), default=None)

    students = []
    for student_id, membership in get_memberships(academy=academy).items():
        was_member = membership.is_member_after(month - timedelta(days=1))
        is_member = membership.is_member_after(month_end)
        student = MonthStudent(
            id=student_id,
            is_member=is_member,
            is_connected=student_id in connected_ids,
            joined_on=None if was_member else find_latest_date(membership.join_dates),
            left_on=None if is_member else find_latest_date(membership.leave_dates),
            status_counts=status_counts[student_id],
        )
        students.append(student)
    return students


def filter_group(students: list[MonthStudent], group: str) -> list[MonthStudent]:
    return list(filter(GROUP_PREDICATES[group], students))


def calculate_month_totals(students: list[MonthStudent]) -> MonthTotals:
    members = filter_group(students, MonthGroup.STUDENTS)
    return MonthTotals(
        student_count=len(members),
        joined_count=len(filter_group(students, MonthGroup.JOINED)),
        left_count=len(filter_group(students, MonthGroup.LEFT)),
        attendance=summarize_statuses(
            status for student in students for status in student.status_counts.elements()
        ),
        connected_count=sum(student.is_connected for student in members),
    )


def _get_connected_ids(academy: Academy, month: date) -> set[UUID]:
    """Return the students for whom a guardian's consent in the app is active as `month` ends."""
    ends_at = datetime.combine(add_months(month, 1), time.min, academy.get_zone())
    consents = Consent.objects.filter(
        student__academy=academy, parent__isnull=False, agreed_at__lt=ends_at
    )
    return set(consents.exclude(withdrawn_at__lt=ends_at).values_list("student", flat=True))
