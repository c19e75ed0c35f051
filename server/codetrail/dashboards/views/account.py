from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.dashboards.selectors.account import get_account
from codetrail.dashboards.serializers.account import AccountSerializer


class AccountView(APIView):
    permission_classes = [IsAuthenticated]
    reuses_query_plans = True

    @extend_schema(operation_id="get_account", responses=AccountSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(AccountSerializer(get_account(user=request.user)).data)
