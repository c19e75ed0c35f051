from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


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
