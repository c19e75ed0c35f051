from typing import Any

from django.http import HttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.request_limits import limit_previews
from codetrail.core.validation import validate_body
from codetrail.core.workbooks import WORKBOOK_RESPONSES, build_workbook_response
from codetrail.files.uploads import check_upload_size
from codetrail.rosters.parsing.sheets import MAX_ROSTER_MEGABYTES, Roster, read_file, read_text
from codetrail.rosters.selectors.previews import RosterOptions, get_roster_preview
from codetrail.rosters.serializers.imports import (
    RosterImportInputSerializer,
    RosterImportResultSerializer,
    RosterInputSerializer,
    RosterPreviewSerializer,
)
from codetrail.rosters.services.imports import import_roster
from codetrail.rosters.template_sheet import build_template_sheet


class RosterTemplateView(APIView):
    @extend_schema(operation_id="get_roster_template", responses=WORKBOOK_RESPONSES)
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        sheets = [build_template_sheet()]
        return build_workbook_response(file_name=_("roster-template.xlsx"), sheets=sheets)


class RosterPreviewView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="preview_roster",
        request=RosterInputSerializer,
        responses=RosterPreviewSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Report what an import of the same input would do. Nothing is stored."""
        academy = request.user.get_academy()
        with limit_previews(subject="roster", user_id=request.user.id):
            roster, data = _read_roster(request, RosterInputSerializer)
            preview = get_roster_preview(
                academy=academy, roster=roster, options=RosterOptions(**data)
            )
            return Response(RosterPreviewSerializer(preview).data)


class RosterImportView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="import_roster",
        request=RosterImportInputSerializer,
        responses=RosterImportResultSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        academy = request.user.get_academy()
        # An import parses the file as a preview does, so it shares the limits.
        with limit_previews(subject="roster", user_id=request.user.id):
            roster, data = _read_roster(request, RosterImportInputSerializer)
            result = import_roster(
                academy=academy,
                roster=roster,
                import_id=data.pop("id"),
                row_numbers=data.pop("row_numbers", None),
                new_row_numbers=data.pop("new_row_numbers", ()),
                options=RosterOptions(**data),
            )
        return Response(RosterImportResultSerializer(result).data)


def _read_roster(
    request: AuthenticatedRequest, serializer_class: type[RosterInputSerializer]
) -> tuple[Roster, dict[str, Any]]:
    """Return the roster and the other fields of the body."""
    check_upload_size(request, max_megabytes=MAX_ROSTER_MEGABYTES)
    data = validate_body(request, serializer_class)
    roster = read_file(data.pop("file").read()) if "file" in data else read_text(data.pop("text"))
    return roster, data
