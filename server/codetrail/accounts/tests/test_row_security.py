import pytest
from django.db import ProgrammingError

from codetrail.accounts.models import User
from codetrail.students.tests.factories import create_consented_parent
from tests.database import execute_sql, select_visible_ids, use_row_security_context


def test_parent_reads_staff_but_not_another_guardian(parent, teacher, student):
    create_consented_parent(student)

    assert select_visible_ids(parent, User) == {parent.id, teacher.id}


def test_parent_cannot_change_own_role(parent):
    with pytest.raises(ProgrammingError, match="row-level"), use_row_security_context(parent):
        execute_sql("UPDATE accounts_user SET role = 'admin'")
