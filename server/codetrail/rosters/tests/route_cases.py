from uuid import uuid4

from codetrail.courses.tests.request_bodies import ACADEMY_SETTINGS
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from codetrail.students.tests.factories import InviteCodeFactory
from tests.permissions.route_case import (
    ALL_ADMINS,
    ALL_STAFF,
    OWN_STAFF,
    Caller,
    RouteCase,
    RouteInput,
)

STUDENT_FIELDS = {"name": "Jun Park", "birth_date": "2018-01-05", "school_level": "elementary"}


def build_roster_input(tenant):
    return RouteInput(data={"text": "Name,Birth date\nAva Chen,2016-03-14"}, format="multipart")


def build_invitation_input(tenant):
    invitation = GuardianInvitationFactory(student=tenant.student)
    return RouteInput(path_parameters={"invitation_id": invitation.id})


def build_paper_consents_input(tenant):
    consent = {"student_id": tenant.student.id, "guardian_name": "Jo"}
    return RouteInput(data={"signed_on": "2026-05-01", "consents": [consent]})


def build_promotion_input(tenant):
    return RouteInput({"user_id": tenant.teacher.id}, {"role": "admin"})


def build_new_student_input(tenant):
    return RouteInput(data={"id": uuid4(), "class_id": tenant.course_class.id, **STUDENT_FIELDS})


def build_paper_consent_input(tenant):
    return RouteInput(data={"guardian_name": "Grace Park", "signed_on": "2026-05-30"})


def build_redemption_input(tenant):
    invite_code = InviteCodeFactory(student=tenant.student)
    return RouteInput(data={"code": invite_code.code, "relation": "Father"})


ROUTE_CASES = [
    RouteCase("PUT /academy", ALL_ADMINS, lambda tenant: RouteInput(data=ACADEMY_SETTINGS)),
    RouteCase("POST /roster/preview", ALL_ADMINS, build_roster_input),
    RouteCase("POST /roster/import", ALL_ADMINS, build_roster_input),
    RouteCase("GET /guardian-invitations", ALL_ADMINS, build_invitation_input),
    RouteCase(
        "POST /guardian-invitations",
        ALL_ADMINS,
        lambda tenant: RouteInput(data={"group": "not_invited"}),
    ),
    RouteCase(
        "DELETE /guardian-invitations/{invitation_id}", {Caller.ADMIN}, build_invitation_input
    ),
    RouteCase(
        "POST /students/{student_id}/guardian-invitations",
        {Caller.ADMIN},
        lambda tenant: RouteInput(data={"email": "grace@example.com"}),
    ),
    RouteCase("POST /paper-consents", {Caller.ADMIN}, build_paper_consents_input),
    RouteCase("PATCH /staff/{user_id}", {Caller.ADMIN}, build_promotion_input),
    RouteCase("GET /students", ALL_STAFF),
    RouteCase("POST /students", {Caller.ADMIN}, build_new_student_input),
    RouteCase("GET /students/{student_id}", OWN_STAFF),
    RouteCase(
        "PUT /students/{student_id}", {Caller.ADMIN}, lambda tenant: RouteInput(data=STUDENT_FIELDS)
    ),
    RouteCase("PUT /students/{student_id}/archive", {Caller.ADMIN}),
    RouteCase("DELETE /students/{student_id}/archive", {Caller.ADMIN}),
    RouteCase(
        "POST /students/{student_id}/paper-consent", {Caller.ADMIN}, build_paper_consent_input
    ),
    RouteCase("DELETE /students/{student_id}/paper-consent", {Caller.ADMIN}),
    RouteCase(
        "POST /invite-codes/redeem",
        {Caller.NEW_USER, Caller.UNLINKED_PARENT},
        build_redemption_input,
    ),
]
