"""The messages about an absence report: to the staff, and the answers to its author."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from django.utils import timezone

from codetrail.accounts.selectors.staff import list_admin_ids
from codetrail.attendance.models import ATTENDED_STATUSES, AttendanceStatus
from codetrail.attendance.records import AttendanceChange
from codetrail.core.date_formats import format_day
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student
from codetrail.students.selectors.guardians import get_consented_guardian_ids

MAX_LISTED_LESSON_COUNT = 3


def send_report_to_staff(*, student: Student, lessons: Sequence[Lesson]) -> None:
    """The message omits the reason, which a locked phone would show."""
    if lessons[-1].ends_at <= timezone.now():
        title = f"A parent explained {student.name}’s absence"
    else:
        title = f"{student.name} will be away"
    _notify_staff(student, lessons, title)


def send_withdrawal_to_staff(*, student: Student, lesson: Lesson) -> None:
    _notify_staff(student, [lesson], f"An absence report for {student.name} was withdrawn")


def send_excuse_answers(changes: Sequence[AttendanceChange]) -> None:
    """Answer the reports of the lessons whose excuse one student's `changes` add or remove."""
    lesson_ids_by_title = defaultdict(list)
    for change in changes:
        if title := _get_answer_title(change):
            lesson_ids_by_title[title].append(change.current.lesson_id)
    for title, lesson_ids in lesson_ids_by_title.items():
        _notify_reporters(changes[0].student, lesson_ids, title)


def send_decline_answers(*, student: Student, lesson_ids: Collection[UUID]) -> None:
    _notify_reporters(student, lesson_ids, f"{student.name}’s absence was not excused")


def get_reported_lessons(
    *, student: Student, lesson_ids: Collection[UUID]
) -> dict[UUID, list[Lesson]]:
    """Return, by the id of each consented guardian, which of `lesson_ids` they reported."""
    guardian_ids = get_consented_guardian_ids(student_ids=[student.id])[student.id]
    reports = student.absence_reports.filter(lesson__in=lesson_ids, parent__in=guardian_ids)
    lessons = defaultdict(list)
    for report in reports.select_related("lesson__course_class").order_by("lesson__starts_at"):
        lessons[report.parent_id].append(report.lesson)
    return lessons


def _get_answer_title(change: AttendanceChange) -> str | None:
    previous_status, status = change.previous.status, change.current.status
    if status == previous_status or status in ATTENDED_STATUSES:
        return None
    if status == AttendanceStatus.EXCUSED:
        return f"{change.student.name}’s absence is excused"
    if previous_status == AttendanceStatus.EXCUSED:
        return f"{change.student.name}’s absence is no longer excused"
    return None


def _notify_staff(student: Student, lessons: Sequence[Lesson], title: str) -> None:
    teacher_ids = filter(None, (lesson.course_class.teacher_id for lesson in lessons))
    recipient_ids = {*list_admin_ids(academy_id=student.academy_id), *teacher_ids}
    create_notifications(
        [_build_message(recipient_id, student, lessons, title) for recipient_id in recipient_ids]
    )


def _notify_reporters(student: Student, lesson_ids: Collection[UUID], title: str) -> None:
    reported_lessons = get_reported_lessons(student=student, lesson_ids=lesson_ids)
    create_notifications(
        [
            _build_message(parent_id, student, lessons, title)
            for parent_id, lessons in reported_lessons.items()
        ]
    )


def _build_message(
    recipient_id: UUID, student: Student, lessons: Sequence[Lesson], title: str
) -> Notification:
    zone = student.academy.get_zone()
    lines = [
        f"{lesson.course_class.name}, {format_day(lesson.date)},"
        f" {lesson.starts_at.astimezone(zone):%H:%M}"
        for lesson in lessons[:MAX_LISTED_LESSON_COUNT]
    ]
    if omitted_count := len(lessons) - len(lines):
        lines.append(f"and {omitted_count} more, until {format_day(lessons[-1].date)}")
    return Notification(
        recipient_id=recipient_id,
        student=student,
        type=NotificationType.ABSENCE_REPORT,
        title=title,
        body="\n".join(lines),
        target=lessons[0].date.isoformat(),
        # The key needs no deduplication: a repeated write changes nothing and so sends nothing.
        idempotency_key=f"absence-report:{uuid4()}",
    )
