from codetrail.notices.tests.notice_requests import (
    CLOSURE,
    delete_notice,
    edit_notice,
    post_notice,
    preview_notice,
    preview_notice_edit,
)
from codetrail.notifications.models import Notification
from codetrail.scheduling.tests.factories import EnrollmentFactory
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    StudentFactory,
    create_consented_parent,
)
from codetrail.timetable.tests.responses import get_notified_count
from tests.clients import count_queries


def test_notification_names_the_child_and_opens_the_notice(admin_client, parent):
    notice = post_notice(admin_client, **CLOSURE, title="Closed", body="Power is off.").json()

    assert list(parent.notifications.values_list("type", "title", "body", "target")) == [
        ("closure", "Closed · Mina Park’s academy", "Wed 3 June. Power is off.", notice["id"])
    ]


def test_guardian_of_two_children_is_notified_once(admin_client, academy):
    parent = create_consented_parent(*StudentFactory.create_batch(2, academy=academy))

    post_notice(admin_client)

    assert parent.notifications.count() == 1


def test_notification_names_every_child_that_the_notice_concerns(admin_client, academy, student):
    parent = create_consented_parent(student, StudentFactory(academy=academy, name="Jun Park"))

    post_notice(admin_client, title="Closed")

    assert parent.notifications.get().title == "Closed · Jun Park and Mina Park’s academy"


def test_notification_records_every_child_that_it_names(admin_client, academy):
    children = StudentFactory.create_batch(2, academy=academy)
    parent = create_consented_parent(*children)

    post_notice(admin_client)

    notification = parent.notifications.get()
    recorded_ids = {str(notification.student_id), *notification.sibling_ids}
    assert recorded_ids == {str(child.id) for child in children}


def test_class_notice_notifies_only_its_consented_guardians(
    admin_client, parent, enrollment, other_parent
):
    GuardianLinkFactory(student=enrollment.student)

    post_notice(admin_client, class_id=enrollment.course_class_id)

    assert Notification.objects.get().recipient == parent


def test_retry_sends_no_second_notification(admin_client, parent):
    notice = post_notice(admin_client, **CLOSURE).json()
    notification = Notification.objects.get()

    post_notice(admin_client, **CLOSURE, id=notice["id"])

    assert Notification.objects.get() == notification


def test_text_edit_sends_no_second_notification(admin_client, parent):
    notice = post_notice(admin_client, **CLOSURE).json()
    notification = Notification.objects.get()

    edit_notice(admin_client, notice, title="Corrected", end_date="2026-06-03")

    assert Notification.objects.get() == notification


def test_date_edit_notifies_again(admin_client, parent):
    notice = post_notice(admin_client, **CLOSURE, title="Closed").json()

    edit_notice(admin_client, notice, end_date="2026-06-05")

    assert list(parent.notifications.values_list("title", "body")) == [
        ("Changed: Closed · Mina Park’s academy", "Wed 3 June – Fri 5 June")
    ]


def test_widened_notice_notifies_only_its_new_readers(
    admin_client, parent, enrollment, other_parent
):
    notice = post_notice(admin_client, class_id=enrollment.course_class_id).json()
    first_notification = Notification.objects.get()

    edit_notice(admin_client, notice, class_id=None)

    assert Notification.objects.exclude(id=first_notification.id).get().recipient == other_parent


def test_deleting_a_notice_deletes_its_notifications(admin_client, parent):
    delete_notice(admin_client, post_notice(admin_client).json())

    assert not Notification.objects.exists()


def test_preview_counts_the_guardians_to_notify(admin_client, parent, other_parent):
    assert get_notified_count(preview_notice(admin_client)) == 2


def test_preview_of_a_text_edit_has_no_recipients(admin_client, parent):
    notice = post_notice(admin_client).json()

    response = preview_notice_edit(admin_client, notice, title="Corrected")

    assert get_notified_count(response) == 0


def test_query_count_does_not_grow_with_guardians(admin_client, parent, course_class):
    expected_count = count_queries(lambda: post_notice(admin_client))
    for enrollment in EnrollmentFactory.create_batch(5, course_class=course_class):
        create_consented_parent(enrollment.student)

    assert count_queries(lambda: post_notice(admin_client)) == expected_count
