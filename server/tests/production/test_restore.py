"""Follows the backup and restore steps of docs/deployment.md."""

from contextlib import contextmanager

import httpx
import psycopg
import pytest

from codetrail.accounts.services.sessions import create_session
from codetrail.learning.tests.factories import FeedbackFactory
from codetrail.students.tests.factories import StudentFactory
from dev.app_headers import APP_HEADERS
from dev.processes import get_database_url, run_web_process
from tests.production.cluster import run_cluster, run_postgres_program, run_setup_script

pytestmark = [pytest.mark.real_processes, pytest.mark.django_db(transaction=True)]


@contextmanager
def restore_into_new_cluster(dump_path):
    """Yield the URL of a copy of the test database, whose owner is not a superuser."""
    run_postgres_program("pg_dump", "--format=custom", f"--file={dump_path}", get_database_url())
    with run_cluster() as address:
        owner_url = f"postgres://codetrail@{address}/codetrail"
        run_setup_script(f"postgres://postgres@{address}/postgres")
        run_postgres_program(
            "pg_restore", "--no-owner", "--single-transaction", f"--dbname={owner_url}", dump_path
        )
        yield owner_url


def test_production_server_reads_restored_data(parent, student, production_environment, tmp_path):
    FeedbackFactory(student=student, comment="Found the bug without help.")
    token = create_session(user=parent)
    headers = {**APP_HEADERS, "Authorization": f"Bearer {token}", "X-Forwarded-Proto": "https"}

    with restore_into_new_cluster(tmp_path / "dump") as database_url:
        environment = {**production_environment, "DATABASE_URL": database_url}
        with run_web_process(environment=environment) as server:
            response = httpx.get(
                f"{server.url}/students/{student.id}/feedback", headers=headers, timeout=60
            )

    assert response.json()["results"][0]["comment"] == "Found the bug without help."


def test_restored_policies_hide_another_family(parent, student, academy, tmp_path):
    StudentFactory(academy=academy)
    parent_context = (
        "-c role=codetrail_app -c codetrail.role=parent"
        f" -c codetrail.user_id={parent.id} -c codetrail.academy_id={academy.id}"
    )

    with (
        restore_into_new_cluster(tmp_path / "dump") as database_url,
        psycopg.connect(database_url, options=parent_context) as connection,
    ):
        rows = connection.execute("SELECT id FROM students_student").fetchall()

    assert rows == [(student.id,)]
