from datetime import date
from uuid import uuid4

import pytest
from django.db import ProgrammingError

from codetrail.conversations.models import Conversation, Message
from codetrail.conversations.selectors.readers import get_reader_ids
from codetrail.conversations.tests.actions import ConversationClient
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.scheduling.tests.factories import BookingFactory, CourseClassFactory
from codetrail.students.tests.consent_requests import withdraw_consent
from codetrail.students.tests.factories import ConsentFactory, create_consented_parent
from tests.clients import create_client
from tests.database import select_visible_ids, use_row_security_context


@pytest.fixture(autouse=True)
def _start_conversation(parent_chat):
    parent_chat.send_message("Hello")


def count_visible_rows(user):
    return len(select_visible_ids(user, Conversation) | select_visible_ids(user, Message))


def test_guardian_teacher_and_admin_read_the_rows(parent, teacher, admin):
    assert [count_visible_rows(user) for user in (parent, teacher, admin)] == [2, 2, 2]


def test_other_guardian_of_the_child_reads_no_row(student):
    assert count_visible_rows(create_consented_parent(student)) == 0


def test_other_guardian_cannot_request_the_conversation(student, parent):
    chat = ConversationClient(create_client(create_consented_parent(student)), student, parent)

    assert chat.request_page().status_code == 404


def test_teacher_of_a_booked_lesson_reads_no_row(other_teacher, student, course):
    course_class = CourseClassFactory(course=course, teacher=other_teacher)
    BookingFactory(student=student, lesson__course_class=course_class)

    assert count_visible_rows(other_teacher) == 0


@pytest.mark.parametrize(
    ("model", "values", "is_reader"),
    [
        (Enrollment, {"started_at": date(2026, 6, 8)}, True),
        (Enrollment, {"ended_at": date(2026, 6, 1)}, True),
        (Enrollment, {"ended_at": date(2026, 5, 31)}, False),
        (Enrollment, {"is_suspended": True}, False),
        (CourseClass, {"last_date": date(2026, 6, 1)}, True),
        (CourseClass, {"last_date": date(2026, 5, 31)}, False),
    ],
)
def test_policy_and_recipients_follow_the_enrollment(teacher, model, values, is_reader):
    model.objects.update(**values)

    assert (count_visible_rows(teacher) > 0) is is_reader
    assert (teacher.id in get_reader_ids(conversation=Conversation.objects.get())) is is_reader


def test_access_of_a_teacher_ends_at_the_midnight_of_the_academy(teacher, time_machine):
    Enrollment.objects.update(ended_at=date(2026, 6, 1))

    time_machine.move_to("2026-06-02T00:00:00+09:00", tick=False)

    assert count_visible_rows(teacher) == 0


def test_policy_refuses_a_message_in_the_name_of_another_user(parent, teacher):
    conversation = Conversation.objects.get()

    with pytest.raises(ProgrammingError, match="row-level"), use_row_security_context(parent):
        conversation.messages.create(id=uuid4(), number=2, sender=teacher, is_from_parent=False)


def test_policy_lets_nobody_change_the_message_of_another_user(admin):
    with use_row_security_context(admin):
        assert Message.objects.update(is_removed=True) == 0


def test_former_teacher_cannot_request_the_conversation(teacher_chat, other_teacher):
    CourseClass.objects.update(teacher=other_teacher)

    assert teacher_chat.request_page().status_code == 404


def test_new_teacher_reads_the_whole_history(other_teacher, student, parent):
    CourseClass.objects.update(teacher=other_teacher)

    assert ConversationClient(create_client(other_teacher), student, parent).list_texts() == [
        "Hello"
    ]


def test_account_lists_the_students_of_the_new_teacher(teacher, other_teacher, student):
    CourseClass.objects.update(teacher=other_teacher)

    accounts = [create_client(user).get("/me").json() for user in (teacher, other_teacher)]

    assert [account["taught_student_ids"] for account in accounts] == [[], [str(student.id)]]


def test_withdrawal_hides_the_rows_from_the_guardian(parent_chat, parent):
    withdraw_consent(parent_chat.client, parent_chat.student)

    assert count_visible_rows(parent) == 0


def test_staff_keep_the_history_after_a_withdrawal(parent_chat, teacher_chat):
    withdraw_consent(parent_chat.client, parent_chat.student)

    assert teacher_chat.list_texts() == ["Hello"]


def test_staff_cannot_write_after_a_withdrawal(parent_chat, teacher_chat):
    withdraw_consent(parent_chat.client, parent_chat.student)

    response = teacher_chat.send_message()

    assert (response.json()["code"], Message.objects.count()) == ("guardian_unreachable", 1)


def test_renewed_consent_restores_the_history(parent_chat, parent, student):
    withdraw_consent(parent_chat.client, parent_chat.student)

    ConsentFactory(student=student, parent=parent)

    assert parent_chat.list_texts() == ["Hello"]


def test_staff_see_that_an_unlinked_guardian_no_longer_reads(admin_client, admin_chat, parent):
    admin_client.delete(f"/guardian-links/{parent.guardian_links.get().id}")

    assert admin_chat.get_page()["is_parent_reader"] is False


def test_archived_student_has_no_teacher_who_reads(admin_client, parent_chat, student):
    admin_client.put(f"/students/{student.id}/archive")

    assert parent_chat.get_page()["has_teacher"] is False


def test_guardian_of_an_archived_student_writes_to_the_admins(parent_chat, admin_chat, student):
    admin_chat.client.put(f"/students/{student.id}/archive")

    parent_chat.send_message("Can Mina come back?")

    assert admin_chat.get_latest_message()["text"] == "Can Mina come back?"
