import logging
from dataclasses import replace
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from codetrail.attendance.models import CutoffRun, LessonCutoff
from codetrail.attendance.records import AttendanceChange
from codetrail.attendance.selectors.cutoff import get_cutoff_statuses
from codetrail.attendance.selectors.records import list_student_records, lock_lesson
from codetrail.attendance.services.changes import save_changes
from codetrail.scheduling.models import Lesson

CUTOFF_RUN_ID = 1

logger = logging.getLogger(__name__)


def process_ended_lessons() -> None:
    """Record the absences of each ended lesson once. After downtime, today's come first."""
    lessons = Lesson.objects.filter(ends_at__lte=timezone.now(), cutoff=None).order_by("-ends_at")
    for lesson_id in lessons.values_list("id", flat=True):
        try:
            _record_absences(lesson_id)
        except Exception:
            # One failure must not block the other lessons. The next run retries this one.
            logger.exception("Cutoff failed for lesson_id=%s.", lesson_id)
    CutoffRun.objects.update_or_create(id=CUTOFF_RUN_ID, defaults={"finished_at": timezone.now()})


@transaction.atomic
def _record_absences(lesson_id: UUID) -> None:
    lesson = lock_lesson(lesson_id=lesson_id)
    _, is_first_run = LessonCutoff.objects.get_or_create(lesson=lesson)
    if not is_first_run:
        return
    statuses = get_cutoff_statuses(lesson=lesson)
    changes = [
        AttendanceChange(student, record, replace(record, status=statuses[student.id]))
        for student, record in list_student_records(
            lesson_id=lesson.id, student_ids=statuses.keys()
        )
        if record.status is None
    ]
    save_changes(changes, lesson=lesson, user=None)
