"""Each test deletes from the seeded academy, which has rows in every app, and reads all tables."""

import pytest
from django.apps import apps

from codetrail.accounts.models import User
from codetrail.attendance.tests.factories import AbsenceReportFactory
from codetrail.learning.models import Feedback
from codetrail.operations.models import EncryptionKeyRecord
from codetrail.privacy.tests.deletion_helpers import (
    complete_request,
    list_models_containing,
    request_deletion,
)
from codetrail.scheduling.tests.factories import BookingFactory
from codetrail.students.models import Student
from dev.seed.logins import ADMIN_EMAIL, PARENT_EMAIL, TEACHER_EMAIL


@pytest.fixture
def admin(seeded_db):
    return User.objects.get(email=ADMIN_EMAIL)


@pytest.fixture
def teacher(seeded_db):
    return User.objects.get(email=TEACHER_EMAIL)


@pytest.fixture
def parent(seeded_db):
    return User.objects.get(email=PARENT_EMAIL)


@pytest.fixture
def student(seeded_db):
    return next(student for student in Student.objects.all() if student.name == "Mina Park")


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


@pytest.fixture
def student_request_id(parent_client, parent, student):
    lesson = student.academy.lessons.earliest("date")
    AbsenceReportFactory(parent=parent, student=student, lesson=lesson)
    student.archive_periods.create(archived_on="2026-03-02", restored_on="2026-03-09")
    BookingFactory(student=student, lesson=lesson)
    return request_deletion(parent_client, student).json()["id"]


@pytest.mark.usefixtures("student_request_id")
def test_student_fixture_has_a_row_in_every_related_table(student):
    related_names = {relation.related_model.__name__ for relation in Student._meta.related_objects}

    assert related_names - list_models_containing(student.id) == set()


def test_no_table_mentions_a_deleted_student(admin_client, student, student_request_id):
    complete_request(admin_client, student_request_id)

    assert list_models_containing(student.id, "Mina") == set()


def test_no_table_mentions_a_deleted_parent(admin_client, parent_client, parent):
    request_id = request_deletion(parent_client).json()["id"]

    complete_request(admin_client, request_id, confirmation="Grace Park")

    assert list_models_containing(parent.id, repr(PARENT_EMAIL), "Grace Park") == set()


def test_no_table_references_a_deleted_teacher(teacher_client, teacher):
    teacher_client.post("/me/deletion", {"confirmation": "DELETE"})

    assert list_models_containing(teacher.id, TEACHER_EMAIL) == set()


def test_feedback_of_a_deleted_teacher_is_kept(teacher_client):
    expected_count = Feedback.objects.count()

    teacher_client.post("/me/deletion", {"confirmation": "DELETE"})

    assert Feedback.objects.count() == expected_count


def test_every_table_is_empty_after_deleting_the_academy(admin_client):
    admin_client.post("/academy/deletion", {"confirmation": "Maple Coding Academy"})

    models = set(apps.get_models()) - {EncryptionKeyRecord}
    assert [model.__name__ for model in models if model.objects.exists()] == []


def test_no_file_remains_after_deleting_the_academy(admin_client, settings):
    assert list_files(settings.MEDIA_ROOT) != []

    admin_client.post("/academy/deletion", {"confirmation": "Maple Coding Academy"})

    assert list_files(settings.MEDIA_ROOT) == []
