from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from django.conf import settings
from django.db import transaction

from dev.processes import wait_until
from tests.concurrency import count_blocked_queries
from tests.database import execute_sql

TIMEOUT_SECONDS = 60


@contextmanager
def lock_table(table_name):
    with transaction.atomic():
        execute_sql(f"LOCK TABLE {table_name}")
        yield


def block_authentication():
    return lock_table("accounts_sessiontoken")


def wait_for_blocked_queries(query_count):
    wait_until(lambda: count_blocked_queries() >= query_count)


@contextmanager
def occupy_request_threads(http_client):
    """Block a request in every thread of the default pool until the block ends."""
    with ThreadPoolExecutor(settings.WEB_THREAD_COUNT) as executor, block_authentication():
        for _ in range(settings.WEB_THREAD_COUNT):
            executor.submit(http_client.delete, "/me/push-device", timeout=TIMEOUT_SECONDS)
        wait_for_blocked_queries(settings.WEB_THREAD_COUNT)
        yield
