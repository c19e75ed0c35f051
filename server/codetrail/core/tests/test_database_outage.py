import pytest
from django.db import connection
from django.test import Client

from dev.app_headers import APP_HEADERS


@pytest.fixture
def client_without_database(transactional_db, tmp_path):
    """Directs the connection to a socket directory in which no server listens."""
    connection.close()
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setitem(connection.settings_dict, "HOST", str(tmp_path))
        headers = {**APP_HEADERS, "Authorization": "Bearer session-token"}
        yield Client(headers=headers, raise_request_exception=False)


def test_probe_succeeds_with_the_database(db):
    assert Client().get("/health/database").status_code == 204


@pytest.mark.parametrize("path", ["/health/database", "/me"])
def test_outage_has_its_own_error_code(client_without_database, path):
    response = client_without_database.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
