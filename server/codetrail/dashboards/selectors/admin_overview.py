from dataclasses import dataclass

from codetrail.accounts.models import STAFF_ROLES, Role, User
from codetrail.attendance.selectors.cutoff import CutoffStatus, get_cutoff_status
from codetrail.dashboards.selectors.deletion_summary import DeletionSummary, get_deletion_summary
from codetrail.dashboards.selectors.setup import SetupProgress, get_setup_progress
from codetrail.meetings.selectors import ScheduleFilter, count_requests, list_schedule


@dataclass(frozen=True)
class AdminOverview:
    course_count: int
    class_count: int
    staff_count: int
    open_slot_count: int
    meeting_request_count: int
    setup: SetupProgress | None
    deletion_requests: DeletionSummary | None
    cutoff: CutoffStatus | None


def get_admin_overview(*, user: User) -> AdminOverview:
    academy = user.get_academy()
    is_admin = user.role == Role.ADMIN
    return AdminOverview(
        course_count=academy.courses.filter(archived=False).count(),
        class_count=academy.classes.filter(archived=False).count(),
        staff_count=academy.users.filter(role__in=STAFF_ROLES, is_active=True).count(),
        open_slot_count=list_schedule(staff=user, schedule_filter=ScheduleFilter.OPEN).count(),
        meeting_request_count=count_requests(staff=user),
        setup=get_setup_progress(academy=academy) if is_admin else None,
        deletion_requests=get_deletion_summary(academy=academy) if is_admin else None,
        cutoff=get_cutoff_status(academy=academy) if is_admin else None,
    )
