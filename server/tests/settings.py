from codetrail.core.prepared_statements import PREPARED_STATEMENT_OPTIONS
from dev.settings import *

# For its `flush` command.
INSTALLED_APPS = [*INSTALLED_APPS, "tests"]
ROOT_URLCONF = "config.urls"
DATABASES["default"]["OPTIONS"]["options"] = f"{WEB_PLANNER_OPTIONS} -c synchronous_commit=off"
DATABASES["default"]["OPTIONS"].update(PREPARED_STATEMENT_OPTIONS)
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
# A Redis failure in one test must not skip the tasks of the next.
REDIS_CIRCUIT_OPEN_SECONDS = 0
