import pytest

from codetrail.core.errors import ConflictError
from codetrail.students.models import PhotoConsent
from codetrail.students.selectors.photo_consents import check_photos_allowed, get_photo_permissions
from codetrail.students.tests.consent_requests import grant_consent, unlink_guardian
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    PaperConsentFactory,
    create_consented_parent,
)
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.database import use_row_security_context


@pytest.fixture
def other_guardian(student):
    return create_consented_parent(student)


def send_answer(client, student, answer):
    body = {"answer": answer, "text_version": 1}
    return client.put(f"/students/{student.id}/photo-consent", body)


def get_status(client):
    return client.get("/me").json()["children"][0]["photo_consent_status"]


def get_permission(student):
    return get_photo_permissions(student_ids=[student.id])[student.id]


@pytest.mark.parametrize(
    ("answers", "expected_status"),
    [
        ([], "unasked"),
        (["skip"], "undecided"),
        (["agree"], "agreed"),
        (["refuse"], "refused"),
        (["agree", "refuse"], "withdrawn"),
        (["agree", "refuse", "refuse"], "withdrawn"),
        (["agree", "refuse", "agree"], "agreed"),
        (["agree", "skip"], "agreed"),
        (["refuse", "skip"], "refused"),
    ],
)
def test_status_follows_the_answers(parent_client, student, answers, expected_status):
    for answer in answers:
        send_answer(parent_client, student, answer)

    assert get_status(parent_client) == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_equal_answers_store_one_row(parent, student):
    run_concurrently([lambda: send_answer(create_client(parent), student, "agree")] * 4)

    assert PhotoConsent.objects.count() == 1


def test_answer_needs_the_general_consent(student):
    client = create_client(GuardianLinkFactory(student=student).parent)

    assert send_answer(client, student, "agree").json()["code"] == "consent_inactive"


def test_answer_can_accompany_the_general_consent(student):
    client = create_client(GuardianLinkFactory(student=student).parent)

    grant_consent(client, student, photo_consent={"answer": "agree", "text_version": 1})

    assert get_status(client) == "agreed"


def test_renewed_general_consent_does_not_renew_photo_consent(parent_client, student):
    send_answer(parent_client, student, "agree")
    parent_client.delete(f"/students/{student.id}/consent")

    grant_consent(parent_client, student)

    assert get_status(parent_client) == "withdrawn"


def test_relinked_guardian_is_asked_again(admin_client, parent, parent_client, student):
    send_answer(parent_client, student, "agree")
    unlink_guardian(admin_client, parent)

    GuardianLinkFactory(student=student, parent=parent)

    assert get_status(parent_client) == "unasked"


def test_guardian_cannot_read_the_answer_of_another(parent_client, other_guardian, student):
    send_answer(parent_client, student, "refuse")

    with use_row_security_context(other_guardian):
        assert PhotoConsent.objects.count() == 0


def test_staff_see_each_guardians_status(parent_client, teacher_client, student):
    send_answer(parent_client, student, "refuse")

    [guardian] = teacher_client.get(f"/students/{student.id}").json()["guardians"]

    assert guardian["photo_consent_status"] == "refused"


def test_answer_reaches_the_guardians_other_phones(parent, parent_client, student, emitted_events):
    send_answer(parent_client, student, "refuse")

    assert (emitted_events[0].name, emitted_events[0].user_ids) == ("account.changed", {parent.id})


class TestStaffPermission:
    @pytest.mark.parametrize(
        ("answer", "other_answer", "expected_permission"),
        [
            ("skip", "skip", "not_agreed"),
            ("agree", "skip", "allowed"),
            ("agree", "refuse", "refused"),
        ],
    )
    def test_it_combines_the_answers_of_all_guardians(
        self, parent_client, other_guardian, student, answer, other_answer, expected_permission
    ):
        send_answer(parent_client, student, answer)
        send_answer(create_client(other_guardian), student, other_answer)

        assert get_permission(student) == expected_permission

    def test_paper_consent_does_not_count(self, student):
        PaperConsentFactory(student=student)

        assert get_permission(student) == "not_agreed"

    def test_withdrawn_general_consent_counts_as_a_refusal(
        self, parent_client, other_guardian, student
    ):
        send_answer(parent_client, student, "agree")

        create_client(other_guardian).delete(f"/students/{student.id}/consent")

        assert get_permission(student) == "refused"

    def test_refusal_of_an_unlinked_guardian_does_not_count(
        self, admin_client, parent_client, other_guardian, student
    ):
        send_answer(parent_client, student, "agree")
        send_answer(create_client(other_guardian), student, "refuse")

        unlink_guardian(admin_client, other_guardian)

        assert get_permission(student) == "allowed"

    @pytest.mark.parametrize(
        ("answer", "expected_start"),
        [("skip", "No guardian of Mina Park has"), ("refuse", "A guardian of Mina Park has")],
    )
    def test_error_gives_the_reason(self, parent_client, student, answer, expected_start):
        send_answer(parent_client, student, answer)

        with pytest.raises(ConflictError) as error:
            check_photos_allowed(student=student)

        assert error.value.message.startswith(expected_start)
