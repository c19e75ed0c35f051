from datetime import date
from importlib import import_module

import pytest
from django.apps import apps

from codetrail.courses.tests.factories import UnitFactory
from codetrail.courses.tests.request_bodies import build_unit_body
from codetrail.learning.tests.factories import UnitProgressFactory, UnitStatusChangeFactory
from codetrail.notifications.tests.pushes import list_push_titles, list_pushes, register_device
from codetrail.scheduling.models import Enrollment
from codetrail.students.tests.factories import create_consented_parent

COMPLETION = "Mina Park completed Python Beginner"
WITHDRAWAL = "Correction: Mina Park’s certificate is withdrawn"
CERTIFICATE = {"unit_count": 2, "completed_on": "2026-05-27"}


@pytest.fixture(autouse=True)
def _register_device(parent):
    register_device(parent)


@pytest.fixture
def last_unit(publisher, course, unit):
    """The second of two units. The first is completed."""
    last_unit = UnitFactory(course=course)
    publisher.post_unit(unit, date="2026-05-25", status="completed")
    return last_unit


@pytest.fixture
def complete_course(publisher, last_unit):
    return lambda: publisher.post_unit(last_unit, date="2026-05-27", status="completed")


@pytest.fixture
def get_certificate(parent_client, student, course):
    path = f"/students/{student.id}/courses/{course.id}/progress"
    return lambda: parent_client.get(path).json()["certificate"]


@pytest.fixture
def add_unit(admin_client, course):
    return lambda: admin_client.post(f"/courses/{course.id}/units", {"units": [build_unit_body()]})


@pytest.fixture
def archived_unit(admin_client, last_unit):
    """The student's only open unit."""
    admin_client.put(f"/units/{last_unit.id}/archive")
    return last_unit


@pytest.fixture
def _complete_before_upgrade(student, unit):
    UnitStatusChangeFactory(student=student, unit=unit, date=date(2026, 5, 4))
    UnitProgressFactory(student=student, unit=unit, reached_on=date(2026, 5, 4))
    run_migration()


def run_migration():
    migration = import_module("codetrail.learning.migrations.0007_record_earlier_completions")
    migration.record_earlier_completions(apps, None)


def test_course_with_an_open_unit_has_no_certificate(last_unit, get_certificate):
    assert get_certificate() is None


def test_course_without_units_has_no_certificate(enrollment, get_certificate):
    assert get_certificate() is None


def test_certificate_has_the_date_of_the_last_unit(complete_course, get_certificate):
    complete_course()

    assert get_certificate() == CERTIFICATE


def test_push_links_to_the_course(complete_course, parent, course):
    complete_course()

    assert [push["link"]["target"] for push in list_pushes(parent)] == [str(course.id)]


def test_completing_the_last_unit_again_sends_no_second_push(
    complete_course, publisher, last_unit, parent
):
    complete_course()

    publisher.post_unit(last_unit, status="completed", score=90)

    assert list_push_titles(parent) == [COMPLETION]


def test_toggle_stops_the_push(complete_course, parent_client, parent):
    preference = {"type": "course_completion", "enabled": False}
    parent_client.post("/me/notification-preferences", preference)

    complete_course()

    assert list_push_titles(parent) == []


def test_completion_is_listed_in_the_inbox(complete_course, parent_client, course):
    complete_course()

    [item] = parent_client.get("/inbox").json()["results"]

    assert item["completion_message"]["course_id"] == str(course.id)


def test_completion_after_the_enrollment_ended_is_pushed(complete_course, parent):
    Enrollment.objects.update(started_at=date(2026, 5, 4), ended_at=date(2026, 5, 27))

    complete_course()

    assert list_push_titles(parent) == [COMPLETION]


def test_reopening_a_unit_withdraws_the_certificate(
    complete_course, publisher, unit, get_certificate
):
    complete_course()

    publisher.post_unit(unit, status="in_progress")

    assert get_certificate() is None


def test_deleting_the_entry_sends_a_correction(complete_course, publisher, parent):
    complete_course()

    publisher.post_entry(date="2026-05-27")

    assert list_push_titles(parent) == [WITHDRAWAL, COMPLETION]


def test_reopening_a_second_unit_sends_no_second_correction(
    complete_course, publisher, unit, parent
):
    complete_course()
    publisher.post_entry(date="2026-05-27")

    publisher.post_unit(unit, status="in_progress")

    assert list_push_titles(parent) == [WITHDRAWAL, COMPLETION]


def test_completion_after_a_withdrawal_is_pushed_again(complete_course, publisher, parent):
    complete_course()
    publisher.post_entry(date="2026-05-27")

    complete_course()

    assert list_push_titles(parent) == [COMPLETION, WITHDRAWAL, COMPLETION]


def test_guardian_who_joined_later_gets_the_correction(complete_course, publisher, student):
    complete_course()
    later_parent = create_consented_parent(student)

    publisher.post_entry(date="2026-05-27")

    assert later_parent.notifications.get().title == WITHDRAWAL


def test_added_unit_keeps_the_certificate(complete_course, publisher, course, get_certificate):
    complete_course()

    publisher.post_unit(UnitFactory(course=course), status="in_progress")

    assert get_certificate() == CERTIFICATE


def test_completing_an_added_unit_extends_the_certificate(
    complete_course, publisher, course, get_certificate
):
    complete_course()

    publisher.post_unit(UnitFactory(course=course), status="completed")

    assert get_certificate() == {"unit_count": 3, "completed_on": "2026-06-01"}


def test_undoing_an_added_unit_returns_to_the_first_certificate(
    complete_course, publisher, course, get_certificate
):
    complete_course()
    publisher.post_unit(UnitFactory(course=course), status="completed")

    publisher.post_entry()

    assert get_certificate() == CERTIFICATE


def test_redo_restores_the_certificate_despite_an_added_unit(
    complete_course, publisher, course, get_certificate
):
    complete_course()
    UnitFactory(course=course)
    publisher.post_entry(date="2026-05-27")

    complete_course()

    assert get_certificate() == CERTIFICATE


def test_archived_unit_stays_on_the_certificate(
    complete_course, admin_client, last_unit, get_certificate
):
    complete_course()

    admin_client.put(f"/units/{last_unit.id}/archive")

    assert get_certificate() == CERTIFICATE


def test_extended_certificate_keeps_its_units_after_an_added_unit(
    complete_course, publisher, course, add_unit, get_certificate
):
    complete_course()
    publisher.post_unit(UnitFactory(course=course), status="completed")

    add_unit()

    assert get_certificate() == {"unit_count": 3, "completed_on": "2026-06-01"}


def test_extended_certificate_keeps_its_archived_unit(
    complete_course, publisher, course, admin_client, get_certificate
):
    complete_course()
    added_unit = UnitFactory(course=course)
    publisher.post_unit(added_unit, status="completed")

    admin_client.put(f"/units/{added_unit.id}/archive")

    assert get_certificate() == {"unit_count": 3, "completed_on": "2026-06-01"}


def test_archiving_the_only_open_unit_gives_a_certificate(archived_unit, get_certificate):
    assert get_certificate() == {"unit_count": 1, "completed_on": "2026-05-25"}


def test_archiving_the_only_open_unit_twice_sends_one_push(admin_client, archived_unit, parent):
    admin_client.put(f"/units/{archived_unit.id}/archive")

    assert list_push_titles(parent) == [COMPLETION]


def test_archiving_one_of_two_open_units_sends_no_push(admin_client, last_unit, add_unit, parent):
    add_unit()

    admin_client.put(f"/units/{last_unit.id}/archive")

    assert list_push_titles(parent) == []


def test_added_unit_keeps_the_certificate_from_archiving(archived_unit, add_unit, get_certificate):
    add_unit()

    assert get_certificate() == {"unit_count": 1, "completed_on": "2026-05-25"}


def test_restoring_the_only_open_unit_removes_that_certificate(
    admin_client, archived_unit, get_certificate
):
    admin_client.delete(f"/units/{archived_unit.id}/archive")

    assert get_certificate() is None


def test_restoring_the_only_open_unit_sends_a_correction(admin_client, archived_unit, parent):
    admin_client.delete(f"/units/{archived_unit.id}/archive")

    assert list_push_titles(parent) == [WITHDRAWAL, COMPLETION]


def test_restored_unit_keeps_a_certificate_from_a_publish(
    complete_course, admin_client, course, get_certificate
):
    earlier_unit = UnitFactory(course=course, archived=True)
    complete_course()

    admin_client.delete(f"/units/{earlier_unit.id}/archive")

    assert get_certificate() == CERTIFICATE


def test_upgrade_records_a_certificate_from_archiving(last_unit, add_unit, get_certificate):
    last_unit.archived = True
    last_unit.save()
    migration = import_module("codetrail.learning.migrations.0011_record_archive_completions")

    migration.record_archive_completions(apps, None)
    add_unit()

    assert get_certificate() == {"unit_count": 1, "completed_on": "2026-05-25"}


@pytest.mark.usefixtures("_complete_before_upgrade")
def test_earlier_completion_keeps_its_certificate_after_an_added_unit(course, get_certificate):
    UnitFactory(course=course)

    assert get_certificate() == {"unit_count": 1, "completed_on": "2026-05-04"}


@pytest.mark.usefixtures("_complete_before_upgrade")
def test_earlier_completion_is_not_announced(publisher, unit, parent):
    publisher.post_unit(unit, status="completed")

    assert list_push_titles(parent) == []


@pytest.mark.usefixtures("_complete_before_upgrade")
def test_reopening_an_earlier_completion_sends_a_correction(publisher, unit, parent):
    publisher.post_unit(unit, status="in_progress")

    assert list_push_titles(parent) == [WITHDRAWAL]


def test_course_that_was_open_at_the_upgrade_is_announced(complete_course, parent):
    run_migration()

    complete_course()

    assert list_push_titles(parent) == [COMPLETION]
