from codetrail.notifications.models import Notification, NotificationPreference
from codetrail.notifications.tests.pushes import (
    list_pushes,
    register_device,
    run_delivery_tasks,
    store_alert,
)
from codetrail.students.tests.factories import create_consented_parent
from tests.database import select_visible_ids

PATH = "/me/notification-preferences"


def disable_late_alerts(client):
    return client.post(PATH, {"type": "late", "enabled": False})


def list_types(client, *, enabled):
    return [row["type"] for row in client.get(PATH).json() if row["enabled"] == enabled]


def test_every_toggle_of_a_parent_is_on_by_default(parent_client):
    assert list_types(parent_client, enabled=True) == [
        *["arrival", "departure", "late", "absent", "absence_report", "feedback", "meeting"],
        *["closure", "makeup", "special", "general", "term", "material", "timetable"],
        *["monthly_report", "course_completion", "message", "project"],
    ]


def test_teacher_has_only_the_toggles_for_requests_from_parents(teacher_client):
    assert list_types(teacher_client, enabled=True) == ["absence_report", "meeting", "message"]


def test_changed_toggle_is_listed(parent_client):
    disable_late_alerts(parent_client)

    assert list_types(parent_client, enabled=False) == ["late"]


def test_admin_cannot_disable_deletion_requests(admin_client):
    response = admin_client.post(PATH, {"type": "deletion_request", "enabled": False})

    assert response.status_code == 422


def test_toggle_disabled_before_sending_stops_its_type_only(parent, student):
    client = register_device(parent)
    store_alert(student, type="late")
    store_alert(student, type="absent")

    disable_late_alerts(client)
    run_delivery_tasks()

    assert [push["type"] for push in list_pushes(parent)] == ["absent"]


def test_toggle_does_not_affect_another_guardian(parent_client, student):
    other_parent = create_consented_parent(student)
    register_device(other_parent)
    disable_late_alerts(parent_client)

    store_alert(student)
    run_delivery_tasks()

    assert len(list_pushes(other_parent)) == 1


def test_alert_of_a_disabled_type_stays_readable(parent_client, parent, student):
    disable_late_alerts(parent_client)

    store_alert(student)
    run_delivery_tasks()

    assert len(select_visible_ids(parent, Notification)) == 1


def test_admin_reads_no_preference_of_a_parent(parent_client, admin):
    disable_late_alerts(parent_client)

    assert select_visible_ids(admin, NotificationPreference) == set()
