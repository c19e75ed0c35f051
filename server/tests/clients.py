from django.db import connection
from django.test import TestCase
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from codetrail.accounts.services.sessions import create_session
from codetrail.core.row_security import APPLICATION_ROLE
from dev.app_headers import APP_HEADERS
from tests.database import clear_row_security_context, use_database_role


class RowSecurityClient(APIClient):
    """Handles a request as the web process does: as the application role, with commit hooks."""

    def __init__(self, *, headers=None):
        super().__init__(headers={**APP_HEADERS, **(headers or {})})

    def request(self, **kwargs):
        with use_database_role(APPLICATION_ROLE), TestCase.captureOnCommitCallbacks(execute=True):
            response = super().request(**kwargs)
            clear_row_security_context()
        return response


def create_client(user):
    """Return a client with a new session of `user`."""
    return create_token_client(create_session(user=user))


def create_token_client(token):
    return RowSecurityClient(headers={"Authorization": f"Bearer {token}"})


def count_queries(send_request):
    with CaptureQueriesContext(connection) as queries:
        response = send_request()
    assert response.status_code < 300
    return len(queries)
