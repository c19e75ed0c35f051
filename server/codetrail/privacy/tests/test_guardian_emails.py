from datetime import datetime

import pytest

from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.privacy.tests.deletion_helpers import (
    complete_request,
    list_email_bodies,
    reject_request,
)
from codetrail.privacy.tests.factories import DeletionRequestFactory
from codetrail.students.tests.factories import GuardianLinkFactory, create_consented_parent

CANCELLATION = "Your meeting with Daniel Oh on 4 June 2026 at 18:30 is cancelled."


@pytest.fixture
def request_id(parent, student):
    return DeletionRequestFactory(parent=parent, student=student).id


@pytest.fixture
def other_parent(student):
    return create_consented_parent(student)


@pytest.fixture
def book_meeting(teacher, student):
    def create_meeting(parent):
        starts_at = datetime.fromisoformat("2026-06-04T18:30+09:00")
        MeetingFactory(teacher=teacher, parent=parent, student=student, starts_at=starts_at)

    return create_meeting


def test_each_outcome_identifies_its_request(admin_client, parent, request_id):
    reject_request(admin_client, DeletionRequestFactory(parent=parent).id)
    complete_request(admin_client, request_id)

    assert [body.splitlines()[0] for body in list_email_bodies(parent)] == [
        "Maple Coding Academy has rejected your request of 1 June 2026 at 15:00"
        " to delete your account.",
        "Maple Coding Academy has completed your request of 1 June 2026 at 15:00"
        " to delete Mina Park’s data.",
    ]


def test_other_guardian_is_notified_without_the_requester(
    admin_client, other_parent, request_id, book_meeting
):
    book_meeting(other_parent)

    complete_request(admin_client, request_id)

    assert list_email_bodies(other_parent) == [
        "Maple Coding Academy has deleted Mina Park’s data from Codetrail.\n\n"
        "The classes, attendance, results and feedback are gone, and so are your consent and your"
        " meetings about Mina Park. This cannot be undone. Your own account stays.\n\n"
        f"{CANCELLATION}\n\n"
        "If you have questions, talk to the academy on 02-555-0134."
    ]


def test_other_guardian_does_not_learn_of_the_requesters_meeting(
    admin_client, parent, other_parent, request_id, book_meeting
):
    book_meeting(parent)

    complete_request(admin_client, request_id)

    assert CANCELLATION not in list_email_bodies(other_parent)[0]


def test_guardian_without_consent_is_notified(admin_client, student, request_id):
    link = GuardianLinkFactory(student=student)

    complete_request(admin_client, request_id)

    assert len(list_email_bodies(link.parent)) == 1


def test_second_requester_gets_only_the_outcome(admin_client, other_parent, student, request_id):
    DeletionRequestFactory(parent=other_parent, student=student)

    complete_request(admin_client, request_id)

    [body] = list_email_bodies(other_parent)
    assert "has completed your request" in body


def test_other_guardian_is_not_notified_of_a_rejection(admin_client, other_parent, request_id):
    reject_request(admin_client, request_id)

    assert list_email_bodies(other_parent) == []


def test_unlinked_guardian_is_notified_of_a_cancelled_meeting(admin_client, parent, book_meeting):
    book_meeting(parent)

    admin_client.delete(f"/guardian-links/{parent.guardian_links.get().id}")

    assert CANCELLATION in list_email_bodies(parent)[0]


def test_unlinked_guardian_without_a_meeting_gets_no_email(admin_client, parent):
    admin_client.delete(f"/guardian-links/{parent.guardian_links.get().id}")

    assert list_email_bodies(parent) == []
