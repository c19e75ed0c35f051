from celery import Task
from django.db import transaction

from codetrail.core.circuit_breaker import REDIS_CIRCUIT_BREAKER


def enqueue_task(task: "Task[[], None]") -> None:
    """Enqueue `task` after the commit, unless Redis is unavailable.

    `task` must also be in the beat schedule, whose next run then does the work.
    """
    transaction.on_commit(lambda: REDIS_CIRCUIT_BREAKER.call_function(task.delay), robust=True)
