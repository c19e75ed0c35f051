from django.http import HttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.attendance.selectors.workbook import build_attendance_sheets
from codetrail.core.months import MonthQuerySerializer, get_requested_month
from codetrail.core.request_limits import limit_exports
from codetrail.core.workbooks import WORKBOOK_RESPONSES, build_workbook_response


class AttendanceWorkbookView(APIView):
    @extend_schema(
        operation_id="export_attendance",
        parameters=[MonthQuerySerializer],
        responses=WORKBOOK_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        month = get_requested_month(request)
        file_name = _("attendance-%(month)s.xlsx") % {"month": f"{month:%Y-%m}"}
        with limit_exports(user_id=request.user.id):
            sheets = build_attendance_sheets(academy=request.user.get_academy(), month=month)
            return build_workbook_response(file_name=file_name, sheets=sheets)
