"""The next 14 days of all of a guardian's consented children."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.selectors.rosters import RosterEntry, list_student_entries
from codetrail.meetings.models import BOOKED_STATUSES, MeetingSlot
from codetrail.notices.models import Notice
from codetrail.scheduling.models import Booking, Enrollment, Lesson
from codetrail.scheduling.selectors.participants import ParticipantKey
from codetrail.students.models import Student

DAY_COUNT = 14


class AgendaLessonStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    CLOSED = "closed"
    EXCUSED = "excused"
    ABSENCE_REPORTED = "absence_reported"


@dataclass(frozen=True)
class AgendaLesson:
    lesson: Lesson
    student: Student
    status: AgendaLessonStatus
    booking: Booking | None


@dataclass(frozen=True)
class AgendaDay:
    date: date
    notices: list[Notice] = field(default_factory=list)
    lessons: list[AgendaLesson] = field(default_factory=list)
    meetings: list[MeetingSlot] = field(default_factory=list)


def list_agenda_days(*, parent: User) -> list[AgendaDay]:
    """Return the days that have an entry. A closure's notice is on its first remaining day."""
    academy = parent.get_academy()
    today = academy.get_local_date()
    dates = [today + timedelta(days=offset) for offset in range(DAY_COUNT)]
    days = {day_date: AgendaDay(day_date) for day_date in dates}
    students = Student.objects.filter(guardian_links__parent=parent).in_bulk()
    enrollments = list(Enrollment.objects.filter(student__in=list(students)))

    for notice in _list_dated_notices(parent=parent, enrollments=enrollments, dates=dates):
        days[max(notice.event_date or today, today)].notices.append(notice)
    for entry in _list_lessons(
        parent=parent, students=students, enrollments=enrollments, dates=dates
    ):
        days[entry.lesson.date].lessons.append(entry)
    for meeting in _list_meetings(parent=parent):
        meeting_date = meeting.starts_at.astimezone(academy.get_zone()).date()
        if meeting_date in days:
            days[meeting_date].meetings.append(meeting)
    return [day for day in days.values() if day.notices or day.lessons or day.meetings]


def _list_dated_notices(
    *, parent: User, enrollments: list[Enrollment], dates: list[date]
) -> list[Notice]:
    """Omit a notice that adds a lesson, because that lesson is listed."""
    class_ids = {item.course_class_id for item in enrollments if item.last_date >= dates[0]}
    notices = Notice.objects.filter(
        Q(course_class=None) | Q(course_class__in=class_ids),
        Q(event_date__gte=dates[0]) | Q(end_date__gte=dates[0]),
        event_date__lte=dates[-1],
        academy=parent.get_academy(),
        lesson=None,
        is_called_off=False,
    )
    return list(notices.select_related("course_class").order_by("published_at", "id"))


def _list_lessons(
    *, parent: User, students: dict[UUID, Student], enrollments: list[Enrollment], dates: list[date]
) -> list[AgendaLesson]:
    entries = list_student_entries(
        student_ids=list(students),
        enrollments=enrollments,
        date_filter=Q(date__range=(dates[0], dates[-1])),
    )
    reports = parent.absence_reports.filter(lesson__date__gte=dates[0])
    reported_keys = set(reports.values_list("student_id", "lesson_id"))
    agenda_lessons = [
        AgendaLesson(
            lesson=entry.lesson,
            student=students[entry.student_id],
            status=_get_lesson_status(entry, reported_keys),
            booking=entry.booking,
        )
        for entry in entries
        if entry.move is None and entry.lesson.ends_at > timezone.now()
    ]
    return sorted(
        agenda_lessons,
        key=lambda item: (item.lesson.starts_at, item.student.created_at, item.student.id),
    )


def _get_lesson_status(
    entry: RosterEntry, reported_keys: set[ParticipantKey]
) -> AgendaLessonStatus:
    if entry.is_cancelled:
        return AgendaLessonStatus.CLOSED
    if entry.record.status == AttendanceStatus.EXCUSED:
        return AgendaLessonStatus.EXCUSED
    if entry.record.arrived_at is None and (entry.student_id, entry.lesson.id) in reported_keys:
        return AgendaLessonStatus.ABSENCE_REPORTED
    return AgendaLessonStatus.SCHEDULED


def _list_meetings(*, parent: User) -> list[MeetingSlot]:
    meetings = parent.meetings.filter(status__in=BOOKED_STATUSES, starts_at__gt=timezone.now())
    return list(meetings.select_related("teacher", "student").order_by("starts_at", "id"))
