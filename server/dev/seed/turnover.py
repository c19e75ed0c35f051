"""One student who joins this month, and one who leaves."""

from datetime import timedelta
from uuid import uuid4

from codetrail.accounts.models import Academy
from codetrail.administration.services.students import archive_student, create_student
from codetrail.scheduling.services.enrollments import enroll_students
from codetrail.students.models import SchoolLevel

LEAVING_STUDENT_NAME = "Tessa Noh"


def seed_turnover(*, academy: Academy) -> None:
    today = academy.get_local_date()
    new_student = create_student(
        academy=academy,
        student_id=uuid4(),
        name="Wren Tan",
        birth_date=today - timedelta(days=13 * 365 + 100),
        school_level=SchoolLevel.MIDDLE,
        paper_consent={"guardian_name": "Mei Tan", "signed_on": today},
    )
    enroll_students(
        course_class=academy.classes.get(name="Web Development"),
        student_ids=[new_student.id],
        started_at=today + timedelta(days=1),
    )
    students = {student.name: student for student in academy.students.all()}
    archive_student(student=students[LEAVING_STUDENT_NAME])
