from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.rosters.serializers.paper_consents import PaperConsentBatchSerializer
from codetrail.rosters.services.paper_consents import add_paper_consents


class PaperConsentListView(APIView):
    @extend_schema(
        operation_id="add_paper_consents",
        request=PaperConsentBatchSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, PaperConsentBatchSerializer)
        add_paper_consents(academy=request.user.get_academy(), **data)
        return Response(status=204)
