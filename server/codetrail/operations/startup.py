"""Stops a web process, a worker or a migration whose keys cannot read the database."""

import logging
import sys

from django import db
from django.core.exceptions import ImproperlyConfigured

from codetrail.operations.models import EncryptionKeyRecord
from codetrail.operations.services.encryption_keys import (
    check_encryption_keys,
    check_most_used_key,
    check_recorded_keys,
)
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
    """A data migration would omit unreadable values from what it derives and stores."""
    table_names = db.connection.introspection.table_names()
    if Student._meta.db_table in table_names:
        check_most_used_key()
    if EncryptionKeyRecord._meta.db_table in table_names:
        check_recorded_keys()
