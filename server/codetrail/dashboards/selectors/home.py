from dataclasses import dataclass
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.attendance.selectors.current_status import CurrentStatus, get_current_status
from codetrail.learning.models import Feedback
from codetrail.learning.selectors.enrolled_courses import CourseOverview, get_course_overview
from codetrail.learning.selectors.feedback_feed import list_feedback
from codetrail.learning.selectors.homework import DueHomework, list_due_homework
from codetrail.learning.selectors.records import list_session_records
from codetrail.learning.study_summary import StudySummary, calculate_study_summary
from codetrail.projects.selectors import ProjectOverview, get_project_overview


@dataclass(frozen=True)
class Home:
    current_status: CurrentStatus
    courses: CourseOverview
    study: StudySummary
    homework: list[DueHomework]
    latest_feedback: Feedback | None
    projects: ProjectOverview


def get_home(*, user: User, student_id: UUID) -> Home:
    today = user.get_academy().get_local_date()
    session_records = list_session_records(student_id=student_id)
    return Home(
        current_status=get_current_status(student_id=student_id, today=today),
        courses=get_course_overview(student_id=student_id, today=today),
        study=calculate_study_summary(session_records, today=today),
        homework=list_due_homework(student_id=student_id, today=today),
        latest_feedback=list_feedback(student_id=student_id).first(),
        projects=get_project_overview(student_id=student_id),
    )
