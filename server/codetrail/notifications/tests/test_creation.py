from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import translation

from codetrail.accounts.tests.factories import UserFactory
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.services.creation import (
    create_notifications,
    update_notification_texts,
)
from codetrail.notifications.tests.pushes import build_notice


def build_language_text():
    return MessageText(translation.get_language(), "")


def capture_creation_queries(recipients):
    with CaptureQueriesContext(connection) as queries:
        create_notifications([build_notice(recipient) for recipient in recipients])
    return queries


def test_bulk_insert_uses_unnest(parent, teacher):
    """Without it, a notice to 3,000 guardians takes twice as long."""
    queries = capture_creation_queries([parent, teacher])

    assert any("UNNEST" in query["sql"] for query in queries)


def test_query_count_is_independent_of_recipients_and_languages(academy, parent, teacher):
    korean_users = UserFactory.create_batch(3, academy=academy, language="ko")
    expected_count = len(capture_creation_queries([parent]))

    assert len(capture_creation_queries([teacher, *korean_users])) == expected_count


def test_text_is_built_in_each_recipients_language(academy, parent):
    korean_user = UserFactory(academy=academy, language="ko")

    create_notifications(
        [build_notice(user, build_text=build_language_text) for user in [parent, korean_user]]
    )

    assert parent.notifications.get().title == "en"
    assert korean_user.notifications.get().title == "ko"


def test_updated_text_is_built_in_each_recipients_language(academy, parent):
    korean_user = UserFactory(academy=academy, language="ko")
    create_notifications([build_notice(parent), build_notice(korean_user)])

    update_notification_texts(idempotency_key="notice", build_text=build_language_text)

    assert parent.notifications.get().title == "en"
    assert korean_user.notifications.get().title == "ko"


def test_deleted_recipient_does_not_block_the_others(academy, parent):
    deleted_user = UserFactory.build(academy=academy)

    create_notifications([build_notice(deleted_user), build_notice(parent)])

    assert parent.notifications.count() == 1
