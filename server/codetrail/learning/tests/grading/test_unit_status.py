from datetime import date

from codetrail.learning.models import UnitProgress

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


def test_class_wide_status_does_not_lower_an_own_status_of_the_same_day(publisher, unit):
    publisher.post_unit(unit, status="completed")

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
