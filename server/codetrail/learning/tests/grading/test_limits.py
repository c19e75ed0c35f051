from uuid import uuid4

import pytest

from codetrail.learning.tests.grading.publisher import PROBLEM


def build_units(unit_count):
    """Each unit and its problems are 50 results."""
    return [{"unit_id": uuid4(), "problems": [PROBLEM] * 49} for _ in range(unit_count)]


@pytest.mark.parametrize(("unit_count", "is_refused"), [(50, False), (51, True)])
def test_publish_has_at_most_5000_results(publisher, unit_count, is_refused):
    entries = [{"student_id": uuid4(), "units": build_units(count)} for count in [50, unit_count]]

    response = publisher.post_entries(entries)

    assert (response.json()["code"] == "too_many_results") is is_refused


def test_results_are_counted_before_they_are_validated(publisher):
    entries = [{"units": [{"problems": [{}] * 50}] * 9}] * 100

    assert publisher.post_entries(entries).json()["code"] == "too_many_results"
