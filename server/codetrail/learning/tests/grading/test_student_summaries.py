"""Students lists its reasons from the summaries, which must follow every change of a grade."""

from datetime import date
from functools import partial

import pytest

from codetrail.courses.tests.factories import CourseFactory, UnitFactory
from codetrail.learning.models import StudentSummary
from codetrail.learning.tests.factories import AssessmentFactory
from codetrail.learning.tests.grading.publisher import FEEDBACK
from tests.clients import create_client
from tests.concurrency import run_interleaved

EARLIER_DATE = "2026-05-27"


def get_summary():
    return StudentSummary.objects.get()


def test_edited_score_replaces_the_latest(publisher, unit):
    publisher.post_unit(unit, score=40)

    publisher.post_unit(unit, score=90)

    assert get_summary().latest_score == 90


def test_editing_one_score_keeps_the_entrys_lower_one(publisher, course, unit, time_machine):
    low_grades = {"unit_id": UnitFactory(course=course).id, "score": 20}
    publisher.post_entry(units=[low_grades, {"unit_id": unit.id, "score": 95}])
    time_machine.shift(60)

    publisher.post_entry(units=[low_grades, {"unit_id": unit.id, "score": 96}])

    assert get_summary().latest_score == 20


def test_backdated_score_is_not_the_latest(publisher, unit):
    publisher.post_unit(unit, score=90)

    publisher.post_unit(unit, score=40, date=EARLIER_DATE)

    assert get_summary().latest_score == 90


def test_deleting_an_entry_restores_the_earlier_score(publisher, unit):
    publisher.post_unit(unit, score=40, date=EARLIER_DATE)
    publisher.post_unit(unit, score=90)

    publisher.post_entry()

    assert get_summary().latest_score == 40


def test_score_of_zero_is_kept(publisher, unit):
    publisher.post_unit(unit, score=0)

    assert get_summary().latest_score == 0


def test_feedback_without_an_attitude_keeps_the_earlier_attitude(publisher):
    publisher.post_entry(feedback=FEEDBACK, date=EARLIER_DATE)

    publisher.post_entry(feedback={"comment": "Good."})

    assert (get_summary().latest_attitude, get_summary().last_feedback_on) == (4, date(2026, 6, 1))


def test_removing_the_only_feedback_clears_its_values(publisher):
    publisher.post_entry(feedback=FEEDBACK)

    publisher.post_entry(minutes=60)

    assert (get_summary().latest_attitude, get_summary().last_feedback_on) == (None, None)


def test_archiving_a_unit_restores_the_earlier_score(admin_client, publisher, course, unit):
    publisher.post_unit(UnitFactory(course=course), score=40, date=EARLIER_DATE)
    publisher.post_unit(unit, score=90)

    admin_client.put(f"/units/{unit.id}/archive")

    assert get_summary().latest_score == 40


def test_restoring_a_unit_restores_its_score(admin_client, publisher, unit):
    publisher.post_unit(unit, score=40)
    admin_client.put(f"/units/{unit.id}/archive")

    admin_client.delete(f"/units/{unit.id}/archive")

    assert get_summary().latest_score == 40


@pytest.mark.django_db(transaction=True)
def test_concurrent_archiving_in_two_courses_leaves_no_score(admin, academy, student):
    units = [UnitFactory(course=CourseFactory(academy=academy)) for _ in range(2)]
    for unit in units:
        AssessmentFactory(student=student, unit=unit)
    requests = [partial(create_client(admin).put, f"/units/{unit.id}/archive") for unit in units]

    run_interleaved(*requests, sql_pattern='^INSERT INTO "learning_studentsummary"')

    assert get_summary().latest_score is None
