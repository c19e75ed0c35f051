from datetime import date

import pytest
from django.utils import timezone

from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.selectors.consents import is_consent_missing
from codetrail.students.tests.factories import (
    ConsentFactory,
    GuardianLinkFactory,
    PaperConsentFactory,
    create_consented_parent,
)

TODAY = date(2026, 6, 1)


def get_consent_status(parent):
    return parent.guardian_links.annotate_consent_status().get().consent_status


@pytest.fixture
def withdrawn_parent(student):
    parent = create_consented_parent(student)
    parent.consents.update(withdrawn_at=timezone.now())
    return parent


def test_status_ignores_the_consent_of_another_guardian(student, parent):
    link = GuardianLinkFactory(student=student)

    assert get_consent_status(link.parent) == "pending"


def test_status_after_withdrawal(student, withdrawn_parent):
    assert get_consent_status(withdrawn_parent) == "withdrawn"


def test_consent_is_missing_without_any(student):
    assert is_consent_missing(student=student)


def test_consent_is_missing_if_one_of_two_guardians_withdrew(student, parent, withdrawn_parent):
    assert is_consent_missing(student=student)


def test_consent_is_not_missing_while_a_second_guardian_is_pending(student, parent):
    GuardianLinkFactory(student=student)

    assert not is_consent_missing(student=student)


def test_consent_is_not_missing_after_renewal(student, withdrawn_parent):
    ConsentFactory(student=student, parent=withdrawn_parent)

    assert not is_consent_missing(student=student)


def test_withdrawal_of_an_unlinked_guardian_is_ignored(student, parent, withdrawn_parent):
    withdrawn_parent.guardian_links.all().delete()

    assert not is_consent_missing(student=student)


def test_paper_consent_allows_recording(student):
    PaperConsentFactory(student=student)

    assert is_recording_allowed(student=student, today=TODAY)


def test_one_active_consent_allows_recording(student, parent, withdrawn_parent):
    assert is_recording_allowed(student=student, today=TODAY)


def test_withdrawn_consent_does_not_allow_recording(student, withdrawn_parent):
    assert not is_recording_allowed(student=student, today=TODAY)


@pytest.mark.parametrize(
    ("today", "expected"), [(date(2030, 3, 13), False), (date(2030, 3, 14), True)]
)
def test_recording_needs_no_consent_from_the_14th_birthday(student, today, expected):
    assert is_recording_allowed(student=student, today=today) is expected


def test_withdrawal_applies_to_a_student_who_was_already_checked(student, parent):
    is_recording_allowed(student=student, today=TODAY)

    parent.consents.update(withdrawn_at=timezone.now())

    assert not is_recording_allowed(student=student, today=TODAY)
