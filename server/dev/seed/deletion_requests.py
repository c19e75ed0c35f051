from datetime import timedelta

from codetrail.accounts.models import Academy
from codetrail.privacy.models import DeletionStatus
from codetrail.privacy.services.deletion_requests import RESPONSE_PERIOD


def seed_deletion_requests(*, academy: Academy) -> None:
    student = next(student for student in academy.students.all() if student.name == "Victor Pak")
    pending_since = academy.get_local_now() - timedelta(days=6)
    academy.deletion_requests.create(
        parent=student.guardian_links.get().parent,
        student=student,
        created_at=pending_since,
        due_on=pending_since.date() + RESPONSE_PERIOD,
    )
    requested_at = academy.get_local_now() - timedelta(days=80)
    academy.deletion_requests.create(
        status=DeletionStatus.DONE,
        created_at=requested_at,
        due_on=requested_at.date() + RESPONSE_PERIOD,
        closed_at=requested_at + timedelta(days=3),
    )
