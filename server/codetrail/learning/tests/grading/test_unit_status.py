from datetime import date

import pytest

from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.models import UnitProgress
from codetrail.learning.tests.grading.publisher import PROBLEM

YESTERDAY = "2026-05-31"


def get_status():
    return UnitProgress.objects.get().status


def test_class_wide_status_raises_the_students_status(publisher, unit):
    publisher.post_unit(unit, date=YESTERDAY, status="in_progress")

    publisher.post_unit(unit, status="completed", is_status_class_wide=True)

    assert get_status() == "completed"


def test_class_wide_status_does_not_lower_an_earlier_status(publisher, unit):
    publisher.post_unit(unit, date=YESTERDAY, status="completed")

    publisher.post_unit(unit, status="in_progress", is_status_class_wide=True)

    assert get_status() == "completed"


def test_class_wide_status_does_not_lower_a_backdated_status(publisher, unit):
    publisher.post_unit(unit, status="in_progress", is_status_class_wide=True)

    publisher.post_unit(unit, date=YESTERDAY, status="completed")

    assert get_status() == "completed"


def test_class_wide_status_can_be_corrected(publisher, unit):
    publisher.post_unit(unit, status="completed", is_status_class_wide=True)

    publisher.post_unit(unit, status="in_progress", is_status_class_wide=True)

    assert get_status() == "in_progress"


def test_own_status_can_lower_an_earlier_status(publisher, unit):
    publisher.post_unit(unit, date=YESTERDAY, status="completed")

    publisher.post_unit(unit, status="in_progress")

    assert get_status() == "in_progress"


def test_backdated_status_does_not_replace_a_later_one(publisher, unit):
    publisher.post_unit(unit, status="completed")

    publisher.post_unit(unit, date=YESTERDAY, status="in_progress")

    assert get_status() == "completed"


def test_deleting_an_entry_restores_the_earlier_status(publisher, unit):
    publisher.post_unit(unit, date=YESTERDAY, status="in_progress")
    publisher.post_unit(unit, status="completed")

    publisher.post_entry()

    assert get_status() == "in_progress"


def test_deleting_the_only_entry_removes_the_status(publisher, unit):
    publisher.post_unit(unit, status="completed")

    publisher.post_entry()

    assert UnitProgress.objects.count() == 0


def test_repeated_status_keeps_the_date_on_which_it_was_reached(publisher, unit):
    publisher.post_unit(unit, date=YESTERDAY, status="completed")

    publisher.post_unit(unit, status="completed")

    assert UnitProgress.objects.get().reached_on == date(2026, 5, 31)


@pytest.mark.parametrize("work", [{"score": 55}, {"problems": [PROBLEM]}])
def test_result_starts_its_unit(publisher, unit, work):
    publisher.post_unit(unit, **work)

    assert get_status() == "in_progress"


def test_minutes_start_the_entrys_first_unit(publisher, unit):
    publisher.post_entry(minutes=90, units=[{"unit_id": unit.id}])

    assert get_status() == "in_progress"


def test_retest_does_not_reopen_a_completed_unit(publisher, unit):
    publisher.post_unit(unit, date=YESTERDAY, status="completed")

    publisher.post_unit(unit, score=70)

    assert get_status() == "completed"


def test_deleting_the_only_work_removes_the_status(publisher, unit):
    publisher.post_entry(minutes=90, units=[{"unit_id": unit.id}])

    publisher.post_entry()

    assert UnitProgress.objects.count() == 0


def test_finishing_a_unit_does_not_start_the_next(publisher, unit, course):
    UnitFactory(course=course)

    publisher.post_entry(minutes=90, units=[{"unit_id": unit.id, "status": "completed"}])

    assert UnitProgress.objects.get().unit == unit


def test_next_sheet_opens_on_the_unit_after_a_finished_one(publisher, unit, course):
    next_unit = UnitFactory(course=course)

    publisher.post_unit(unit, date=YESTERDAY, status="completed")

    assert publisher.get_row()["current_unit_id"] == str(next_unit.id)
