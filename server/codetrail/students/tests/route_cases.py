from uuid import uuid4

from codetrail.students.selectors.care_notes import get_care_note
from codetrail.students.tests.contact_requests import CONTACT_FIELDS
from codetrail.students.tests.factories import ContactFactory, InviteCodeFactory
from tests.permissions.route_case import (
    ALL_PARENTS,
    GUARDIANS,
    OWN_STAFF,
    Caller,
    RouteCase,
    RouteInput,
)


def build_invite_code_input(tenant):
    invite_code = InviteCodeFactory(student=tenant.student)
    return RouteInput(path_parameters={"invite_code_id": invite_code.id})


def build_paper_consents_input(tenant):
    consent = {"student_id": tenant.student.id, "guardian_name": "Jo"}
    return RouteInput(data={"signed_on": "2026-05-01", "consents": [consent]})


def build_paper_consent_input(tenant):
    return RouteInput(data={"guardian_name": "Grace Park", "signed_on": "2026-05-30"})


def build_redemption_input(tenant):
    invite_code = InviteCodeFactory(student=tenant.student)
    return RouteInput(data={"code": invite_code.code, "relation": "Father"})


def build_contact_edit_input(tenant):
    contact = ContactFactory(student=tenant.student)
    body = {**CONTACT_FIELDS, "base_version": contact.version}
    return RouteInput({"contact_id": contact.id}, body)


def build_contact_deletion_input(tenant):
    contact = ContactFactory(student=tenant.student)
    return RouteInput({"contact_id": contact.id}, {"base_version": contact.version})


def build_care_note_input(tenant):
    version = get_care_note(student_id=tenant.student.id).version
    return RouteInput(data={"text": "Peanut allergy.", "base_version": version})


ROUTE_CASES = [
    RouteCase(
        "POST /students/{student_id}/contacts",
        OWN_STAFF,
        lambda tenant: RouteInput(data={"id": uuid4(), **CONTACT_FIELDS}),
    ),
    RouteCase("PUT /contacts/{contact_id}", OWN_STAFF, build_contact_edit_input),
    RouteCase("DELETE /contacts/{contact_id}", OWN_STAFF, build_contact_deletion_input),
    RouteCase("PUT /students/{student_id}/care-note", OWN_STAFF, build_care_note_input),
    RouteCase(
        "PUT /me/phone-number",
        ALL_PARENTS,
        lambda tenant: RouteInput(data={"phone_number": "010-1234-5678"}),
    ),
    RouteCase("DELETE /me/phone-number", ALL_PARENTS),
    RouteCase(
        "POST /students/{student_id}/invite-codes",
        {Caller.ADMIN},
        lambda tenant: RouteInput(data={"id": uuid4()}),
    ),
    RouteCase("DELETE /invite-codes/{invite_code_id}", {Caller.ADMIN}, build_invite_code_input),
    RouteCase("POST /paper-consents", {Caller.ADMIN}, build_paper_consents_input),
    RouteCase(
        "POST /students/{student_id}/paper-consent", {Caller.ADMIN}, build_paper_consent_input
    ),
    RouteCase("DELETE /students/{student_id}/paper-consent", GUARDIANS | {Caller.ADMIN}),
    RouteCase(
        "PUT /students/{student_id}/photo-consent",
        {Caller.LINKED_PARENT},
        lambda tenant: RouteInput(data={"answer": "agree", "text_version": 1}),
    ),
    RouteCase(
        "POST /invite-codes/redeem",
        {Caller.NEW_USER, Caller.UNLINKED_PARENT},
        build_redemption_input,
    ),
]
