from datetime import time

import pytest
from django.core import mail

from codetrail.accounts.services.profile import update_language
from codetrail.accounts.tests.sign_in_requests import post_code_request, request_change_code
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.notifications.tests.pushes import run_delivery_tasks
from codetrail.privacy.tests.deletion_helpers import (
    complete_request,
    delete_academy,
    reject_request,
)
from codetrail.privacy.tests.factories import DeletionRequestFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import RowSecurityClient, create_client
from tests.pushes.push_cases import record_arrival

NEW_EMAIL = "new@example.com"

with_other_actor_language = pytest.mark.parametrize(
    ("language", "actor_language"), [("ko", "en"), ("en", "ko")]
)


def arrive_late(tenant, parent_client):
    record_arrival(tenant, start_time=time(14))


def complete_own_request(tenant, parent_client):
    request = DeletionRequestFactory(parent=tenant.parent, student=tenant.student)
    complete_request(create_client(tenant.admin), request.id)


def complete_other_guardians_request(tenant, parent_client):
    other_parent = create_consented_parent(tenant.student)
    request = DeletionRequestFactory(parent=other_parent, student=tenant.student)
    complete_request(create_client(tenant.admin), request.id)


def reject_own_request(tenant, parent_client):
    reject_request(create_client(tenant.admin), DeletionRequestFactory(parent=tenant.parent).id)


def unlink_guardian(tenant, parent_client):
    MeetingFactory(teacher=tenant.teacher, parent=tenant.parent, student=tenant.student)
    create_client(tenant.admin).delete(f"/guardian-links/{tenant.parent.guardian_links.get().id}")


def delete_own_academy(tenant, parent_client):
    delete_academy(create_client(tenant.admin))


def change_address(tenant, parent_client):
    code = request_change_code(parent_client, NEW_EMAIL)
    parent_client.put("/me/email", {"email": NEW_EMAIL, "code": code})


def invite_guardian(tenant):
    path = f"/students/{tenant.student.id}/guardian-invitations"
    create_client(tenant.admin).post(path, {"email": NEW_EMAIL})


def invite_teacher(tenant):
    body = {"email": NEW_EMAIL, "display_name": "Priya Nair", "role": "teacher"}
    create_client(tenant.admin).post("/staff-invitations", body)


# By cause and language, the subject and a part of the body.
MEMBER_EMAILS = {
    arrive_late: {
        "en": ("Mina Park arrived late", "could not reach your phone"),
        "ko": ("Mina Park 학생이 지각했어요", "이메일로 보내 드립니다"),
    },
    complete_own_request: {
        "en": ("Your deletion request is done", "1 June 2026 at 15:00 to delete Mina Park’s data"),
        "ko": (
            "삭제 요청이 처리되었습니다",
            "2026년 6월 1일 오후\N{NBSP}3:00에 요청하신 Mina Park 학생의",
        ),
    },
    complete_other_guardians_request: {
        "en": ("Your child’s data was deleted from Codetrail", "Your own account stays."),
        "ko": ("자녀의 데이터가 Codetrail에서 삭제되었습니다", "계정은 그대로 유지됩니다."),
    },
    reject_own_request: {
        "en": ("Your deletion request was rejected", "The reason given: Please call us first."),
        "ko": ("삭제 요청이 반려되었습니다", "반려 사유: Please call us first."),
    },
    unlink_guardian: {
        "en": ("Your meeting is cancelled", "Your meeting with"),
        "ko": ("상담이 취소되었습니다", "선생님과의 상담이 취소되었습니다."),
    },
    delete_own_academy: {
        "en": ("Your academy was deleted from Codetrail", "You will get no more alerts"),
        "ko": ("학원이 Codetrail에서 삭제되었습니다", "모든 알림이 발송되지 않습니다."),
    },
    change_address: {
        "en": ("Your Codetrail e-mail address was changed", "now uses new@example.com"),
        "ko": ("Codetrail 이메일 주소가 변경되었습니다", "new@example.com 주소로 변경되었습니다"),
    },
}
INVITATIONS = {
    invite_guardian: {
        "en": ("Your Codetrail invite code", "(until 15 June 2026, 15:00)"),
        "ko": ("Codetrail 초대 코드 안내", "(2026년 6월 15일 오후\N{NBSP}3:00까지)"),
    },
    invite_teacher: {
        "en": ("Join an academy on Codetrail", "as a teacher"),
        "ko": ("Codetrail 학원 초대 안내", "선생님으로 초대합니다"),
    },
}


def get_email(address):
    run_delivery_tasks()
    [message] = [message for message in mail.outbox if message.to == [address]]
    return message


@with_other_actor_language
@pytest.mark.parametrize("cause_email", MEMBER_EMAILS)
def test_email_to_a_member_has_the_members_language(
    tenant, set_request_language, cause_email, language, actor_language
):
    expected_subject, expected_text = MEMBER_EMAILS[cause_email][language]
    set_request_language(actor_language)
    parent_client = create_client(tenant.parent)
    update_language(user=tenant.parent, language=language)

    cause_email(tenant, parent_client)

    message = get_email(tenant.parent.email)
    assert message.subject == expected_subject
    assert expected_text in message.body


@with_other_actor_language
@pytest.mark.parametrize("send_invitation", INVITATIONS)
def test_invitation_has_the_academys_language(
    tenant, set_request_language, send_invitation, language, actor_language
):
    expected_subject, expected_text = INVITATIONS[send_invitation][language]
    tenant.academy.language = language
    tenant.academy.save()
    set_request_language(actor_language)

    send_invitation(tenant)

    message = get_email(NEW_EMAIL)
    assert message.subject == expected_subject
    assert expected_text in message.body


def test_name_in_a_translated_email_is_not_escaped(tenant):
    tenant.academy.name = "Kim & Lee's 100% <Code>"
    tenant.academy.language = "ko"
    tenant.academy.save()

    invite_guardian(tenant)

    assert get_email(NEW_EMAIL).body.startswith("Kim & Lee's 100% <Code>에서")


def test_sign_in_code_has_the_requests_language(parent, set_request_language):
    set_request_language("ko")

    post_code_request(RowSecurityClient(), parent.email)

    assert get_email(parent.email).subject == "Codetrail 로그인 인증 코드"


def test_address_change_code_has_the_requests_language(parent, set_request_language):
    set_request_language("ko")

    request_change_code(create_client(parent), NEW_EMAIL)

    assert get_email(NEW_EMAIL).subject == "Codetrail 이메일 변경 인증 코드"
