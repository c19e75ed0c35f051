import factory

from codetrail.accounts.tests.factories import AcademyFactory
from codetrail.courses.models import Course, Track, Unit


class CourseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Course

    academy = factory.SubFactory(AcademyFactory)
    title = "Python Beginner"
    track = Track.PYTHON_INTRO


class UnitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Unit

    course = factory.SubFactory(CourseFactory)
    academy = factory.SelfAttribute("course.academy")
    seq = factory.LazyAttribute(lambda unit: unit.course.units.count() + 1)
    title = factory.LazyAttribute(lambda unit: f"Unit {unit.seq}")
