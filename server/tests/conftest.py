import pytest

from tests.permissions.tenants import create_tenant


@pytest.fixture
def tenant(academy):
    return create_tenant(academy)
