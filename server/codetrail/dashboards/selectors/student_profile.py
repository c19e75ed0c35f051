from dataclasses import dataclass

from codetrail.dashboards.selectors.risk_flags import StudentRiskFlags, get_student_risk_flags
from codetrail.privacy.selectors.student_records import has_records
from codetrail.rosters.selectors.invitations import InvitationRow, list_invitations
from codetrail.scheduling.selectors.student_timetable import TimetableEntry, list_timetable_entries
from codetrail.students.ages import calculate_known_age
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Consent, GuardianLink, InviteCode, Student
from codetrail.students.selectors.consents import is_consent_missing
from codetrail.timetable.selectors.makeups import Makeup, list_due_makeups


@dataclass(frozen=True)
class StudentProfile:
    student: Student
    age: int | None
    is_consent_missing: bool
    is_recording_allowed: bool
    has_records: bool
    attention: StudentRiskFlags
    paper_consent: Consent | None
    enrollments: list[TimetableEntry]
    due_makeups: list[Makeup]
    guardians: list[GuardianLink]
    invite_codes: list[InviteCode]
    invitations: list[InvitationRow]


def get_student_profile(*, student: Student) -> StudentProfile:
    today = student.academy.get_local_date()
    links = GuardianLink.objects.filter(student=student).annotate_consent_status()
    # Row security shows no invite code to a teacher.
    invite_codes = InviteCode.objects.filter_redeemable().filter(student=student, invitation=None)
    return StudentProfile(
        student=student,
        age=calculate_known_age(birth_date=student.birth_date, today=today),
        is_consent_missing=is_consent_missing(student=student),
        is_recording_allowed=is_recording_allowed(student=student, today=today),
        has_records=has_records(student=student),
        attention=get_student_risk_flags(student=student),
        paper_consent=student.consents.filter_active().filter(parent=None).first(),
        enrollments=list_timetable_entries(student_id=student.id, today=today),
        due_makeups=list_due_makeups(student=student),
        guardians=list(links.select_related("parent").order_by("created_at")),
        invite_codes=list(invite_codes.order_by("created_at")),
        invitations=list_invitations(students=Student.objects.filter(id=student.id)),
    )
