from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.throttles import SignInThrottle
from codetrail.core.validation import validate_body
from codetrail.passkeys.serializers import (
    PasskeyInputSerializer,
    PasskeyOfferSerializer,
    PasskeyRegistrationOptionsSerializer,
    PasskeySerializer,
)
from codetrail.passkeys.services.registration import (
    claim_passkey_offer,
    create_registration_options,
    register_passkey,
)


class PasskeyOfferView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="claim_passkey_offer", request=None, responses=PasskeyOfferSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        should_offer = claim_passkey_offer(user=request.user)
        return Response(PasskeyOfferSerializer({"should_offer": should_offer}).data)


class RegistrationOptionsView(APIView):
    permission_classes = [IsAuthenticated]
    throttle_classes = [SignInThrottle]

    @extend_schema(
        operation_id="create_passkey_registration_options",
        request=None,
        responses=PasskeyRegistrationOptionsSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        options = create_registration_options(user=request.user)
        return Response(PasskeyRegistrationOptionsSerializer(options).data)


class PasskeyListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="list_passkeys", responses=PasskeySerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(PasskeySerializer(request.user.passkeys.all(), many=True).data)

    @extend_schema(
        operation_id="register_passkey",
        request=PasskeyInputSerializer,
        responses={201: PasskeySerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, PasskeyInputSerializer)
        passkey = register_passkey(user=request.user, **data)
        return Response(PasskeySerializer(passkey).data, status=201)


class PasskeyView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="delete_passkey", responses={204: None})
    def delete(self, request: AuthenticatedRequest, passkey_id: UUID) -> Response:
        get_object_or_404(request.user.passkeys, id=passkey_id).delete()
        return Response(status=204)
