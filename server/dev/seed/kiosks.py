import secrets

from codetrail.accounts.models import Academy
from codetrail.attendance.models import Attendance
from codetrail.kiosks.models import StudentNumber
from codetrail.kiosks.numbers import hash_number
from codetrail.kiosks.services.student_numbers import assign_student_numbers

# dev/README.md lists this student's number.
SAMPLE_STUDENT_NAME = "Mina Park"
SAMPLE_NUMBER = "5724"


def seed_kiosks(*, academy: Academy) -> None:
    students = {student.name: student for student in academy.students.all()}
    sample_student = students.pop(SAMPLE_STUDENT_NAME)
    StudentNumber.objects.create(
        student=sample_student,
        number=SAMPLE_NUMBER,
        number_hash=hash_number(academy_id=academy.id, number=SAMPLE_NUMBER),
        digit_count=len(SAMPLE_NUMBER),
    )
    assign_student_numbers(academy_id=academy.id, students=list(students.values()))
    academy.kiosks.create(name="Front door", token_hash=secrets.token_hex())
    check_ins = Attendance.objects.filter(student=sample_student, arrived_at__isnull=False)
    check_ins.update(is_kiosk_arrival=True, changed_by=None)
    check_ins.filter(left_at__isnull=False).update(is_kiosk_departure=True)
