from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from codetrail.students.errors import ArchivedStudentError
from codetrail.students.invite_codes import (
    INVITE_CODE_LIFETIME,
    generate_invite_code,
    hash_invite_code,
)
from codetrail.students.models import InviteCode, Student


def create_invite_code(*, invite_code_id: UUID, student: Student) -> InviteCode:
    existing_code = student.invite_codes.filter(id=invite_code_id).first()
    if existing_code is not None:
        return existing_code
    invite_code = _build_invite_code(student)
    invite_code.id = invite_code_id
    invite_code.save()
    return invite_code


def create_invite_codes(*, students: Sequence[Student]) -> list[InviteCode]:
    """Create one code for each item of `students`, in the same order."""
    return InviteCode.objects.bulk_create([_build_invite_code(student) for student in students])


def revoke_invite_code(*, invite_code: InviteCode) -> None:
    invite_code.delete()


def _build_invite_code(student: Student) -> InviteCode:
    if student.archived:
        raise ArchivedStudentError
    code = generate_invite_code()
    return InviteCode(
        student=student,
        code=code,
        code_hash=hash_invite_code(code),
        expires_at=timezone.now() + INVITE_CODE_LIFETIME,
    )
