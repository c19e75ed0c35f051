import pytest

from codetrail.notifications.models import DeliveryStatus, Notification
from codetrail.notifications.tests.factories import NotificationFactory
from dev.processes import wait_until
from tests.faults import faults
from tests.faults.check_in_stream import run_check_in_stream
from tests.faults.clients import record_attendance_events

pytestmark = pytest.mark.real_processes


def get_alerted_emails(deployment):
    # The stream uses a guardian's e-mail address as the push token.
    emailed_addresses = {envelope.rcpt_tos[0] for envelope in deployment.smtp_server.envelopes}
    return emailed_addresses | set(deployment.relay.accepted_tokens)


def wait_for_delivery(deployment, alerts):
    expected_emails = {alert.recipient.email for alert in alerts}
    wait_until(lambda: expected_emails <= get_alerted_emails(deployment))


def wait_for_beat(deployment, parent, student):
    """Wait for the delivery of an alert for which no task was enqueued."""
    alert = NotificationFactory(
        recipient=parent, student=student, delivery_status=DeliveryStatus.PUSH_PENDING
    )
    wait_for_delivery(deployment, [alert])


def wait_for_event(events, *, excluded_student_ids):
    excluded_ids = {str(student_id) for student_id in excluded_student_ids}
    wait_until(lambda: any(event["student_id"] not in excluded_ids for event in events))


@pytest.mark.parametrize(
    "cause_fault",
    [
        faults.stop_redis,
        faults.suspend_redis,
        faults.kill_worker_during_delivery,
        faults.kill_beat,
        faults.kill_web_process,
        faults.drop_database_connections,
        faults.fail_relay_and_smtp,
    ],
)
def test_service_recovers_without_loss_or_duplicates(
    cause_fault, deployment, http_client, lesson, teacher, parent, student
):
    deployment.start_worker()
    deployment.start_beat()
    wait_for_beat(deployment, parent, student)

    with (
        record_attendance_events(deployment.web_process.url, teacher) as events,
        run_check_in_stream(http_client, lesson) as stream,
    ):
        stream.wait_for_check_ins()
        cause_fault(deployment, stream)
        stream.wait_for_check_ins()
        wait_for_event(events, excluded_student_ids=stream.acknowledged_student_ids)

    student_ids = sorted(stream.acknowledged_student_ids)
    attendances = lesson.attendances.filter(student__in=student_ids, status="late")
    alerts = Notification.objects.filter(student__in=student_ids, type="late")
    assert sorted(attendance.student_id for attendance in attendances) == student_ids
    assert sorted(alert.student_id for alert in alerts) == student_ids
    wait_for_delivery(deployment, alerts)
    wait_for_beat(deployment, parent, student)
