"""Deletes a student or an account. The caller holds the academy's write lock exclusively."""

from django.db import transaction
from django.db.models import F

from codetrail.accounts.events import emit_account_changed, emit_sessions_ended
from codetrail.accounts.models import (
    STAFF_ROLES,
    Academy,
    EmailCode,
    Role,
    StaffInvitation,
    User,
)
from codetrail.accounts.services.staff import check_other_admin_exists
from codetrail.conversations.services.notifications import delete_message_notifications
from codetrail.core.deletion import delete_rows
from codetrail.core.row_security import bypass_row_security
from codetrail.learning.services.shared_grades import delete_sole_shared_grades
from codetrail.meetings.services.release import (
    cancel_teacher_meetings,
    release_parent_meetings,
    release_student_meetings,
)
from codetrail.notifications.models import Notification
from codetrail.privacy.confirmation import check_confirmation
from codetrail.privacy.events import emit_student_deleted
from codetrail.rosters.services.invitations import delete_guardian_invitations
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import Student


@bypass_row_security()
def delete_student(*, student: Student) -> None:
    release_student_meetings(student=student)
    emit_account_changed(user_ids=student.guardian_links.values_list("parent_id", flat=True))
    emit_student_deleted(academy=student.academy)
    Academy.objects.filter(id=student.academy_id).update(
        deleted_student_count=F("deleted_student_count") + 1
    )
    notifications = Notification.objects.filter(recipient__academy=student.academy_id)
    delete_rows(notifications.filter(sibling_ids__contains=str(student.id)))
    delete_sole_shared_grades(student=student)
    delete_rows(Student.objects.filter(id=student.id))


@bypass_row_security()
def delete_user(*, user: User) -> None:
    if user.role == Role.PARENT:
        release_parent_meetings(parent=user)
        delete_guardian_invitations(parent=user)
        delete_message_notifications(parent=user)
        Academy.objects.filter(id=user.get_academy().id).update(
            deleted_guardian_count=F("deleted_guardian_count") + 1
        )
        emit_roster_changed(academy_id=user.get_academy().id)
    if user.role in STAFF_ROLES:
        cancel_teacher_meetings(teacher=user)
    delete_address_rows([user.email])
    emit_sessions_ended(user_ids=[user.id])
    delete_rows(User.objects.filter(id=user.id))


@transaction.atomic
def delete_own_account(*, user: User, confirmation: str) -> None:
    check_confirmation(confirmation)
    if user.role == Role.ADMIN:
        check_other_admin_exists(user=user)
    delete_user(user=user)


def delete_address_rows(emails: list[str]) -> None:
    """Delete the rows that store one of `emails` without a foreign key to its account."""
    EmailCode.objects.filter(email__in=emails).delete()
    StaffInvitation.objects.filter(email__in=emails).delete()
