from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.coverage import covers_lesson
from codetrail.attendance.models import AttendanceStatus, CutoffRun
from codetrail.attendance.selectors.check_ins import get_check_ins
from codetrail.core.row_security import bypass_row_security
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.selectors.participants import list_participants
from codetrail.students.ages import requires_guardian_consent
from codetrail.students.models import Student

STALE_RUN_AGE = timedelta(minutes=2)


@dataclass(frozen=True)
class CutoffStatus:
    last_run_at: datetime | None
    is_running: bool
    absent_today_count: int


def is_cutoff_running() -> bool:
    """Return whether the job has run recently, and then failed for no lesson."""
    last_run_at, failed_lesson_ids = _get_last_run()
    return _is_recent(last_run_at) and not failed_lesson_ids


def get_cutoff_status(*, academy: Academy) -> CutoffStatus:
    last_run_at, failed_lesson_ids = _get_last_run()
    has_failure = academy.lessons.filter(id__in=failed_lesson_ids).exists()
    absences = academy.lessons.filter(
        ~IS_LESSON_CANCELLED,
        date=academy.get_local_date(),
        attendances__status=AttendanceStatus.ABSENT,
    )
    return CutoffStatus(last_run_at, _is_recent(last_run_at) and not has_failure, absences.count())


def get_cutoff_statuses(*, lesson: Lesson) -> dict[UUID, AttendanceStatus]:
    """Return, by id, the status of each expected student if `lesson` ends without their record."""
    student_ids = _get_expected_student_ids(lesson)
    check_ins = get_check_ins(student_ids=student_ids, lesson_date=lesson.date)
    statuses = {}
    for student_id in student_ids:
        is_covered = any(covers_lesson(check_in, lesson) for check_in in check_ins[student_id])
        statuses[student_id] = AttendanceStatus.PRESENT if is_covered else AttendanceStatus.ABSENT
    return statuses


def get_restored_statuses(*, lesson: Lesson) -> dict[UUID, AttendanceStatus]:
    """Return the statuses that an undo restores, since the job processes `lesson` only once."""
    return get_cutoff_statuses(lesson=lesson) if lesson.ends_at <= timezone.now() else {}


def _get_expected_student_ids(lesson: Lesson) -> set[UUID]:
    participants = list_participants(lessons=Lesson.objects.filter(id=lesson.id))
    student_ids = [
        participant.student_id for participant in participants if participant.is_expected
    ]
    students = Student.objects.filter(id__in=student_ids).prefetch_related("consents")
    return {student.id for student in students if _had_needed_consent(student, lesson)}


def _had_needed_consent(student: Student, lesson: Lesson) -> bool:
    if not requires_guardian_consent(birth_date=student.birth_date, today=lesson.date):
        return True
    return any(
        consent.withdrawn_at is None and consent.agreed_at < lesson.ends_at
        for consent in student.consents.all()
    )


def _get_last_run() -> tuple[datetime | None, list[str]]:
    """Return the `finished_at` and `failed_lesson_ids` of the latest run."""
    # One job serves all academies, so its row belongs to none.
    with bypass_row_security():
        return CutoffRun.objects.values_list("finished_at", "failed_lesson_ids").first() or (
            None,
            [],
        )


def _is_recent(last_run_at: datetime | None) -> bool:
    return last_run_at is not None and timezone.now() - last_run_at <= STALE_RUN_AGE
