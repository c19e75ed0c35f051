from dataclasses import dataclass
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.attendance.selectors.current_status import (
    CurrentStatus,
    get_current_status,
    list_surrounding_entries,
)
from codetrail.learning.models import Feedback
from codetrail.learning.selectors.enrolled_courses import CourseOverview, get_course_overview
from codetrail.learning.selectors.feedback_feed import list_feedback
from codetrail.learning.selectors.homework import (
    DueHomework,
    list_due_homework,
    list_recent_homework,
)
from codetrail.learning.selectors.records import list_session_records
from codetrail.learning.study_summary import StudySummary, calculate_study_summary
from codetrail.projects.selectors import ProjectOverview, get_project_overview
from codetrail.scheduling.selectors.student_timetable import (
    list_student_enrollments,
    list_timetable_entries,
)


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
    enrollments = list_student_enrollments(student_id=student_id)
    timetable = list_timetable_entries(enrollments=enrollments, today=today)
    recent_homework = list_recent_homework(student_id=student_id, today=today)
    entries = list_surrounding_entries(
        student_id=student_id,
        enrollments=enrollments,
        min_date=min([today, *(homework.date for homework in recent_homework)]),
        today=today,
    )
    participants = [entry.participant for entry in entries if entry.participant]
    return Home(
        current_status=get_current_status(student_id=student_id, entries=entries, today=today),
        courses=get_course_overview(student_id=student_id, timetable=timetable, today=today),
        study=calculate_study_summary(list_session_records(student_id=student_id), today=today),
        homework=list_due_homework(recent_homework, participants=participants),
        latest_feedback=list_feedback(student_id=student_id).first(),
        projects=get_project_overview(student_id=student_id),
    )
