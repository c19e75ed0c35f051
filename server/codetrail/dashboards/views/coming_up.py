from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.dashboards.selectors.coming_up import list_agenda_days
from codetrail.dashboards.serializers.coming_up import AgendaDaySerializer


class ComingUpView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="list_agenda_days", responses=AgendaDaySerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(AgendaDaySerializer(list_agenda_days(parent=request.user), many=True).data)
