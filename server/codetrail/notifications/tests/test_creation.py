from django.db import connection
from django.test.utils import CaptureQueriesContext

from codetrail.notifications.services.creation import create_notifications
from codetrail.notifications.tests.factories import NotificationFactory


def test_bulk_insert_uses_unnest(parent, student):
    """Without it, a notice to 3,000 guardians takes twice as long."""
    notifications = NotificationFactory.build_batch(2, recipient=parent, student=student)

    with CaptureQueriesContext(connection) as queries:
        create_notifications(notifications)

    assert any("UNNEST" in query["sql"] for query in queries)
