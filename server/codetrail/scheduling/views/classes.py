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
from codetrail.scheduling.services.classes import (
    archive_class,
    create_class,
    restore_class,
    update_class,
)


class ClassListView(APIView):
    permission_classes = [IsAdminOrStaffReadOnly]

    @extend_schema(operation_id="list_classes", responses=CourseClassSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        classes = list_classes(academy=request.user.get_academy())
        return Response(CourseClassSerializer(classes, many=True).data)

    @extend_schema(
        operation_id="create_class",
        request=NewClassSerializer,
        responses={201: CourseClassSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        class_id = create_class(**validate_body(request, NewClassSerializer)).id
        course_class = get_class(academy=request.user.get_academy(), class_id=class_id)
        return Response(CourseClassSerializer(course_class).data, status=201)


class ClassView(APIView):
    @extend_schema(operation_id="get_class_detail", responses=ClassDetailSerializer)
    def get(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        detail = get_class_detail(academy=request.user.get_academy(), class_id=class_id)
        return Response(ClassDetailSerializer(detail).data)

    @extend_schema(
        operation_id="update_class", request=ClassEditSerializer, responses=CourseClassSerializer
    )
    def put(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        update_class(class_id=class_id, **validate_body(request, ClassEditSerializer))
        course_class = get_class(academy=request.user.get_academy(), class_id=class_id)
        return Response(CourseClassSerializer(course_class).data)


class ClassArchiveView(APIView):
    @extend_schema(operation_id="archive_class", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        archive_class(class_id=class_id)
        return Response(status=204)

    @extend_schema(operation_id="restore_class", responses={204: None})
    def delete(self, request: AuthenticatedRequest, class_id: UUID) -> Response:
        restore_class(class_id=class_id)
        return Response(status=204)
