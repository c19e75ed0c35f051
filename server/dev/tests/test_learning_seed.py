import pytest
from django.core.management import call_command

from codetrail.accounts.models import User
from dev.seed.logins import PARENT_EMAIL
from tests.clients import create_client

pytestmark = pytest.mark.django_db


def test_seeded_parents_first_child_has_one_weak_unit():
    call_command("seed")
    client = create_client(User.objects.get(email=PARENT_EMAIL))
    child_id = client.get("/me").json()["children"][0]["id"]

    [course_results] = client.get(f"/students/{child_id}/results").json()

    weak_results = [result for result in course_results["unit_results"] if result["weak_reason"]]
    assert [result["unit"]["title"] for result in weak_results] == ["Loops"]
