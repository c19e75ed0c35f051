import subprocess

import pytest

from dev.processes import CELERY_COMMAND, get_free_port, is_port_open, run_process, wait_until

pytestmark = pytest.mark.real_processes


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for 127.0.0.1. The file also holds its key."""
    path = tmp_path / "redis.pem"
    options = "-x509 -newkey rsa:2048 -nodes -subj /CN=redis -addext subjectAltName=IP:127.0.0.1"
    subprocess.run(["openssl", "req", *options.split(), "-keyout", path, "-out", path], check=True)
    return path


@pytest.fixture
def redis_url(certificate_path, tmp_path):
    port = get_free_port()
    options = f"--bind 127.0.0.1 --port 0 --tls-port {port} --tls-auth-clients no".split()
    paths = [
        "--dir",
        tmp_path,
        "--tls-cert-file",
        certificate_path,
        "--tls-key-file",
        certificate_path,
    ]
    with run_process(["redis-server", *options, *paths]):
        wait_until(lambda: is_port_open(port))
        yield f"rediss://127.0.0.1:{port}"


def enqueue_task(environment):
    """Return the exit code of a process that connects to the broker."""
    command = [*CELERY_COMMAND, "call", "codetrail.notifications.tasks.deliver_pushes"]
    with run_process(command, environment=environment) as process:
        return process.wait()


def test_broker_with_an_untrusted_certificate_is_refused(redis_url, capfd):
    enqueue_task({"REDIS_URL": redis_url})

    assert "CERTIFICATE_VERIFY_FAILED" in capfd.readouterr().err


def test_broker_with_a_trusted_certificate_is_accepted(redis_url, certificate_path):
    assert enqueue_task({"REDIS_URL": redis_url, "SSL_CERT_FILE": str(certificate_path)}) == 0
