from collections import defaultdict
from uuid import UUID

from codetrail.accounts.models import Academy
from codetrail.students.consent_rules import ConsentRow, are_consents_incomplete
from codetrail.students.models import Consent, GuardianLink


def get_consent_missing_ids(*, academy: Academy) -> set[UUID]:
    """Return the ids of the unarchived students who have the "Consent missing" badge."""
    consents: defaultdict[UUID, list[ConsentRow]] = defaultdict(list)
    academy_consents = Consent.objects.filter(student__academy=academy, is_unlinked=False)
    for row in academy_consents.values_list("student_id", "parent_id", "withdrawn_at", named=True):
        consents[row.student_id].append(row)

    guardian_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    academy_links = GuardianLink.objects.filter(student__academy=academy)
    for student_id, parent_id in academy_links.values_list("student_id", "parent_id"):
        guardian_ids[student_id].add(parent_id)

    return {
        student_id
        for student_id in academy.students.filter(archived=False).values_list("id", flat=True)
        if are_consents_incomplete(
            consents=consents[student_id], guardian_ids=guardian_ids[student_id]
        )
    }
