from uuid import UUID

import pytest

from codetrail.accounts.models import Academy
from codetrail.core.jobs import process_each_row

pytestmark = pytest.mark.django_db

FAILING_ID = UUID(int=1)
OTHER_ID = UUID(int=2)


def create_academy(row_id):
    Academy.objects.create(id=row_id)
    if row_id == FAILING_ID:
        raise RuntimeError


def test_failure_rolls_back_only_its_own_row():
    process_each_row([FAILING_ID, OTHER_ID], create_academy)

    assert Academy.objects.get().id == OTHER_ID


def test_failed_ids_are_returned():
    assert process_each_row([FAILING_ID, OTHER_ID], create_academy) == [FAILING_ID]
