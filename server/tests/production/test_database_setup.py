import sys

import psycopg
import pytest

from dev.processes import run_process
from tests.production.cluster import run_cluster, run_setup_script


@pytest.mark.real_processes
def test_database_that_was_created_without_a_superuser_can_be_migrated(production_environment):
    with run_cluster() as address:
        with psycopg.connect(f"postgres://postgres@{address}/postgres") as connection:
            connection.execute("CREATE ROLE hosting_admin LOGIN CREATEROLE CREATEDB")
        run_setup_script(f"postgres://hosting_admin@{address}/postgres")
        owner_url = f"postgres://codetrail@{address}/codetrail"
        environment = {**production_environment, "DATABASE_URL": owner_url}

        with run_process(
            [sys.executable, "manage.py", "migrate"], environment=environment
        ) as process:
            assert process.wait() == 0


@pytest.mark.real_processes
def test_database_log_quotes_no_statement_or_row():
    query = (
        "SELECT current_setting('log_min_error_statement'), current_setting('log_error_verbosity')"
    )
    with run_cluster() as address:
        run_setup_script(f"postgres://postgres@{address}/postgres")

        with psycopg.connect(f"postgres://codetrail@{address}/codetrail") as connection:
            assert connection.execute(query).fetchone() == ("panic", "terse")
