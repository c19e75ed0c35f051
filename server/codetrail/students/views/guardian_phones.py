from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.validation import validate_body
from codetrail.students.serializers.phone_numbers import GuardianPhoneSerializer
from codetrail.students.services.guardian_phones import delete_guardian_phone, save_guardian_phone


class GuardianPhoneView(APIView):
    permission_classes = [IsParent]

    @extend_schema(
        operation_id="save_guardian_phone",
        request=GuardianPhoneSerializer,
        responses=GuardianPhoneSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, GuardianPhoneSerializer)
        phone = save_guardian_phone(parent=request.user, **data)
        return Response(GuardianPhoneSerializer(phone).data)

    @extend_schema(operation_id="delete_guardian_phone", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_guardian_phone(parent=request.user)
        return Response(status=204)
