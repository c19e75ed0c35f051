from contextlib import suppress

import pytest
from django.db import transaction

from codetrail.accounts.services.sessions import set_row_security_user
from codetrail.core.row_security import APPLICATION_ROLE, bypass_row_security
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory
from tests.database import use_database_role, use_row_security_context


def test_bypass_reads_hidden_rows(student):
    with use_row_security_context(None), bypass_row_security():
        assert Student.objects.count() == 1


def test_bypass_ends_with_its_block(student):
    with use_row_security_context(None):
        with bypass_row_security():
            pass

        assert Student.objects.count() == 0


@pytest.mark.django_db(transaction=True)
def test_bypass_outside_a_transaction_ends_with_its_block(student):
    with use_database_role(APPLICATION_ROLE):
        with bypass_row_security():
            pass

        assert Student.objects.count() == 0


def test_context_that_is_set_inside_a_bypass_applies_after_it(academy, parent, student):
    StudentFactory(academy=academy)

    with use_row_security_context(None):
        with bypass_row_security():
            set_row_security_user(parent)

        assert list(Student.objects.all()) == [student]


def test_bypass_ends_after_an_exception(student):
    with use_row_security_context(None):
        with suppress(ValueError), bypass_row_security():
            raise ValueError

        assert Student.objects.count() == 0


def test_bypass_without_a_savepoint_allows_no_query_after_an_exception(student):
    with use_row_security_context(None), transaction.atomic():
        with suppress(ValueError), bypass_row_security(savepoint=False):
            raise ValueError

        with pytest.raises(transaction.TransactionManagementError):
            Student.objects.count()


def test_bypass_applies_again_after_an_exception(student):
    with use_row_security_context(None):
        with suppress(ValueError), bypass_row_security():
            raise ValueError

        with bypass_row_security():
            assert Student.objects.count() == 1


def test_nested_bypass_does_not_end_the_outer_one(student):
    with use_row_security_context(None), bypass_row_security():
        with bypass_row_security():
            pass

        assert Student.objects.count() == 1
