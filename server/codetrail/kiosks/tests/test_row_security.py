from django.apps import apps
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.accounts.services.sessions import authenticate_session
from codetrail.kiosks.authentication import KioskTokenAuthentication
from codetrail.kiosks.models import Kiosk, StudentNumber
from codetrail.kiosks.tests.factories import KioskFactory, StudentNumberFactory
from codetrail.students.tests.factories import StudentFactory
from tests.database import select_visible_ids, use_row_security_context


def test_authenticated_kiosk_reads_no_row_of_its_academy(seeded_db):
    kiosk = KioskFactory(academy=Academy.objects.get())

    with use_row_security_context(None), timezone.override(None):
        KioskTokenAuthentication().authenticate_credentials(str(kiosk.id))
        readable_models = [model for model in apps.get_models() if model._base_manager.exists()]

    assert readable_models == []


def test_kiosk_token_is_no_session_for_a_socket(kiosk):
    assert authenticate_session(token=str(kiosk.id)) is None


def test_teacher_reads_no_kiosk(teacher, kiosk):
    assert select_visible_ids(teacher, Kiosk) == set()


def test_guardian_reads_only_the_number_of_their_child(parent, academy, student_number):
    StudentNumberFactory(student=StudentFactory(academy=academy), number="1009")

    assert select_visible_ids(parent, StudentNumber) == {student_number.id}


def test_guardian_cannot_change_a_number(parent, student_number):
    with use_row_security_context(parent):
        assert StudentNumber.objects.update(number="1009") == 0
