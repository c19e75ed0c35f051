"""Migrates the data of each released storage format, and repeats that release's requests."""

from datetime import timedelta

import pytest
from django.utils import timezone

from codetrail.scheduling.models import Lesson
from tests.clients import RowSecurityClient, create_token_client
from tests.upgrade.observations import REQUEST_FUNCTIONS, deliver_pending_messages
from tests.upgrade.storage_format import list_storage_formats, read_yaml

pytestmark = [pytest.mark.django_db, pytest.mark.xdist_group("upgrade")]

CASES = [
    pytest.param(storage_format, path, id=f"{storage_format}-{path.stem}")
    for storage_format in list_storage_formats()
    for path in sorted(storage_format.cases_directory.iterdir())
]


def remove_added_fields(actual, expected):
    """Return `actual` without the keys, at any depth, that `expected` does not have."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {
            key: remove_added_fields(value, expected[key])
            for key, value in actual.items()
            if key in expected
        }
    if isinstance(actual, list) and isinstance(expected, list):
        return [*map(remove_added_fields, actual, expected), *actual[len(expected) :]]
    return actual


@pytest.mark.parametrize(
    ("storage_format", "case_path"), CASES, indirect=["storage_format"], scope="package"
)
def test_response_is_unchanged_after_upgrade(manifest, case_path):
    case = read_yaml(case_path)
    user = case["user"]
    client = create_token_client(manifest["tokens"][user]) if user else RowSecurityClient()

    response = REQUEST_FUNCTIONS[case["function"]](client, **case["arguments"])

    assert remove_added_fields(response, case["response"]) == case["response"]


@pytest.mark.parametrize("channel", ["emails", "pushes"])
def test_pending_messages_are_delivered_once_after_upgrade(storage_format, channel, time_machine):
    expected_deliveries = read_yaml(storage_format.deliveries_path)
    time_machine.move_to(expected_deliveries["delivered_at"], tick=False)

    assert deliver_pending_messages()[channel] == expected_deliveries[channel]


def test_cutoff_is_not_repeated_for_earlier_days_after_upgrade():
    lessons = Lesson.objects.filter(ends_at__lt=timezone.now() - timedelta(days=1))

    assert set(lessons.values_list("is_cutoff_done", flat=True)) == {True}
