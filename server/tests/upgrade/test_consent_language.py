import pytest

from codetrail.students.models import Consent

pytestmark = [pytest.mark.django_db, pytest.mark.xdist_group("upgrade")]


def test_consents_from_the_app_are_english_after_upgrade():
    assert {consent.text_language for consent in Consent.objects.exclude(parent=None)} == {"en"}


def test_paper_consents_have_no_language_after_upgrade():
    assert {consent.text_language for consent in Consent.objects.filter(parent=None)} == {""}
