from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.courses.serializers.courses import (
    CourseSerializer,
    CourseUnitSerializer,
    NewUnitListSerializer,
    UnitEditSerializer,
    UnitOrderSerializer,
)
from codetrail.courses.services.units import (
    archive_unit,
    create_units,
    reorder_units,
    restore_unit,
    update_unit,
)


class UnitListView(APIView):
    @extend_schema(
        operation_id="create_units",
        request=NewUnitListSerializer,
        responses={201: CourseSerializer},
    )
    def post(self, request: AuthenticatedRequest, course_id: UUID) -> Response:
        course = create_units(course_id=course_id, **validate_body(request, NewUnitListSerializer))
        return Response(CourseSerializer(course).data, status=201)


class UnitOrderView(APIView):
    @extend_schema(
        operation_id="reorder_units", request=UnitOrderSerializer, responses=CourseSerializer
    )
    def put(self, request: AuthenticatedRequest, course_id: UUID) -> Response:
        course = reorder_units(course_id=course_id, **validate_body(request, UnitOrderSerializer))
        return Response(CourseSerializer(course).data)


class UnitView(APIView):
    @extend_schema(
        operation_id="update_unit", request=UnitEditSerializer, responses=CourseUnitSerializer
    )
    def put(self, request: AuthenticatedRequest, unit_id: UUID) -> Response:
        unit = update_unit(unit_id=unit_id, **validate_body(request, UnitEditSerializer))
        return Response(CourseUnitSerializer(unit).data)


class UnitArchiveView(APIView):
    @extend_schema(operation_id="archive_unit", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, unit_id: UUID) -> Response:
        archive_unit(unit_id=unit_id)
        return Response(status=204)

    @extend_schema(operation_id="restore_unit", responses={204: None})
    def delete(self, request: AuthenticatedRequest, unit_id: UUID) -> Response:
        restore_unit(unit_id=unit_id)
        return Response(status=204)
