from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.serializers.academies import AcademyInputSerializer, AcademySerializer
from codetrail.accounts.services.academies import create_academy
from codetrail.core.validation import validate_body


class AcademyListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="create_academy",
        request=AcademyInputSerializer,
        responses={201: AcademySerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, AcademyInputSerializer)
        academy = create_academy(user=request.user, **data)
        return Response(AcademySerializer(academy).data, status=201)
