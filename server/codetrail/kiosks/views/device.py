"""The only routes that accept a kiosk token. They accept no session."""

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.core.validation import validate_body
from codetrail.kiosks.authentication import IsKiosk, KioskRequest, KioskTokenAuthentication
from codetrail.kiosks.selectors.keypads import get_keypad
from codetrail.kiosks.serializers.device import (
    KeypadSerializer,
    TypedNumberSerializer,
    VisitSerializer,
)
from codetrail.kiosks.services.visits import (
    look_up_number,
    record_kiosk_arrival,
    record_kiosk_departure,
)


class DeviceAPIView(APIView):
    authentication_classes = [KioskTokenAuthentication]
    permission_classes = [IsKiosk]


class KeypadView(DeviceAPIView):
    @extend_schema(operation_id="get_keypad", responses=KeypadSerializer)
    def get(self, request: KioskRequest) -> Response:
        return Response(KeypadSerializer(get_keypad(kiosk=request.auth)).data)


class LookupView(DeviceAPIView):
    @extend_schema(
        operation_id="look_up_number", request=TypedNumberSerializer, responses=VisitSerializer
    )
    def post(self, request: KioskRequest) -> Response:
        data = validate_body(request, TypedNumberSerializer)
        return Response(VisitSerializer(look_up_number(kiosk=request.auth, **data)).data)


class ArrivalView(DeviceAPIView):
    @extend_schema(
        operation_id="record_kiosk_arrival",
        request=TypedNumberSerializer,
        responses=VisitSerializer,
    )
    def post(self, request: KioskRequest) -> Response:
        """Check the student in. In a state other than `expected`, nothing changes."""
        data = validate_body(request, TypedNumberSerializer)
        return Response(VisitSerializer(record_kiosk_arrival(kiosk=request.auth, **data)).data)


class DepartureView(DeviceAPIView):
    @extend_schema(
        operation_id="record_kiosk_departure",
        request=TypedNumberSerializer,
        responses=VisitSerializer,
    )
    def post(self, request: KioskRequest) -> Response:
        """Check the student out. In a state other than `checked_in`, nothing changes."""
        data = validate_body(request, TypedNumberSerializer)
        return Response(VisitSerializer(record_kiosk_departure(kiosk=request.auth, **data)).data)
