from uuid import uuid4

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.files.links import LinkKind, create_link_token
from codetrail.privacy.tests.factories import DeletionRequestFactory
from tests.permissions.route_case import (
    ALL_ADMINS,
    ALL_CALLERS,
    ALL_PARENTS,
    GUARDIANS,
    OWN_STAFF,
    Caller,
    RouteCase,
    RouteInput,
)


def build_consent_input(tenant):
    return RouteInput(data={"guardian_name": "Grace Park", "text_version": 1})


def build_link_input(tenant):
    return RouteInput(path_parameters={"guardian_link_id": tenant.parent.guardian_links.get().id})


def build_request_input(tenant):
    request = DeletionRequestFactory(parent=tenant.parent, student=tenant.student)
    return RouteInput(path_parameters={"request_id": request.id})


def build_creation_input(tenant):
    return RouteInput(data={"student_id": tenant.student.id, "confirmation": "DELETE"})


def build_completion_input(tenant):
    path_parameters = build_request_input(tenant).path_parameters
    return RouteInput(path_parameters, data={"confirmation": tenant.student.name})


def build_rejection_input(tenant):
    path_parameters = build_request_input(tenant).path_parameters
    return RouteInput(path_parameters, data={"reason": "Sent by mistake."})


def build_account_deletion_input(tenant):
    UserFactory(academy=tenant.academy, role=Role.ADMIN)
    return RouteInput(data={"confirmation": "DELETE"})


def build_academy_deletion_input(tenant):
    return RouteInput(data={"confirmation": tenant.academy.name})


def build_archive_input(tenant):
    session = tenant.parent.session_tokens.create(token_hash=uuid4().hex)
    token = create_link_token(kind=LinkKind.EXPORT, resource_id=tenant.student.id, session=session)
    return RouteInput({"export_token": token})


ROUTE_CASES = [
    RouteCase("POST /students/{student_id}/consent", GUARDIANS, build_consent_input),
    RouteCase("DELETE /students/{student_id}/consent", GUARDIANS),
    RouteCase("DELETE /guardian-links/{guardian_link_id}", {Caller.ADMIN}, build_link_input),
    RouteCase("GET /me/deletion-requests", ALL_PARENTS, build_request_input),
    RouteCase("POST /me/deletion-requests", GUARDIANS, build_creation_input),
    RouteCase(
        "DELETE /me/deletion-requests/{request_id}", {Caller.LINKED_PARENT}, build_request_input
    ),
    RouteCase("GET /deletion-requests", ALL_ADMINS, build_request_input),
    RouteCase(
        "POST /deletion-requests/{request_id}/complete", {Caller.ADMIN}, build_completion_input
    ),
    RouteCase("POST /deletion-requests/{request_id}/reject", {Caller.ADMIN}, build_rejection_input),
    RouteCase("POST /me/deletion", OWN_STAFF | {Caller.NEW_USER}, build_account_deletion_input),
    RouteCase("POST /academy/deletion", ALL_ADMINS, build_academy_deletion_input),
    RouteCase("GET /students/{student_id}/export", {Caller.LINKED_PARENT}),
    RouteCase("GET /students/{student_id}/export/link", {Caller.LINKED_PARENT}),
    # The token is the credential.
    RouteCase("GET /files/exports/{export_token}", ALL_CALLERS, build_archive_input),
]
