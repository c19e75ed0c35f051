import pytest

from codetrail.notifications.tasks import deliver_pushes


@pytest.fixture
def stopped_worker(monkeypatch):
    """Discards each enqueued push task. Calling `deliver_pushes()` directly still delivers."""
    monkeypatch.setattr(deliver_pushes, "apply_async", lambda *args, **kwargs: None)
