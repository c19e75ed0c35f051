import pytest
from django.db import ProgrammingError

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.learning.models import FeedbackReceipt, StudentSummary
from codetrail.learning.tests.factories import (
    AssessmentFactory,
    FeedbackFactory,
    FeedbackReceiptFactory,
    GradeEntryFactory,
    HomeworkFactory,
    ProblemAttemptFactory,
    StudySessionFactory,
    UnitProgressFactory,
    UnitStatusChangeFactory,
    UnitSummaryFactory,
)
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.database import execute_sql, select_visible_ids, use_row_security_context

UNIT_FACTORIES = [
    AssessmentFactory,
    ProblemAttemptFactory,
    UnitProgressFactory,
    UnitStatusChangeFactory,
    UnitSummaryFactory,
]


@pytest.fixture(
    params=[
        GradeEntryFactory,
        StudySessionFactory,
        FeedbackFactory,
        HomeworkFactory,
        *UNIT_FACTORIES,
    ]
)
def row(request, student, unit):
    if request.param in UNIT_FACTORIES:
        return request.param(student=student, unit=unit)
    return request.param(student=student)


@pytest.fixture
def receipt(student, parent):
    return FeedbackReceiptFactory(feedback=FeedbackFactory(student=student), parent=parent)


def test_consented_parent_reads_the_row(row, parent):
    assert select_visible_ids(parent, type(row)) == {row.id}


def test_unconsented_parent_reads_no_row(row, student):
    assert select_visible_ids(GuardianLinkFactory(student=student).parent, type(row)) == set()


def test_parent_of_another_student_reads_no_row(row, academy):
    other_parent = create_consented_parent(StudentFactory(academy=academy))

    assert select_visible_ids(other_parent, type(row)) == set()


def test_admin_of_another_academy_reads_no_row(row):
    assert select_visible_ids(UserFactory(role=Role.ADMIN), type(row)) == set()


def test_parent_cannot_delete_the_row(row, parent):
    with use_row_security_context(parent):
        assert execute_sql(f"DELETE FROM {row._meta.db_table}") == 0


def test_academy_deletion_removes_the_row(row, academy):
    academy.delete()

    assert not type(row).objects.exists()


def test_parent_reads_no_student_summary(student, parent):
    FeedbackFactory(student=student)

    assert select_visible_ids(parent, StudentSummary) == set()


def test_admin_of_another_academy_reads_no_student_summary(student):
    FeedbackFactory(student=student)

    assert select_visible_ids(UserFactory(role=Role.ADMIN), StudentSummary) == set()


def test_teacher_reads_a_receipt(receipt, teacher):
    assert select_visible_ids(teacher, FeedbackReceipt) == {receipt.id}


def test_guardian_cannot_read_another_guardians_receipt(receipt, student):
    assert select_visible_ids(create_consented_parent(student), FeedbackReceipt) == set()


def test_guardian_cannot_create_another_guardians_receipt(student, parent):
    feedback = FeedbackFactory(student=student)
    other_guardian = create_consented_parent(student)

    with pytest.raises(ProgrammingError), use_row_security_context(other_guardian):
        FeedbackReceiptFactory(feedback=feedback, parent=parent)
