from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import prefetch_related_objects

from codetrail.attendance.rates import summarize_days
from codetrail.attendance.selectors.days import list_attendance_days
from codetrail.dashboards.selectors.risk_flags import StudentRiskFlags, get_student_risk_flags
from codetrail.kiosks.selectors.student_numbers import find_student_number
from codetrail.learning.selectors.enrolled_courses import EnrolledCourse, get_course_overview
from codetrail.learning.selectors.feedback_feed import list_feedback
from codetrail.privacy.selectors.student_records import has_records
from codetrail.rosters.selectors.invitations import InvitationRow, list_invitations
from codetrail.scheduling.selectors.student_timetable import (
    TimetableEntry,
    list_student_enrollments,
    list_timetable_entries,
)
from codetrail.students.ages import calculate_known_age
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.models import Consent, GuardianLink, InviteCode, Student
from codetrail.students.selectors.care_notes import VersionedCareNote, get_care_note
from codetrail.students.selectors.consents import is_consent_missing
from codetrail.students.selectors.contacts import ContactEntry, can_add_contact, get_contact_entries
from codetrail.timetable.selectors.makeups import Makeup, list_due_makeups

RECENT_DAY_COUNT = 30


@dataclass(frozen=True)
class StudentProfile:
    student: Student
    student_number: str | None
    age: int | None
    is_consent_missing: bool
    is_recording_allowed: bool
    has_records: bool
    attention: StudentRiskFlags
    paper_consent: Consent | None
    care_note: VersionedCareNote
    courses: list[EnrolledCourse]
    recent_attendance_rate: int | None
    last_feedback_date: date | None
    contacts: list[ContactEntry]
    can_add_contact: bool
    enrollments: list[TimetableEntry]
    due_makeups: list[Makeup]
    guardians: list[GuardianLink]
    invite_codes: list[InviteCode]
    invitations: list[InvitationRow]


def get_student_profile(*, student: Student) -> StudentProfile:
    today = student.academy.get_local_date()
    links = GuardianLink.objects.filter(student=student)
    links = (
        links.annotate_consent_status().annotate_consent_language().annotate_photo_consent_status()
    )
    # Row security shows no invite code to a teacher.
    invite_codes = InviteCode.objects.filter_redeemable().filter(student=student, invitation=None)
    feedback_dates = list_feedback(student_id=student.id).values_list("class_date", flat=True)
    enrollments = list_student_enrollments(student_id=student.id)
    prefetch_related_objects(enrollments, "course_class__teacher")
    timetable = list_timetable_entries(enrollments=enrollments, today=today)
    return StudentProfile(
        student=student,
        student_number=find_student_number(student=student),
        age=calculate_known_age(birth_date=student.birth_date, today=today),
        is_consent_missing=is_consent_missing(student=student),
        is_recording_allowed=is_recording_allowed(student=student, today=today),
        has_records=has_records(student=student),
        attention=get_student_risk_flags(student=student),
        paper_consent=student.consents.filter_active().filter(parent=None).first(),
        care_note=get_care_note(student_id=student.id),
        courses=get_course_overview(
            student_id=student.id, timetable=timetable, today=today
        ).enrolled,
        recent_attendance_rate=_calculate_recent_attendance_rate(student, today),
        last_feedback_date=feedback_dates.first(),
        contacts=get_contact_entries(student_ids=[student.id])[student.id],
        can_add_contact=can_add_contact(student_id=student.id),
        enrollments=timetable,
        due_makeups=list_due_makeups(student=student),
        guardians=list(links.select_related("parent").order_by("created_at")),
        invite_codes=list(invite_codes.order_by("created_at")),
        invitations=list_invitations(students=Student.objects.filter(id=student.id)),
    )


def _calculate_recent_attendance_rate(student: Student, today: date) -> int | None:
    start_date = today - timedelta(days=RECENT_DAY_COUNT - 1)
    days = list_attendance_days(student_id=student.id, start_date=start_date, end_date=today)
    return summarize_days(days).rate
