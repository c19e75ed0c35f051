from codetrail.accounts.events import emit_academy_changed
from codetrail.scheduling.models import CourseClass
from codetrail.students.events import emit_guardian_accounts_changed


def emit_class_changed(*, course_class: CourseClass) -> None:
    enrollments = course_class.enrollments.filter_unfinished(course_class.academy.get_local_date())
    emit_guardian_accounts_changed(student_ids=enrollments.values_list("student_id", flat=True))
    emit_academy_changed(academy_id=course_class.academy_id)
