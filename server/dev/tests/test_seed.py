import pytest
from django.core.management import call_command

from codetrail.accounts.models import Academy, User
from codetrail.courses.models import Course, Track
from dev.seed.logins import PARENT_EMAIL
from tests.clients import create_client

pytestmark = pytest.mark.usefixtures("seeded_db")


def test_second_run_creates_no_academy():
    call_command("seed")

    assert Academy.objects.count() == 1


def test_seed_has_a_course_on_every_track():
    assert set(Course.objects.values_list("track", flat=True)) == set(Track.values)


def test_featured_student_has_one_weak_unit():
    client = create_client(User.objects.get(email=PARENT_EMAIL))
    children = client.get("/me").json()["children"]
    [child_id] = [child["id"] for child in children if child["name"] == "Mina Park"]

    [course_results] = client.get(f"/students/{child_id}/results").json()

    weak_results = [result for result in course_results["unit_results"] if result["weak_reason"]]
    assert [result["unit"]["title"] for result in weak_results] == ["Loops"]
