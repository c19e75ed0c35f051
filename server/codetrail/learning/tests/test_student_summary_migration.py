"""The recorded storage formats have no student with a low score or attitude."""

from datetime import date
from importlib import import_module

from django.apps import apps

from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.models import StudentSummary
from codetrail.learning.tests.factories import AssessmentFactory, FeedbackFactory
from tests.corruption import corrupt_row

migration = import_module("codetrail.learning.migrations.0016_summarize_earlier_students")


def create_summary():
    StudentSummary.objects.all().delete()
    migration.summarize_earlier_students(apps, schema_editor=None)
    return StudentSummary.objects.get()


def test_lowest_score_of_the_latest_day_is_stored(student, course):
    for score, day in [(10, 1), (55, 2), (90, 2)]:
        unit = UnitFactory(course=course)
        AssessmentFactory(student=student, unit=unit, score=score, taken_at=date(2026, 5, day))

    assert create_summary().latest_score == 55


def test_retest_on_the_same_day_replaces_the_score(student, unit, time_machine):
    AssessmentFactory(student=student, unit=unit, score=20)
    time_machine.shift(60)
    AssessmentFactory(student=student, unit=unit, score=90)

    assert create_summary().latest_score == 90


def test_score_of_an_archived_unit_is_omitted(student, course):
    AssessmentFactory(student=student, unit=UnitFactory(course=course, archived=True))

    assert create_summary().latest_score is None


def test_unreadable_score_is_omitted(student, unit):
    corrupt_row(AssessmentFactory(student=student, unit=unit))

    assert create_summary().latest_score is None


def test_latest_attitude_and_feedback_date_are_stored(student):
    for day, attitude in enumerate([5, 2, None], start=1):
        FeedbackFactory(student=student, class_date=date(2026, 5, day), attitude=attitude)

    summary = create_summary()

    assert (summary.latest_attitude, summary.last_feedback_on) == (2, date(2026, 5, 3))
