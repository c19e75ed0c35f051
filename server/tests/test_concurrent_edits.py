"""An edit that is based on an outdated version of a record is refused."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from uuid import uuid4

import pytest

from codetrail.administration.tests.request_bodies import ACADEMY_SETTINGS, STUDENT_FIELDS
from codetrail.attendance.tests.actions import (
    delete_record,
    post_arrival,
    post_correction,
    post_departure,
)
from codetrail.courses.tests.factories import UnitFactory
from codetrail.courses.tests.request_bodies import build_course_body, build_unit_body
from codetrail.notices.tests.notice_requests import (
    build_notice_body,
    edit_notice,
    post_notice,
    preview_notice_edit,
    upload_file,
)
from codetrail.projects.tests.factories import ProjectFactory
from codetrail.projects.tests.project_requests import build_project_body
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.scheduling.tests.request_bodies import build_class_body
from codetrail.students.tests.contact_requests import CONTACT_FIELDS
from codetrail.students.tests.factories import ContactFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently


@dataclass
class EditableRecord:
    read_path: str
    get_version: Callable
    write_path: str
    # The request bodies of two different edits.
    bodies: list[dict]
    method: str = "put"

    def fetch_version(self, client):
        return self.get_version(client.get(self.read_path).json())

    def send_edit(self, client, *, body_index, base_version):
        body = {**self.bodies[body_index], "base_version": base_version}
        return getattr(client, self.method)(self.write_path, body)


def build_bodies(body, text_field_name):
    return [{**body, text_field_name: text} for text in ("First", "Second")]


@pytest.fixture
def academy_record():
    bodies = build_bodies(ACADEMY_SETTINGS, "name")
    return EditableRecord("/me", lambda body: body["academy"]["version"], "/academy", bodies)


@pytest.fixture
def attendance_record(student, parent, course_class, enrollment):
    lesson = LessonFactory(course_class=course_class, date=date(2026, 6, 3))
    path = f"/students/{student.id}/attendance/history"
    excuse = {"class_id": course_class.id, "date": lesson.date, "status": "excused"}
    bodies = build_bodies(excuse, "note")
    return EditableRecord(path, lambda body: body["entries"][0]["version"], path, bodies, "post")


@pytest.fixture
def class_record(course, teacher, course_class):
    path = f"/classes/{course_class.id}"
    bodies = build_bodies(build_class_body(course, teacher), "name")
    return EditableRecord(path, lambda body: body["course_class"]["version"], path, bodies)


@pytest.fixture
def care_note_record(student, parent):
    return EditableRecord(
        f"/students/{student.id}",
        lambda body: body["care_note"]["version"],
        f"/students/{student.id}/care-note",
        build_bodies({}, "text"),
    )


@pytest.fixture
def contact_record(student):
    return EditableRecord(
        f"/students/{student.id}",
        lambda body: body["contacts"][0]["contact"]["version"],
        f"/contacts/{ContactFactory(student=student).id}",
        build_bodies(CONTACT_FIELDS, "name"),
    )


@pytest.fixture
def course_record(course):
    path = f"/courses/{course.id}"
    bodies = build_bodies(build_course_body(), "title")
    return EditableRecord(path, lambda body: body["version"], path, bodies)


@pytest.fixture
def notice_record(admin_client):
    notice = post_notice(admin_client).json()
    path = f"/notices/{notice['id']}"
    return EditableRecord(path, lambda body: body["version"], path, build_bodies(notice, "title"))


@pytest.fixture
def project_record(student, parent, unit):
    path = f"/projects/{ProjectFactory(student=student, unit=unit).id}"
    bodies = build_bodies(build_project_body(unit), "title")
    return EditableRecord(path, lambda body: body["version"], path, bodies)


@pytest.fixture
def student_record(student):
    path = f"/students/{student.id}"
    bodies = build_bodies(STUDENT_FIELDS, "name")
    return EditableRecord(path, lambda body: body["student"]["version"], path, bodies)


@pytest.fixture
def unit_record(course, unit):
    return EditableRecord(
        f"/courses/{course.id}",
        lambda body: body["units"][0]["version"],
        f"/units/{unit.id}",
        build_bodies(build_unit_body(), "title"),
    )


@pytest.fixture
def unit_order_record(course):
    first_id, second_id, third_id = [UnitFactory(course=course).id for _ in range(3)]
    return EditableRecord(
        f"/courses/{course.id}",
        lambda body: body["unit_order_version"],
        f"/courses/{course.id}/unit-order",
        [
            {"unit_ids": [second_id, first_id, third_id]},
            {"unit_ids": [third_id, second_id, first_id]},
        ],
    )


@pytest.fixture(
    params=[
        "academy",
        "attendance",
        "care_note",
        "class",
        "contact",
        "course",
        "notice",
        "project",
        "student",
        "unit",
        "unit_order",
    ]
)
def record(request, academy):
    return request.getfixturevalue(f"{request.param}_record")


def test_edit_of_current_version_is_saved(admin_client, record):
    record.send_edit(admin_client, body_index=0, base_version=record.fetch_version(admin_client))
    current_version = record.fetch_version(admin_client)

    response = record.send_edit(admin_client, body_index=1, base_version=current_version)

    assert response.status_code == 200


def test_edit_of_outdated_version_is_refused(admin_client, record):
    base_version = record.fetch_version(admin_client)
    record.send_edit(admin_client, body_index=0, base_version=base_version)

    response = record.send_edit(admin_client, body_index=1, base_version=base_version)

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


def test_edit_without_base_version_changes_nothing(admin_client, record):
    record.send_edit(admin_client, body_index=0, base_version=record.fetch_version(admin_client))
    expected_version = record.fetch_version(admin_client)

    getattr(admin_client, record.method)(record.write_path, record.bodies[1])

    assert record.fetch_version(admin_client) == expected_version


@pytest.mark.usefixtures("transactional_db")
def test_only_one_of_two_simultaneous_edits_is_saved(admin, admin_client, record):
    other_client = create_client(admin)
    base_version = record.fetch_version(admin_client)

    responses = run_concurrently(
        [
            lambda: record.send_edit(admin_client, body_index=0, base_version=base_version),
            lambda: record.send_edit(other_client, body_index=1, base_version=base_version),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.usefixtures("parent", "enrollment")
def test_older_attendance_form_does_not_erase_departure(
    admin_client, teacher_client, student, course_class, time_machine
):
    lesson = LessonFactory(course_class=course_class)
    time_machine.move_to("2026-06-01T16:00:00+09:00", tick=False)
    post_arrival(teacher_client, student)
    [entry] = admin_client.get(f"/students/{student.id}/attendance/history").json()["entries"]
    time_machine.move_to("2026-06-01T18:00:00+09:00", tick=False)
    post_departure(teacher_client, student)
    form_values = {"status": "present", "arrival_time": "16:00", "note": "Forgot her laptop"}

    post_correction(admin_client, student, lesson, base_version=entry["version"], **form_values)

    assert student.attendances.get().left_at is not None


@pytest.mark.usefixtures("parent", "enrollment")
def test_older_attendance_form_does_not_remove_newer_record(admin_client, student, course_class):
    lesson = LessonFactory(course_class=course_class)
    post_correction(admin_client, student, lesson, status="excused")
    [entry] = admin_client.get(f"/students/{student.id}/attendance/history").json()["entries"]
    post_correction(admin_client, student, lesson, status="excused", note="School trip")

    response = delete_record(admin_client, student, lesson.id, base_version=entry["version"])

    assert (response.json()["code"], student.attendances.count()) == ("edit_conflict", 1)


@pytest.mark.parametrize(
    ("path", "field_name"),
    [("/classes", "name"), ("/courses", "title"), ("/notices", "title"), ("/students", "name")],
)
def test_retried_creation_is_refused_after_an_edit(admin_client, course, teacher, path, field_name):
    body = {
        "/classes": build_class_body(course, teacher),
        "/courses": build_course_body(),
        "/notices": build_notice_body(),
        "/students": {"id": uuid4(), **STUDENT_FIELDS},
    }[path]
    version = admin_client.post(path, body).json()["version"]
    admin_client.put(f"{path}/{body['id']}", {**body, field_name: "New", "base_version": version})

    assert admin_client.post(path, body).json()["code"] == "already_created"


def test_retried_unit_creation_keeps_an_edit(admin_client, course):
    body = build_unit_body()
    [unit] = admin_client.post(f"/courses/{course.id}/units", {"units": [body]}).json()["units"]
    admin_client.put(
        f"/units/{unit['id']}", {**body, "title": "New", "base_version": unit["version"]}
    )

    admin_client.post(f"/courses/{course.id}/units", {"units": [body]})

    assert course.units.get().title == "New"


def test_older_notice_form_does_not_delete_new_attachment(admin_client):
    notice = post_notice(admin_client).json()
    attachment = upload_file(admin_client).json()
    edit_notice(admin_client, notice, attachment_ids=[attachment["id"]])

    edit_notice(admin_client, notice, title="New title", base_version=notice["version"])

    assert admin_client.get(f"/notices/{notice['id']}").json()["attachments"] == [attachment]


def test_preview_of_outdated_notice_is_refused(admin_client):
    notice = post_notice(admin_client).json()
    edit_notice(admin_client, notice, body="Use the side door.")

    response = preview_notice_edit(admin_client, notice, base_version=notice["version"])

    assert response.json()["code"] == "edit_conflict"


def test_role_change_does_not_undo_deactivation(admin_client, teacher):
    admin_client.patch(f"/staff/{teacher.id}", {"is_active": False})

    member = admin_client.patch(f"/staff/{teacher.id}", {"role": "admin"}).json()

    assert (member["role"], member["is_active"]) == ("admin", False)
