from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from codetrail.accounts.models import Role, User
from codetrail.attendance.days import LessonPhase, get_lesson_phase
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.records import get_grace_end, is_arrival_overdue
from codetrail.attendance.selectors.default_lessons import is_lesson_choice_required
from codetrail.attendance.selectors.staff_reports import count_waiting_reports
from codetrail.conversations.selectors.summaries import count_unanswered_conversations
from codetrail.dashboards.selectors.today_students import TodayStudent, get_today_students
from codetrail.meetings.selectors import count_requests
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Lesson

# An ended lesson stays above the upcoming ones for this long, while its students leave.
DEPARTURE_PERIOD = timedelta(minutes=15)


@dataclass(frozen=True)
class TodayCounts:
    arrived: int
    here: int
    late: int
    missing: int


@dataclass(frozen=True)
class TodayLesson:
    id: UUID
    class_name: str
    starts_at: datetime
    ends_at: datetime
    phase: LessonPhase
    is_cancelled: bool
    is_own: bool
    requires_lesson_choice: bool
    is_past_grace: bool
    is_past_midpoint: bool
    counts: TodayCounts
    students: list[TodayStudent]


@dataclass(frozen=True)
class TodayDashboard:
    date: date
    counts: TodayCounts
    lessons: list[TodayLesson]
    meeting_request_count: int
    absence_report_count: int
    unanswered_conversation_count: int


def get_today_dashboard(*, staff: User) -> TodayDashboard:
    now = staff.get_academy().get_local_now()
    lessons = _list_lessons(staff, now)
    return TodayDashboard(
        date=now.date(),
        counts=_count_students([student for lesson in lessons for student in lesson.students]),
        lessons=sorted(
            lessons, key=lambda lesson: (not lesson.is_own, _get_sort_rank(lesson, now))
        ),
        meeting_request_count=count_requests(staff=staff),
        absence_report_count=count_waiting_reports(staff=staff),
        unanswered_conversation_count=count_unanswered_conversations(staff=staff),
    )


def _list_lessons(staff: User, now: datetime) -> list[TodayLesson]:
    academy = staff.get_academy()
    lessons = (
        academy.lessons.filter(date=now.date())
        .annotate(is_cancelled=IS_LESSON_CANCELLED)
        .select_related("course_class")
        .order_by("starts_at", "course_class__name")
    )
    students = get_today_students(
        academy=academy,
        today=now.date(),
        overdue_lesson_ids={
            lesson.id
            for lesson in lessons
            if is_arrival_overdue(lesson, now=now) and not lesson.is_cancelled
        },
    )
    open_lessons = [lesson for lesson in lessons if not lesson.is_cancelled]
    return [
        _build_lesson(lesson, students[lesson.id], staff=staff, open_lessons=open_lessons, now=now)
        for lesson in lessons
    ]


def _build_lesson(
    lesson: Lesson,
    students: list[TodayStudent],
    *,
    staff: User,
    open_lessons: Sequence[Lesson],
    now: datetime,
) -> TodayLesson:
    is_cancelled = lesson not in open_lessons
    if is_cancelled:
        # Those who arrived before the closure still have to be checked out.
        students = [student for student in students if student.arrived_at]
    return TodayLesson(
        id=lesson.id,
        class_name=lesson.course_class.name,
        starts_at=lesson.starts_at,
        ends_at=lesson.ends_at,
        phase=get_lesson_phase(starts_at=lesson.starts_at, ends_at=lesson.ends_at, now=now),
        is_cancelled=is_cancelled,
        is_own=staff.role == Role.TEACHER and lesson.course_class.teacher_id == staff.id,
        requires_lesson_choice=is_lesson_choice_required(lesson, lessons=open_lessons, now=now),
        is_past_grace=now > get_grace_end(lesson),
        is_past_midpoint=now - lesson.starts_at > lesson.ends_at - now,
        counts=_count_students(students),
        students=students,
    )


def _count_students(students: list[TodayStudent]) -> TodayCounts:
    """Count a student who has two lessons once."""
    arrived = [student for student in students if student.arrived_at]
    return TodayCounts(
        arrived=len({student.id for student in arrived}),
        here=len({student.id for student in arrived if student.left_at is None}),
        late=len({student.id for student in arrived if student.status == AttendanceStatus.LATE}),
        missing=len({student.id for student in students if student.is_missing}),
    )


def _get_sort_rank(lesson: TodayLesson, now: datetime) -> int:
    """Order the lessons as running, just ended, upcoming, ended, cancelled."""
    if lesson.is_cancelled:
        return 4
    if lesson.phase == LessonPhase.RUNNING:
        return 0
    if lesson.phase == LessonPhase.UPCOMING:
        return 2
    return 1 if now < lesson.ends_at + DEPARTURE_PERIOD else 3
