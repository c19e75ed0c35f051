import pytest
from django.db import ProgrammingError
from django.utils import timezone

from codetrail.attendance.models import AbsenceReport, Attendance, MakeupWaiver
from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.database import execute_sql, select_visible_ids, use_row_security_context


def test_parent_reads_only_the_attendance_of_own_children(parent, student, classmate, lesson):
    own_row = AttendanceFactory(student=student, lesson=lesson)
    AttendanceFactory(student=classmate, lesson=lesson)

    assert select_visible_ids(parent, Attendance) == {own_row.id}


def test_parent_reads_no_attendance_after_withdrawal(parent, student, lesson):
    AttendanceFactory(student=student, lesson=lesson)
    parent.consents.update(withdrawn_at=timezone.now())

    assert select_visible_ids(parent, Attendance) == set()


def test_parent_cannot_set_excused(parent, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, status="absent")

    with use_row_security_context(parent):
        assert execute_sql("UPDATE attendance_attendance SET status = 'excused'") == 0


def test_teacher_reads_no_attendance_of_another_academy(teacher):
    AttendanceFactory()

    assert select_visible_ids(teacher, Attendance) == set()


def test_teacher_reads_no_waiver_of_another_academy(teacher):
    excuse = AttendanceFactory(status="excused")
    MakeupWaiver.objects.create(student=excuse.student, lesson=excuse.lesson)

    assert select_visible_ids(teacher, MakeupWaiver) == set()


def test_parent_reads_no_waiver(parent, student, lesson):
    MakeupWaiver.objects.create(student=student, lesson=lesson)

    assert select_visible_ids(parent, MakeupWaiver) == set()


def test_parent_reads_no_report_of_another_guardian(parent, student, lesson):
    AbsenceReportFactory(parent=create_consented_parent(student), student=student, lesson=lesson)

    assert select_visible_ids(parent, AbsenceReport) == set()


def test_parent_cannot_report_for_an_unlinked_student(parent, classmate, lesson):
    with pytest.raises(ProgrammingError, match="row-level"), use_row_security_context(parent):
        AbsenceReportFactory(parent=parent, student=classmate, lesson=lesson)
