import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from dev.processes import wait_until


def run_concurrently(functions):
    """Start `functions` together, each on its own thread and connection, and return the results.

    The test needs the `transactional_db` fixture, so that the threads read its rows.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=60)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_interleaved(first_function, second_function, *, sql_pattern="^(INSERT|UPDATE|DELETE)"):
    """Return both results. `first_function` pauses before its first match of `sql_pattern`.

    It continues when `second_function` has finished or waits for one of its locks.
    """
    futures = []

    def pause_before_first_match(execute, sql, *arguments):
        if not futures and re.search(sql_pattern, sql):
            futures.append(executor.submit(run_concurrently, [second_function]))
            wait_until(lambda: futures[0].done() or count_blocked_queries() > 0)
        return execute(sql, *arguments)

    with ThreadPoolExecutor(1) as executor, connection.execute_wrapper(pause_before_first_match):
        return [first_function(), *futures[0].result()]


def count_blocked_queries():
    """Count the queries that wait for a lock of this connection. No execute wrapper sees this."""
    statement = (
        "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
    )
    return connection.connection.execute(statement).rowcount
