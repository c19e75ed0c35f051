"""Each function causes one fault during a stream of check-ins, and then ends it.

A killed process is started again, as a supervisor does. No other process is restarted.
"""

import signal
from urllib.parse import urlsplit

from dev.processes import kill_process_group, wait_until
from dev.smtp_server import ACCEPTING_REPLY
from tests.database import execute_sql
from tests.faults.deployment import APPLICATION_NAME


def stop_redis(deployment, stream):
    deployment.enqueue_delayed_task()
    kill_process_group(deployment.redis_process)
    stream.wait_for_check_ins()
    deployment.start_redis()


def suspend_redis(deployment, stream):
    deployment.redis_process.send_signal(signal.SIGSTOP)
    # These check-ins take longer than beat's shortest interval, so beat also gets a timeout.
    stream.wait_for_check_ins(50)
    deployment.redis_process.send_signal(signal.SIGCONT)


def kill_worker_during_delivery(deployment, stream):
    deployment.relay.can_respond.clear()
    wait_until(lambda: deployment.relay.failure_count > 0)
    kill_process_group(deployment.worker_process)
    deployment.relay.can_respond.set()
    stream.wait_for_check_ins()
    deployment.start_worker()


def kill_beat(deployment, stream):
    kill_process_group(deployment.beat_process)
    stream.wait_for_check_ins()
    deployment.start_beat()


def kill_web_process(deployment, stream):
    kill_process_group(deployment.web_process.process)
    wait_until(lambda: stream.failure_count > 0)
    deployment.start_web_process(port=urlsplit(deployment.web_process.url).port)


def drop_database_connections(deployment, stream):
    for _ in range(3):
        assert terminate_database_connections() > 0
        stream.wait_for_check_ins()


def fail_relay_and_smtp(deployment, stream):
    relay, smtp_server = deployment.relay, deployment.smtp_server
    relay.status_code = 500
    smtp_server.data_reply = "451 Try again later"
    wait_until(lambda: relay.failure_count > 0 and smtp_server.failure_count > 0)
    stream.wait_for_check_ins()
    relay.status_code = 200
    smtp_server.data_reply = ACCEPTING_REPLY


def terminate_database_connections():
    """Terminate the deployment's connections to the test database, and return their count."""
    results = execute_sql(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = %s",
        [APPLICATION_NAME],
    )
    return len(results)
