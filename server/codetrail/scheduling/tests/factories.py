from datetime import date, datetime, time

import factory

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.courses.tests.factories import CourseFactory
from codetrail.scheduling.models import (
    Booking,
    BookingKind,
    Closure,
    CourseClass,
    Enrollment,
    FormerSchedule,
    Lesson,
)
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


class FormerScheduleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FormerSchedule

    course_class = factory.SubFactory(CourseClassFactory)
    academy = factory.SelfAttribute("course_class.academy")
    last_date = date(2026, 6, 7)
    weekdays = [2]
    start_time = time(10)
    end_time = time(12)


class EnrollmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Enrollment

    course_class = factory.SubFactory(CourseClassFactory)
    student = factory.SubFactory(
        StudentFactory, academy=factory.SelfAttribute("..course_class.academy")
    )
    course = factory.SelfAttribute("course_class.course")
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


class BookingFactory(factory.django.DjangoModelFactory):
    """An extra lesson, or a moved one if `original_lesson` is given."""

    class Meta:
        model = Booking

    lesson = factory.SubFactory(LessonFactory)
    student = factory.SubFactory(StudentFactory, academy=factory.SelfAttribute("..lesson.academy"))
    original_lesson = None
    kind = factory.LazyAttribute(
        lambda booking: BookingKind.MOVED if booking.original_lesson else BookingKind.EXTRA
    )
    course = factory.SelfAttribute("lesson.course_class.course")


class ClosureFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Closure

    start_date = date(2026, 6, 3)
    end_date = factory.SelfAttribute("start_date")


def _build_timestamp(lesson, local_time):
    return datetime.combine(lesson.date, local_time, lesson.academy.get_zone())
