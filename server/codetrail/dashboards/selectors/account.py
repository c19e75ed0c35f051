from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from codetrail.accounts.models import STAFF_ROLES, Role, User
from codetrail.conversations.selectors.readers import list_taught_student_ids
from codetrail.conversations.selectors.summaries import count_unread_messages
from codetrail.kiosks.selectors.student_numbers import get_student_numbers
from codetrail.learning.selectors.feedback_feed import count_unread_feedback
from codetrail.notices.selectors.inbox import count_unread_items
from codetrail.students.selectors.contacts import find_guardian_phone_number
from codetrail.students.selectors.guardians import Child, list_children


@dataclass(frozen=True)
class Account:
    user: User
    phone_number: str | None
    children: list[Child]
    student_numbers: dict[UUID, str]
    server_time: datetime
    needs_setup: bool
    is_academy_creation_open: bool
    deleted_student_count: int
    deleted_guardian_count: int
    taught_student_ids: list[UUID]
    unread_notice_count: int
    unread_feedback_counts: dict[UUID, int]
    unread_message_counts: dict[UUID, int]


def get_account(*, user: User) -> Account:
    children = list_children(parent=user) if user.role == Role.PARENT else []
    child_ids = [child.id for child in children]
    is_staff = user.role in STAFF_ROLES
    return Account(
        user=user,
        phone_number=find_guardian_phone_number(parent=user) if user.role == Role.PARENT else None,
        children=children,
        student_numbers=get_student_numbers(student_ids=child_ids),
        server_time=timezone.now(),
        is_academy_creation_open=settings.ALLOW_ACADEMY_CREATION,
        needs_setup=user.role == Role.ADMIN and not user.get_academy().students.exists(),
        deleted_student_count=user.get_academy().deleted_student_count if is_staff else 0,
        deleted_guardian_count=user.get_academy().deleted_guardian_count if is_staff else 0,
        taught_student_ids=list_taught_student_ids(teacher=user)
        if user.role == Role.TEACHER
        else [],
        unread_notice_count=count_unread_items(parent=user) if children else 0,
        unread_feedback_counts=count_unread_feedback(parent_id=user.id, student_ids=child_ids),
        unread_message_counts=count_unread_messages(parent_id=user.id, student_ids=child_ids),
    )
