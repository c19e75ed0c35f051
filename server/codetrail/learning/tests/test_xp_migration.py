"""The recorded storage format 1 has no entry whose XP equals the formula."""

from importlib import import_module

import pytest
from django.apps import apps

from codetrail.learning.models import GradeEntry
from codetrail.learning.tests.factories import (
    ProblemAttemptFactory,
    StudySessionFactory,
    UnitStatusChangeFactory,
)

migration = import_module("codetrail.learning.migrations.0005_classify_entry_values")


@pytest.mark.parametrize(("xp", "expected_is_typed"), [(180, False), (181, True)])
def test_xp_is_typed_unless_the_formula_gives_it(student, unit, xp, expected_is_typed):
    entry = StudySessionFactory(student=student, minutes=120, xp=xp).entry
    ProblemAttemptFactory(student=student, unit=unit, entry=entry)
    UnitStatusChangeFactory(student=student, unit=unit, entry=entry)

    migration.classify_entry_values(apps, schema_editor=None)

    assert GradeEntry.objects.get().is_xp_typed is expected_is_typed
