from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta

from django.utils import timezone

from codetrail.attendance.days import AttendanceDay, LessonPhase
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.selectors.days import list_attendance_days
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student


@dataclass(frozen=True)
class BookableLesson:
    lesson: Lesson
    expected_count: int


def list_upcoming_days(*, student: Student) -> list[AttendanceDay]:
    today = student.academy.get_local_date()
    days = list_attendance_days(student_id=student.id, start_date=today, end_date=date.max)
    return [day for day in days if day.phase != LessonPhase.ENDED]


def list_bookable_lessons(*, student: Student, start_date: date) -> list[BookableLesson]:
    """Return the open lessons of the 7 days from `start_date` in which `student` takes no part."""
    lessons = student.academy.lessons.filter(
        ~IS_LESSON_CANCELLED,
        date__gte=start_date,
        date__lt=start_date + timedelta(weeks=1),
        ends_at__gt=timezone.now(),
    )
    entries = list_roster_entries(lessons=lessons)
    own_lesson_ids = [
        entry.lesson.id for entry in entries if entry.student_id == student.id and entry.participant
    ]
    expected_counts = Counter(
        entry.lesson.id
        for entry in entries
        if entry.move is None and entry.record.status != AttendanceStatus.EXCUSED
    )
    other_lessons = lessons.exclude(id__in=own_lesson_ids).select_related("course_class")
    return [
        BookableLesson(lesson, expected_counts[lesson.id])
        for lesson in other_lessons.order_by("starts_at", "course_class__name")
    ]
