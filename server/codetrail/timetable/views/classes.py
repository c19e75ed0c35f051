from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAdminOrStaffReadOnly
from codetrail.core.validation import validate_body
from codetrail.scheduling.selectors.classes import get_class, get_class_detail, list_classes
from codetrail.scheduling.serializers.classes import (
    ClassDetailSerializer,
    ClassEditSerializer,
    CourseClassSerializer,
    NewClassSerializer,
)
from codetrail.timetable.serializers.changes import PreviewQuerySerializer, TimetableWriteSerializer
from codetrail.timetable.serializers.classes import SavedClassSerializer
from codetrail.timetable.services.classes import (
    archive_class,
    create_class,
    restore_class,
    update_class,
)
from codetrail.timetable.views.previews import allow_preview, build_change_response


class ClassListView(APIView):
    permission_classes = [IsAdminOrStaffReadOnly]

    @extend_schema(operation_id="list_classes", responses=CourseClassSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        classes = list_classes(academy=request.user.get_academy())
        return Response(CourseClassSerializer(classes, many=True).data)

    @extend_schema(
        operation_id="create_class",
        request=NewClassSerializer,
        parameters=[PreviewQuerySerializer],
        responses={201: SavedClassSerializer},
    )
    @allow_preview
    def post(self, request: AuthenticatedRequest) -> Response:
        academy = request.user.get_academy()
        data = validate_body(request, NewClassSerializer)
        change = create_class(academy=academy, **data)
        course_class = get_class(academy=academy, class_id=data["id"])
        return build_change_response(change, CourseClassSerializer(course_class).data, status=201)


class ClassView(APIView):
    @extend_schema(operation_id="get_class_detail", responses=ClassDetailSerializer)
    def get(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        detail = get_class_detail(academy=request.user.get_academy(), class_id=class_id)
        return Response(ClassDetailSerializer(detail).data)

    @extend_schema(
        operation_id="update_class",
        request=ClassEditSerializer,
        parameters=[PreviewQuerySerializer],
        responses=SavedClassSerializer,
    )
    @allow_preview
    def put(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        academy = request.user.get_academy()
        data = validate_body(request, ClassEditSerializer)
        change = update_class(academy=academy, class_id=class_id, **data)
        course_class = get_class(academy=academy, class_id=class_id)
        return build_change_response(change, CourseClassSerializer(course_class).data)


class ClassArchiveView(APIView):
    @extend_schema(
        operation_id="archive_class",
        request=None,
        parameters=[PreviewQuerySerializer],
        responses={200: TimetableWriteSerializer},
    )
    @allow_preview
    def put(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        change = archive_class(academy=request.user.get_academy(), class_id=class_id)
        return build_change_response(change)

    @extend_schema(
        operation_id="restore_class",
        request=None,
        parameters=[PreviewQuerySerializer],
        responses={200: TimetableWriteSerializer},
    )
    @allow_preview
    def delete(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        change = restore_class(academy=request.user.get_academy(), class_id=class_id)
        return build_change_response(change)
