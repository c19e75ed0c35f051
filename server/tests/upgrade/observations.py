"""What a user observes of a database. The recording and the test observe it in the same way."""

import hashlib
from io import BytesIO

from django.core import mail
from openpyxl import load_workbook

from dev.outbox import PUSH_OUTBOX
from tests.clients import RowSecurityClient
from tests.scheduled_tasks import run_scheduled_tasks


def get_json(client, path):
    return _get_response(client, path).json()


def get_linked_file(client, path):
    response = _get_response(RowSecurityClient(), get_json(client, path)["url"])
    return {
        "content_type": response["Content-Type"],
        "content_disposition": response["Content-Disposition"],
        "sha256": hashlib.sha256(response.getvalue()).hexdigest(),
    }


def get_workbook(client, path):
    """Return the rows of each sheet, as texts by column heading."""
    sheets = {}
    for sheet in load_workbook(BytesIO(_get_response(client, path).getvalue())):
        headings, *rows = sheet.values
        sheets[sheet.title] = [dict(zip(headings, map(str, row), strict=True)) for row in rows]
    return sheets


def post_json(client, path, body):
    return {"status_code": client.post(path, body).status_code}


def post_form(client, path, body):
    return client.post(path, body, format="multipart").json()


REQUEST_FUNCTIONS = {
    function.__name__: function
    for function in (get_json, get_linked_file, get_workbook, post_json, post_form)
}


def deliver_pending_messages():
    """Run the worker's schedule, and return the e-mails and pushes of the current test."""
    run_scheduled_tasks()
    return {
        "emails": sorted([email.to[0], email.subject] for email in mail.outbox),
        "pushes": sorted([push["to"], push["title"]] for push in PUSH_OUTBOX.list_messages()),
    }


def _get_response(client, path):
    response = client.get(path)
    assert response.status_code == 200, f"GET {path} returned {response.content}."
    return response
