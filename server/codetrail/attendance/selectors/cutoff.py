from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import AttendanceStatus, CutoffRun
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
    return _is_recent(_get_last_run_time())


def get_cutoff_status(*, academy: Academy) -> CutoffStatus:
    last_run_at = _get_last_run_time()
    absences = academy.lessons.filter(
        ~IS_LESSON_CANCELLED,
        date=academy.get_local_date(),
        attendances__status=AttendanceStatus.ABSENT,
    )
    return CutoffStatus(last_run_at, _is_recent(last_run_at), absences.count())


def get_expected_student_ids(*, lesson: Lesson) -> set[UUID]:
    """Return the students who are absent from `lesson` unless they have an attendance row."""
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


def _get_last_run_time() -> datetime | None:
    # One job serves all academies, so its row belongs to none.
    with bypass_row_security():
        return CutoffRun.objects.values_list("finished_at", flat=True).first()


def _is_recent(last_run_at: datetime | None) -> bool:
    return last_run_at is not None and timezone.now() - last_run_at <= STALE_RUN_AGE
