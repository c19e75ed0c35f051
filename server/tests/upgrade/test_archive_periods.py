"""Storage formats 1 and 2 have no date on which a student was archived."""

import pytest

from tests.clients import create_token_client

pytestmark = [pytest.mark.django_db, pytest.mark.xdist_group("upgrade")]


def test_archived_student_left_when_the_last_enrollment_ended(manifest):
    client = create_token_client(manifest["tokens"]["admin"])

    page = client.get("/admin/month/students", {"month": "2026-05", "group": "left"}).json()

    assert [(row["name"], row["left_on"]) for row in page["results"]] == [
        ("Léo Shin", "2026-05-17")
    ]
