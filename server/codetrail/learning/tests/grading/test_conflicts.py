from dataclasses import replace
from functools import partial
from uuid import uuid4

import pytest

from codetrail.learning.models import StudySession
from tests.concurrency import run_concurrently


@pytest.fixture
def colleague(publisher, admin_client):
    return replace(publisher, client=admin_client)


@pytest.fixture
def post_draft(publisher):
    """Sends the requests of one draft that started before anything was published."""
    return partial(publisher.post_entry, publish_id=uuid4(), base_revision=None)


def test_retry_returns_the_first_result(post_draft):
    first_response = post_draft(minutes=30)

    assert post_draft(minutes=30).json() == first_response.json()


def test_retry_with_an_edited_draft_is_saved(post_draft):
    post_draft(minutes=30)

    post_draft(minutes=45)

    assert StudySession.objects.get().minutes == 45


def test_conflict_is_reported_for_its_student(post_draft, colleague):
    colleague.post_entry(minutes=45)

    body = post_draft(minutes=30).json()

    assert (body["code"], list(body["fields"])) == ("edit_conflict", ["entries.0.base_revision"])


def test_retry_does_not_overwrite_a_colleagues_edit(post_draft, colleague):
    post_draft(minutes=30)
    colleague.post_entry(minutes=45)

    post_draft(minutes=30)

    assert StudySession.objects.get().minutes == 45


def test_colleague_does_not_overwrite_an_edited_retry(post_draft, colleague):
    [entry] = post_draft(minutes=30).json()
    post_draft(minutes=40)

    assert colleague.post_entry(base_revision=entry["revision"], minutes=45).status_code == 409


def test_edit_of_a_deleted_entry_is_refused(publisher, colleague):
    [entry] = publisher.post_entry(minutes=30).json()
    colleague.post_entry()

    assert publisher.post_entry(base_revision=entry["revision"], minutes=40).status_code == 409


def test_deletion_of_an_edited_entry_is_refused(publisher, colleague):
    [entry] = publisher.post_entry(minutes=30).json()
    colleague.post_entry(minutes=45)

    assert publisher.post_entry(base_revision=entry["revision"]).status_code == 409


def test_one_of_two_concurrent_publishes_is_refused(transactional_db, post_draft, colleague):
    responses = run_concurrently(
        [
            partial(post_draft, minutes=30),
            partial(colleague.post_entry, base_revision=None, minutes=45),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_concurrent_retries_both_succeed(transactional_db, post_draft):
    responses = run_concurrently([partial(post_draft, minutes=30)] * 2)

    assert [response.status_code for response in responses] == [200, 200]
