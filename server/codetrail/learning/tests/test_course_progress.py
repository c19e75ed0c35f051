from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from codetrail.learning.course_progress import calculate_course_progress
from codetrail.learning.models import UnitStatus
from codetrail.learning.unit_labels import UnitLabel

status_lists = st.lists(st.sampled_from(UnitStatus.values), min_size=1, max_size=200)


def calculate_progress(statuses):
    units = [UnitLabel(UUID(int=index), index + 1, "Unit") for index in range(len(statuses))]
    statuses_by_id = {UUID(int=index): status for index, status in enumerate(statuses)}
    return calculate_course_progress(units=units, statuses=statuses_by_id)


def test_percent_is_rounded_down():
    assert calculate_progress(["completed", "completed", "in_progress"]).percent == 66


def test_course_without_units_has_no_percent():
    assert calculate_progress([]).percent is None


def test_skipped_unit_is_next():
    assert calculate_progress(["completed", "not_started", "completed"]).next_unit.number == 2


def test_no_unit_is_next_when_all_are_started():
    assert calculate_progress(["completed", "in_progress"]).next_unit is None


def test_several_units_can_be_in_progress():
    progress = calculate_progress(["in_progress", "completed", "in_progress"])

    assert [unit.number for unit in progress.in_progress_units] == [1, 3]


@given(status_lists)
def test_percent_is_less_than_one_below_the_exact_ratio(statuses):
    exact_percent = 100 * statuses.count("completed") / len(statuses)

    assert 0 <= exact_percent - calculate_progress(statuses).percent < 1


@given(status_lists)
def test_percent_is_100_only_when_every_unit_is_completed(statuses):
    assert (calculate_progress(statuses).percent == 100) == (set(statuses) == {"completed"})


@given(st.lists(st.sampled_from(["completed", "in_progress"])), status_lists)
def test_next_unit_is_independent_of_the_units_after_it(started_statuses, later_statuses):
    progress = calculate_progress([*started_statuses, "not_started", *later_statuses])

    assert progress.next_unit.number == len(started_statuses) + 1
