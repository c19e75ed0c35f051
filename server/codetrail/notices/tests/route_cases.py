from codetrail.notices.selectors.attachment_links import create_link_token
from codetrail.notices.tests.factories import AttachmentFactory, ClassNoticeFactory
from codetrail.notices.tests.notice_requests import build_notice_body, build_upload_body
from codetrail.notifications.tests.factories import NotificationFactory
from tests.permissions.route_case import (
    ALL_CALLERS,
    ALL_PARENTS,
    ALL_STAFF,
    OWN_STAFF,
    Caller,
    RouteCase,
    RouteInput,
)

READERS = OWN_STAFF | {Caller.LINKED_PARENT}


def build_draft_input(tenant):
    return RouteInput(data=build_notice_body(class_id=tenant.course_class.id))


def build_draft_with_upload_input(tenant):
    upload = AttachmentFactory(notice=None, academy=tenant.academy, uploader=tenant.admin)
    return RouteInput(data=build_notice_body(attachment_ids=[upload.id]))


def build_notice_input(tenant):
    return RouteInput({"notice_id": ClassNoticeFactory(course_class=tenant.course_class).id})


def build_edit_input(tenant):
    return RouteInput(build_notice_input(tenant).path_parameters, build_draft_input(tenant).data)


def build_alert_input(tenant):
    alert = NotificationFactory(recipient=tenant.parent, student=tenant.student, type="late")
    return RouteInput({"alert_id": alert.id})


def build_upload_input(tenant):
    return RouteInput(data=build_upload_body(), format="multipart")


def build_attachment_input(tenant):
    attachment = AttachmentFactory(notice=ClassNoticeFactory(course_class=tenant.course_class))
    token = create_link_token(attachment=attachment)
    return RouteInput({"attachment_id": attachment.id, "token": token})


ROUTE_CASES = [
    RouteCase("GET /notices", ALL_STAFF),
    RouteCase("POST /notices", OWN_STAFF, build_draft_input),
    RouteCase("POST /notices", {Caller.ADMIN}, build_draft_with_upload_input),
    RouteCase("POST /notices/preview", OWN_STAFF, build_draft_input),
    RouteCase("GET /notices/{notice_id}", READERS, build_notice_input),
    RouteCase("PUT /notices/{notice_id}", OWN_STAFF, build_edit_input),
    RouteCase("DELETE /notices/{notice_id}", OWN_STAFF, build_notice_input),
    RouteCase("GET /notices/{notice_id}/readership", OWN_STAFF, build_notice_input),
    RouteCase("GET /inbox", ALL_PARENTS, build_alert_input),
    RouteCase("POST /inbox/read", ALL_PARENTS, build_notice_input),
    RouteCase("POST /inbox/notices/{notice_id}/read", {Caller.LINKED_PARENT}, build_notice_input),
    RouteCase("POST /inbox/alerts/{alert_id}/read", {Caller.LINKED_PARENT}, build_alert_input),
    RouteCase("POST /attachments", ALL_STAFF, build_upload_input),
    RouteCase("GET /attachments/{attachment_id}/link", READERS, build_attachment_input),
    # The token is the credential.
    RouteCase("GET /files/{token}", ALL_CALLERS, build_attachment_input),
]
