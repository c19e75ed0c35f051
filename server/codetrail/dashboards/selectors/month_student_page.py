"""The list behind one figure of the academy's month. Names are encrypted, so Python sorts it."""

from dataclasses import dataclass
from datetime import date

from codetrail.accounts.models import Academy
from codetrail.core.months import get_month_end
from codetrail.core.pagination import Page, PageRequest, paginate_list
from codetrail.dashboards.selectors.month_students import (
    MonthGroup,
    MonthStudent,
    MonthTotals,
    calculate_month_totals,
    filter_group,
    list_month_students,
)
from codetrail.dashboards.selectors.student_list import get_class_names
from codetrail.scheduling.models import Enrollment
from codetrail.students.name_search import build_sort_key


@dataclass(frozen=True)
class MonthStudentRow:
    student: MonthStudent
    name: str
    class_names: list[str]


@dataclass(frozen=True)
class MonthStudentPage(Page[MonthStudentRow]):
    totals: MonthTotals


def get_month_student_page(
    *, academy: Academy, month: date, group: str, page_request: PageRequest
) -> MonthStudentPage:
    students = list_month_students(academy=academy, month=month)
    names = dict(academy.students.values_list("id", "name"))
    # A concurrent request can delete a student between the queries.
    students = [student for student in students if student.id in names]
    sorted_students = sorted(
        filter_group(students, group),
        key=lambda student: (
            _get_rank(student, group),
            build_sort_key(names[student.id]),
            student.id,
        ),
    )
    page = paginate_list(sorted_students, page_request=page_request)
    enrollments = Enrollment.objects.filter(student__in=[student.id for student in page.results])
    class_names = get_class_names(
        enrollments.filter_in_range(month, get_month_end(month)).exclude(
            course_class__last_date__lt=month
        )
    )
    return MonthStudentPage(
        results=[
            MonthStudentRow(student, names[student.id], class_names[student.id])
            for student in page.results
        ],
        next_cursor=page.next_cursor,
        totals=calculate_month_totals(students),
    )


def _get_rank(student: MonthStudent, group: str) -> int:
    """The students on whom an admin should act have the lowest rank."""
    if group == MonthGroup.ATTENDANCE:
        return student.attendance.rate or 0
    if group == MonthGroup.FAMILIES:
        return int(student.is_connected)
    return 0
