from dataclasses import dataclass

from django.db.models import prefetch_related_objects

from codetrail.dashboards.selectors.risk_flags import StudentRiskFlags, get_student_risk_flags
from codetrail.rosters.selectors.invitations import InvitationRow, list_invitations
from codetrail.scheduling.models import Enrollment
from codetrail.students.ages import calculate_age
from codetrail.students.consent_rules import (
    ConsentStatus,
    get_consent_status,
    is_consent_missing,
    is_recording_allowed,
)
from codetrail.students.models import Consent, GuardianLink, InviteCode, Student


@dataclass(frozen=True)
class Guardian:
    link: GuardianLink
    consent_status: ConsentStatus


@dataclass(frozen=True)
class StudentProfile:
    student: Student
    age: int
    is_consent_missing: bool
    is_recording_allowed: bool
    attention: StudentRiskFlags
    paper_consent: Consent | None
    enrollments: list[Enrollment]
    guardians: list[Guardian]
    invite_codes: list[InviteCode]
    invitations: list[InvitationRow]


def get_student_profile(*, student: Student) -> StudentProfile:
    prefetch_related_objects([student], "consents", "guardian_links__parent")
    today = student.academy.get_local_date()
    enrollments = student.enrollments.select_related("course_class")
    # Row security shows no invite code to a teacher.
    invite_codes = InviteCode.objects.filter_redeemable().filter(student=student, invitation=None)
    return StudentProfile(
        student=student,
        age=calculate_age(birth_date=student.birth_date, today=today),
        is_consent_missing=is_consent_missing(student=student),
        is_recording_allowed=is_recording_allowed(student=student, today=today),
        attention=get_student_risk_flags(student=student),
        paper_consent=student.consents.filter(parent=None, withdrawn_at=None).first(),
        enrollments=list(enrollments.order_by("-active", "-started_at", "created_at")),
        guardians=_list_guardians(student),
        invite_codes=list(invite_codes.order_by("created_at")),
        invitations=list_invitations(students=Student.objects.filter(id=student.id)),
    )


def _list_guardians(student: Student) -> list[Guardian]:
    return [
        Guardian(link, get_consent_status(student=student, parent_id=link.parent_id))
        for link in sorted(student.guardian_links.all(), key=lambda link: link.created_at)
    ]
