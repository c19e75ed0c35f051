from django.db import OperationalError, connection, transaction
from django.utils.decorators import method_decorator
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.core.errors import DatabaseUnavailableError


# A route without a session needs no row security context and therefore no request transaction.
@method_decorator(transaction.non_atomic_requests, name="dispatch")
class PublicAPIView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class LivenessView(PublicAPIView):
    requires_app_version = False

    @extend_schema(operation_id="get_liveness", responses={200: None})
    def get(self, request: Request) -> Response:
        """Respond without accessing any dependency."""
        return Response()


class DatabaseHealthView(PublicAPIView):
    requires_app_version = False

    @extend_schema(operation_id="get_health", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeed if the database responds. The app probes this route during an outage."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except OperationalError as error:
            raise DatabaseUnavailableError from error
        return Response(status=204)
