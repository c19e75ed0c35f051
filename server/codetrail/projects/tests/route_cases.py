from codetrail.projects.tests.factories import (
    ProjectFactory,
    ProjectPhotoFactory,
    UnattachedPhotoFactory,
)
from codetrail.projects.tests.project_requests import build_photo_body, build_project_body
from codetrail.students.tests.factories import PhotoConsentFactory
from tests.permissions.route_case import (
    ALL_PARENTS,
    ALL_STAFF,
    OWN_STAFF,
    Caller,
    RouteCase,
    RouteInput,
)
from tests.versions import add_base_version

READERS = OWN_STAFF | {Caller.LINKED_PARENT}


def create_project(tenant):
    return ProjectFactory(student=tenant.student, unit=tenant.unit)


def create_upload(tenant):
    PhotoConsentFactory(student=tenant.student, parent=tenant.parent)
    return UnattachedPhotoFactory(student=tenant.student, uploader=tenant.teacher)


def build_create_input(tenant):
    return RouteInput(data=build_project_body(tenant.unit))


def build_create_with_photo_input(tenant):
    return RouteInput(data=build_project_body(tenant.unit, photo_ids=[create_upload(tenant).id]))


def build_project_input(tenant):
    return RouteInput({"project_id": create_project(tenant).id})


def build_edit_input(tenant, build_input=build_create_input):
    project = create_project(tenant)
    body = add_base_version(build_input(tenant).data, project)
    return RouteInput({"project_id": project.id}, body)


def build_edit_with_photo_input(tenant):
    return build_edit_input(tenant, build_create_with_photo_input)


def build_upload_input(tenant):
    PhotoConsentFactory(student=tenant.student, parent=tenant.parent)
    return RouteInput(data=build_photo_body(), format="multipart")


def build_photo_input(tenant):
    PhotoConsentFactory(student=tenant.student, parent=tenant.parent)
    return RouteInput({"photo_id": ProjectPhotoFactory(project=create_project(tenant)).id})


def build_photo_ids_input(tenant):
    return RouteInput(data={"photo_ids": [ProjectPhotoFactory(project=create_project(tenant)).id]})


def build_unattached_photo_input(tenant):
    return RouteInput({"photo_id": create_upload(tenant).id})


ROUTE_CASES = [
    RouteCase("GET /students/{student_id}/projects", READERS, build_project_input),
    RouteCase(
        "POST /students/{student_id}/projects",
        OWN_STAFF,
        build_create_input,
        omitted_id_fields={"photo_ids.0"},
    ),
    RouteCase(
        "POST /students/{student_id}/projects", {Caller.TEACHER}, build_create_with_photo_input
    ),
    RouteCase("GET /students/{student_id}/projects/form-options", OWN_STAFF),
    RouteCase("GET /projects/{project_id}", READERS, build_project_input),
    RouteCase(
        "PUT /projects/{project_id}", OWN_STAFF, build_edit_input, omitted_id_fields={"photo_ids.0"}
    ),
    RouteCase("PUT /projects/{project_id}", {Caller.TEACHER}, build_edit_with_photo_input),
    RouteCase("DELETE /projects/{project_id}", OWN_STAFF, build_project_input),
    RouteCase("POST /students/{student_id}/photos", OWN_STAFF, build_upload_input),
    RouteCase(
        "POST /photos/readable",
        ALL_STAFF | ALL_PARENTS,
        build_photo_ids_input,
        unvalidated_id_fields={"photo_ids.0"},
    ),
    RouteCase("GET /photos/{photo_id}", READERS, build_photo_input),
    RouteCase("GET /photos/{photo_id}/thumbnail", READERS, build_photo_input),
    RouteCase("DELETE /photos/{photo_id}", {Caller.TEACHER}, build_unattached_photo_input),
]
