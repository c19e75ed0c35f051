"""The tests of a module share one tenant, and each of them is rolled back to a savepoint."""

from copy import deepcopy

import pytest
from django.db import connection, transaction
from time_machine import travel

from codetrail.accounts.tests.factories import AcademyFactory
from tests.clock import FROZEN_TIME
from tests.permissions.tenants import create_tenant


@pytest.fixture(scope="module")
def module_tenant(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), transaction.atomic():
        with travel(FROZEN_TIME, tick=False):
            tenant = create_tenant(AcademyFactory())
        # Otherwise each test would check the foreign keys of these rows again.
        connection.check_constraints()
        yield tenant
        transaction.set_rollback(True)


@pytest.fixture
def tenant(db, module_tenant):
    """A copy, because a rollback does not restore the attributes of a model instance."""
    return deepcopy(module_tenant)
