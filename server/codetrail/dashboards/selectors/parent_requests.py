from dataclasses import dataclass

from codetrail.accounts.models import User
from codetrail.attendance.selectors.staff_reports import StaffReport, list_staff_reports
from codetrail.meetings.models import MeetingSlot
from codetrail.meetings.selectors import ScheduleFilter, list_schedule


@dataclass(frozen=True)
class ParentRequests:
    waiting_count: int
    absence_reports: list[StaffReport]
    meeting_requests: list[MeetingSlot]


def get_parent_requests(*, staff: User) -> ParentRequests:
    reports = list_staff_reports(staff=staff)
    meetings = list(list_schedule(staff=staff, schedule_filter=ScheduleFilter.REQUESTED))
    return ParentRequests(
        waiting_count=sum(report.is_waiting for report in reports) + len(meetings),
        absence_reports=reports,
        meeting_requests=meetings,
    )
