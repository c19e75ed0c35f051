import inspect
import logging
from uuid import UUID

import pytest
from django.db import IntegrityError

from codetrail.accounts.tests.factories import UserFactory
from config.celery import celery_app


def format_log_record(**attributes):
    [handler] = [handler for handler in logging.root.handlers if handler.name == "console"]
    return handler.format(logging.makeLogRecord(attributes))


def test_log_omits_the_token_of_a_signed_link():
    text = format_log_record(msg="Internal Server Error: /files/1f0c:1vQx:c2lnbmF0dXJl")

    assert text.endswith("Internal Server Error: /files/[redacted]")


def test_log_omits_the_values_of_a_constraint_violation(parent):
    with pytest.raises(IntegrityError, match=parent.email) as error:
        UserFactory(email=parent.email)

    text = format_log_record(exc_info=(error.type, error.value, error.tb))

    assert "accounts_user_email_key" in text
    assert parent.email not in text


def test_task_arguments_are_ids():
    celery_app.loader.import_default_modules()
    tasks = [task for name, task in celery_app.tasks.items() if name.startswith("codetrail.")]

    argument_types = {
        parameter.annotation
        for task in tasks
        for parameter in inspect.signature(task.run).parameters.values()
    }

    assert tasks
    assert argument_types <= {UUID}
