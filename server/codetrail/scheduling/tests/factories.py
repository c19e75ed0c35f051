from datetime import date, datetime, time

import factory

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.courses.tests.factories import CourseFactory
from codetrail.scheduling.models import Closure, CourseClass, Enrollment, Lesson
from codetrail.students.tests.factories import StudentFactory


class CourseClassFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CourseClass

    course = factory.SubFactory(CourseFactory)
    academy = factory.SelfAttribute("course.academy")
    name = factory.Sequence(lambda index: f"Class {index}")
    teacher = factory.SubFactory(
        UserFactory, role=Role.TEACHER, academy=factory.SelfAttribute("..academy")
    )
    weekdays = [1, 3]
    start_time = time(16)
    end_time = time(18)


class EnrollmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Enrollment

    course_class = factory.SubFactory(CourseClassFactory)
    student = factory.SubFactory(
        StudentFactory, academy=factory.SelfAttribute("..course_class.academy")
    )
    started_at = date(2026, 6, 1)


class LessonFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Lesson

    course_class = factory.SubFactory(CourseClassFactory)
    academy = factory.SelfAttribute("course_class.academy")
    date = date(2026, 6, 1)
    starts_at = factory.LazyAttribute(
        lambda lesson: _build_timestamp(lesson, lesson.course_class.start_time)
    )
    ends_at = factory.LazyAttribute(
        lambda lesson: _build_timestamp(lesson, lesson.course_class.end_time)
    )


class ClosureFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Closure

    start_date = date(2026, 6, 3)
    end_date = factory.SelfAttribute("start_date")


def _build_timestamp(lesson, local_time):
    return datetime.combine(lesson.date, local_time, lesson.academy.get_zone())
