from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db import transaction

from codetrail.accounts.models import Academy
from codetrail.core.client_ids import AlreadyCreatedError, check_retried_values, get_or_create_by_id
from codetrail.kiosks.services.student_numbers import assign_student_numbers
from codetrail.meetings.services.release import cancel_student_meetings
from codetrail.scheduling.models import CourseClass
from codetrail.scheduling.services.archive_periods import end_archive_period, start_archive_period
from codetrail.scheduling.services.enrollments import enroll_students
from codetrail.scheduling.services.suspensions import (
    resume_bookings,
    resume_enrollments,
    suspend_bookings,
    suspend_enrollments,
)
from codetrail.students.events import emit_student_changed
from codetrail.students.models import SchoolLevel, Student
from codetrail.students.services.paper_consents import (
    PaperConsent,
    record_paper_consents,
)
from codetrail.timetable.changes import TimetableChange
from codetrail.timetable.services.changes import track_timetable_change


class PaperConsentFields(TypedDict):
    guardian_name: str
    signed_on: date


@transaction.atomic
def create_student(
    *,
    academy: Academy,
    student_id: UUID,
    name: str,
    birth_date: date,
    school_level: SchoolLevel,
    course_class: CourseClass | None = None,
    paper_consent: PaperConsentFields | None = None,
) -> Student:
    """Create the student. A retry with the same `student_id` changes nothing."""
    student, is_created = get_or_create_by_id(
        academy.students.all(),
        id=student_id,
        academy=academy,
        name=name,
        birth_date=birth_date,
        school_level=school_level,
    )
    if not is_created:
        check_retried_values(student, name=name, birth_date=birth_date, school_level=school_level)
        _check_retried_relations(student, course_class, paper_consent)
        return student
    assign_student_numbers(academy_id=academy.id, students=[student])
    if course_class is not None:
        enroll_students(course_class=course_class, student_ids=[student.id])
    if paper_consent is not None:
        record_paper_consents(
            [PaperConsent(student=student, **paper_consent)],
            date_field_path="paper_consent.signed_on",
        )
    emit_student_changed(student=student)
    return student


@transaction.atomic
def archive_student(*, student: Student) -> TimetableChange:
    """Suspend the timetable of `student`, and cancel the meetings. Nothing is deleted."""
    academy = student.academy
    with track_timetable_change(academy=academy, student_ids=[student.id]) as change:
        student.archived = True
        student.save(update_fields=["archived"])
        today = academy.get_local_date()
        start_archive_period(student=student, today=today)
        suspend_enrollments(enrollments=student.enrollments.all(), today=today)
        suspend_bookings(student=student)
        cancel_student_meetings(student=student)
    emit_student_changed(student=student)
    return change


@transaction.atomic
def restore_student(*, student: Student) -> TimetableChange:
    academy = student.academy
    with track_timetable_change(academy=academy, student_ids=[student.id]) as change:
        student.archived = False
        student.save(update_fields=["archived"])
        today = academy.get_local_date()
        end_archive_period(student=student, today=today)
        resume_enrollments(enrollments=student.enrollments.all(), today=today)
        resume_bookings(student=student)
    emit_student_changed(student=student)
    return change


def _check_retried_relations(
    student: Student, course_class: CourseClass | None, paper_consent: PaperConsentFields | None
) -> None:
    class_ids = list(student.enrollments.values_list("course_class", flat=True))
    paper_consents = student.consents.filter_active().filter(parent=None)
    saved_consent = paper_consents.values("guardian_name", "signed_on").first()
    if class_ids != ([course_class.id] if course_class else []) or saved_consent != paper_consent:
        raise AlreadyCreatedError
