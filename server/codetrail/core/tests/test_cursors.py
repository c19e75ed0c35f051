from base64 import b64encode
from urllib.parse import urlencode

import pytest


@pytest.mark.parametrize("position", ["yesterday", "2026-06-01T00:00:00+23:00"])
def test_cursor_with_invalid_position_is_not_found(admin_client, position):
    cursor = b64encode(urlencode({"p": position}).encode()).decode()

    assert admin_client.get("/notices", {"cursor": cursor}).status_code == 404
