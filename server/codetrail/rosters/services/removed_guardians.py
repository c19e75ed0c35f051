from collections.abc import Iterable
from uuid import UUID

from codetrail.rosters.guardian_emails import calculate_email_digest
from codetrail.rosters.models import RemovedGuardian
from codetrail.students.models import Student


def record_removals(student_ids_and_emails: Iterable[tuple[UUID, str]]) -> None:
    RemovedGuardian.objects.bulk_create(
        RemovedGuardian(student_id=student_id, email_digest=calculate_email_digest(email))
        for student_id, email in set(student_ids_and_emails)
    )


def delete_removals(*, student: Student, email: str) -> None:
    email_digest = calculate_email_digest(email)
    for removal in student.removed_guardians.all():
        if removal.email_digest == email_digest:
            removal.delete()
