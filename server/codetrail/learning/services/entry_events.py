from collections.abc import Sequence
from uuid import UUID

from codetrail.learning.models import GradeEntry
from codetrail.learning.serializers.grade_entries import GradeEntrySerializer
from codetrail.learning.services.entry_changes import EntryChange
from codetrail.realtime.events import Event, Payload
from codetrail.students.events import emit_events_for_students

BLANK_RESULTS: Payload = {
    "minutes": None,
    "xp": None,
    "units": [],
    "feedback": None,
    "homework": None,
    "done_homework_ids": [],
}


def emit_entry_events(
    changes: Sequence[EntryChange], *, saved_entries: Sequence[GradeEntry], academy_id: UUID
) -> None:
    """Emit each changed entry and its new or edited feedback. A deleted entry has no results."""
    serializer = GradeEntrySerializer()
    records = {entry.student_id: serializer.to_representation(entry) for entry in saved_entries}
    changed_entries, created_feedback, edited_feedback = {}, {}, {}
    for change in changes:
        student_id = change.student.id
        if student_id not in records:
            deleted_record = serializer.to_representation(change.stored_entry)
            records[student_id] = {**deleted_record, **BLANK_RESULTS}
        changed_entries[student_id] = records[student_id]
        if change.adds_feedback():
            created_feedback[student_id] = records[student_id]["feedback"]
        elif change.stored_entry and change.removes_feedback():
            deleted_id = str(change.stored_entry.feedback.id)
            changed_entries[student_id] = {**records[student_id], "deleted_id": deleted_id}
        elif change.grades.feedback != change.stored_grades.feedback:
            edited_feedback[student_id] = records[student_id]["feedback"]

    payloads_by_event = {
        Event.PROGRESS_UPDATED: changed_entries,
        Event.FEEDBACK_CREATED: created_feedback,
        Event.FEEDBACK_CHANGED: edited_feedback,
    }
    emit_events_for_students(payloads_by_event, academy_id=academy_id)
