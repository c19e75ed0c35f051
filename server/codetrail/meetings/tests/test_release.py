from codetrail.meetings.services.release import (
    cancel_teacher_meetings,
    release_parent_meetings,
    release_student_meetings,
)
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.meetings.tests.meeting_requests import get_status, set_status


def test_future_slot_stays_open_after_the_student_is_deleted(student, meeting):
    release_student_meetings(student=student)
    student.delete()

    assert get_status(meeting) == "open"


def test_release_alert_names_no_student(student, teacher, meeting):
    release_student_meetings(student=student)

    assert [(alert.student, alert.title, alert.body) for alert in teacher.notifications.all()] == [
        (None, "A meeting was cancelled", "Fri 5 June, 18:30. The slot is open again.")
    ]


def test_cancelled_slot_is_not_reopened(student, meeting):
    set_status(meeting, "cancelled")

    release_student_meetings(student=student)

    assert get_status(meeting) == "cancelled"


def test_release_for_one_child_keeps_the_meeting_about_another(parent, student, classmate, meeting):
    other_meeting = MeetingFactory(teacher=meeting.teacher, parent=parent, student=classmate)

    release_parent_meetings(parent=parent, student_id=student.id)

    assert (get_status(meeting), get_status(other_meeting)) == ("open", "requested")


def test_parent_keeps_the_alert_after_the_teacher_is_deleted(parent, teacher, meeting):
    cancel_teacher_meetings(teacher=teacher)
    teacher.delete()

    assert parent.notifications.get().title == "Meeting about Mina Park cancelled"
