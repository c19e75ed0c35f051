import pytest

from codetrail.attendance.tasks import run_cutoff
from codetrail.notices.tests.notice_requests import (
    CLOSURE,
    edit_notice,
    post_notice,
    preview_notice,
    preview_notice_edit,
)
from codetrail.notifications.models import Notification
from codetrail.scheduling.tests.factories import BookingFactory, EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import create_consented_parent
from codetrail.timetable.tests.responses import get_notified_count

CANCELLATION = "Cancelled: Python Beginner A. Wed 3 June, 16:00 – 18:00."

pytestmark = pytest.mark.usefixtures("enrollment")


def post_without_notifications(client, **values):
    notice = post_notice(client, **values).json()
    Notification.objects.all().delete()
    return notice


def test_closure_and_its_lessons_are_one_message(admin_client, parent):
    notice = post_notice(admin_client, **CLOSURE, body="Power is off.").json()

    assert list(parent.notifications.values_list("type", "body", "target")) == [
        ("closure", f"Wed 3 June. Power is off.\n\n{CANCELLATION}", notice["id"])
    ]


def test_closure_and_its_lessons_are_one_unread_item(admin_client, parent_client):
    post_notice(admin_client, **CLOSURE)

    assert parent_client.get("/me").json()["unread_notice_count"] == 1


def test_closure_and_its_lessons_are_one_inbox_item(admin_client, parent_client):
    notice = post_notice(admin_client, **CLOSURE).json()

    assert [item["id"] for item in parent_client.get("/inbox").json()["results"]] == [notice["id"]]


def test_timetable_filter_lists_the_lessons_of_a_closure(admin_client, parent_client):
    post_notice(admin_client, **CLOSURE)

    [item] = parent_client.get("/inbox", {"type": "timetable"}).json()["results"]

    assert item["timetable_message"]["body"].endswith(CANCELLATION)


def test_deleted_closure_leaves_only_its_cancellation_in_the_inbox(admin_client, parent_client):
    notice = post_notice(admin_client, **CLOSURE).json()

    admin_client.delete(f"/notices/{notice['id']}")

    [item] = parent_client.get("/inbox").json()["results"]
    assert item["timetable_message"]["title"].startswith("Cancelled: ")


def test_general_notice_edited_into_a_closure_is_announced(admin_client, parent):
    notice = post_without_notifications(admin_client, event_date="2026-06-03")

    edit_notice(admin_client, notice, type="closure")

    assert parent.notifications.get().body == f"Wed 3 June\n\n{CANCELLATION}"


def test_closure_moved_between_siblings_states_both_changes(admin_client, enrollment, other_class):
    sibling = EnrollmentFactory(course_class=other_class, student__name="Yuna Park").student
    parent = create_consented_parent(enrollment.student, sibling)
    notice = post_without_notifications(admin_client, **CLOSURE, class_id=other_class.id)

    edit_notice(admin_client, notice, class_id=enrollment.course_class_id)

    assert parent.notifications.get().body == (
        f"Wed 3 June\n\nMina Park\n{CANCELLATION}\n\n"
        "Yuna Park\nAdded: Python Beginner B. Wed 3 June, 16:00 – 18:00."
    )


def test_preview_of_a_narrowed_closure_counts_those_notified(
    admin_client, parent, other_parent, other_class
):
    notice = post_without_notifications(admin_client, **CLOSURE)
    preview = preview_notice_edit(admin_client, notice, class_id=other_class.id)

    edit_notice(admin_client, notice, class_id=other_class.id)

    assert get_notified_count(preview) == Notification.objects.count() == 1


def test_closure_of_a_class_reaches_a_child_who_booked_its_lesson(
    admin_client, student, parent, other_class
):
    BookingFactory(student=student, lesson=LessonFactory(course_class=other_class))

    post_notice(admin_client, type="closure", event_date="2026-06-01", class_id=other_class.id)

    assert parent.notifications.get().title == "Timetable change for Mina Park"


@pytest.fixture
def absent_alert(parent, enrollment, time_machine):
    LessonFactory(course_class=enrollment.course_class)
    time_machine.move_to("2026-06-01T18:01+09:00", tick=False)
    run_cutoff()
    return parent.notifications.get()


def test_closure_after_an_absent_alert_corrects_it(admin_client, parent, absent_alert):
    post_notice(admin_client, type="closure", event_date="2026-06-01")

    assert parent.notifications.filter(corrected_keys=[absent_alert.idempotency_key]).count() == 1


def test_guardian_with_a_correction_is_counted_once(admin_client, absent_alert):
    preview = preview_notice(admin_client, type="closure", event_date="2026-06-01")

    assert get_notified_count(preview) == 1
