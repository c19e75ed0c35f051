from django.db import transaction
from django.utils.decorators import method_decorator
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


# A route without a session needs no row security context and therefore no request transaction.
@method_decorator(transaction.non_atomic_requests, name="dispatch")
class PublicAPIView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class HealthView(PublicAPIView):
    requires_app_version = False

    @extend_schema(operation_id="get_health", responses={200: None})
    def get(self, request: Request) -> Response:
        """Respond without accessing any dependency. The app probes this route for connectivity."""
        return Response()
