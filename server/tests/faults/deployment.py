from tempfile import TemporaryDirectory

from dev.fake_relay import run_fake_relay
from dev.processes import (
    CELERY_COMMAND,
    get_free_port,
    is_port_open,
    run_beat_process,
    run_process,
    run_web_process,
    run_worker_process,
    wait_until,
)
from dev.smtp_server import run_smtp_server

# Distinguishes the deployment's connections from the test's own in pg_stat_activity.
APPLICATION_NAME = "codetrail_fault_test"


class Deployment:
    """Processes with the production settings, and their own Redis, relay and SMTP server."""

    def __init__(self, exit_stack):
        self._exit_stack = exit_stack
        self.relay = exit_stack.enter_context(run_fake_relay())
        self.smtp_server = exit_stack.enter_context(run_smtp_server())
        self._redis_port = get_free_port()
        self.start_redis()
        self.web_process = self.start_web_process()

    def start_redis(self):
        """Start Redis without persistence, so a restart loses every queued task."""
        data_directory = self._exit_stack.enter_context(TemporaryDirectory())
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self._redis_port)]
        options = ["--dir", data_directory, "--save", "", "--loglevel", "warning"]
        self.redis_process = self._exit_stack.enter_context(run_process([*command, *options]))
        wait_until(lambda: is_port_open(self._redis_port))

    def start_worker(self):
        worker = run_worker_process(environment=self._build_environment())
        self.worker_process = self._exit_stack.enter_context(worker)

    def start_beat(self):
        beat = run_beat_process(environment=self._build_environment())
        self.beat_process = self._exit_stack.enter_context(beat)

    def start_web_process(self, port=None):
        web_process = run_web_process(port=port, environment=self._build_environment())
        return self._exit_stack.enter_context(web_process)

    def enqueue_delayed_task(self):
        """Enqueue a task that the worker receives and leaves unacknowledged for an hour."""
        command = [*CELERY_COMMAND, "call", "--countdown=3600"]
        task_name = "codetrail.notifications.tasks.deliver_pushes"
        with run_process([*command, task_name], environment=self._build_environment()) as process:
            assert process.wait() == 0

    def _build_environment(self):
        return {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "EMAIL_URL": f"smtp://127.0.0.1:{self.smtp_server.port}",
            "PGAPPNAME": APPLICATION_NAME,
            "PUSH_RELAY_URL": self.relay.url,
            "REDIS_URL": f"redis://127.0.0.1:{self._redis_port}",
        }
