import pytest

from codetrail.projects.tests.factories import ProjectFactory, ProjectPhotoFactory
from codetrail.students.tests.factories import PhotoConsentFactory


@pytest.fixture
def photo_consent(student, parent):
    return PhotoConsentFactory(student=student, parent=parent)


@pytest.fixture
def project(student, unit, teacher):
    return ProjectFactory(student=student, unit=unit, teacher=teacher)


@pytest.fixture
def photo(project):
    return ProjectPhotoFactory(project=project)
