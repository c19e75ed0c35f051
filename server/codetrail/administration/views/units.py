from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.administration.services.units import archive_unit, create_units, restore_unit
from codetrail.core.validation import validate_body
from codetrail.courses.serializers.courses import CourseSerializer, NewUnitListSerializer


class UnitListView(APIView):
    @extend_schema(
        operation_id="create_units",
        request=NewUnitListSerializer,
        responses={201: CourseSerializer},
    )
    def post(self, request: AuthenticatedRequest, course_id: UUID) -> Response:
        course = create_units(course_id=course_id, **validate_body(request, NewUnitListSerializer))
        return Response(CourseSerializer(course).data, status=201)


class UnitArchiveView(APIView):
    @extend_schema(operation_id="archive_unit", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, unit_id: UUID) -> Response:
        archive_unit(academy=request.user.get_academy(), unit_id=unit_id)
        return Response(status=204)

    @extend_schema(operation_id="restore_unit", responses={204: None})
    def delete(self, request: AuthenticatedRequest, unit_id: UUID) -> Response:
        restore_unit(academy=request.user.get_academy(), unit_id=unit_id)
        return Response(status=204)
