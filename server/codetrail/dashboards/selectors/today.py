from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from codetrail.accounts.models import Academy, User
from codetrail.attendance.days import LessonPhase, get_lesson_phase
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.records import get_grace_end, is_arrival_overdue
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


def get_today_dashboard(*, staff: User) -> TodayDashboard:
    academy = staff.get_academy()
    now = academy.get_local_now()
    lessons = _list_lessons(academy, now)
    return TodayDashboard(
        date=now.date(),
        counts=_count_students([student for lesson in lessons for student in lesson.students]),
        lessons=sorted(lessons, key=lambda lesson: _get_sort_rank(lesson, now)),
        meeting_request_count=count_requests(staff=staff),
    )


def _list_lessons(academy: Academy, now: datetime) -> list[TodayLesson]:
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
    return [
        _build_lesson(lesson, students[lesson.id], is_cancelled=lesson.is_cancelled, now=now)
        for lesson in lessons
    ]


def _build_lesson(
    lesson: Lesson, students: list[TodayStudent], *, is_cancelled: bool, now: datetime
) -> TodayLesson:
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
