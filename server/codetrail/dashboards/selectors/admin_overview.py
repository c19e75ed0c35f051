from dataclasses import dataclass

from codetrail.accounts.models import STAFF_ROLES, Academy, Role, User
from codetrail.attendance.selectors.cutoff import CutoffStatus, get_cutoff_status
from codetrail.courses.models import Unit
from codetrail.meetings.selectors import ScheduleFilter, count_requests, list_schedule
from codetrail.privacy.models import DeletionStatus
from codetrail.students.models import InviteCode


@dataclass(frozen=True)
class DeletionSummary:
    pending_count: int
    days_left: int | None


@dataclass(frozen=True)
class SetupProgress:
    has_units: bool
    has_classes: bool
    has_students: bool
    has_invited_parents: bool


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
        setup=_get_setup_progress(academy=academy) if is_admin else None,
        deletion_requests=_get_deletion_summary(academy=academy) if is_admin else None,
        cutoff=get_cutoff_status(academy=academy) if is_admin else None,
    )


def _get_deletion_summary(*, academy: Academy) -> DeletionSummary:
    requests = academy.deletion_requests.filter(status=DeletionStatus.PENDING)
    day_counts = [request.count_days_left(today=academy.get_local_date()) for request in requests]
    return DeletionSummary(pending_count=len(day_counts), days_left=min(day_counts, default=None))


def _get_setup_progress(*, academy: Academy) -> SetupProgress:
    parents = academy.users.filter(role=Role.PARENT)
    invite_codes = InviteCode.objects.filter(student__academy=academy)
    return SetupProgress(
        has_units=Unit.objects.filter(academy=academy).exists(),
        has_classes=academy.classes.exists(),
        has_students=academy.students.exists(),
        has_invited_parents=parents.exists() or invite_codes.exists(),
    )
