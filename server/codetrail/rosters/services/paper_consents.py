from datetime import date
from typing import TypedDict
from uuid import UUID

from codetrail.accounts.models import Academy
from codetrail.core.errors import InvalidInputError
from codetrail.rosters.events import emit_roster_changed
from codetrail.students.services.paper_consents import PaperConsent, record_paper_consents


class PaperConsentItem(TypedDict):
    student_id: UUID
    guardian_name: str


def add_paper_consents(
    *, academy: Academy, signed_on: date, consents: list[PaperConsentItem]
) -> None:
    student_ids = {item["student_id"] for item in consents}
    students = academy.students.in_bulk(student_ids)
    if len(students) < len(student_ids):
        raise InvalidInputError("A student you chose is no longer available.")
    paper_consents = [
        PaperConsent(
            student=students[item["student_id"]],
            guardian_name=item["guardian_name"],
            signed_on=signed_on,
        )
        for item in consents
    ]
    record_paper_consents(paper_consents)
    emit_roster_changed(academy_id=academy.id)
