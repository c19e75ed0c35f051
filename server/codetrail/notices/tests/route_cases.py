from codetrail.files.links import LinkKind, create_link_token
from codetrail.notices.tests.factories import AttachmentFactory, ClassNoticeFactory
from codetrail.notices.tests.notice_requests import build_notice_body, build_upload_body
from codetrail.notifications.tests.factories import NotificationFactory
from tests.permissions.route_case import (
    ALL_ADMINS,
    ALL_CALLERS,
    ALL_PARENTS,
    ALL_STAFF,
    CLASS_STAFF,
    OWN_STAFF,
    Caller,
    RouteCase,
    RouteInput,
)
from tests.versions import add_base_version

READERS = OWN_STAFF | {Caller.LINKED_PARENT}


def build_draft_input(tenant):
    return RouteInput(data=build_notice_body(class_id=tenant.course_class.id))


def build_draft_with_upload_input(tenant):
    upload = AttachmentFactory(notice=None, academy=tenant.academy, uploader=tenant.teacher)
    body = build_notice_body(class_id=tenant.course_class.id, attachment_ids=[upload.id])
    return RouteInput(data=body)


def build_notice_input(tenant):
    return RouteInput({"notice_id": ClassNoticeFactory(course_class=tenant.course_class).id})


def build_edit_input(tenant, build_draft=build_draft_input):
    notice = ClassNoticeFactory(course_class=tenant.course_class)
    return RouteInput({"notice_id": notice.id}, add_base_version(build_draft(tenant).data, notice))


def build_edit_with_upload_input(tenant):
    return build_edit_input(tenant, build_draft_with_upload_input)


def build_alert_input(tenant):
    alert = NotificationFactory(recipient=tenant.parent, student=tenant.student, type="late")
    return RouteInput({"alert_id": alert.id})


def build_upload_input(tenant):
    return RouteInput(data=build_upload_body(), format="multipart")


def build_unattached_upload_input(tenant):
    upload = AttachmentFactory(notice=None, academy=tenant.academy, uploader=tenant.teacher)
    return RouteInput({"attachment_id": upload.id})


def build_attachment_input(tenant):
    attachment = AttachmentFactory(notice=ClassNoticeFactory(course_class=tenant.course_class))
    session = tenant.teacher.session_tokens.create(token_hash=attachment.id.hex)
    token = create_link_token(kind=LinkKind.ATTACHMENT, resource_id=attachment.id, session=session)
    return RouteInput({"attachment_id": attachment.id, "token": token})


ROUTE_CASES = [
    RouteCase("GET /notices", ALL_STAFF),
    RouteCase(
        "POST /notices",
        ALL_ADMINS,
        lambda tenant: RouteInput(data=build_notice_body(class_id=None)),
        omitted_id_fields={"class_id", "attachment_ids.0"},
    ),
    RouteCase(
        "POST /notices", CLASS_STAFF, build_draft_input, omitted_id_fields={"attachment_ids.0"}
    ),
    RouteCase("POST /notices", {Caller.TEACHER}, build_draft_with_upload_input),
    RouteCase("GET /notices/{notice_id}", READERS, build_notice_input),
    RouteCase(
        "PUT /notices/{notice_id}",
        CLASS_STAFF,
        build_edit_input,
        omitted_id_fields={"attachment_ids.0"},
    ),
    RouteCase("PUT /notices/{notice_id}", {Caller.TEACHER}, build_edit_with_upload_input),
    RouteCase("DELETE /notices/{notice_id}", CLASS_STAFF, build_notice_input),
    RouteCase("GET /notices/{notice_id}/readership", OWN_STAFF, build_notice_input),
    RouteCase("GET /inbox", ALL_PARENTS, build_alert_input),
    RouteCase("POST /inbox/read", ALL_PARENTS, build_notice_input),
    RouteCase("POST /inbox/notices/{notice_id}/read", {Caller.LINKED_PARENT}, build_notice_input),
    RouteCase("POST /inbox/alerts/{alert_id}/read", {Caller.LINKED_PARENT}, build_alert_input),
    RouteCase("POST /attachments", ALL_STAFF, build_upload_input),
    RouteCase(
        "DELETE /attachments/{attachment_id}", {Caller.TEACHER}, build_unattached_upload_input
    ),
    RouteCase("GET /attachments/{attachment_id}/link", READERS, build_attachment_input),
    # The token is the credential.
    RouteCase("GET /files/{token}", ALL_CALLERS, build_attachment_input),
]
