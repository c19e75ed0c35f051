"""Runs a temporary PostgreSQL cluster with the installed binaries."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from django.conf import settings

from dev.processes import get_free_port

# PostgreSQL refuses to run as root. None keeps the current user.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


def run_postgres_program(name, *arguments, user=None):
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    command = [Path(binary_directory, name), *arguments]
    # `user` may have no access to the current directory, and the current locale may be missing.
    subprocess.run(command, user=user, cwd="/", env={**os.environ, "LC_ALL": "C"}, check=True)


def run_setup_script(database_url):
    script_path = settings.BASE_DIR / "deploy" / "create_database.sql"
    run_postgres_program("psql", "--set=ON_ERROR_STOP=1", f"--file={script_path}", database_url)


@contextmanager
def run_cluster():
    """Yield the `host:port` of an empty cluster whose superuser is `postgres`."""
    port = get_free_port()
    server_options = f"-p {port} -c listen_addresses=127.0.0.1 -c unix_socket_directories="
    # CLUSTER_USER may have no access to the directory in TMPDIR.
    with TemporaryDirectory(dir="/tmp") as data_directory:
        if CLUSTER_USER is not None:
            shutil.chown(data_directory, CLUSTER_USER)

        def run_cluster_program(name, *arguments):
            run_postgres_program(name, f"--pgdata={data_directory}", *arguments, user=CLUSTER_USER)

        run_cluster_program("initdb", "--username=postgres", "--auth=trust", "--no-sync")
        run_cluster_program("pg_ctl", f"--options={server_options}", "start")
        try:
            yield f"127.0.0.1:{port}"
        finally:
            run_cluster_program("pg_ctl", "--mode=immediate", "stop")
