"""Stops a web process, a worker or a migration whose keys cannot read the database."""

import logging
import sys

from django import db
from django.core.exceptions import ImproperlyConfigured

from codetrail.operations.services.encryption_keys import check_encryption_keys, check_most_used_key
from codetrail.students.models import Student

logger = logging.getLogger(__name__)


def check_keys_or_exit(**kwargs: object) -> None:
    # Celery ignores any other exception from a signal receiver, and python-socketio logs none.
    try:
        check_encryption_keys()
    except (ImproperlyConfigured, db.Error) as error:
        logger.critical("The process cannot start: %s", error)
        sys.exit(1)
    finally:
        db.connection.close()


def check_keys_before_migration(**kwargs: object) -> None:
    if Student._meta.db_table in db.connection.introspection.table_names():
        check_most_used_key()
