from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile

from codetrail.notices.models import Notice

# Wednesday, on which the default class has a lesson.
CLOSURE = {"type": "closure", "event_date": "2026-06-03"}
# Saturday, on which it has none.
MAKEUP = {"type": "makeup", "event_date": "2026-06-06", "start_time": "10:00", "end_time": "12:00"}


def build_notice_body(**values):
    defaults = {"type": "general", "title": "Pick-up moves", "body": "", "class_id": None}
    return {"id": uuid4(), **defaults, **values}


def build_upload_body(*, name="loops.pdf", content=b"%PDF-1.4", **values):
    return {"id": uuid4(), "name": name, "file": SimpleUploadedFile("upload", content), **values}


def post_notice(client, **values):
    return client.post("/notices", build_notice_body(**values))


def preview_notice(client, **values):
    return client.post("/notices?preview=true", build_notice_body(**values))


def preview_notice_edit(client, notice, **changes):
    return client.put(f"/notices/{notice['id']}?preview=true", _build_edit_body(notice, changes))


def edit_notice(client, notice, **changes):
    """`notice` is the body of an earlier response."""
    return client.put(f"/notices/{notice['id']}", _build_edit_body(notice, changes))


def delete_notice(client, notice):
    return client.delete(f"/notices/{notice['id']}")


def upload_file(client, **values):
    return client.post("/attachments", build_upload_body(**values), format="multipart")


def _build_edit_body(notice, changes):
    return {**notice, "base_version": Notice.objects.get(id=notice["id"]).version, **changes}
