"""The recorded storage formats have no unreadable value."""

from datetime import date
from importlib import import_module

from django.apps import apps

from codetrail.learning.models import UnitSummary
from codetrail.learning.tests.factories import AssessmentFactory
from tests.corruption import corrupt_row

migration = import_module("codetrail.learning.migrations.0013_summarize_earlier_results")


def test_unreadable_score_is_omitted(student, unit):
    AssessmentFactory(student=student, unit=unit, score=90, taken_at=date(2026, 5, 1))
    corrupt_row(AssessmentFactory(student=student, unit=unit))
    UnitSummary.objects.all().delete()

    migration.summarize_earlier_results(apps, schema_editor=None)

    assert UnitSummary.objects.get().latest_score == 90
