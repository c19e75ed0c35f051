"""Fixtures for every test. Unless a test moves the clock, it is `FROZEN_TIME`."""

import gc
from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from celery import Task
from django.core.cache import cache
from django.db import connection
from django.db.models.signals import pre_delete
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from codetrail.accounts.models import Role, SessionToken
from codetrail.accounts.tests.factories import AcademyFactory, UserFactory
from codetrail.courses.tests.factories import CourseFactory, UnitFactory
from codetrail.realtime.publisher import get_publisher
from codetrail.scheduling.tests.factories import CourseClassFactory, EnrollmentFactory
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.clients import RowSecurityClient, create_client
from tests.clock import FROZEN_TIME
from tests.database import use_database_role
from tests.deletion.cascade_check import check_cascade_role, list_referenced_models

pytest_plugins = ["tests.delivery_fixtures", "tests.seed_fixtures"]

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")

for referenced_model in list_referenced_models():
    pre_delete.connect(check_cascade_role, sender=referenced_model)


def pytest_collection_finish():
    # Otherwise each full garbage collection traverses every module and collected test.
    gc.freeze()


@dataclass
class EmittedEvent:
    name: str
    payload: dict
    user_ids: set[UUID]


@pytest.fixture(autouse=True)
def _freeze_clock(request, time_machine):
    if not request.node.get_closest_marker("real_processes"):
        time_machine.move_to(FROZEN_TIME, tick=False)


@pytest.fixture(autouse=True)
def _use_test_redis_keys(settings):
    """Derive the prefix from the test database, as the processes that a test starts do."""
    settings.REDIS_KEY_PREFIX = f"{connection.settings_dict['NAME']}:"
    # The publisher keeps its channel, and the upgrade tests use another database.
    get_publisher.cache_clear()


@pytest.fixture(autouse=True)
def _use_temporary_media_root(settings, tmp_path_factory):
    # `tmp_path` would list the directories of all earlier tests to number its own.
    settings.MEDIA_ROOT = tmp_path_factory.getbasetemp() / "media" / str(uuid4())


@pytest.fixture(autouse=True)
def _clear_cache():
    cache.clear()


@pytest.fixture(autouse=True)
def _run_tasks_as_table_owner(monkeypatch):
    """Give an eager task the database role that it has in the worker."""
    apply_task = Task.apply

    def apply_task_as_table_owner(*args, **kwargs):
        with use_database_role("none"):
            return apply_task(*args, **kwargs)

    monkeypatch.setattr(Task, "apply", apply_task_as_table_owner)


def get_room_user_id(room):
    kind, subject_id, session_id = room.split(":")
    if kind == "user":
        return UUID(subject_id)
    with use_database_role("none"):
        return SessionToken.objects.get(id=session_id).user_id


@pytest.fixture
def emitted_events(monkeypatch):
    """The Socket.IO events of the test. Only a user with a session (a client) is a recipient."""
    events = []

    def record_event(event, payload, rooms):
        user_ids = {get_room_user_id(room) for room in rooms}
        events.append(EmittedEvent(event.value, dict(payload), user_ids))

    monkeypatch.setattr("codetrail.realtime.events.publish_event", record_event)
    return events


@pytest.fixture
def academy(db):
    return AcademyFactory()


@pytest.fixture
def admin(academy):
    return UserFactory(academy=academy, role=Role.ADMIN, display_name="Helen Cho")


@pytest.fixture
def teacher(academy):
    return UserFactory(academy=academy, role=Role.TEACHER, display_name="Daniel Oh")


@pytest.fixture
def student(academy):
    """A 10-year-old. The `parent` fixture adds a guardian and consent."""
    return StudentFactory(academy=academy, name="Mina Park")


@pytest.fixture
def parent(student):
    return create_consented_parent(student)


@pytest.fixture
def new_user(db):
    """An account without an academy."""
    return UserFactory(academy=None, role=None, display_name="")


@pytest.fixture
def course(academy):
    return CourseFactory(academy=academy)


@pytest.fixture
def unit(course):
    return UnitFactory(course=course, title="Loops")


@pytest.fixture
def course_class(course, teacher):
    """A class on Monday and Wednesday from 16:00 to 18:00."""
    return CourseClassFactory(course=course, teacher=teacher, name="Python Beginner A")


@pytest.fixture
def enrollment(student, course_class):
    return EnrollmentFactory(student=student, course_class=course_class)


@pytest.fixture
def anonymous_client(db):
    return RowSecurityClient()


@pytest.fixture
def new_user_client(new_user):
    return create_client(new_user)


@pytest.fixture
def admin_client(admin):
    return create_client(admin)


@pytest.fixture
def teacher_client(teacher):
    return create_client(teacher)


@pytest.fixture
def parent_client(parent):
    return create_client(parent)
