from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.core.validation import validate_body
from codetrail.notifications.push.gateway import get_push_gateway
from codetrail.notifications.selectors import list_preferences
from codetrail.notifications.serializers import (
    NotificationPreferenceSerializer,
    PushDeviceInputSerializer,
)
from codetrail.notifications.services.preferences import set_preference


class PushDeviceView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="register_push_device",
        request=PushDeviceInputSerializer,
        responses={204: None},
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, PushDeviceInputSerializer)
        get_push_gateway().register(session=request.auth, **data)
        return Response(status=204)

    @extend_schema(operation_id="unregister_push_device", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        get_push_gateway().unregister(session=request.auth)
        return Response(status=204)


class NotificationPreferenceListView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="list_notification_preferences",
        responses=NotificationPreferenceSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        preferences = list_preferences(user=request.user)
        return Response(NotificationPreferenceSerializer(preferences, many=True).data)

    @extend_schema(
        operation_id="set_notification_preference",
        request=NotificationPreferenceSerializer,
        responses=NotificationPreferenceSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, NotificationPreferenceSerializer)
        preference = set_preference(
            user=request.user, notification_type=data["type"], enabled=data["enabled"]
        )
        return Response(NotificationPreferenceSerializer(preference).data)
