from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember, IsStaff
from codetrail.conversations.models import Message
from codetrail.conversations.selectors.conversations import get_conversation, get_conversation_page
from codetrail.conversations.serializers import (
    ConversationPageSerializer,
    ConversationPositionSerializer,
    ConversationQuerySerializer,
    MessageSerializer,
    NewMessageSerializer,
)
from codetrail.conversations.services.conversations import (
    dismiss_conversation,
    mark_conversation_read,
    undo_dismissal,
)
from codetrail.conversations.services.messages import remove_message, send_message
from codetrail.core.validation import validate_body, validate_query


class ConversationView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="get_conversation",
        parameters=[ConversationQuerySerializer],
        responses=ConversationPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, **path_ids: UUID) -> Response:
        conversation = get_conversation(reader=request.user, **path_ids)
        query = validate_query(request, ConversationQuerySerializer)
        page = get_conversation_page(reader=request.user, conversation=conversation, **query)
        return Response(ConversationPageSerializer(page).data)


class MessageListView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="send_message", request=NewMessageSerializer, responses=MessageSerializer
    )
    def post(self, request: AuthenticatedRequest, **path_ids: UUID) -> Response:
        conversation = get_conversation(reader=request.user, **path_ids)
        data = validate_body(request, NewMessageSerializer)
        message = send_message(sender=request.user, conversation=conversation, **data)
        return Response(MessageSerializer(message).data)


class MessageView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(operation_id="remove_message", responses={204: None})
    def delete(self, request: AuthenticatedRequest, message_id: UUID) -> Response:
        remove_message(message=get_object_or_404(Message, id=message_id, sender=request.user))
        return Response(status=204)


class ConversationReadView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="mark_conversation_read",
        request=ConversationPositionSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, **path_ids: UUID) -> Response:
        conversation = get_conversation(reader=request.user, **path_ids)
        data = validate_body(request, ConversationPositionSerializer)
        mark_conversation_read(reader=request.user, conversation=conversation, **data)
        return Response(status=204)


class DismissalView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="dismiss_conversation",
        request=ConversationPositionSerializer,
        responses={204: None},
    )
    def put(self, request: AuthenticatedRequest, **path_ids: UUID) -> Response:
        conversation = get_conversation(reader=request.user, **path_ids)
        data = validate_body(request, ConversationPositionSerializer)
        dismiss_conversation(conversation=conversation, **data)
        return Response(status=204)

    @extend_schema(operation_id="undo_conversation_dismissal", responses={204: None})
    def delete(self, request: AuthenticatedRequest, **path_ids: UUID) -> Response:
        undo_dismissal(conversation=get_conversation(reader=request.user, **path_ids))
        return Response(status=204)
