from django.utils import timezone

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.meetings.models import MeetingSlot
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.database import execute_sql, select_visible_ids, use_row_security_context


def test_parent_reads_own_meetings_and_open_slots(parent, slot, meeting):
    assert select_visible_ids(parent, MeetingSlot) == {slot.id, meeting.id}


def test_other_guardian_of_the_child_reads_no_meeting(student, meeting):
    assert select_visible_ids(create_consented_parent(student), MeetingSlot) == set()


def test_parent_of_another_class_reads_no_open_slot(academy, slot):
    other_parent = create_consented_parent(StudentFactory(academy=academy))

    assert select_visible_ids(other_parent, MeetingSlot) == set()


def test_parent_reads_nothing_after_withdrawal(parent, slot, meeting):
    parent.consents.update(withdrawn_at=timezone.now())

    assert select_visible_ids(parent, MeetingSlot) == set()


def test_other_teacher_reads_no_meeting(academy, meeting):
    other_teacher = UserFactory(academy=academy, role=Role.TEACHER)

    assert select_visible_ids(other_teacher, MeetingSlot) == set()


def test_parent_cannot_confirm_own_meeting(parent, meeting):
    with use_row_security_context(parent):
        assert execute_sql("UPDATE meetings_meetingslot SET status = 'confirmed'") == 0


def test_note_is_stored_encrypted(meeting):
    [stored_note] = execute_sql("SELECT note FROM meetings_meetingslot")

    assert b"loops" not in stored_note
