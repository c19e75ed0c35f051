import pytest

from codetrail.projects.models import ProjectPhoto
from codetrail.projects.tests.factories import UnattachedPhotoFactory
from codetrail.projects.tests.project_requests import fetch_gallery, refuse_photos
from codetrail.students.tests.factories import (
    PhotoConsentFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.clients import create_client
from tests.database import select_visible_ids

pytestmark = pytest.mark.usefixtures("photo_consent")


@pytest.fixture(params=["", "/thumbnail"], ids=["photo", "thumbnail"])
def picture_path(request, photo):
    return f"/photos/{photo.id}{request.param}"


@pytest.fixture
def other_family_parent(academy):
    other_student = StudentFactory(academy=academy)
    other_parent = create_consented_parent(other_student)
    PhotoConsentFactory(student=other_student, parent=other_parent)
    return other_parent


@pytest.fixture
def undecided_client(student):
    """The client of a second guardian, who has not agreed to photos."""
    return create_client(create_consented_parent(student))


def test_agreeing_guardian_gets_the_picture(parent_client, picture_path):
    assert parent_client.get(picture_path)["Content-Type"] == "image/jpeg"


def test_another_family_gets_no_picture(other_family_parent, picture_path):
    assert create_client(other_family_parent).get(picture_path).status_code == 404


@pytest.mark.usefixtures("photo")
def test_row_security_hides_photos_from_another_family(other_family_parent):
    assert not select_visible_ids(other_family_parent, ProjectPhoto)


def test_undecided_guardian_gets_no_picture(undecided_client, picture_path):
    assert undecided_client.get(picture_path).status_code == 404


@pytest.mark.usefixtures("photo")
def test_undecided_guardian_reads_the_project_without_photos(undecided_client, project):
    body = undecided_client.get(f"/projects/{project.id}").json()

    assert (body["link"], body["photos"]) == ("https://example.com/maze", [])


@pytest.mark.usefixtures("photo")
def test_undecided_guardian_gets_no_cover(undecided_client, student):
    assert [item["cover"] for item in fetch_gallery(undecided_client, student)] == [None]


def test_picture_is_refused_after_withdrawing_photo_consent(parent_client, student, picture_path):
    refuse_photos(parent_client, student)

    assert parent_client.get(picture_path).status_code == 404


def test_picture_is_refused_after_unlinking(parent, parent_client, picture_path):
    parent.guardian_links.all().delete()

    assert parent_client.get(picture_path).status_code == 404


def test_guardian_gets_no_unattached_upload(parent_client, student):
    upload = UnattachedPhotoFactory(student=student)

    assert parent_client.get(f"/photos/{upload.id}").status_code == 404
