from django.utils import timezone

from codetrail.scheduling.tests.factories import EnrollmentFactory
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    InviteCodeFactory,
    create_consented_parent,
)
from tests.clients import count_queries


def get_profile(client, student):
    return client.get(f"/students/{student.id}")


def test_guardian_is_listed_with_relation_and_consent(admin_client, student):
    link = GuardianLinkFactory(
        student=student, parent__display_name="Grace Park", parent__email="grace@example.com"
    )

    assert get_profile(admin_client, student).json()["guardians"] == [
        {
            "guardian_link_id": str(link.id),
            "name": "Grace Park",
            "email": "grace@example.com",
            "relation": "Mother",
            "consent_status": "pending",
        }
    ]


def test_only_redeemable_codes_are_listed(admin_client, student, parent):
    InviteCodeFactory(student=student, code="ABCD2345")
    InviteCodeFactory(student=student, used_by=parent)
    InviteCodeFactory(student=student, expires_at=timezone.now())

    invite_codes = get_profile(admin_client, student).json()["invite_codes"]

    assert [invite_code["code"] for invite_code in invite_codes] == ["ABCD2345"]


def test_teacher_reads_no_invite_code(teacher_client, student):
    InviteCodeFactory(student=student)

    assert get_profile(teacher_client, student).json()["invite_codes"] == []


def test_query_count_does_not_grow_with_rows(admin_client, student, parent, enrollment, course):
    expected_count = count_queries(lambda: get_profile(admin_client, student))
    create_consented_parent(student)
    EnrollmentFactory(student=student, course_class__course=course)

    assert count_queries(lambda: get_profile(admin_client, student)) == expected_count
