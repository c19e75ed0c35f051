from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from codetrail.core.client_ids import get_or_create_by_id
from codetrail.core.deletion import delete_rows
from codetrail.students.errors import ArchivedStudentError
from codetrail.students.events import emit_roster_changed
from codetrail.students.invite_codes import (
    INVITE_CODE_LIFETIME,
    generate_invite_code,
    hash_invite_code,
)
from codetrail.students.models import InviteCode, Student


def create_invite_code(*, invite_code_id: UUID, student: Student) -> InviteCode:
    invite_code, _ = get_or_create_by_id(
        student.invite_codes.all(), id=invite_code_id, **_generate_field_values(student)
    )
    emit_roster_changed(academy_id=student.academy_id)
    return invite_code


def create_invite_codes(*, students: Sequence[Student]) -> list[InviteCode]:
    """Create one code for each item of `students`, in the same order."""
    return InviteCode.objects.bulk_create(
        InviteCode(**_generate_field_values(student)) for student in students
    )


def revoke_invite_code(*, invite_code: InviteCode) -> None:
    delete_rows(InviteCode.objects.filter(id=invite_code.id))
    emit_roster_changed(academy_id=invite_code.student.academy_id)


def _generate_field_values(student: Student) -> dict[str, object]:
    if student.archived:
        raise ArchivedStudentError
    code = generate_invite_code()
    return {
        "student": student,
        "code": code,
        "code_hash": hash_invite_code(code),
        "expires_at": timezone.now() + INVITE_CODE_LIFETIME,
    }
