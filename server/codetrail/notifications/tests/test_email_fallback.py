from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend
from django.test import override_settings
from django.utils import timezone

from codetrail.attendance.tests.actions import post_excuse, run_cutoff_job
from codetrail.notifications.tests.pushes import register_device, run_delivery_tasks, store_alert
from codetrail.scheduling.tests.factories import LessonFactory
from dev.processes import get_free_port


class RefusingEmailBackend(EmailBackend):
    def send_messages(self, messages):
        if messages[0].subject == "Refused":
            raise SMTPRecipientsRefused({messages[0].to[0]: (550, b"")})
        return super().send_messages(messages)


def run_delivery_without_smtp_server():
    with override_settings(
        EMAIL_BACKEND="django.core.mail.backends.smtp.EmailBackend",
        EMAIL_HOST="127.0.0.1",
        EMAIL_PORT=get_free_port(),
    ):
        run_delivery_tasks()


@pytest.mark.parametrize("alert_type", ["late", "absent"])
def test_alert_without_a_device_is_emailed(parent, student, mailoutbox, alert_type):
    store_alert(student, type=alert_type, title="Mina Park")

    run_delivery_tasks()

    assert [(email.to, email.subject) for email in mailoutbox] == [([parent.email], "Mina Park")]


def test_alert_is_emailed_after_push_permission_is_revoked(parent, student, mailoutbox):
    register_device(parent).delete("/me/push-device")
    store_alert(student)

    run_delivery_tasks()

    assert len(mailoutbox) == 1


def test_other_type_is_not_emailed(parent, student, mailoutbox):
    store_alert(student, type="arrival")

    run_delivery_tasks()

    assert mailoutbox == []


def test_pushed_alert_is_not_emailed(parent, student, mailoutbox):
    register_device(parent)
    store_alert(student)

    run_delivery_tasks()

    assert mailoutbox == []


def test_disabled_type_is_not_emailed(parent_client, student, mailoutbox):
    parent_client.post("/me/notification-preferences", {"type": "late", "enabled": False})
    store_alert(student)

    run_delivery_tasks()

    assert mailoutbox == []


def test_alert_without_a_relay_is_emailed(relay, settings, parent, student, mailoutbox):
    settings.PUSH_RELAY_URL = ""
    register_device(parent)
    store_alert(student)

    run_delivery_tasks()

    assert len(mailoutbox) == 1


def test_alert_to_an_unregistered_token_is_emailed(relay, parent, student, mailoutbox):
    register_device(parent, token="phone")
    relay.errors_by_token = {"phone": "Unregistered"}
    store_alert(student)

    run_delivery_tasks()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(44, 0), (45, 1)])
def test_failing_push_is_emailed_after_45_seconds(
    relay, parent, student, mailoutbox, time_machine, age_seconds, expected_count
):
    register_device(parent)
    relay.status_code = 500
    store_alert(student)
    run_delivery_tasks()

    time_machine.shift(age_seconds)
    run_delivery_tasks()

    assert len(mailoutbox) == expected_count


def test_email_is_retried_after_an_smtp_outage(parent, student, mailoutbox, time_machine):
    store_alert(student)
    run_delivery_without_smtp_server()

    time_machine.shift(15)
    run_delivery_tasks()

    assert len(mailoutbox) == 1


def test_withdrawal_during_an_smtp_outage_stops_the_email(
    parent, student, mailoutbox, time_machine
):
    store_alert(student)
    run_delivery_without_smtp_server()

    parent.consents.update(withdrawn_at=timezone.now())
    time_machine.shift(15)
    run_delivery_tasks()

    assert mailoutbox == []


def test_alert_is_not_emailed_after_its_correction_was_pushed(
    teacher_client, parent, enrollment, mailoutbox, time_machine
):
    lesson = LessonFactory(course_class=enrollment.course_class)
    time_machine.move_to("2026-06-01T18:00:00+09:00", tick=False)
    with patch.object(EmailBackend, "send_messages", side_effect=ConnectionRefusedError):
        run_cutoff_job()
    register_device(parent)

    post_excuse(teacher_client, enrollment.student, lesson)
    time_machine.shift(15)
    run_delivery_tasks()

    assert mailoutbox == []


def test_refused_email_does_not_block_the_next(parent, student, settings, mailoutbox, time_machine):
    settings.EMAIL_BACKEND = f"{__name__}.RefusingEmailBackend"
    store_alert(student, title="Refused")
    time_machine.shift(1)
    store_alert(student, title="Accepted")

    run_delivery_tasks()

    assert [email.subject for email in mailoutbox] == ["Accepted"]


def test_line_break_in_a_title_adds_no_header(parent, student, mailoutbox):
    store_alert(student, title="Mina\r\nBcc: other")

    run_delivery_tasks()

    assert mailoutbox[0].subject == "Mina Bcc: other"
