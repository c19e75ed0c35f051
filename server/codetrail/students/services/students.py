from datetime import date

from django.db import transaction

from codetrail.accounts.events import emit_account_changed
from codetrail.core.versions import check_version
from codetrail.students.birth_dates import check_no_earlier_records
from codetrail.students.events import emit_student_changed
from codetrail.students.models import SchoolLevel, Student


@transaction.atomic
def update_student(
    *,
    student: Student,
    name: str,
    birth_date: date,
    school_level: SchoolLevel,
    base_version: str,
) -> None:
    student.refresh_from_db(from_queryset=Student.objects.select_for_update(no_key=True))
    check_version(version=student.version, base_version=base_version)
    if birth_date != student.birth_date:
        check_no_earlier_records(student=student, birth_date=birth_date)
    student.name = name
    student.birth_date = birth_date
    student.school_level = school_level
    student.save(update_fields=["name", "birth_date", "school_level"])
    emit_student_changed(student=student)
    # Guardians without consent receive no student event, but they see the name.
    emit_account_changed(user_ids=student.guardian_links.values_list("parent_id", flat=True))
