from django.db import transaction

from codetrail.core.advisory_locks import acquire_transaction_lock
from codetrail.core.versions import check_version
from codetrail.students.consent_rules import check_recording_allowed
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import CareNote, Student
from codetrail.students.selectors.care_notes import get_care_note


@transaction.atomic
def save_care_note(*, student: Student, text: str, base_version: str) -> None:
    """Store `text`, or delete the note if it is blank. Only the deletion needs no consent."""
    # A student without a note has no row to lock.
    acquire_transaction_lock(f"care-note:{student.id}")
    check_version(version=get_care_note(student_id=student.id).version, base_version=base_version)
    if text:
        check_recording_allowed(student=student, today=student.academy.get_local_date())
        CareNote.objects.update_or_create(student=student, defaults={"text": text})
    else:
        CareNote.objects.filter(student=student).delete()
    emit_roster_changed(academy_id=student.academy_id)
