import factory

from codetrail.attendance.models import (
    ATTENDED_STATUSES,
    AbsenceReport,
    Attendance,
    AttendanceStatus,
)
from codetrail.scheduling.tests.factories import EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import StudentFactory, create_consented_parent


class AttendanceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Attendance

    lesson = factory.SubFactory(LessonFactory)
    student = factory.SubFactory(StudentFactory, academy=factory.SelfAttribute("..lesson.academy"))
    date = factory.SelfAttribute("lesson.date")
    status = AttendanceStatus.PRESENT

    @factory.lazy_attribute
    def arrived_at(self):
        return self.lesson.starts_at if self.status in ATTENDED_STATUSES else None


class AbsenceReportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AbsenceReport

    reason = "Family trip"


def create_classmate(course_class, **fields):
    """Return a new student of `course_class` who has a consented guardian."""
    student = StudentFactory(academy=course_class.academy, **fields)
    EnrollmentFactory(student=student, course_class=course_class)
    create_consented_parent(student)
    return student
