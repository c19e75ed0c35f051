from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff, IsStaffOrParentReadOnly
from codetrail.core.pagination import FeedPagination
from codetrail.core.validation import validate_body
from codetrail.notices.models import Notice
from codetrail.notices.selectors.notices import get_notice, list_notices
from codetrail.notices.selectors.readership import get_readership_detail, list_readerships
from codetrail.notices.serializers.editing import NoticeDraftSerializer, NoticeEditSerializer
from codetrail.notices.serializers.notices import (
    NoticeReadershipDetailSerializer,
    NoticeReadershipSerializer,
    NoticeSerializer,
    SavedNoticeSerializer,
)
from codetrail.notices.services.notices import create_notice, delete_notice, update_notice
from codetrail.timetable.serializers.changes import PreviewQuerySerializer, TimetableWriteSerializer
from codetrail.timetable.views.previews import allow_preview, build_change_response


class NoticePagination(FeedPagination):
    ordering = ("-published_at", "-id")


class NoticeListView(GenericAPIView[Notice]):
    permission_classes = [IsStaff]
    pagination_class = NoticePagination

    @extend_schema(operation_id="list_notices", responses=NoticeReadershipSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        notices = self.paginate_queryset(list_notices(user=request.user)) or []
        readerships = list_readerships(academy_id=request.user.get_academy().id, notices=notices)
        return self.get_paginated_response(NoticeReadershipSerializer(readerships, many=True).data)

    @extend_schema(
        operation_id="create_notice",
        request=NoticeDraftSerializer,
        parameters=[PreviewQuerySerializer],
        responses={201: SavedNoticeSerializer},
    )
    @allow_preview
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_body(request, NoticeDraftSerializer)
        notice, change = create_notice(
            user=request.user,
            notice_id=values["id"],
            content=values["content"],
            attachment_ids=values["attachment_ids"],
        )
        return build_change_response(change, NoticeSerializer(notice).data, status=201)


class NoticeView(APIView):
    permission_classes = [IsStaffOrParentReadOnly]

    @extend_schema(operation_id="get_notice", responses=NoticeSerializer)
    def get(self, request: AuthenticatedRequest, notice_id: UUID) -> Response:
        return Response(NoticeSerializer(get_notice(user=request.user, notice_id=notice_id)).data)

    @extend_schema(
        operation_id="update_notice",
        request=NoticeEditSerializer,
        parameters=[PreviewQuerySerializer],
        responses=SavedNoticeSerializer,
    )
    @allow_preview
    def put(self, request: AuthenticatedRequest, notice_id: UUID) -> Response:
        values = validate_body(request, NoticeEditSerializer)
        notice, change = update_notice(
            user=request.user,
            notice_id=notice_id,
            base_version=values["base_version"],
            content=values["content"],
            attachment_ids=values["attachment_ids"],
        )
        return build_change_response(change, NoticeSerializer(notice).data)

    @extend_schema(
        operation_id="delete_notice",
        parameters=[PreviewQuerySerializer],
        responses={200: TimetableWriteSerializer},
    )
    @allow_preview
    def delete(self, request: AuthenticatedRequest, notice_id: UUID) -> Response:
        return build_change_response(delete_notice(user=request.user, notice_id=notice_id))


class NoticeReadershipView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="get_notice_readership", responses=NoticeReadershipDetailSerializer)
    def get(self, request: AuthenticatedRequest, notice_id: UUID) -> Response:
        notice = get_notice(user=request.user, notice_id=notice_id)
        detail = get_readership_detail(user=request.user, notice=notice)
        return Response(NoticeReadershipDetailSerializer(detail).data)
