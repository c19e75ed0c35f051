from datetime import date

from codetrail.accounts.events import emit_account_changed
from codetrail.students.events import emit_student_changed
from codetrail.students.models import SchoolLevel, Student


def update_student(
    *, student: Student, name: str, birth_date: date, school_level: SchoolLevel
) -> None:
    student.name = name
    student.birth_date = birth_date
    student.school_level = school_level
    student.save(update_fields=["name", "birth_date", "school_level"])
    emit_student_changed(student=student)
    # Guardians without consent receive no student event, but they see the name.
    emit_account_changed(user_ids=student.guardian_links.values_list("parent_id", flat=True))
