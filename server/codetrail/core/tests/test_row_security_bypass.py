from contextlib import suppress

import pytest
from django.db import transaction

from codetrail.core.row_security import bypass_row_security
from codetrail.students.models import Student
from tests.database import use_row_security_context


def test_bypass_reads_hidden_rows(student):
    with use_row_security_context(None), bypass_row_security():
        assert Student.objects.count() == 1


def test_bypass_ends_with_its_block(student):
    with use_row_security_context(None):
        with bypass_row_security():
            pass

        assert Student.objects.count() == 0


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
