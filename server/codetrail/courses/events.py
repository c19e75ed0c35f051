from codetrail.courses.models import Course
from codetrail.students.events import emit_guardian_accounts_changed
from codetrail.students.models import Student


def emit_course_changed(*, course: Course) -> None:
    students = Student.objects.filter(
        enrollments__active=True, enrollments__course_class__course=course
    )
    emit_guardian_accounts_changed(student_ids=students.values_list("id", flat=True))
