from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.courses.serializers.courses import (
    CourseSerializer,
    CourseUnitSerializer,
    UnitEditSerializer,
    UnitOrderSerializer,
)
from codetrail.courses.services.units import reorder_units, update_unit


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
