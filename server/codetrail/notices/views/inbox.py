from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.validation import validate_query
from codetrail.notices.selectors.inbox import get_inbox_page
from codetrail.notices.selectors.notices import get_notice
from codetrail.notices.serializers.inbox import InboxPageSerializer, InboxQuerySerializer
from codetrail.notices.services.inbox import mark_alert_read, mark_inbox_read, mark_notice_read


class InboxView(APIView):
    permission_classes = [IsParent]

    @extend_schema(
        operation_id="get_inbox", parameters=[InboxQuerySerializer], responses=InboxPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        page = get_inbox_page(parent=request.user, **validate_query(request, InboxQuerySerializer))
        return Response(InboxPageSerializer(page).data)


class InboxReadView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="mark_inbox_read", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        mark_inbox_read(parent=request.user)
        return Response(status=204)


class NoticeReadView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="mark_notice_read", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, notice_id: UUID) -> Response:
        notice = get_notice(user=request.user, notice_id=notice_id)
        mark_notice_read(parent=request.user, notice=notice)
        return Response(status=204)


class AlertReadView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="mark_alert_read", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, alert_id: UUID) -> Response:
        mark_alert_read(parent=request.user, alert_id=alert_id)
        return Response(status=204)
