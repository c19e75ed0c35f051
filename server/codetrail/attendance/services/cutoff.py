from dataclasses import replace
from uuid import UUID

from django.utils import timezone

from codetrail.attendance.models import CutoffRun
from codetrail.attendance.records import AttendanceChange
from codetrail.attendance.selectors.cutoff import get_cutoff_statuses
from codetrail.attendance.selectors.records import list_student_records, lock_lesson
from codetrail.attendance.services.changes import save_attendance_changes
from codetrail.core.jobs import process_each_row
from codetrail.scheduling.models import Lesson

CUTOFF_RUN_ID = 1


def process_ended_lessons() -> None:
    """Record the absences of each ended lesson once. After downtime, today's come first."""
    # The filter matches the partial index `lesson_cutoff_pending`, which has no processed lesson.
    lessons = Lesson.objects.filter(
        is_cutoff_done=False, ends_at__lte=timezone.now(), academy__is_deleted=False
    )
    lesson_ids = lessons.order_by("-ends_at").values_list("id", flat=True)
    failed_ids = process_each_row(lesson_ids, _record_absences)
    CutoffRun.objects.update_or_create(
        id=CUTOFF_RUN_ID,
        defaults={"finished_at": timezone.now(), "failed_lesson_ids": list(map(str, failed_ids))},
    )


def _record_absences(lesson_id: UUID) -> None:
    lesson = lock_lesson(lesson_id=lesson_id)
    if lesson.is_cutoff_done:
        return
    lesson.is_cutoff_done = True
    lesson.save(update_fields=["is_cutoff_done"])
    statuses = get_cutoff_statuses(lesson=lesson)
    changes = [
        AttendanceChange(student, record, replace(record, status=statuses[student.id]))
        for student, record in list_student_records(
            lesson_id=lesson.id, student_ids=statuses.keys()
        )
        if record.status is None
    ]
    save_attendance_changes(changes, lesson=lesson, user=None)
