import pytest

from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.clients import create_client

pytestmark = pytest.mark.usefixtures("photo_consent")


def filter_readable_ids(client, photo):
    return client.post("/photos/readable", {"photo_ids": [photo.id]}).json()["photo_ids"]


def test_visible_photo_is_returned(parent_client, photo):
    assert filter_readable_ids(parent_client, photo) == [str(photo.id)]


def test_photo_of_a_deleted_project_is_omitted(parent_client, teacher_client, photo):
    teacher_client.delete(f"/projects/{photo.project_id}")

    assert filter_readable_ids(parent_client, photo) == []


def test_photo_of_another_family_is_omitted(academy, photo):
    other_parent = create_consented_parent(StudentFactory(academy=academy))

    assert filter_readable_ids(create_client(other_parent), photo) == []
