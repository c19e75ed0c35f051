"""When each student belonged to the academy."""

from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from django.db.models import Min

from codetrail.accounts.models import Academy
from codetrail.scheduling.models import ArchivePeriod


@dataclass(frozen=True)
class Membership:
    """Joining and leaving alternate, starting with the former."""

    join_dates: list[date]
    leave_dates: list[date] = field(default_factory=list)

    def is_member_after(self, day: date) -> bool:
        """Return whether the student belongs to the academy at the end of `day`."""
        join_count = sum(join_date <= day for join_date in self.join_dates)
        leave_count = sum(leave_date <= day for leave_date in self.leave_dates)
        return join_count > leave_count


def get_memberships(*, academy: Academy) -> dict[UUID, Membership]:
    """A student joins when added, or with an enrollment that was dated earlier."""
    zone = academy.get_zone()
    students = academy.students.values_list("id", "created_at", Min("enrollments__started_at"))
    memberships = {
        student_id: Membership([min(created_at.astimezone(zone).date(), started_at or date.max)])
        for student_id, created_at, started_at in students
    }
    for period in ArchivePeriod.objects.filter(student__academy=academy):
        # A concurrent request can add and archive a student between the queries.
        if membership := memberships.get(period.student_id):
            membership.leave_dates.append(period.archived_on)
            if period.restored_on:
                membership.join_dates.append(period.restored_on)
    return memberships
