from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.selectors.staff import get_staff_directory
from codetrail.accounts.serializers.staff import (
    StaffDirectorySerializer,
)


class StaffListView(APIView):
    @extend_schema(operation_id="get_staff_directory", responses=StaffDirectorySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        directory = get_staff_directory(academy=request.user.get_academy())
        return Response(StaffDirectorySerializer(directory).data)
