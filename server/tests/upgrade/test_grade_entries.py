"""The fields that storage format 1 did not have."""

import pytest

from tests.clients import create_token_client
from tests.upgrade.storage_format import list_storage_formats

pytestmark = [
    pytest.mark.django_db,
    pytest.mark.xdist_group("upgrade"),
    pytest.mark.parametrize(
        "storage_format", list_storage_formats()[:1], indirect=True, scope="package", ids=str
    ),
]


@pytest.fixture
def client(manifest):
    return create_token_client(manifest["tokens"]["teacher"])


@pytest.fixture
def entries(client):
    return client.get("/grade-entries").json()["results"]


def test_xp_that_differs_from_the_formula_is_typed(entries):
    assert [(entry["xp"], entry["is_xp_typed"]) for entry in entries] == [(None, True), (120, True)]


def test_only_blank_values_follow_the_shared_ones(entries):
    assert [entry["shared_fields"] for entry in entries] == [
        ["attitude", "homework", "unit"],
        ["homework", "unit"],
    ]


def test_published_sheet_has_blank_shared_values(client, entries):
    query = {"class_id": entries[1]["class_id"], "date": entries[1]["date"]}

    shared = client.get("/grading", query).json()["sheet"]["shared"]

    assert (shared["minutes"], shared["comment"]) == (None, "")
