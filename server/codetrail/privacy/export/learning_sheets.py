from codetrail.core.workbooks import Sheet
from codetrail.learning.models import UnitStatus
from codetrail.learning.selectors.certificates import get_certificates
from codetrail.learning.selectors.enrolled_courses import get_student_courses
from codetrail.students.models import Student


def build_unit_sheet(student: Student) -> Sheet:
    # An archived unit can have the same `seq` as another unit.
    progress = student.unit_progress.order_by("unit__course__title", "unit__seq", "reached_on")
    records = progress.values_list("unit__course__title", "unit__title", "status", "reached_on")
    rows = [
        (course_title, unit_title, UnitStatus(status).label.capitalize(), reached_on)
        for course_title, unit_title, status, reached_on in records
    ]
    return Sheet("Units", ["Course", "Unit", "Status", "Since"], rows)


def build_certificate_sheet(student: Student) -> Sheet:
    courses = list(get_student_courses(student=student).order_by("title"))
    rows = [
        (course.title, certificate.unit_count, certificate.completed_on)
        for course, certificate in get_certificates(student_id=student.id, courses=courses).items()
    ]
    return Sheet("Certificates", ["Course", "Units", "Completed"], rows)


def build_study_time_sheet(student: Student) -> Sheet:
    rows = student.study_sessions.order_by("date").values_list(
        "date", "entry__course_class__name", "minutes", "xp"
    )
    return Sheet("Study time", ["Date", "Class", "Minutes", "XP"], list(rows))


def build_problem_sheet(student: Student) -> Sheet:
    headers = ["Date", "Course", "Unit", "Problem", "Attempts", "Correct"]
    rows = student.problem_attempts.order_by("date", "published_at", "index").values_list(
        "date", "unit__course__title", "unit__title", "problem_title", "attempts", "correct"
    )
    return Sheet("Problems", headers, list(rows))


def build_score_sheet(student: Student) -> Sheet:
    rows = student.assessments.order_by("taken_at", "published_at").values_list(
        "taken_at", "unit__course__title", "unit__title", "score"
    )
    return Sheet("Scores", ["Date", "Course", "Unit", "Score"], list(rows))


def build_feedback_sheet(student: Student) -> Sheet:
    headers = ["Date", "Teacher", "Attitude (1 to 5)", "Comment", "Strengths", "To improve"]
    rows = student.feedback.order_by("class_date", "created_at").values_list(
        "class_date", "teacher__display_name", "attitude", "comment", "strengths", "improvements"
    )
    return Sheet("Feedback", headers, list(rows))


def build_homework_sheet(student: Student) -> Sheet:
    rows = [
        (homework.date, homework.text, "Yes" if homework.done_entry_id else None)
        for homework in student.homework.order_by("date")
    ]
    return Sheet("Homework", ["Date", "Homework", "Marked as done"], rows)
