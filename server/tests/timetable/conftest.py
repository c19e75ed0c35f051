import pytest

# Shows the compared values when an assertion in one of these modules fails.
pytest.register_assert_rewrite(
    "tests.timetable.absence_log",
    "tests.timetable.academy_driver",
    "tests.timetable.machine_base",
    "tests.timetable.reversal_rules",
    "tests.timetable.screen_checks",
)
