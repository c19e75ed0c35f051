from datetime import timedelta
from random import Random

from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import (
    ATTENDED_STATUSES,
    AbsenceReport,
    Attendance,
    AttendanceStatus,
)
from codetrail.scheduling.models import Lesson
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Student
from dev.seed.student_lessons import group_student_lessons

STATUS_WEIGHTS = {
    AttendanceStatus.PRESENT: 82,
    AttendanceStatus.LATE: 8,
    AttendanceStatus.ABSENT: 6,
    AttendanceStatus.EXCUSED: 4,
}
EXCUSE_NOTES = ["Family trip", "Fever", "School event", "Dentist appointment"]
# The statuses of a student's latest lessons, starting with today's. None creates no row.
RECENT_STATUSES: dict[str, list[str | None]] = {
    "Mina Park": ["present", "late", "absent", "excused", "present", "excused"],
    "Jun Park": ["present"],
    "Leo Kim": ["late"],
    "Sofia Jang": ["present", "excused"],
    "Ethan Yoo": [None],
    "Zoë Müller": [None],
    "Dylan Han": [None, "absent", "absent"],
}
REPORTED_STUDENT_NAME = "Zoë Müller"


def seed_attendance(*, academy: Academy) -> None:
    today = academy.get_local_date()
    rows = []
    lessons_until_today = academy.lessons.filter(date__lte=today)
    for (student, _), lessons in group_student_lessons(academy, lessons_until_today).items():
        if is_recording_allowed(student=student, today=today):
            rows += _build_history(student, list(reversed(lessons)))
    Attendance.objects.bulk_create(rows)
    academy.lessons.filter(date__lt=today).update(is_cutoff_done=True)
    _create_absence_report(academy)


def _build_history(student: Student, lessons: list[Lesson]) -> list[Attendance]:
    random = Random(student.name)
    statuses = [
        *RECENT_STATUSES.get(student.name, ["present"]),
        *random.choices(list(STATUS_WEIGHTS), list(STATUS_WEIGHTS.values()), k=len(lessons)),
    ]
    rows = [
        _build_row(student, lesson, status, random)
        for lesson, status in zip(lessons, statuses, strict=False)
        if status is not None
    ]
    return [row for row in rows if row.changed_at <= timezone.now()]


def _build_row(student: Student, lesson: Lesson, status: str, random: Random) -> Attendance:
    row = Attendance(
        student=student, lesson=lesson, date=lesson.date, status=status, changed_at=lesson.ends_at
    )
    if status != AttendanceStatus.ABSENT:
        row.changed_by_id = lesson.course_class.teacher_id
    if status == AttendanceStatus.EXCUSED:
        row.note = random.choice(EXCUSE_NOTES)
    if status in ATTENDED_STATUSES:
        delay_range = (11, 20) if status == AttendanceStatus.LATE else (-12, -1)
        row.arrived_at = lesson.starts_at + timedelta(minutes=random.randint(*delay_range))
        left_at = lesson.ends_at + timedelta(minutes=random.randint(0, 8))
        row.left_at = left_at if left_at <= timezone.now() else None
        row.changed_at = row.left_at or row.arrived_at
    return row


def _create_absence_report(academy: Academy) -> None:
    students = {student.name: student for student in academy.students.all()}
    student = students[REPORTED_STUDENT_NAME]
    AbsenceReport.objects.create(
        parent=student.guardian_links.earliest("created_at").parent,
        student=student,
        lesson=academy.lessons.get(
            date=academy.get_local_date(), course_class__enrollments__student=student
        ),
        reason="Home with a cold",
    )
