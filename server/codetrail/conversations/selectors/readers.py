"""The ORM's form of the row policy of conversations, for code that runs outside row security."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import QuerySet

from codetrail.accounts.models import Academy, Role, User
from codetrail.accounts.selectors.staff import list_admin_ids
from codetrail.conversations.models import Conversation
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import GuardianLink, Student


def list_readable_students(*, reader: User) -> QuerySet[Student]:
    """Return the students about whom `reader` may read a conversation."""
    academy = reader.get_academy()
    if reader.role == Role.PARENT:
        links = GuardianLink.objects.filter_consented().filter(parent=reader)
        return academy.students.filter(id__in=links.values("student"))
    if reader.role == Role.TEACHER:
        enrollments = _list_taught_enrollments(academy).filter(course_class__teacher=reader)
        return academy.students.filter(id__in=enrollments.values("student"))
    return academy.students.all()


def list_taught_student_ids(*, teacher: User) -> list[UUID]:
    return list(list_readable_students(reader=teacher).order_by("id").values_list("id", flat=True))


def get_reader_ids(*, conversation: Conversation) -> set[UUID]:
    student_id = conversation.student_id
    staff_ids = get_staff_reader_ids(academy=conversation.academy, student_ids=[student_id])
    if is_parent_reader(conversation=conversation):
        return {conversation.parent_id, *staff_ids[student_id]}
    return staff_ids[student_id]


def get_staff_reader_ids(
    *, academy: Academy, student_ids: Collection[UUID]
) -> dict[UUID, set[UUID]]:
    """Return, by student id, the ids of the admins and of the student's teachers."""
    admin_ids = list_admin_ids(academy_id=academy.id)
    reader_ids = {student_id: set(admin_ids) for student_id in student_ids}
    enrollments = _list_taught_enrollments(academy).filter(student__in=student_ids)
    for student_id, teacher_id in enrollments.values_list("student", "course_class__teacher"):
        reader_ids[student_id].add(teacher_id)
    return reader_ids


def is_parent_reader(*, conversation: Conversation) -> bool:
    links = GuardianLink.objects.filter_consented()
    return links.filter(parent=conversation.parent_id, student=conversation.student_id).exists()


def has_teacher(*, conversation: Conversation) -> bool:
    enrollments = _list_taught_enrollments(conversation.academy)
    return enrollments.filter(student=conversation.student_id).exists()


def _list_taught_enrollments(academy: Academy) -> QuerySet[Enrollment]:
    enrollments = Enrollment.objects.filter_unfinished(academy.get_local_date())
    return enrollments.filter(course_class__teacher__is_active=True)
