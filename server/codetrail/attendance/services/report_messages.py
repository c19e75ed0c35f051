"""The messages about an absence report: to the staff, and the answers to its author.

A `title` has the placeholder %(student)s.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID, uuid4

from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext
from django_stubs_ext import StrPromise

from codetrail.accounts.selectors.staff import list_admin_ids
from codetrail.attendance.alert_rules import is_alert_outdated
from codetrail.attendance.alert_texts import ANSWER_TITLES, ReportAnswer, get_report_answer
from codetrail.attendance.records import AttendanceChange
from codetrail.attendance.selectors.alerts import get_alert_recipients
from codetrail.core.date_formats import (
    format_day,
    format_day_and_time,
)
from codetrail.core.translation import cache_per_language
from codetrail.notifications.drafts import MessageText, NotificationDraft, TextBuilder
from codetrail.notifications.models import NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student
from codetrail.students.selectors.guardians import get_consented_guardian_ids
from codetrail.students.selectors.namesakes import get_staff_labels

MAX_LISTED_LESSON_COUNT = 3


def send_report_to_staff(*, student: Student, lessons: Sequence[Lesson]) -> None:
    """The message omits the reason, which a locked phone would show."""
    if lessons[-1].ends_at <= timezone.now():
        title = _("A parent explained %(student)s’s absence")
    else:
        title = _("%(student)s will be away")
    _notify_staff(student, lessons, title)


def send_withdrawal_to_staff(*, student: Student, lesson: Lesson) -> None:
    _notify_staff(student, [lesson], _("An absence report for %(student)s was withdrawn"))


def send_excuse_answers(changes: Mapping[Lesson, AttendanceChange]) -> None:
    """Answer the reports of the lessons whose excuse one student's saved `changes` add or remove.

    A guardian to whom a change has sent an alert already has the answer, as that alert's title.
    """
    lessons_by_answer = defaultdict(list)
    for lesson, change in changes.items():
        if answer := get_report_answer(change):
            reporter_ids = set(get_reported_lessons(student=change.student, lesson_ids=[lesson.id]))
            for parent_id in reporter_ids - _get_alerted_guardian_ids(lesson, change):
                lessons_by_answer[parent_id, change.student, answer].append(lesson)
    create_notifications(
        [
            _build_answer(parent_id, student, lessons, answer)
            for (parent_id, student, answer), lessons in lessons_by_answer.items()
        ]
    )


def send_decline_answers(*, student: Student, lesson_ids: Collection[UUID]) -> None:
    reported_lessons = get_reported_lessons(student=student, lesson_ids=lesson_ids)
    create_notifications(
        [
            _build_answer(parent_id, student, lessons, ReportAnswer.DECLINED)
            for parent_id, lessons in reported_lessons.items()
        ]
    )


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


def _get_alerted_guardian_ids(lesson: Lesson, change: AttendanceChange) -> set[UUID]:
    student_id = change.student.id
    return {
        recipient.id
        for recipient in get_alert_recipients(lesson=lesson, student_ids=[student_id])[student_id]
        if any(is_alert_outdated(alert, change) for alert in recipient.sent_alerts)
    }


def _notify_staff(student: Student, lessons: Sequence[Lesson], title: StrPromise) -> None:
    @cache_per_language
    def build_text() -> MessageText:
        label = get_staff_labels([student])[student.id]
        return MessageText(title % {"student": label}, _format_lessons(student, lessons))

    teacher_ids = filter(None, (lesson.course_class.teacher_id for lesson in lessons))
    recipient_ids = {*list_admin_ids(academy_id=student.academy_id), *teacher_ids}
    create_notifications(
        [_build_draft(recipient_id, student, lessons, build_text) for recipient_id in recipient_ids]
    )


def _build_answer(
    parent_id: UUID, student: Student, lessons: Sequence[Lesson], answer: ReportAnswer
) -> NotificationDraft:
    def build_text() -> MessageText:
        title = ANSWER_TITLES[answer] % {"student": student.name}
        return MessageText(title, _format_lessons(student, lessons))

    return _build_draft(parent_id, student, lessons, build_text)


def _build_draft(
    recipient_id: UUID, student: Student, lessons: Sequence[Lesson], build_text: TextBuilder
) -> NotificationDraft:
    return NotificationDraft(
        recipient_id=recipient_id,
        student_id=student.id,
        type=NotificationType.ABSENCE_REPORT,
        build_text=build_text,
        target=lessons[0].date.isoformat(),
        # The key needs no deduplication: a repeated write changes nothing and so sends nothing.
        idempotency_key=f"absence-report:{uuid4()}",
    )


def _format_lessons(student: Student, lessons: Sequence[Lesson]) -> str:
    zone = student.academy.get_zone()
    lines = [
        f"{lesson.course_class.name}, {format_day_and_time(lesson.starts_at.astimezone(zone))}"
        for lesson in lessons[:MAX_LISTED_LESSON_COUNT]
    ]
    if omitted_count := len(lessons) - len(lines):
        line = ngettext(
            "and %(count)s more, until %(day)s", "and %(count)s more, until %(day)s", omitted_count
        )
        lines.append(line % {"count": omitted_count, "day": format_day(lessons[-1].date)})
    return "\n".join(lines)
