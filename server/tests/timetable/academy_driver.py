"""A small academy, and the requests that its staff and guardians send."""

from datetime import datetime

from django.utils import timezone

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import AcademyFactory, UserFactory
from codetrail.courses.tests.factories import CourseFactory
from codetrail.notifications.models import Notification
from codetrail.students.tests.factories import ConsentFactory, GuardianLinkFactory, StudentFactory
from tests.clients import create_client

CHILD_NAMES_BY_GUARDIAN = {"Grace": ["Mina", "Jun"], "Wei": ["Mina", "Leo"]}
STUDENT_NAMES = ["Mina", "Jun", "Leo"]
COURSE_TITLES = ["Python", "Web"]
# Random input is often refused. Any status besides these and 2xx is a failure.
REFUSAL_STATUSES = (409, 422)


class AcademyDriver:
    def __init__(self):
        self.academy = academy = AcademyFactory()
        self.teacher = UserFactory(academy=academy, role=Role.TEACHER)
        self.admin_client = create_client(UserFactory(academy=academy, role=Role.ADMIN))
        self.courses = {
            title: CourseFactory(academy=academy, title=title) for title in COURSE_TITLES
        }
        self.students = {name: StudentFactory(academy=academy, name=name) for name in STUDENT_NAMES}
        self.class_ids = {}
        self.guardian_clients = {
            name: self._create_guardian(name) for name in CHILD_NAMES_BY_GUARDIAN
        }

    def _create_guardian(self, name):
        parent = UserFactory(academy=self.academy, role=Role.PARENT, display_name=name)
        for child_name in CHILD_NAMES_BY_GUARDIAN[name]:
            GuardianLinkFactory(parent=parent, student=self.students[child_name])
            ConsentFactory(
                parent=parent, student=self.students[child_name], agreed_at=timezone.now()
            )
        return create_client(parent)

    def get_guardian_client(self, student_name):
        return self.guardian_clients[list_guardian_names(student_name)[0]]

    def fetch_json(self, path, query=None, *, client=None):
        response = (client or self.admin_client).get(path, query)
        assert response.status_code == 200, response.content
        return response.json()

    def send_write(self, method, path, body=None, *, client=None):
        """Return the response, or None if the server refuses the write."""
        response = getattr(client or self.admin_client, method)(path, body)
        if response.status_code in REFUSAL_STATUSES:
            # A rule that omits a required field would never change anything.
            assert b"This field is required" not in response.content
            return None
        assert response.status_code < 300, response.content
        return response

    def send_timetable_write(self, method, path, body=None):
        """Like `send_write`, and check that the preview counts the guardians who are notified."""
        earlier_ids = list(Notification.objects.values_list("id", flat=True))
        preview = self.send_write(method, f"{path}?preview=true", body)
        response = self.send_write(method, path, body)
        assert (preview is None) == (response is None)
        notifications = Notification.objects.exclude(id__in=earlier_ids)
        recipients = notifications.filter(recipient__role=Role.PARENT).values("recipient")
        change = preview.json()["timetable_change"] if preview else {"notified_guardian_count": 0}
        assert recipients.distinct().count() == change["notified_guardian_count"]
        return response

    def list_announced_lessons(self):
        """Return the lessons on all guardians' Coming up, which must agree on a shared child."""
        lessons_by_student = {}
        for guardian_name, client in self.guardian_clients.items():
            days = self.fetch_json("/coming-up", client=client)
            lessons = [_parse_lesson(lesson) for day in days for lesson in day["lessons"]]
            for name in CHILD_NAMES_BY_GUARDIAN[guardian_name]:
                own_lessons = [lesson for lesson in lessons if lesson["student_name"] == name]
                own_lessons.sort(key=lambda lesson: (lesson["starts_at"], lesson["class_name"]))
                assert lessons_by_student.setdefault(name, own_lessons) == own_lessons
        return [lesson for name in STUDENT_NAMES for lesson in lessons_by_student[name]]


def list_guardian_names(student_name):
    return [name for name, children in CHILD_NAMES_BY_GUARDIAN.items() if student_name in children]


def _parse_lesson(lesson):
    """A reported lesson is still expected, and only its reporter sees the report."""
    return {
        **lesson,
        "status": lesson["status"].replace("absence_reported", "scheduled"),
        "starts_at": datetime.fromisoformat(lesson["starts_at"]),
        "ends_at": datetime.fromisoformat(lesson["ends_at"]),
    }
