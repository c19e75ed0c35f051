from django.utils import timezone

from codetrail.attendance.tests.factories import AbsenceReportFactory
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.students.tests.consent_requests import (
    grant_consent,
    unlink_guardian,
    withdraw_consent,
)
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    PaperConsentFactory,
    create_consented_parent,
)
from tests.clients import create_client


def get_consent_status(client):
    return client.get("/me").json()["children"][0]["consent_status"]


def test_consent_stores_the_guardian_name_and_text_version(student):
    grant_consent(create_client(GuardianLinkFactory(student=student).parent), student)

    assert student.consents.values_list("guardian_name", "text_version").get() == ("Grace Park", 3)


def test_consent_names_an_unnamed_account(student):
    client = create_client(GuardianLinkFactory(student=student, parent__display_name="").parent)

    grant_consent(client, student)

    assert client.get("/me").json()["display_name"] == "Grace Park"


def test_unknown_text_version_is_refused(parent_client, student):
    assert grant_consent(parent_client, student, text_version=99).status_code == 422


def test_repeated_consent_is_stored_once(parent_client, student):
    grant_consent(parent_client, student)

    assert student.consents.count() == 1


def test_withdrawal_changes_the_status(parent_client, student):
    withdraw_consent(parent_client, student)

    assert get_consent_status(parent_client) == "withdrawn"


def test_consent_can_be_renewed(parent_client, student):
    withdraw_consent(parent_client, student)

    grant_consent(parent_client, student)

    assert get_consent_status(parent_client) == "active"


def test_withdrawal_keeps_the_consent_of_another_guardian(parent_client, student):
    other_client = create_client(create_consented_parent(student))

    withdraw_consent(parent_client, student)

    assert get_consent_status(other_client) == "active"


def test_withdrawal_ends_the_paper_consent(parent_client, student):
    PaperConsentFactory(student=student)

    withdraw_consent(parent_client, student)

    assert student.consents.get(parent=None).withdrawn_at == timezone.now()


def test_repeated_withdrawal_keeps_a_later_paper_consent(parent_client, student):
    withdraw_consent(parent_client, student)
    PaperConsentFactory(student=student)

    withdraw_consent(parent_client, student)

    assert student.consents.get(parent=None).withdrawn_at is None


def test_withdrawal_reopens_the_guardians_meeting(parent_client, parent, student, teacher):
    meeting = MeetingFactory(teacher=teacher, parent=parent, student=student)

    withdraw_consent(parent_client, student)

    meeting.refresh_from_db()
    assert meeting.status == "open"


def test_withdrawal_notifies_the_open_apps(
    parent_client, admin_client, parent, admin, student, emitted_events
):
    withdraw_consent(parent_client, student)

    assert {event.name: event.user_ids for event in emitted_events} == {
        "account.changed": {parent.id},
        "student.changed": {admin.id},
    }


def test_unlinked_guardian_has_no_child(admin_client, parent_client, parent):
    unlink_guardian(admin_client, parent)

    assert parent_client.get("/me").json()["children"] == []


def test_consent_of_an_unlinked_guardian_does_not_allow_recording(admin_client, parent, student):
    unlink_guardian(admin_client, parent)

    assert admin_client.get(f"/students/{student.id}").json()["is_recording_allowed"] is False


def test_unlinking_keeps_the_ended_consent_as_a_record(admin_client, parent):
    unlink_guardian(admin_client, parent)

    assert parent.consents.get().withdrawn_at == timezone.now()


def test_relinked_guardian_does_not_count_as_withdrawn(admin_client, parent, student):
    create_consented_parent(student)
    unlink_guardian(admin_client, parent)

    GuardianLinkFactory(student=student, parent=parent)

    assert admin_client.get("/students").json()["counts"]["consent_missing"] == 0


def test_relinked_guardian_is_asked_for_consent_again(admin_client, parent_client, parent, student):
    unlink_guardian(admin_client, parent)

    GuardianLinkFactory(student=student, parent=parent)

    assert get_consent_status(parent_client) == "pending"


def test_unlinking_reopens_the_guardians_meeting(admin_client, parent, student, teacher):
    meeting = MeetingFactory(teacher=teacher, parent=parent, student=student)

    unlink_guardian(admin_client, parent)

    meeting.refresh_from_db()
    assert meeting.status == "open"


def test_unlinking_deletes_the_guardians_absence_report(
    admin_client, parent, student, course_class
):
    lesson = LessonFactory(course_class=course_class)
    AbsenceReportFactory(parent=parent, student=student, lesson=lesson)

    unlink_guardian(admin_client, parent)

    assert not student.absence_reports.exists()
