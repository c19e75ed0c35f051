from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from codetrail.core.rate_limits import HourlyRateLimit

# High enough for every family of an academy to sign in from one network.
IP_ADDRESS_LIMIT = HourlyRateLimit(name="sign-in-ip-address", max_attempt_count=300)


class SignInThrottle(BaseThrottle):
    """Counts in PostgreSQL, because DRF's cache-based throttles are not atomic."""

    def allow_request(self, request: Request, view: APIView) -> bool:
        IP_ADDRESS_LIMIT.record_attempt(self.get_ident(request))
        return True
