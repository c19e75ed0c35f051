from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.request_limits import limit_exports
from codetrail.core.workbooks import WORKBOOK_RESPONSES, build_workbook_response
from codetrail.privacy.export.sheets import build_export_sheets


class ChildDataExportView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="export_child_data", responses=WORKBOOK_RESPONSES)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> HttpResponse:
        # Row security on the joined student excludes a link without consent.
        links = request.user.guardian_links.select_related("student__academy")
        link = get_object_or_404(links, student_id=student_id)
        with limit_exports(user_id=request.user.id):
            sheets = build_export_sheets(link=link)
            return build_workbook_response(file_name="child-data.xlsx", sheets=sheets)
