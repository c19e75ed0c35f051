from dataclasses import dataclass

from codetrail.accounts.models import User
from codetrail.attendance.selectors.staff_reports import StaffReport, list_staff_reports
from codetrail.conversations.selectors.summaries import (
    ConversationSummary,
    count_unanswered_conversations,
    get_staff_summary_page,
)
from codetrail.core.pagination import Page, PageRequest
from codetrail.meetings.models import MeetingSlot
from codetrail.meetings.selectors import ScheduleFilter, list_schedule


@dataclass(frozen=True)
class ParentRequests:
    waiting_count: int
    absence_reports: list[StaffReport]
    meeting_requests: list[MeetingSlot]
    conversations: Page[ConversationSummary]


def get_parent_requests(*, staff: User, page_request: PageRequest) -> ParentRequests:
    reports = list_staff_reports(staff=staff)
    meetings = list(list_schedule(staff=staff, schedule_filter=ScheduleFilter.REQUESTED))
    report_count = sum(report.is_waiting for report in reports)
    return ParentRequests(
        waiting_count=report_count + len(meetings) + count_unanswered_conversations(staff=staff),
        absence_reports=reports,
        meeting_requests=meetings,
        conversations=get_staff_summary_page(staff=staff, page_request=page_request),
    )
