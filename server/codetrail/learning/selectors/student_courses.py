from django.db.models import Q, QuerySet

from codetrail.courses.models import Course
from codetrail.students.models import Student


def get_student_courses(*, student: Student) -> QuerySet[Course]:
    """Return the courses in which `student` was ever enrolled or graded."""
    # An enrollment that ends before its first lesson is deleted, but its grades remain.
    return Course.objects.filter(
        Q(id__in=student.enrollments.values("course_class__course"))
        | Q(id__in=student.grade_entries.values("course_class__course"))
    )
