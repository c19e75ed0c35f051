from codetrail.core.prepared_statements import PREPARED_STATEMENT_OPTIONS
from dev.settings import *

ROOT_URLCONF = "config.urls"
DATABASES["default"]["OPTIONS"]["options"] = WEB_PLANNER_OPTIONS
DATABASES["default"]["OPTIONS"].update(PREPARED_STATEMENT_OPTIONS)
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
# A Redis failure in one test must not skip the tasks of the next.
REDIS_CIRCUIT_OPEN_SECONDS = 0
