from itertools import chain
from uuid import UUID

from django.db import transaction
from django.http import HttpResponse, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.models import User
from codetrail.accounts.permissions import IsParent
from codetrail.core.languages import get_active_language
from codetrail.core.request_limits import limit_exports
from codetrail.core.views import PublicAPIView
from codetrail.core.workbooks import WORKBOOK_RESPONSES, build_workbook, build_workbook_response
from codetrail.files.archives import ARCHIVE_RESPONSES, build_archive_response
from codetrail.files.links import LinkKind, authenticate_link, create_link_token
from codetrail.files.serializers import SignedLinkSerializer
from codetrail.privacy.export.projects import generate_project_files, list_projects
from codetrail.privacy.export.sheets import build_export_sheets
from codetrail.students.models import GuardianLink


class ChildDataExportView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="export_child_data", responses=WORKBOOK_RESPONSES)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> HttpResponse:
        link = _get_consented_link(request.user, student_id)
        with limit_exports(user_id=request.user.id):
            sheets = build_export_sheets(link=link)
            return build_workbook_response(file_name=_("child-data.xlsx"), sheets=sheets)


class ArchiveLinkView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="get_child_archive_link", responses=SignedLinkSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        """The archive can exceed the app's memory, so a browser downloads it."""
        link = _get_consented_link(request.user, student_id)
        token = create_link_token(
            kind=LinkKind.EXPORT, resource_id=link.student_id, session=request.auth
        )
        path = reverse("child-archive", kwargs={"export_token": token})
        # The browser's language can differ from the app's.
        url = request.build_absolute_uri(f"{path}?lang={get_active_language()}")
        return Response(SignedLinkSerializer({"url": url}).data)


class ArchiveView(PublicAPIView):
    # A browser opens this link.
    requires_app_version = False

    @extend_schema(operation_id="download_child_archive", responses=ARCHIVE_RESPONSES)
    @transaction.atomic
    def get(self, request: Request, export_token: str) -> StreamingHttpResponse:
        """Return the workbook with the photos and the code of the child's projects."""
        signed_link = authenticate_link(kind=LinkKind.EXPORT, token=export_token)
        link = _get_consented_link(signed_link.user, signed_link.resource_id)
        timezone.activate(link.student.academy.get_zone())
        with limit_exports(user_id=link.parent_id):
            workbook = build_workbook(build_export_sheets(link=link))
        project_files = generate_project_files(list_projects(link.student))
        members = chain([(_("child-data.xlsx"), workbook)], project_files)
        return build_archive_response(file_name=_("child-data.zip"), members=members)


def _get_consented_link(parent: User, student_id: UUID) -> GuardianLink:
    # Row security on the joined student excludes a link without consent.
    links = parent.guardian_links.select_related("student__academy")
    return get_object_or_404(links, student_id=student_id)
