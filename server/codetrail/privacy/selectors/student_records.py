from django.db.models import Exists, OuterRef, Q

from codetrail.core.deletion import list_reverse_relations
from codetrail.core.row_security import bypass_row_security
from codetrail.kiosks.models import StudentNumber
from codetrail.rosters.models import GuardianInvitation, RemovedGuardian
from codetrail.scheduling.models import ArchivePeriod, Booking, Enrollment
from codetrail.students.models import (
    CareNote,
    Consent,
    Contact,
    InviteCode,
    RemovedContact,
    Student,
)

# What staff enter to set a student up. A row of any other table is a record.
SETUP_MODELS = {
    ArchivePeriod,
    Booking,
    CareNote,
    Consent,
    Contact,
    Enrollment,
    GuardianInvitation,
    InviteCode,
    RemovedContact,
    RemovedGuardian,
    StudentNumber,
}


@bypass_row_security()
def has_records(*, student: Student) -> bool:
    guardian_consents = Consent.objects.filter(student=OuterRef("id")).exclude(parent=None)
    has_record = Q(Exists(guardian_consents))
    for relation in list_reverse_relations(Student):
        model = relation.field.model
        if model not in SETUP_MODELS:
            has_record |= Q(Exists(model._base_manager.filter(**{relation.field.name: student})))
    return Student.objects.filter(has_record, id=student.id).exists()
