"""Every scheduled job finishes, and serves other academies, while one academy's rows raise."""

from datetime import date, timedelta

import pytest

from codetrail.accounts.models import Academy
from codetrail.accounts.tests.factories import AcademyFactory
from codetrail.learning.tests.factories import StudySessionFactory
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.privacy.tests.factories import DeletionRequestFactory
from codetrail.rosters.services.invitations import invite_guardian
from codetrail.scheduling.tests.factories import LessonFactory
from tests.permissions.tenants import create_tenant
from tests.scheduled_tasks import run_scheduled_tasks


def create_pending_work(tenant):
    LessonFactory(course_class=tenant.course_class)
    MeetingFactory(teacher=tenant.teacher, parent=tenant.parent, student=tenant.student)
    StudySessionFactory(student=tenant.student, date=date(2026, 6, 1))
    DeletionRequestFactory(parent=tenant.parent)
    invite_guardian(student=tenant.student, email="grace@example.com")


@pytest.fixture(autouse=True)
def _run_jobs_with_a_failing_academy(tenant, time_machine):
    failing_tenant = create_tenant(AcademyFactory())
    create_pending_work(failing_tenant)
    create_pending_work(tenant)
    Academy.objects.filter(id=failing_tenant.academy.id).update(timezone="Invalid/Zone")
    time_machine.shift(timedelta(days=30))
    run_scheduled_tasks()


def test_absence_is_recorded(tenant):
    assert tenant.student.attendances.get(lesson__date="2026-06-01").status == "absent"


def test_lessons_are_generated(tenant):
    assert tenant.course_class.lessons.filter(date__gt="2026-07-01").exists()


def test_expired_meeting_request_is_cancelled(tenant):
    assert tenant.parent.meetings.get().status == "cancelled"


def test_monthly_report_is_announced(tenant):
    assert tenant.parent.notifications.filter(type="monthly_report").exists()


def test_deletion_reminder_is_sent(tenant):
    assert tenant.admin.notifications.filter(type="deletion_request").exists()


def test_invitation_is_sent(tenant):
    assert tenant.student.invitations.get().outgoing_email.status == "sent"
