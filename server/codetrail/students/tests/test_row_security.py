import pytest
from django.db import ProgrammingError
from django.utils import timezone

from codetrail.students.models import Consent, GuardianLink, Student
from codetrail.students.tests.factories import (
    ConsentFactory,
    GuardianLinkFactory,
    PaperConsentFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.database import execute_sql, select_visible_ids, use_row_security_context


def test_parent_reads_only_linked_children(parent, student, academy):
    create_consented_parent(StudentFactory(academy=academy))

    assert select_visible_ids(parent, Student) == {student.id}


def test_consent_of_one_guardian_shows_nothing_to_another(parent, student):
    second_parent = GuardianLinkFactory(student=student).parent

    assert select_visible_ids(second_parent, Student) == set()


def test_paper_consent_shows_nothing_to_a_parent(student):
    parent = GuardianLinkFactory(student=student).parent
    PaperConsentFactory(student=student)

    assert select_visible_ids(parent, Student) == set()


def test_parent_reads_nothing_after_withdrawal(parent):
    parent.consents.update(withdrawn_at=timezone.now())

    assert select_visible_ids(parent, Student) == set()


def test_parent_reads_nothing_after_unlinking(parent):
    parent.guardian_links.all().delete()

    assert select_visible_ids(parent, Student) == set()


def test_teacher_reads_only_own_academy(teacher, student):
    StudentFactory()

    assert select_visible_ids(teacher, Student) == {student.id}


@pytest.mark.parametrize("model", [GuardianLink, Consent])
def test_parent_reads_no_row_of_another_guardian(parent, student, model):
    create_consented_parent(student)

    assert select_visible_ids(parent, model) == {model.objects.get(parent=parent).id}


def test_parent_cannot_update_a_child(parent):
    with use_row_security_context(parent):
        assert execute_sql("UPDATE students_student SET archived = true") == 0


def test_parent_cannot_insert_a_guardian_link(parent, academy):
    other_student = StudentFactory(academy=academy)

    with pytest.raises(ProgrammingError, match="row-level"), use_row_security_context(parent):
        GuardianLinkFactory(parent=parent, student=other_student)


def test_parent_cannot_consent_for_an_unlinked_student(parent, academy):
    other_student = StudentFactory(academy=academy)

    with pytest.raises(ProgrammingError, match="row-level"), use_row_security_context(parent):
        ConsentFactory(parent=parent, student=other_student)
