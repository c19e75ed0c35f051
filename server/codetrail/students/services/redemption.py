from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.models import STAFF_ROLES, Academy, Role, User
from codetrail.accounts.services.academies import lock_user
from codetrail.core.rate_limits import HourlyRateLimit
from codetrail.core.row_security import bypass_row_security
from codetrail.students.errors import (
    AlreadyLinkedError,
    InvalidInviteCodeError,
    OtherAcademyInviteCodeError,
    StaffInviteCodeError,
)
from codetrail.students.events import emit_student_changed
from codetrail.students.invite_codes import hash_invite_code
from codetrail.students.models import GuardianLink, InviteCode, Student
from codetrail.students.selectors.guardians import Child, get_child

WRONG_CODE_LIMIT = HourlyRateLimit(name="wrong-invite-code", max_attempt_count=10)


def redeem_invite_code(*, user: User, code: str, relation: str) -> tuple[Child, Academy]:
    """Link `user` to the student of `code` as a guardian. A retry returns the same child."""
    user = lock_user(user=user)
    if user.role in STAFF_ROLES:
        raise StaffInviteCodeError
    # Recorded outside the atomic block below, so that a wrong code stays counted.
    WRONG_CODE_LIMIT.record_attempt(str(user.id))
    code_hash = hash_invite_code(code)
    with bypass_row_security():
        student = _find_redeemed_student(user=user, code_hash=code_hash)
        if student is None:
            student = _link_guardian(user=user, code_hash=code_hash, relation=relation)
    WRONG_CODE_LIMIT.remove_attempt(str(user.id))
    emit_account_changed(user_ids=[user.id])
    emit_student_changed(student=student)
    return get_child(parent=user, student_id=student.id), user.get_academy()


def _find_redeemed_student(*, user: User, code_hash: str) -> Student | None:
    children = Student.objects.filter(guardian_links__parent=user)
    return children.filter(invite_codes__code_hash=code_hash, invite_codes__used_by=user).first()


def _link_guardian(*, user: User, code_hash: str, relation: str) -> Student:
    # Lock the row so that a concurrent request finds the code used.
    redeemable_codes = InviteCode.objects.filter_redeemable().select_for_update(of=["self"])
    invite_code = redeemable_codes.filter(code_hash=code_hash).first()
    if invite_code is None:
        raise InvalidInviteCodeError
    student = invite_code.student
    if user.academy_id not in (None, student.academy_id):
        raise OtherAcademyInviteCodeError
    if student.guardian_links.filter(parent=user).exists():
        raise AlreadyLinkedError

    user.academy = student.academy
    user.role = Role.PARENT
    user.save(update_fields=["academy", "role"])
    GuardianLink.objects.create(parent=user, student=student, relation=relation)
    invite_code.used_by = user
    invite_code.save(update_fields=["used_by"])
    return student
