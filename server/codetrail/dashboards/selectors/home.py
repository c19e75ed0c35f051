from dataclasses import dataclass

from codetrail.accounts.models import User
from codetrail.learning.models import Feedback
from codetrail.learning.selectors.enrolled_courses import EnrolledCourse, list_enrolled_courses
from codetrail.learning.selectors.feedback_feed import list_feedback
from codetrail.learning.selectors.records import list_session_records
from codetrail.learning.study_summary import StudySummary, calculate_study_summary
from codetrail.students.models import Student


@dataclass(frozen=True)
class Home:
    courses: list[EnrolledCourse]
    study: StudySummary
    latest_feedback: Feedback | None


def get_home(*, user: User, student: Student) -> Home:
    academy = user.get_academy()
    session_records = list_session_records(student_id=student.id)
    return Home(
        courses=list_enrolled_courses(student_id=student.id),
        study=calculate_study_summary(session_records, today=academy.get_today()),
        latest_feedback=list_feedback(student_id=student.id).first(),
    )
