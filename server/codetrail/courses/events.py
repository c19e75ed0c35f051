from codetrail.accounts.events import emit_academy_changed
from codetrail.courses.models import Course
from codetrail.students.events import emit_guardian_accounts_changed


def emit_course_changed(*, course: Course) -> None:
    enrollments = course.enrollments.filter_unfinished(course.academy.get_local_date())
    emit_guardian_accounts_changed(student_ids=enrollments.values_list("student_id", flat=True))
    emit_academy_changed(academy_id=course.academy_id)
