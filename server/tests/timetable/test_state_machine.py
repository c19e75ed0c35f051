"""Applies random timetable changes, reports, check-ins and clock advances through the API."""

import os

import hypothesis
import pytest
from hypothesis.stateful import run_state_machine_as_test

from tests.timetable.reversal_rules import ReversalRules

RUN_COUNT = int(os.environ.get("TIMETABLE_RUN_COUNT", "6"))
STEP_COUNT = int(os.environ.get("TIMETABLE_STEP_COUNT", "25"))


@pytest.mark.django_db
@pytest.mark.usefixtures("emitted_events")
def test_invariants_hold_after_every_step(time_machine, settings):
    settings.PREVIEWS_PER_HOUR = 10 * STEP_COUNT
    run_settings = hypothesis.settings(max_examples=RUN_COUNT, stateful_step_count=STEP_COUNT)

    run_state_machine_as_test(lambda: ReversalRules(time_machine), settings=run_settings)
