import pytest

from dev.app_headers import APP_HEADERS


@pytest.fixture
def set_request_language(monkeypatch):
    """Sets the Accept-Language header of the clients that are created afterwards."""

    def set_language(language):
        monkeypatch.setitem(APP_HEADERS, "Accept-Language", language)

    return set_language
