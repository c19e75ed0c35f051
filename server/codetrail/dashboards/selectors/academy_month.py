from dataclasses import dataclass
from datetime import date

from codetrail.accounts.models import Academy
from codetrail.dashboards.selectors.month_students import (
    MonthTotals,
    calculate_month_totals,
    list_month_students,
)
from codetrail.dashboards.selectors.ungraded_lessons import GradingBacklog, get_grading_backlog


@dataclass(frozen=True)
class AcademyMonth:
    month: date
    totals: MonthTotals
    backlog: GradingBacklog


def get_academy_month(*, academy: Academy, month: date) -> AcademyMonth:
    return AcademyMonth(
        month=month,
        totals=calculate_month_totals(list_month_students(academy=academy, month=month)),
        backlog=get_grading_backlog(academy=academy, month=month),
    )
