from datetime import date

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.months import MonthQuerySerializer
from codetrail.core.validation import validate_query


def get_requested_month(request: AuthenticatedRequest) -> date:
    """Return the `month` query parameter, or else the academy's current month."""
    month: date | None = validate_query(request, MonthQuerySerializer).get("month")
    return month or request.user.get_academy().get_today().replace(day=1)
