from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from codetrail.core.versions import calculate_version
from codetrail.students.models import CareNote


@dataclass(frozen=True)
class VersionedCareNote:
    # Blank if the student has no note.
    text: str
    version: str


def get_care_note(*, student_id: UUID) -> VersionedCareNote:
    text = get_care_note_texts(student_ids=[student_id]).get(student_id, "")
    return VersionedCareNote(text, calculate_version(student_id, text))


def get_care_note_texts(*, student_ids: Collection[UUID]) -> dict[UUID, str]:
    """Return the texts by student id. A student without a note has no key."""
    notes = CareNote.objects.filter(student_id__in=student_ids)
    return dict(notes.values_list("student_id", "text"))
