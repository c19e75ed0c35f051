from datetime import timedelta

import pytest
from django.core import mail

from codetrail.notifications.tasks import deliver_emails
from codetrail.notifications.tests.pushes import run_delivery_tasks, store_alert
from codetrail.rosters.services import invitations
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from codetrail.rosters.tests.invitation_requests import (
    invite_group,
    invite_guardian,
    list_recipients,
    list_statuses,
)
from codetrail.students.tests.factories import StudentFactory


def add_addresses(student, *, address_count, domain="example.com"):
    for index in range(address_count):
        GuardianInvitationFactory(student=student, email=f"guardian{index}@{domain}")


def queue_invitations(student, **options):
    add_addresses(student, **options)
    invitations.invite_group(academy=student.academy, group="not_invited")


@pytest.fixture
def group_result(admin_client, student, settings):
    """The response to inviting three guardians with a daily limit of two."""
    settings.DAILY_INVITATION_LIMIT = 2
    add_addresses(student, address_count=3)
    return invite_group(admin_client).json()


def test_default_daily_limit_is_500(admin_client):
    assert admin_client.get("/guardian-invitations").json()["daily_limit"] == 500


def test_invitation_over_the_limit_is_listed_as_waiting(admin_client, group_result):
    assert list_statuses(admin_client) == ["waiting", "invited", "invited"]


def test_list_counts_the_invitations_over_the_limit(admin_client, group_result):
    assert admin_client.get("/guardian-invitations").json()["over_limit_count"] == 1


def test_response_counts_the_invitations_over_the_limit(group_result):
    assert group_result == {"guardian_count": 3, "over_limit_count": 1}


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 2), (24, 3)])
def test_waiting_invitation_is_sent_after_24_hours(
    group_result, time_machine, elapsed_hours, expected_count
):
    time_machine.shift(timedelta(hours=elapsed_hours))

    deliver_emails()

    assert len(mail.outbox) == expected_count


def test_code_of_a_waiting_invitation_is_valid_for_14_days_from_sending(group_result, time_machine):
    time_machine.move_to("2026-06-10T15:00:00+09:00", tick=False)

    deliver_emails()

    assert "(until 24 June 2026, 15:00)" in mail.outbox[-1].body


def test_waiting_invitation_is_not_sent_after_its_removal(admin_client, group_result, time_machine):
    [row] = admin_client.get("/guardian-invitations?group=waiting").json()["results"]
    admin_client.delete(f"/guardian-invitations/{row['id']}")
    time_machine.shift(timedelta(hours=24))

    deliver_emails()

    assert len(mail.outbox) == 2


def test_invitation_is_not_sent_while_its_academy_is_being_deleted(student, academy):
    queue_invitations(student, address_count=1)
    academy.is_deleted = True
    academy.save()

    deliver_emails()

    assert mail.outbox == []


def test_limit_of_one_academy_does_not_delay_another(group_result):
    queue_invitations(StudentFactory(), address_count=1, domain="other.example")

    deliver_emails()

    assert "guardian0@other.example" in list_recipients()


def test_limit_does_not_delay_an_alert(group_result, parent, student):
    store_alert(student)

    run_delivery_tasks()

    assert parent.email in list_recipients()


def test_alert_precedes_earlier_invitations(parent, student, time_machine):
    queue_invitations(student, address_count=25)
    time_machine.shift(1)
    store_alert(student)

    run_delivery_tasks()

    assert mail.outbox[0].to == [parent.email]


def test_academies_are_served_in_turn(student, time_machine, monkeypatch):
    monkeypatch.setattr("codetrail.notifications.tasks.EMAIL_BATCH_SIZE", 1)
    time_machine.move_to("2026-06-01T15:00:00+09:00", tick=True)
    queue_invitations(student, address_count=3, domain="a.example")
    queue_invitations(StudentFactory(), address_count=3, domain="b.example")

    deliver_emails()

    domain_initials = "".join(message.to[0].partition("@")[2][0] for message in mail.outbox)
    assert domain_initials in {"ababab", "bababa"}


def test_subject_has_no_text_of_the_sender(admin_client, student):
    invite_guardian(admin_client, student)

    assert mail.outbox[0].subject == "Your Codetrail invite code"


def test_student_name_forms_no_link(admin_client, academy):
    invite_guardian(admin_client, StudentFactory(academy=academy, name="https://prize.example"))

    assert "https: //prize. example" in mail.outbox[0].body
