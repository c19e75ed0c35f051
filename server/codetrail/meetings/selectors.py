from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID

from django.db import models
from django.db.models import Max, QuerySet
from django.utils import timezone

from codetrail.accounts.models import Academy, Role, User
from codetrail.meetings.closed_days import build_closed_day_condition
from codetrail.meetings.lesson_overlaps import build_lesson_overlap_condition
from codetrail.meetings.models import MeetingSlot, MeetingStatus
from codetrail.notifications.models import Notification, NotificationType
from codetrail.students.models import Student


class ScheduleFilter(models.TextChoices):
    UPCOMING = "upcoming"
    REQUESTED = "requested"
    OPEN = "open"
    PAST = "past"


@dataclass(frozen=True)
class StudentMeetings:
    meetings: list[MeetingSlot]
    latest_alert: Notification | None


def get_student_meetings(*, parent: User, student: Student) -> StudentMeetings:
    """Return the meetings of `parent` about `student` from today on, including cancelled ones."""
    meetings = _list_slots().filter(
        parent=parent, student=student, starts_at__gte=_get_day_start(parent.get_academy())
    )
    latest_alert = list_meeting_alerts(parent=parent, student=student).first()
    return StudentMeetings(meetings=list(meetings), latest_alert=latest_alert)


def list_meeting_alerts(*, parent: User, student: Student) -> QuerySet[Notification]:
    alerts = parent.notifications.filter(student=student, type=NotificationType.MEETING)
    return alerts.order_by("-created_at")


def list_open_slots(*, student: Student) -> QuerySet[MeetingSlot]:
    slots = _list_slots().filter(teacher__in=list_teacher_ids(student=student))
    return _filter_requestable_slots(slots, student.academy)


def list_teacher_ids(*, student: Student) -> list[UUID]:
    """Return the ids of the active teachers of the current and future classes of `student`."""
    enrollments = student.enrollments.filter_unfinished(student.academy.get_local_date())
    teachers = User.objects.filter(is_active=True, classes__enrollments__in=enrollments)
    return list(teachers.values_list("id", flat=True))


def list_schedule(*, staff: User, schedule_filter: ScheduleFilter) -> QuerySet[MeetingSlot]:
    """Return the matching slots of a teacher, or those of every teacher for an admin."""
    slots = _list_slots().filter(academy=staff.get_academy())
    if staff.role != Role.ADMIN:
        slots = slots.filter(teacher=staff)
    now = timezone.now()
    day_start = _get_day_start(staff.get_academy())
    match schedule_filter:
        case ScheduleFilter.UPCOMING:
            return slots.filter(starts_at__gte=day_start).exclude(status=MeetingStatus.OPEN)
        case ScheduleFilter.REQUESTED:
            return slots.filter(starts_at__gt=now, status=MeetingStatus.REQUESTED)
        case ScheduleFilter.OPEN:
            return _filter_requestable_slots(
                slots.filter(teacher__is_active=True), staff.get_academy()
            )
        case ScheduleFilter.PAST:
            return slots.filter(starts_at__lt=day_start).exclude(status=MeetingStatus.OPEN)


def count_requests(*, staff: User) -> int:
    return list_schedule(staff=staff, schedule_filter=ScheduleFilter.REQUESTED).count()


def get_last_slot_date(*, academy: Academy) -> date:
    """Return the local date of the latest slot, or today if `academy` has no slots."""
    starts_at: datetime | None = academy.meeting_slots.aggregate(latest=Max("starts_at"))["latest"]
    return (starts_at or timezone.now()).astimezone(academy.get_zone()).date()


def _list_slots() -> QuerySet[MeetingSlot]:
    slots = MeetingSlot.objects.select_related("teacher", "parent", "student")
    return slots.order_by("starts_at", "id")


def _filter_requestable_slots(
    slots: QuerySet[MeetingSlot], academy: Academy
) -> QuerySet[MeetingSlot]:
    return slots.filter(
        ~build_closed_day_condition(academy),
        ~build_lesson_overlap_condition(),
        status=MeetingStatus.OPEN,
        starts_at__gt=timezone.now(),
    )


def _get_day_start(academy: Academy) -> datetime:
    return datetime.combine(academy.get_local_date(), time.min, academy.get_zone())
