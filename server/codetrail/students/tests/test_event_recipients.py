import pytest

from codetrail.accounts.models import SESSION_IDLE_TIMEOUT, Role
from codetrail.accounts.services.sessions import create_session
from codetrail.accounts.tests.factories import AcademyFactory, UserFactory
from codetrail.realtime.events import Event
from codetrail.students.events import emit_for_students
from codetrail.students.tests.factories import GuardianLinkFactory, StudentFactory


@pytest.fixture
def list_recipient_ids(academy, emitted_events, django_capture_on_commit_callbacks):
    """Emits one event for each student, and returns the user ids that each event reached."""

    def emit_events(students):
        payloads = {student.id: {} for student in students}
        with django_capture_on_commit_callbacks(execute=True):
            emit_for_students(Event.STUDENT_CHANGED, payloads, academy_id=academy.id)
        return [event.user_ids for event in emitted_events]

    return emit_events


def test_event_reaches_the_guardian_and_the_staff(list_recipient_ids, student, parent, teacher):
    create_session(user=parent)
    create_session(user=teacher)

    assert list_recipient_ids([student]) == [{parent.id, teacher.id}]


def test_consent_for_one_child_does_not_cover_a_sibling(list_recipient_ids, student, parent):
    sibling = StudentFactory(academy=student.academy)
    GuardianLinkFactory(parent=parent, student=sibling)
    create_session(user=parent)

    assert list_recipient_ids([student, sibling]) == [{parent.id}, set()]


def test_event_does_not_reach_the_staff_of_another_academy(list_recipient_ids, student):
    create_session(user=UserFactory(academy=AcademyFactory(), role=Role.ADMIN))

    assert list_recipient_ids([student]) == [set()]


def test_event_does_not_reach_an_expired_session(list_recipient_ids, student, parent, time_machine):
    create_session(user=parent)
    time_machine.shift(SESSION_IDLE_TIMEOUT)

    assert list_recipient_ids([student]) == [set()]
