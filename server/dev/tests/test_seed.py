import pytest
from django.core.management import call_command

from codetrail.accounts.models import Academy
from codetrail.courses.models import Course, Track

pytestmark = pytest.mark.django_db


def test_second_run_creates_no_academy():
    call_command("seed")
    call_command("seed")

    assert Academy.objects.count() == 1


def test_seed_has_a_course_on_every_track():
    call_command("seed")

    assert set(Course.objects.values_list("track", flat=True)) == set(Track.values)
