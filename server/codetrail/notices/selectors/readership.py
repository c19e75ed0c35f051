"""Who has read a notice. Only its current recipients are counted."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg

from codetrail.accounts.models import User
from codetrail.core.percentages import calculate_percent
from codetrail.notices.access_rules import can_edit_notice
from codetrail.notices.models import Notice, NoticeReceipt
from codetrail.notices.selectors.recipients import RecipientIndex, Recipients
from codetrail.students.models import Student
from codetrail.students.name_search import build_sort_key
from codetrail.students.selectors.namesakes import get_namesake_labels


@dataclass(frozen=True)
class Readership:
    notice: Notice
    recipients: Recipients
    unread_guardian_ids: set[UUID]

    @property
    def recipient_count(self) -> int:
        return len(self.recipients)

    @property
    def read_count(self) -> int:
        return self.recipient_count - len(self.unread_guardian_ids)

    @property
    def read_percent(self) -> int | None:
        return calculate_percent(part=self.read_count, total=self.recipient_count)


@dataclass(frozen=True)
class UnreadGuardian:
    id: UUID
    name: str
    child_names: list[str]


@dataclass(frozen=True)
class ReadershipDetail:
    readership: Readership
    unread_guardians: list[UnreadGuardian]
    can_edit: bool


def list_readerships(*, academy_id: UUID, notices: Sequence[Notice]) -> list[Readership]:
    recipient_index = RecipientIndex(academy_id=academy_id)
    receipts = NoticeReceipt.objects.filter(notice__in=notices)
    reader_ids = dict(receipts.values_list("notice_id").annotate(ids=ArrayAgg("parent_id")))
    readerships = []
    for notice in notices:
        recipients = recipient_index.get_notice_recipients(notice)
        unread_guardian_ids = set(recipients).difference(reader_ids.get(notice.id, []))
        readerships.append(Readership(notice, recipients, unread_guardian_ids))
    return readerships


def get_readership_detail(*, user: User, notice: Notice) -> ReadershipDetail:
    [readership] = list_readerships(academy_id=notice.academy_id, notices=[notice])
    return ReadershipDetail(
        readership=readership,
        unread_guardians=_list_unread_guardians(readership),
        can_edit=can_edit_notice(user=user, notice=notice),
    )


def _list_unread_guardians(readership: Readership) -> list[UnreadGuardian]:
    students = Student.objects.filter(academy=readership.notice.academy_id)
    student_names = dict(students.values_list("id", "name")) | get_namesake_labels()
    users = User.objects.filter(id__in=readership.unread_guardian_ids)
    guardians = []
    for user_id, display_name, email in users.values_list("id", "display_name", "email"):
        child_names = [student_names[student_id] for student_id in readership.recipients[user_id]]
        guardians.append(
            UnreadGuardian(user_id, display_name or email, sorted(child_names, key=build_sort_key))
        )
    return sorted(guardians, key=lambda guardian: (build_sort_key(guardian.name), guardian.id))
