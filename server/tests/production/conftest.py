import secrets

import pytest


@pytest.fixture
def production_environment():
    """The variables that select the production settings. The others keep development values."""
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": secrets.token_hex(32),
        "ALLOWED_HOSTS": "127.0.0.1",
    }
