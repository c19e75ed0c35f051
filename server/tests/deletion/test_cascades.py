import pytest
from django.db import connection, transaction

from codetrail.accounts.models import User
from codetrail.core.deletion import delete_rows
from codetrail.courses.models import Course, Unit
from codetrail.learning.models import Feedback
from codetrail.learning.tests.factories import FeedbackFactory
from codetrail.scheduling.models import CourseClass
from dev.seed.logins import ADMIN_EMAIL
from tests.database import use_row_security_context
from tests.deletion.cascade_check import list_referenced_models

# Results protect these rows, which are archived instead.
RESTRICTED_MODELS = {Course, CourseClass, Unit}


def count_writable_rows_after_deletion(model, user):
    """Delete every row of `model` as `user`, check the foreign keys, and roll back."""
    with transaction.atomic():
        with use_row_security_context(user):
            delete_rows(model.objects.all())
            row_count = len(model.objects.select_for_update())
        connection.check_constraints()
        transaction.set_rollback(True)
    return row_count


def test_rows_of_every_table_are_deleted_with_other_users_dependent_rows(seeded_db):
    admin = User.objects.get(email=ADMIN_EMAIL)
    models = set(list_referenced_models()) - RESTRICTED_MODELS

    assert [model for model in models if count_writable_rows_after_deletion(model, admin)] == []


def test_row_that_the_caller_may_only_read_is_kept(parent, student):
    FeedbackFactory(student=student)

    with use_row_security_context(parent):
        delete_rows(Feedback.objects.all())

    assert Feedback.objects.count() == 1


def test_cascade_under_row_security_fails_a_test(teacher, student):
    feedback = FeedbackFactory(student=student)

    with pytest.raises(AssertionError, match="delete_rows"), use_row_security_context(teacher):
        feedback.delete()
