"""For each notification type, the request or job that causes a push of that type."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, time
from functools import partial

from time_machine import travel

from codetrail.administration.tasks import announce_monthly_reports
from codetrail.attendance.tasks import run_cutoff
from codetrail.attendance.tests.actions import post_absence_report, post_arrival, post_departure
from codetrail.conversations.tests.actions import ConversationClient
from codetrail.learning.tests.factories import StudySessionFactory
from codetrail.learning.tests.grading.publisher import FEEDBACK, GradePublisher
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.meetings.tests.meeting_requests import post_decision
from codetrail.notices.tests.notice_requests import MAKEUP, post_notice
from codetrail.privacy.tests.deletion_helpers import request_deletion
from codetrail.projects.tests.project_requests import post_project
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.timetable.services.changes import track_timetable_change
from tests.clients import create_client


@dataclass(frozen=True)
class PushCase:
    cause_event: Callable
    # The attribute of the tenant that is the recipient.
    recipient_name: str = "parent"


def create_lesson(tenant, *, start_time, end_time):
    """Return a lesson of today. The clock reads 15:00."""
    course_class = tenant.course_class
    course_class.start_time = start_time
    course_class.end_time = end_time
    return LessonFactory(course_class=course_class)


def record_arrival(tenant, *, start_time=time(15)):
    lesson = create_lesson(tenant, start_time=start_time, end_time=time(17))
    post_arrival(create_client(tenant.teacher), tenant.student, lesson)


def record_departure(tenant):
    record_arrival(tenant)
    post_departure(create_client(tenant.teacher), tenant.student)


def record_absence(tenant):
    lesson = create_lesson(tenant, start_time=time(16), end_time=time(18))
    with travel(lesson.ends_at.timestamp()):
        run_cutoff()


def report_absence(tenant):
    lesson = create_lesson(tenant, start_time=time(16), end_time=time(18))
    post_absence_report(create_client(tenant.parent), tenant.student, [lesson])


def publish_feedback(tenant):
    publisher = GradePublisher(create_client(tenant.teacher), tenant.course_class, tenant.student)
    publisher.post_entry(feedback=FEEDBACK)


def complete_course(tenant):
    publisher = GradePublisher(create_client(tenant.teacher), tenant.course_class, tenant.student)
    publisher.post_unit(tenant.unit, status="completed")


def publish_project(tenant):
    post_project(create_client(tenant.teacher), tenant.student, tenant.unit)


def confirm_meeting(tenant):
    meeting = MeetingFactory(teacher=tenant.teacher, parent=tenant.parent, student=tenant.student)
    post_decision(create_client(tenant.teacher), meeting, "confirm")


def send_teacher_message(tenant):
    ConversationClient(create_client(tenant.teacher), tenant.student, tenant.parent).send_message()


def publish_notice(tenant, **values):
    post_notice(create_client(tenant.admin), class_id=tenant.course_class.id, **values)


def change_timetable(tenant):
    with track_timetable_change(academy=tenant.academy):
        create_lesson(tenant, start_time=time(16), end_time=time(18))


def announce_report(tenant):
    StudySessionFactory(student=tenant.student, date=date(2026, 5, 20))
    announce_monthly_reports()


def request_child_deletion(tenant):
    request_deletion(create_client(tenant.parent), tenant.student)


PUSH_CASES = {
    "arrival": PushCase(record_arrival),
    "departure": PushCase(record_departure),
    "late": PushCase(partial(record_arrival, start_time=time(14))),
    "absent": PushCase(record_absence),
    "absence_report": PushCase(report_absence, recipient_name="admin"),
    "feedback": PushCase(publish_feedback),
    "meeting": PushCase(confirm_meeting),
    "closure": PushCase(partial(publish_notice, type="closure", event_date="2026-06-03")),
    "makeup": PushCase(partial(publish_notice, **MAKEUP)),
    "special": PushCase(partial(publish_notice, **MAKEUP | {"type": "special"})),
    "general": PushCase(partial(publish_notice, type="general")),
    "term": PushCase(partial(publish_notice, type="term")),
    "material": PushCase(partial(publish_notice, type="material")),
    "timetable": PushCase(change_timetable),
    "monthly_report": PushCase(announce_report),
    "course_completion": PushCase(complete_course),
    "message": PushCase(send_teacher_message),
    "project": PushCase(publish_project),
    "deletion_request": PushCase(request_child_deletion, recipient_name="admin"),
}
