import factory

from codetrail.courses.tests.factories import UnitFactory
from codetrail.files.tests.factories import StoredPhotoFactory
from codetrail.projects.models import Project, ProjectPhoto


class ProjectFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Project

    unit = factory.LazyAttribute(
        lambda project: UnitFactory(course__academy=project.student.academy)
    )
    title = "Maze Runner"
    link = "https://example.com/maze"
    date = factory.LazyAttribute(lambda project: project.student.academy.get_local_date())


class UnattachedPhotoFactory(StoredPhotoFactory):
    class Meta:
        model = ProjectPhoto

    academy = factory.SelfAttribute("student.academy")


class ProjectPhotoFactory(UnattachedPhotoFactory):
    student = factory.SelfAttribute("project.student")
