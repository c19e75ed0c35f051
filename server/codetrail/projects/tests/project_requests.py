from uuid import uuid4

from django.core.files.base import ContentFile

from codetrail.files.tests.images import build_image


def build_project_body(unit, **overrides):
    return {
        "id": uuid4(),
        "title": "Maze Runner",
        "unit_id": unit.id,
        "note": "",
        "link": "https://example.com/maze",
        "code": "",
        "code_language": "python",
        "photo_ids": [],
        **overrides,
    }


def build_photo_body(**overrides):
    return {"id": uuid4(), "file": ContentFile(build_image(), name="upload"), **overrides}


def post_project(client, student, unit, **overrides):
    return client.post(f"/students/{student.id}/projects", build_project_body(unit, **overrides))


def put_project(client, project, **overrides):
    """Send an edit that is based on the saved version of `project` and keeps its photos."""
    project.refresh_from_db()
    values = {"base_version": project.version, "photo_ids": project.photo_ids, **overrides}
    return client.put(f"/projects/{project.id}", build_project_body(project.unit, **values))


def post_photo(client, student, **overrides):
    body = build_photo_body(**overrides)
    return client.post(f"/students/{student.id}/photos", body, format="multipart")


def fetch_gallery(client, student):
    return client.get(f"/students/{student.id}/projects").json()["results"]


def refuse_photos(client, student):
    body = {"answer": "refuse", "text_version": 1}
    assert client.put(f"/students/{student.id}/photo-consent", body).status_code < 300
