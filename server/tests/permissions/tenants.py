from dataclasses import dataclass

from codetrail.accounts.models import Academy, Role, User
from codetrail.accounts.tests.factories import UserFactory
from codetrail.courses.models import Course, Unit
from codetrail.courses.tests.factories import UnitFactory
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.scheduling.tests.factories import CourseClassFactory, EnrollmentFactory
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory, create_consented_parent


@dataclass(frozen=True)
class Tenant:
    """The rows that a request targets. `parent` has consented for `student`."""

    academy: Academy
    admin: User
    teacher: User
    parent: User
    new_user: User
    student: Student
    course: Course
    unit: Unit
    course_class: CourseClass
    enrollment: Enrollment

    def get_path_parameters(self):
        return {
            "student_id": self.student.id,
            "course_id": self.course.id,
            "unit_id": self.unit.id,
            "class_id": self.course_class.id,
            "enrollment_id": self.enrollment.id,
        }


def create_tenant(academy, *, student_name="Mina Park"):
    student = StudentFactory(academy=academy, name=student_name)
    course_class = CourseClassFactory(course__academy=academy)
    return Tenant(
        academy=academy,
        admin=UserFactory(academy=academy, role=Role.ADMIN),
        teacher=course_class.teacher,
        parent=create_consented_parent(student),
        new_user=UserFactory(academy=None, role=None),
        student=student,
        course=course_class.course,
        unit=UnitFactory(course=course_class.course),
        course_class=course_class,
        enrollment=EnrollmentFactory(student=student, course_class=course_class),
    )
