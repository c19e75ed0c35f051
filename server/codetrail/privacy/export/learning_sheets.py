from django.utils.translation import gettext as _
from django.utils.translation import pgettext, pgettext_lazy
from django_stubs_ext import StrPromise

from codetrail.core.workbooks import Sheet
from codetrail.courses.selectors.units import get_course_units
from codetrail.learning.models import UnitStatus
from codetrail.learning.selectors.certificates import get_certificates
from codetrail.learning.selectors.enrolled_courses import get_student_courses
from codetrail.learning.selectors.records import get_progress_records
from codetrail.students.models import Student

UNIT_STATUS_LABELS: dict[str, StrPromise] = {
    UnitStatus.NOT_STARTED: pgettext_lazy("status of a unit", "Not started"),
    UnitStatus.IN_PROGRESS: pgettext_lazy("status of a unit", "In progress"),
    UnitStatus.COMPLETED: pgettext_lazy("status of a unit", "Completed"),
}


def build_unit_sheet(student: Student) -> Sheet:
    # An archived unit can have the same `seq` as another unit.
    progress = student.unit_progress.order_by("unit__course__title", "unit__seq", "reached_on")
    records = progress.values_list("unit__course__title", "unit__title", "status", "reached_on")
    rows = [
        (course_title, unit_title, str(UNIT_STATUS_LABELS[status]), reached_on)
        for course_title, unit_title, status, reached_on in records
    ]
    return Sheet(_("Units"), [_("Course"), _("Unit"), _("Status"), _("Since")], rows)


def build_certificate_sheet(student: Student) -> Sheet:
    courses = list(get_student_courses(student=student).order_by("title"))
    certificates = get_certificates(
        student_id=student.id,
        units_by_course=get_course_units(courses),
        progress=get_progress_records(student_id=student.id),
    )
    rows = [
        (course.title, certificate.unit_count, certificate.completed_on)
        for course, certificate in certificates.items()
    ]
    headers = [
        _("Course"),
        pgettext("number of units", "Units"),
        pgettext("date of completion", "Completed"),
    ]
    return Sheet(_("Certificates"), headers, rows)


def build_study_time_sheet(student: Student) -> Sheet:
    rows = student.study_sessions.order_by("date").values_list(
        "date", "entry__course_class__name", "minutes", "xp"
    )
    return Sheet(_("Study time"), [_("Date"), _("Class"), _("Minutes"), _("XP")], list(rows))


def build_problem_sheet(student: Student) -> Sheet:
    headers = [_("Date"), _("Course"), _("Unit"), _("Problem"), _("Attempts"), _("Correct")]
    rows = student.problem_attempts.order_by("date", "published_at", "index").values_list(
        "date", "unit__course__title", "unit__title", "problem_title", "attempts", "correct"
    )
    return Sheet(_("Problems"), headers, list(rows))


def build_score_sheet(student: Student) -> Sheet:
    rows = student.assessments.order_by("taken_at", "published_at").values_list(
        "taken_at", "unit__course__title", "unit__title", "score"
    )
    return Sheet(_("Scores"), [_("Date"), _("Course"), _("Unit"), _("Score")], list(rows))


def build_feedback_sheet(student: Student) -> Sheet:
    headers = [
        _("Date"),
        _("Teacher"),
        _("Attitude (1 to 5)"),
        _("Comment"),
        _("Strengths"),
        _("To improve"),
    ]
    rows = student.feedback.order_by("class_date", "created_at").values_list(
        "class_date", "teacher__display_name", "attitude", "comment", "strengths", "improvements"
    )
    return Sheet(_("Feedback"), headers, list(rows))


def build_homework_sheet(student: Student) -> Sheet:
    rows = [
        (homework.date, homework.text, _("Yes") if homework.done_entry_id else None)
        for homework in student.homework.order_by("date")
    ]
    return Sheet(_("Homework"), [_("Date"), _("Homework"), _("Marked as done")], rows)
